import type { Refusals } from './wording';
import { LIMITS } from '@pora/core/model/limits';

export const MEGABYTE = 1024 * 1024;

/** Each limit, under the name of the sentence that refuses a file for passing it. */
export const FILE_LIMITS = {
  megabytes: 20,
  unpackedMegabytes: 20,
  backupMegabytes: 256,
  rowMegabytes: 1,
  files: 2000,
  tasks: LIMITS.tasksPerAccount,
  records: 500_000,
} as const;

/** Why a file cannot be imported. It is put into words where the user's language is known. */
export class FileRefused extends Error {
  constructor(readonly reason: keyof Refusals, readonly values: Record<string, string | number> = {}) {
    super(reason);
  }
}

export function checkLimit(limit: keyof typeof FILE_LIMITS, amount: number): void {
  if (amount > FILE_LIMITS[limit])
    throw new FileRefused(limit, { limit: FILE_LIMITS[limit] });
}
