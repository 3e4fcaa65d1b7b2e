import type { Edit } from '@pora/core/model/changes';
import type { Planner } from '@pora/core/model/planner';
import type { Instant } from '@pora/core/model/records';
import type { SampleHabit, SampleTask } from './sample-content';
import { isTargetDay, setChecked } from '@pora/core/habits/checks';
import { sortIndexAt } from '@pora/core/model/defaults';
import { derivedId } from '@pora/core/model/ids';
import { todayOf } from '@pora/core/model/planner';
import { addTask } from '@pora/core/tasks/edit';
import { inboxOf } from '@pora/core/tasks/queries';
import { DAY_MS, daysFrom, plusDays } from '@pora/core/time/days';
import { SAMPLE_HABITS, SAMPLE_LISTS } from './sample-content';

const HISTORY_DAYS = 42;

/** A few weeks of someone's planning, dated from today in the user's zone. */
export function sampleEdits(planner: Planner, now: Date): Edit[] {
  const today = todayOf(planner, now);
  const inDays = (days: number): Instant => new Date(now.getTime() + days * DAY_MS).toISOString();
  const createdAt = inDays(-HISTORY_DAYS);
  const sortIndexOf = (position: number): number => sortIndexAt(inDays(position - HISTORY_DAYS));

  function taskEdits(tasks: SampleTask[], place: { categoryId: string; parentId?: string }): Edit[] {
    return tasks.flatMap(({ due, done, trashed, repeat, subtasks = [], ...fields }, position) => {
      const id = derivedId('sample task', fields.title);
      const dueDate = due === undefined ? null : plusDays(today, due);
      const edits = addTask(planner, {
        ...fields,
        ...place,
        id,
        createdAt,
        dueDate,
        sortIndex: sortIndexOf(position),
        repeatRule: dueDate && repeat ? repeat(dueDate) : null,
        ...done !== undefined && { status: 'done', completedAt: inDays(done) },
        ...trashed !== undefined && { removal: 'trash', deletedAt: inDays(trashed) },
      });
      return [...edits, ...taskEdits(subtasks, { ...place, parentId: id })];
    });
  }

  function habitEdits({ missed, doneToday, ...fields }: SampleHabit, position: number): Edit[] {
    const habitId = derivedId('sample habit', fields.name);
    const age = HISTORY_DAYS - position;
    const kept = daysFrom(plusDays(today, -age), age).filter(day => isTargetDay(fields, day)).reverse().filter((_, back) => !missed.includes(back));
    return [
      { entity: 'habit', id: habitId, fields: { ...fields, createdAt: inDays(-age) } },
      ...(doneToday ? [...kept, today] : kept).flatMap(date => setChecked(planner, { habitId, date, checked: true }, now)),
    ];
  }

  const listEdits = SAMPLE_LISTS.flatMap(({ list, tasks }, position): Edit[] => {
    if (!list)
      return taskEdits(tasks, { categoryId: inboxOf(planner).id });
    const id = derivedId('sample list', list.name);
    return [{ entity: 'category', id, fields: { ...list, createdAt, sortIndex: sortIndexOf(position) } }, ...taskEdits(tasks, { categoryId: id })];
  });
  return [...listEdits, ...SAMPLE_HABITS.flatMap(habitEdits)];
}
