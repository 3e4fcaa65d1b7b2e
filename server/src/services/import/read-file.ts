import type { Reader } from './draft';
import type { Incoming, Notice } from './incoming';
import type { Table } from './table';
import type { NamedFile, ReceivedFile } from './upload';
import { unpack } from './archive';
import { readBackup } from './backup';
import { fromDraft } from './from-draft';
import { FileRefused } from './refusal';
import { readTable } from './table';
import { readTickTick } from './ticktick';
import { readTodoist } from './todoist';
import { isJson, isZip } from './upload';

async function readTables(upload: NamedFile, reader: Reader): Promise<Incoming> {
  const seen = { records: 0, tasks: 0 };
  const tables: Table[] = [];
  const skipped: Notice[] = [];
  for (const file of isZip(upload.bytes) ? await unpack(upload.bytes) : [upload]) {
    const table = file === upload || /\.csv$/i.test(file.name) ? await readTable(file, seen) : null;
    // Only Todoist spreads an account over several files.
    if (table && [table, ...tables].every(each => each.source === 'todoist' || tables.length === 0))
      tables.push(table);
    else
      skipped.push({ code: 'file_skipped', example: file.name });
  }
  const [first] = tables;
  if (!first)
    throw new FileRefused(upload.bytes.length === 0 ? 'noTasks' : 'unknown');
  const draft = first.source === 'todoist' ? await readTodoist(tables, reader) : await readTickTick(first.rows, reader);
  const incoming = await fromDraft(draft, reader);
  return { ...incoming, notices: [...skipped, ...incoming.notices] };
}

/** Tells a file's format from its content, and reads it. */
export async function readFile({ name, content }: ReceivedFile, reader: Reader): Promise<Incoming> {
  const incoming = await isJson(content) ? await readBackup(content, reader.userId) : await readTables({ name, bytes: await content.read() }, reader);
  const { task, habit, category } = incoming.records;
  // An account that keeps only habits or lists is still worth restoring.
  if (task.length === 0 && (incoming.source !== 'pora' || habit.length + category.length === 0))
    throw new FileRefused('noTasks');
  return incoming;
}
