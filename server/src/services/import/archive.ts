import type { NamedFile } from './upload';
import { Buffer } from 'node:buffer';
import { strFromU8, Unzip, UnzipInflate, unzipSync } from 'fflate';
import { inTurns } from './bulk';
import { checkLimit, FileRefused, MEGABYTE } from './refusal';

/** Deflate grows at most a thousandfold, which bounds what one piece can unpack to. */
const PIECE_BYTES = 8192;

/** Folders, and the hidden files that macOS adds. */
const isClutter = (path: string): boolean => /\/$|^__MACOSX\/|(?:^|\/)\.DS_Store$/.test(path);
/** Many programs write names in UTF-8 without saying so. */
const filenameDecoder = (name: Uint8Array): string => strFromU8(name);

function declaredSize(archive: Uint8Array): number {
  let [files, size] = [0, 0];
  unzipSync(archive, {
    filter({ originalSize }) {
      checkLimit('files', ++files);
      checkLimit('unpackedMegabytes', (size += originalSize) / MEGABYTE);
      return false;
    },
  });
  return size;
}

/** Piece by piece, because the sizes that an archive declares may be false. */
async function inflateAll(archive: Uint8Array): Promise<NamedFile[]> {
  let left = declaredSize(archive);
  const files: { name: string; pieces: Uint8Array[] }[] = [];
  const unzip = new Unzip((entry) => {
    const pieces: Uint8Array[] = [];
    checkLimit('files', files.push({ name: entry.name, pieces }));
    entry.ondata = (error, piece) => {
      if (error)
        throw error;
      left -= piece.length;
      pieces.push(piece);
    };
    entry.start();
  });
  unzip.filenameDecoder = filenameDecoder;
  unzip.register(UnzipInflate);
  await inTurns(Array.from({ length: Math.ceil(archive.length / PIECE_BYTES) }, (_, index) => index * PIECE_BYTES), (start) => {
    if (left >= 0)
      unzip.push(archive.subarray(start, start + PIECE_BYTES), start + PIECE_BYTES >= archive.length);
  });
  if (left !== 0)
    throw new FileRefused('damagedZip');
  return files.map(({ name, pieces }) => ({ name, bytes: Buffer.concat(pieces) }));
}

export async function unpack(archive: Uint8Array): Promise<NamedFile[]> {
  try {
    return (await inflateAll(archive)).filter(file => !isClutter(file.name));
  }
  catch (error) {
    throw error instanceof FileRefused ? error : new FileRefused('damagedZip');
  }
}
