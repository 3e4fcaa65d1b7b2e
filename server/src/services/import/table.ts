import type { NamedFile } from './upload';
import { Buffer } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { CsvError, parse } from 'csv-parse';
import { checkLimit, FILE_LIMITS, FileRefused, MEGABYTE } from './refusal';
import { textOf } from './upload';

/** A header is known by the columns that it needs. With only its telltale one, it is known to have lost a column. */
const FORMATS = [
  { source: 'todoist', needed: ['TYPE', 'CONTENT'], telltale: 'DATE_LANG' },
  { source: 'ticktick', needed: ['List Name', 'Title'], telltale: 'Is Check list' },
] as const;
const DELIMITERS = [',', ';', '\t', '|'];
/** TickTick puts a legend above the header, and people put titles there. */
const HEADER_WITHIN = 8192;
const PIECE_BYTES = 16_384;

/** Gives the trimmed cell of a column, which is named by its letters alone: `duedate` for "Due Date". */
export type Row = (column: string) => string;
export type Table = { source: typeof FORMATS[number]['source']; name: string; rows: Row[] };
type Header = { source: Table['source']; start: number; delimiter: string; columns: string[] };

const lettersOf = (name: string): string => name.toLowerCase().replace(/[^a-z]/g, '');

/** A whole number, also as a spreadsheet shows it: `2.0`, `1 440`, `−1`, `1,09951E+12`. A blank cell is 0. */
export function numberIn(cell: string): number {
  const signed = cell.replace('−', '-');
  return Number(/^-?\d{1,3}(?:[\s,.]\d{3}){1,6}$/.test(signed) ? signed.replace(/[\s,.]/g, '') : signed.replace(',', '.'));
}

function findHeader(text: string, name: string): Header | undefined {
  for (const { 0: line, index: start } of text.slice(0, HEADER_WITHIN).matchAll(/[^\r\n]+/g)) {
    for (const delimiter of DELIMITERS) {
      const columns = line.split(delimiter).map(lettersOf);
      const has = (column: string): boolean => columns.includes(lettersOf(column));
      const format = FORMATS.find(({ needed, telltale }) => needed.every(has) || has(telltale));
      const column = format?.needed.find(each => !has(each));
      if (column)
        throw new FileRefused('missingColumn', { name, column });
      if (format)
        return { source: format.source, start, delimiter, columns };
    }
  }
}

/** Made out here, or each row would keep the file's whole text in memory. */
const rowOf = (cells: string[], places: Map<string, number>): Row => column => cells[places.get(column) ?? cells.length]?.trim() ?? '';

/** Other requests get their turn between the pieces. */
async function* inPieces(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += PIECE_BYTES)
    yield await setImmediate(bytes.subarray(start, start + PIECE_BYTES));
}

/** Reads a Todoist or TickTick CSV, or gives null for any other file. `seen` counts across the files of an archive. */
export async function readTable(file: NamedFile, seen: { records: number; tasks: number }): Promise<Table | null> {
  const text = textOf(file).replace(/\r\n?/g, '\n').replaceAll('\0', '');
  const header = findHeader(text, file.name);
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
    // Whatever follows the last column is one cell, so that a row of nothing but delimiters has a size too.
    ignore_last_delimiters: columns.length + 1,
    max_record_size: FILE_LIMITS.rowMegabytes * MEGABYTE,
    ltrim: delimiter !== '\t',
    on_record(cells: string[], { lines }) {
      checkLimit('records', ++seen.records);
      // A stray delimiter moves every later cell into the wrong column.
      if (/[^\s",;|]/.test(cells[columns.length] ?? ''))
        throw new FileRefused('extraCells', { name: file.name, line: lineOf(lines) });
      const own = cells.slice(0, columns.length);
      if (own.some(cell => cell.trim())) {
        const row = rowOf(own, places);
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
    if (!(error instanceof CsvError))
      throw error;
    const reason = error.code === 'CSV_MAX_RECORD_SIZE' ? 'rowMegabytes' : 'damagedCsv';
    throw new FileRefused(reason, { name: file.name, line: lineOf(error.lines), limit: FILE_LIMITS.rowMegabytes });
  }
  return { source, name: file.name, rows };
}
