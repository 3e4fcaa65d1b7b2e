import type { NamedFile } from './upload';
import { Buffer } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { CsvError, parse } from 'csv-parse';
import { checkLimit, FileRefused } from './refusal';
import { textOf } from './upload';

/** The columns by which each vendor's header is known. */
const SIGNATURES = [['todoist', ['type', 'content']], ['ticktick', ['listname', 'title']]] as const;
const DELIMITERS = [',', ';', '\t', '|'];
/** TickTick puts a legend above the header, and people put titles there. */
const HEADER_WITHIN = 8192;
const PIECE_BYTES = 65_536;

/** Gives the trimmed cell of a column, which is named by its letters alone: `duedate` for "Due Date". */
export type Row = (column: string) => string;
export type Table = { source: typeof SIGNATURES[number][0]; name: string; rows: Row[] };
type Header = { source: Table['source']; start: number; delimiter: string; columns: string[] };

function findHeader(text: string): Header | undefined {
  for (const { 0: line, index: start } of text.slice(0, HEADER_WITHIN).matchAll(/[^\r\n]+/g)) {
    for (const delimiter of DELIMITERS) {
      const columns = line.split(delimiter).map(cell => cell.toLowerCase().replace(/[^a-z]/g, ''));
      const [source] = SIGNATURES.find(([, names]) => names.every(name => columns.includes(name))) ?? [];
      if (source)
        return { source, start, delimiter, columns };
    }
  }
}

/** Other requests get their turn between the pieces. */
async function* inPieces(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += PIECE_BYTES)
    yield await setImmediate(bytes.subarray(start, start + PIECE_BYTES));
}

/** Reads a Todoist or TickTick CSV, or gives null for any other file. `seen` counts across the files of an archive. */
export async function readTable(file: NamedFile, seen: { records: number; tasks: number }): Promise<Table | null> {
  const text = textOf(file).replace(/\r\n?/g, '\n').replaceAll('\0', '');
  const header = findHeader(text);
  if (!header)
    return null;
  const { source, start, delimiter, columns } = header;
  const places = new Map(columns.map(column => [column, columns.indexOf(column)]));
  const rows: Row[] = [];
  const lineOf = (lines: unknown): number => text.slice(0, start).split('\n').length - 1 + Number(lines);

  const parser = parse({
    delimiter,
    from: 2,
    skip_empty_lines: true,
    relax_quotes: true,
    relax_column_count: true,
    ltrim: delimiter !== '\t',
    on_record(cells: string[], { lines }) {
      checkLimit('records', ++seen.records);
      // A stray delimiter moves every later cell into the wrong column.
      if (cells.slice(columns.length).some(cell => cell.trim()))
        throw new FileRefused('extraCells', { name: file.name, line: lineOf(lines) });
      const row: Row = column => cells[places.get(column) ?? cells.length]?.trim() ?? '';
      if (cells.some(cell => cell.trim())) {
        checkLimit('tasks', seen.tasks += Number(source === 'ticktick' || row('type') === 'task'));
        rows.push(row);
      }
      return null;
    },
  });
  try {
    await Readable.from(inPieces(Buffer.from(text.slice(start)))).pipe(parser).toArray();
  }
  catch (error) {
    throw error instanceof CsvError ? new FileRefused('damagedCsv', { name: file.name, line: lineOf(error.lines) }) : error;
  }
  return { source, name: file.name, rows };
}
