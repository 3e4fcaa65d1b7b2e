import { JSONParser } from '@streamparser/json';
import { FileRefused } from './refusal';

/** Several times the largest task. The parser holds a whole value, however long or deep it is. */
const BYTES_BETWEEN_ROWS = 256 * 1024;

/** A row of the list `name`, or without an `index` the value of `name` itself, which for a list is empty. */
type Part = { name: string; index?: number; value: unknown };

/** Reads a JSON object of long lists, and gives the parts that each piece completes. */
export async function* jsonParts(pieces: AsyncIterable<Uint8Array>): AsyncGenerator<Part[]> {
  const parser = new JSONParser({ paths: ['$.*', '$.*.*'], keepStack: false, stringBufferSize: BYTES_BETWEEN_ROWS });
  const parts: Part[] = [];
  let sinceRow = 0;
  parser.onValue = ({ key, value, parent, stack: [, list] }) => {
    if (!list) {
      parts.push({ name: String(key), value });
    }
    else if (Array.isArray(parent)) {
      parts.push({ name: String(list.key), index: Number(key), value: parent.pop() });
      sinceRow = 0;
    }
  };

  for await (const piece of pieces) {
    sinceRow += piece.length;
    try {
      parser.write(piece);
    }
    catch {
      throw new FileRefused('damagedJson');
    }
    if (sinceRow > BYTES_BETWEEN_ROWS && !parser.isEnded)
      throw new FileRefused('unknown');
    yield parts.splice(0);
  }
  if (!parser.isEnded)
    throw new FileRefused('damagedJson');
}
