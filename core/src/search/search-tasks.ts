import type { Planner } from '../model/planner';
import type { Priority, Status, Tag, Task } from '../model/records';
import { derive } from '../model/planner';
import { byLatestCompletion, byUrgency } from '../tasks/order';
import { isOpen, presentTasks } from '../tasks/queries';
import { tagsOf } from '../tasks/tags';
import { fold } from '../text/fold';

/** An empty filter lets everything through. */
export type Search = { text: string; statuses: readonly Status[]; priorities: readonly Priority[] };

type Entry = { task: Task; tags: readonly Tag[]; words: string };

/** Each word with a space before it, so that "begins a word" is a plain search for a substring. */
function spacedWords(text: string): string {
  return ` ${fold(text)} `.replace(/ё/g, 'е').replace(/'?[^\p{L}\p{N}\p{M}\p{So}']+'*/gu, ' ');
}

const entries = new WeakMap<Task, Entry>();

/** Every task in the order of results. Reading it before the first letter is typed makes that letter as quick as the rest. */
export const searchIndex = derive(['task', 'taskTag', 'tag'], (planner): readonly Entry[] => {
  const tasks = presentTasks(planner);
  return [...tasks.filter(isOpen).sort(byUrgency), ...tasks.filter(task => !isOpen(task)).sort(byLatestCompletion)].map((task) => {
    const tags = tagsOf(planner, task.id);
    let entry = entries.get(task);
    if (entry?.tags !== tags)
      entries.set(task, entry = { task, tags, words: spacedWords(`${task.title} ${task.notes} ${tags.map(tag => tag.name).join(' ')}`) });
    return entry;
  });
});

/** Tasks in whose title, notes or tags each word of the text begins a word. Open ones come first, the most urgent on top. */
export function searchTasks(planner: Planner, { text, statuses, priorities }: Search): Task[] {
  const beginnings = spacedWords(text).split(' ').filter(Boolean).map(word => ` ${word}`);
  if (beginnings.length === 0 && text.trim() !== '')
    return [];
  return searchIndex(planner)
    .filter(({ task, words }) =>
      (statuses.length === 0 || statuses.includes(task.status))
      && (priorities.length === 0 || priorities.includes(task.priority))
      && beginnings.every(beginning => words.includes(beginning)))
    .map(entry => entry.task);
}
