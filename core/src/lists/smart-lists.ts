import type { Tag, Task } from '../model/records';
import { groupBy } from '../model/group-by';
import { derive } from '../model/planner';
import { isLive } from '../model/records';
import { compareText } from '../tasks/order';
import { isOpen, isPresent } from '../tasks/queries';

export type SmartList = { tag: Tag; tasks: readonly Task[]; openCount: number };

/** Each tag that some task carries, with those tasks. The tags with the most open tasks come first. */
export const smartLists = derive(['task', 'taskTag', 'tag'], (planner): readonly SmartList[] =>
  [...groupBy(planner.taskTag.values(), link => isLive(link) ? link.tagId : null)]
    .flatMap(([tagId, links]) => {
      const tag = planner.tag.get(tagId);
      const tasks = links.flatMap(link => planner.task.get(link.taskId) ?? []).filter(task => isPresent(planner, task));
      return tag && isLive(tag) && tasks.length > 0 ? [{ tag, tasks, openCount: tasks.filter(isOpen).length }] : [];
    })
    .sort((a, b) => b.openCount - a.openCount || compareText(a.tag.name, b.tag.name)));

const MOST_SUGGESTIONS = 12;

export function suggestTags(lists: readonly SmartList[], prefix: string, taken: readonly string[]): string[] {
  return lists.map(list => list.tag.name).filter(name => name.startsWith(prefix) && !taken.includes(name)).slice(0, MOST_SUGGESTIONS);
}
