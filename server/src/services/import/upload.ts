import type { Readable } from 'node:stream';
import type { ScratchFile } from '../../lib/scratch-file';
import { unescape } from 'node:querystring';
import { checkLimit, FileRefused, MEGABYTE } from './refusal';

export type Upload = { filename: string; file: Readable };
export type ReceivedFile = { name: string; content: ScratchFile };
export type NamedFile = { name: string; bytes: Uint8Array };

const OPENING = { start: 0, length: 64 };
const opening = (bytes: Uint8Array): string => new TextDecoder().decode(bytes.subarray(0, OPENING.length));

export const isJson = async (file: ScratchFile): Promise<boolean> => opening(await file.read(OPENING)).trimStart().startsWith('{');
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
export async function receive({ filename, file }: Upload, content: ScratchFile, onGrowth: (bytes: number) => void): Promise<ReceivedFile> {
  let isBackup = false;
  try {
    for await (const piece of file.iterator({ destroyOnReturn: false })) {
      const { start } = await content.append(piece);
      if (start < OPENING.length)
        isBackup = await isJson(content);
      checkLimit(isBackup ? 'backupMegabytes' : 'megabytes', content.size / MEGABYTE);
      onGrowth(content.size);
    }
  }
  catch (error) {
    // The rest is read and dropped, since a browser shows no reply until it has sent everything.
    file.resume();
    throw error instanceof FileRefused || (error as NodeJS.ErrnoException).syscall === 'write' ? error : new FileRefused('missing');
  }
  // React Native percent-encodes the name. Only escapes go to `unescape`, which garbles Cyrillic beside a bare `%`.
  return { name: filename.replace(/(?:%[\dA-F]{2})+/g, escapes => unescape(escapes)), content };
}
