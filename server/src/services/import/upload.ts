import type { Readable } from 'node:stream';
import { Buffer } from 'node:buffer';
import { unescape } from 'node:querystring';
import { checkLimit, FileRefused, MEGABYTE } from './refusal';

export type Upload = { filename: string; file: Readable };
export type NamedFile = { name: string; bytes: Uint8Array };

const opening = (bytes: Uint8Array): string => new TextDecoder().decode(bytes.subarray(0, 64));

export const isJson = (bytes: Uint8Array): boolean => opening(bytes).trimStart().startsWith('{');
export const isZip = (bytes: Uint8Array): boolean => /^PK\p{Cc}{2}/u.test(opening(bytes));

export function textOf({ name, bytes }: NamedFile): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  }
  catch {
    throw new FileRefused(/\.(?:csv|json)$/i.test(name) ? 'encoding' : 'unknown', { name });
  }
}

/** Stops at the first byte past the limit for the file's kind. `onGrowth` is told the size so far, and may refuse it too. */
export async function receive({ filename, file }: Upload, onGrowth: (bytes: number) => void): Promise<NamedFile> {
  const pieces: Buffer[] = [];
  let size = 0;
  try {
    for await (const piece of file.iterator({ destroyOnReturn: false })) {
      pieces.push(piece);
      size += piece.length;
      checkLimit(isJson(Buffer.concat(pieces.slice(0, 64), 64)) ? 'backupMegabytes' : 'megabytes', size / MEGABYTE);
      onGrowth(size);
    }
  }
  catch (error) {
    // The rest is read and dropped, since a browser shows no reply until it has sent everything.
    file.resume();
    throw error instanceof FileRefused ? error : new FileRefused('missing');
  }
  // React Native percent-encodes the name. Only escapes go to `unescape`, which garbles Cyrillic beside a bare `%`.
  return { name: filename.replace(/(?:%[\dA-F]{2})+/g, escapes => unescape(escapes)), bytes: Buffer.concat(pieces) };
}
