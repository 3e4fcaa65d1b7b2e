import type { Change } from '@pora/core/model/changes';
import type { ImportReport } from '@pora/core/model/import-report';
import type { Deps } from '../deps';
import type { Writer } from '../sync/write-planner';
import type { Reader } from './draft';
import type { Records } from './incoming';
import type { NamedFile, Upload } from './upload';
import { LIMITS } from '@pora/core/model/limits';
import { eq } from 'drizzle-orm';
import { settings, users } from '../../db/schema/planner';
import { Refusal } from '../../lib/errors';
import { signedOut } from '../auth/sessions';
import { writePlanner } from '../sync/write-planner';
import { additionsTo, preferenceEdits } from './additions';
import { readFile } from './read-file';
import { FILE_LIMITS, FileRefused } from './refusal';
import { reportOn } from './report';
import { receive } from './upload';
import { WaitingRoom } from './waiting-room';
import { labelsIn, refusalIn } from './wording';

/** Other requests get their turn between these. */
const EDITS_A_TURN = 10_000;

type ImportRequest = { userId: string; upload: Upload | undefined; preview: boolean };

/** Thrown to leave a write before it saves anything. */
class Previewed extends Error {
  constructor(readonly report: ImportReport) {
    super('Only a preview');
  }
}

async function readerOf(deps: Deps, userId: string): Promise<Reader> {
  const [user] = await deps.db
    .select({ language: users.language, timeZone: users.timeZone, dateOrder: settings.dateOrder })
    .from(users)
    .innerJoin(settings, eq(settings.id, users.id))
    .where(eq(users.id, userId));
  if (!user)
    throw signedOut();
  return { ...user, userId, now: deps.clock(), labels: labelsIn(deps.translator(user.language)) };
}

/** Stamped now, whatever the file says, so that no reminder is armed for the past. */
async function addRecords(writer: Writer, added: Records): Promise<void> {
  if (writer.set.taskCount + added.task.length > LIMITS.tasksPerAccount)
    throw new FileRefused('accountFull', { limit: LIMITS.tasksPerAccount, held: writer.set.taskCount, added: added.task.length });
  const updatedAt = writer.now.toISOString();
  const edits = [added.category, added.task, added.tag, added.taskTag, added.habit, added.habitCheck].flat();
  for (let start = 0; start < edits.length; start += EDITS_A_TURN) {
    const [refused] = await writer.apply(edits.slice(start, start + EDITS_A_TURN).map((edit): Change => Object.assign(edit, { updatedAt })));
    if (refused)
      throw new FileRefused('badValue', { place: `${refused[0].entity} ${refused[0].id} (${refused[1].message})` });
  }
}

/** A preview takes every step but saving, so it reports and refuses exactly what the import would. */
async function importFile(deps: Deps, reader: Reader, { file, preview }: { file: NamedFile; preview: boolean }): Promise<ImportReport> {
  const incoming = await readFile(file, reader);
  return writePlanner(deps, reader.userId, async (writer) => {
    const preferences = await preferenceEdits(writer, incoming.preferences);
    const { added, notices } = await additionsTo(writer, incoming.records);
    await writer.commit(preferences);
    await addRecords(writer, added);

    if (preferences.length > 0)
      notices.push({ code: 'settings' });
    const report = reportOn({ ...incoming, notices: [...incoming.notices, ...notices] }, added, deps.translator(reader.language));
    if (preview)
      throw new Previewed(report);
    return report;
  });
}

export function createImporter(deps: Deps): (request: ImportRequest) => Promise<ImportReport> {
  const room = new WaitingRoom();
  return async ({ userId, upload, preview }) => {
    const reader = await readerOf(deps, userId);
    const place = room.enter(userId);
    try {
      if (!upload)
        throw new FileRefused('missing');
      const file = await receive(upload, bytes => room.hold(place, bytes));
      return await room.inTurn(place, () => importFile(deps, reader, { file, preview }));
    }
    catch (error) {
      if (error instanceof Previewed)
        return error.report;
      if (!(error instanceof FileRefused))
        throw error;
      const status = error.reason === 'busy' ? 503 : error.reason in FILE_LIMITS ? 413 : 400;
      throw new Refusal(status, 'import_refused', refusalIn(deps.translator('en'), error)).with({ reason: refusalIn(deps.translator(reader.language), error) });
    }
    finally {
      room.leave(place);
    }
  };
}
