import { Replica } from '@pora/core/sync/replica';
import { stampEdits } from '@pora/core/sync/stamp-clock';
import { addTask } from '@pora/core/tasks/edit';

export const NOW = new Date('2027-03-10T12:00:00Z');

/** A Kyiv user's planner after the commands, each of which takes the planner so far and returns edits. */
export function plannerWith(...commands) {
  const replica = new Replica('user');
  const stored = { version: 1, updatedAt: NOW.toISOString(), deletedAt: null };
  replica.rebase([{ ...stored, entity: 'user', id: 'user', timeZone: 'Europe/Kyiv' }, { ...stored, entity: 'category', id: 'inbox', isInbox: true }], [], []);
  for (const command of commands)
    replica.overlay(stampEdits(command(replica.planner), replica.planner, NOW.getTime()));
  return replica.planner;
}

/** Its title is its id too. */
export const task = (title, fields = {}) => planner => addTask(planner, { id: title, title, ...fields });
