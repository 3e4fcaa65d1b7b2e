import type { Change } from '../model/changes';
import type { Planner } from '../model/planner';
import type { RefusedChange } from './device-storage';
import type { Rejection } from './protocol';
import { keyOf } from '../model/changes';

type Words = { title?: string; name?: string; notes?: string; taskId?: string; habitId?: string };

/** What the user typed, or else the name of the thing they changed. */
function textOf(change: Change, planner: Planner): string {
  const typed = change.fields as Words;
  const { title, name, taskId = '', habitId = '' }: Words = { ...planner[change.entity].get(change.id), ...typed };
  const subject = title ?? name ?? planner.task.get(taskId)?.title ?? planner.habit.get(habitId)?.name;
  return [subject, typed.notes].filter(Boolean).join('\n');
}

/** `planner` still shows the changes. The tags of a refused task fall with it, and need no word of their own. */
export function describeRefusals(rejected: Rejection[], changes: Change[], planner: Planner): RefusedChange[] {
  const refusedIds = new Set<unknown>(rejected.map(({ id }) => id));
  return rejected.flatMap(({ index, code }) => {
    const change = changes[index];
    if (!change || (change.entity === 'taskTag' && refusedIds.has(change.fields.taskId)))
      return [];
    return { key: `${change.updatedAt}-${keyOf(change)}`, code, text: textOf(change, planner) };
  });
}
