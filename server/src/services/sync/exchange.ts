import type { Change } from '@pora/core/model/changes';
import type { Rejection, SyncReply } from '@pora/core/sync/protocol';
import type { Deps } from '../deps';
import type { WriteQueue } from './write-queue';
import { Readable } from 'node:stream';
import { changeSchema, describeIssues } from '@pora/core/model/schemas';
import { ChangeRefused } from '@pora/core/sync/protocol';
import { pullNamed, pullPage } from './pull';

/** Each change is checked on its own, so that a bad one is rejected alone. */
export type UncheckedSync = { cursor: number; changes: Record<string, unknown>[] };

const echo = (value: unknown): string | null => typeof value === 'string' ? value.slice(0, 100) : null;

function check(raw: unknown): Change | ChangeRefused {
  const result = changeSchema.safeParse(raw);
  return result.success ? result.data : new ChangeRefused('invalid', describeIssues(result.error));
}

/** Small enough to be collected young: whole pages as single strings piled up to a third of the server's memory. */
const RECORDS_PER_PIECE = 100;

function* inPieces(rest: Omit<SyncReply, 'records'>, records: string[]): Generator<string> {
  yield `${JSON.stringify(rest).slice(0, -1)},"records":[`;
  for (let start = 0; start < records.length; start += RECORDS_PER_PIECE)
    yield `${start > 0 ? ',' : ''}${records.slice(start, start + RECORDS_PER_PIECE).join(',')}`;
  yield ']}';
}

/** `POST /sync`: takes a device's changes and answers with what that device has not seen, as the JSON of a `SyncReply`. */
export async function exchange(deps: Deps & { queue: WriteQueue }, userId: string, request: UncheckedSync): Promise<string | Readable> {
  const checked = request.changes.map(check);
  const changes = checked.filter((each): each is Change => !(each instanceof ChangeRefused));
  const refused = changes.length > 0 ? await deps.queue.apply(userId, changes) : undefined;

  const rejected = checked.flatMap((each, index): Rejection[] => {
    const refusal = each instanceof ChangeRefused ? each : refused?.get(each);
    const { entity, id } = request.changes[index] ?? {};
    return refusal ? [{ index, entity: echo(entity), id: echo(id), code: refusal.code, message: refusal.message }] : [];
  });

  const { records, cursor, more } = await pullPage(deps.db, userId, request.cursor);
  // The device empties its outbox on this reply, so it needs the results now and not some pages later.
  const ahead = more && changes.length > 0 ? await pullNamed(deps.db, { userId, cursor }, changes) : [];
  const pieces = inPieces({ cursor, more, rejected, serverTime: deps.clock().toISOString() }, [...records, ...ahead]);
  return records.length > RECORDS_PER_PIECE ? Readable.from(pieces) : [...pieces].join('');
}
