import type { FileHandle } from 'node:fs/promises';
import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export type Span = { start: number; length: number };

const PIECE_BYTES = 256 * 1024;

/** Holds what is too large for memory. It has no name on disk, so not even a crash leaves a user's data behind. */
export class ScratchFile {
  size = 0;

  private constructor(private readonly handle: FileHandle) {}

  static async open(): Promise<ScratchFile> {
    const path = join(tmpdir(), `pora-${randomUUID()}`);
    const handle = await open(path, 'ax+', 0o600);
    await unlink(path);
    return new ScratchFile(handle);
  }

  async append(content: string | Uint8Array): Promise<Span> {
    const span = { start: this.size, length: Buffer.byteLength(content) };
    await this.handle.appendFile(content);
    this.size += span.length;
    return span;
  }

  async read({ start, length }: Span = { start: 0, length: this.size }): Promise<Buffer> {
    const { buffer, bytesRead } = await this.handle.read({ buffer: Buffer.allocUnsafe(length), position: start });
    return buffer.subarray(0, bytesRead);
  }

  /** Leaves out whatever is appended meanwhile. */
  async* pieces(): AsyncGenerator<Buffer> {
    for (let start = 0, end = this.size; start < end; start += PIECE_BYTES)
      yield this.read({ start, length: Math.min(PIECE_BYTES, end - start) });
  }

  close(): Promise<void> {
    return this.handle.close();
  }
}
