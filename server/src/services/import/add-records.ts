import type { Change, Edit } from '@pora/core/model/changes';
import type { WriteStep } from '../sync/write-planner';
import type { Incoming, Records } from './incoming';
import { inTurns, remembered } from './bulk';
import { FileRefused } from './refusal';

/** Only so many records are in memory at once, and other requests get their turn between the steps. */
const EDITS_A_STEP = 1000;

/** A task's tags follow it at once, which spares reading the task back for them. */
async function inOrder(added: Records): Promise<Edit[]> {
  const linksOf = remembered((): Edit[] => []);
  await inTurns(added.taskTag, link => linksOf(link.fields.taskId ?? '').push(link));
  const tasks: Edit[] = [];
  await inTurns(added.task, task => [task, ...linksOf(task.id)].forEach(edit => tasks.push(edit)));
  return [...added.category, ...added.tag, ...tasks, ...added.habit, ...added.habitCheck];
}

/** Stamped now, whatever the file says, so that no reminder is armed for the past. */
export async function addRecords(step: WriteStep, added: Records, { longNotesOf }: Incoming): Promise<void> {
  const edits = await inOrder(added);
  for (let start = 0; start < edits.length; start += EDITS_A_STEP) {
    await step(async ({ now, add }) => {
      const updatedAt = now.toISOString();
      const [refused] = await add(await Promise.all(edits.slice(start, start + EDITS_A_STEP).map(async (edit) => {
        const notes = edit.entity === 'task' && await longNotesOf?.(edit.id);
        return { ...edit, updatedAt, fields: notes ? { ...edit.fields, notes } : edit.fields } as Change;
      })));
      if (refused)
        throw new FileRefused('badValue', { place: `${refused[0].entity} ${refused[0].id} (${refused[1].message})` });
    });
  }
}
