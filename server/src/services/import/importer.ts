import type { ImportReport } from '@pora/core/model/import-report';
import type { Deps } from '../deps';
import type { Reader } from './draft';
import type { ReceivedFile, Upload } from './upload';
import { LIMITS } from '@pora/core/model/limits';
import { eq } from 'drizzle-orm';
import { settings, users } from '../../db/schema/planner';
import { Refusal } from '../../lib/errors';
import { ScratchFile } from '../../lib/scratch-file';
import { signedOut } from '../auth/sessions';
import { writeInSteps } from '../sync/write-planner';
import { addRecords } from './add-records';
import { additionsTo, preferenceEdits } from './additions';
import { readFile } from './read-file';
import { FILE_LIMITS, FileRefused } from './refusal';
import { reportOn } from './report';
import { receive } from './upload';
import { WaitingRoom } from './waiting-room';
import { labelsIn, refusalIn } from './wording';

type ImportRequest = { userId: string; upload: Upload | undefined; preview: boolean };

/** Thrown to undo a write. */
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

async function importFile(deps: Deps, reader: Reader, { file, preview }: { file: ReceivedFile; preview: boolean }): Promise<ImportReport> {
  const incoming = await readFile(file, reader);
  return writeInSteps(deps, reader.userId, async (step) => {
    const { added, notices, held } = await step(async (writer) => {
      const preferences = await preferenceEdits(writer, incoming.preferences);
      const additions = await additionsTo(writer, incoming.records);
      await writer.commit(preferences);
      if (preferences.length > 0)
        additions.notices.push({ code: 'settings' });
      return { ...additions, held: writer.set.taskCount };
    });
    if (held + added.task.length > LIMITS.tasksPerAccount)
      throw new FileRefused('accountFull', { limit: LIMITS.tasksPerAccount, held, added: added.task.length });
    // Only an export's records may fail to fit together, which its preview finds out by adding them.
    if (!preview || incoming.source === 'pora')
      await addRecords(step, added, incoming);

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
    const content = await ScratchFile.open();
    const place = room.enter(userId);
    try {
      if (!upload)
        throw new FileRefused('missing');
      const file = await receive(upload, content, bytes => room.hold(place, bytes));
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
      await content.close();
    }
  };
}
