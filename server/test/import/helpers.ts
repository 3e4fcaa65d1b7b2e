import { bySortIndex } from '@pora/core/tasks/order';
import { tagsOf } from '@pora/core/tasks/tags';
import { expect } from 'vitest';
import { fileForm } from '../../../test/support/import-files';

export const NOTHING = { lists: 0, tasks: 0, subtasks: 0, completed: 0, tags: 0, habits: 0 };

/** The user's tasks in order, with names in place of ids. */
export function tasksOf({ planner }) {
  return [...planner.task.values()].sort(bySortIndex).map(({ id, categoryId, parentId, version: _, updatedAt: __, sortIndex: ___, ...task }) => ({
    ...task,
    list: planner.category.get(categoryId).name,
    parent: planner.task.get(parentId)?.title ?? null,
    tags: tagsOf(planner, id).map(tag => tag.name),
  }));
}

export const titled = (user, title: string) => [...user.planner.task.values()].find(task => task.title === title);

/** Imports a file, which must succeed. `notices` maps each code to its examples. */
export async function importInto(user, content: string | Uint8Array, name?: string) {
  const { status, body: report } = await user.call('POST /import', fileForm(content, name));
  expect(status, JSON.stringify(report)).toBe(200);
  await user.pull();
  return { user, report, tasks: tasksOf(user), notices: Object.fromEntries(report.notices.map(({ code, examples }) => [code, examples])) };
}
