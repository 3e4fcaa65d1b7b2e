import { FileRefused } from './refusal';

/** Several times the largest task. Parsing takes far more memory than the text does. */
const LONGEST_PART = 256 * 1024;

/** A row of the list `name`, or without an `index` the value of `name` itself, which for a list is empty. */
type Part = { name: string; index?: number; value: unknown };

/**
 * Cuts a JSON object of long lists into its members and their rows, and leaves the reading of each to `JSON.parse`.
 * Streaming parsers read every value in JavaScript, which takes longer.
 */
class Cutter {
  readonly parts: Part[] = [];
  /** The text since the last cut. */
  held = '';
  private depth = 0;
  private inString = false;
  private escaped = false;
  private list: { name: string; rows: number } | undefined;

  write(text: string): void {
    let start = 0;
    for (let at = 0; at < text.length; at++) {
      const mark = text.charAt(at);
      if (this.inString) {
        this.inString = this.escaped || mark !== '"';
        this.escaped = !this.escaped && mark === '\\';
        continue;
      }
      this.inString = mark === '"';
      const descent = Number(mark === '{' || mark === '[') - Number(mark === '}' || mark === ']');
      if (this.depth === (this.list ? 2 : 1) && (mark === ',' || descent < 0 || (mark === '[' && !this.list))) {
        this.held = this.cut(this.held + text.slice(start, at), mark);
        start = at + 1;
      }
      this.depth += descent;
    }
    this.held += this.depth === 0 ? text.slice(start).trim() : text.slice(start);
  }

  /** Reads the text up to `mark`, and returns the opening that makes what follows a whole JSON value again. */
  private cut(text: string, mark: string): string {
    const { list } = this;
    const closing = mark === '[' ? '[]}' : mark === ',' ? (list ? ']' : '}') : mark;
    const [entry] = Object.entries<unknown>(JSON.parse(text + closing));
    if (!entry && mark === ',')
      throw new SyntaxError('A comma follows nothing');
    if (entry && mark === '[')
      this.list = { name: entry[0], rows: 0 };
    else if (entry)
      this.parts.push(list ? { name: list.name, index: list.rows++, value: entry[1] } : { name: entry[0], value: entry[1] });
    if (mark !== ']')
      return mark === '}' ? '{}' : this.list ? '[' : '{';
    this.list = undefined;
    return `{${JSON.stringify(list?.name)}:[]`;
  }
}

/** Gives the parts that each piece of the file completes. */
export async function* jsonParts(pieces: AsyncIterable<Uint8Array>): AsyncGenerator<Part[]> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const cutter = new Cutter();
  try {
    for await (const piece of pieces) {
      cutter.write(decoder.decode(piece, { stream: true }));
      if (cutter.held.length > LONGEST_PART)
        throw new FileRefused('unknown');
      yield cutter.parts.splice(0);
    }
    // Valid only if the object was closed and nothing followed it.
    JSON.parse(cutter.held);
  }
  catch (error) {
    throw error instanceof SyntaxError || error instanceof TypeError ? new FileRefused('damagedJson') : error;
  }
}
