import type { Planner } from '../model/planner';
import type { Day, Task } from '../model/records';
import { groupBy } from '../model/group-by';
import { byUrgency } from '../tasks/order';
import { isOpen, presentTasks } from '../tasks/queries';
import { anchored, nextOccurrence } from '../tasks/repeat-dates';
import { parseRepeat } from '../tasks/repeat-rule';

/** With `isForecast`, a later day of a repeat: the task itself is due earlier. */
export type AgendaEntry = Task & { isForecast?: true };

/** A repeat that counts from completion has no later days until it is done. */
function forecast(task: Task, first: Day, last: Day): AgendaEntry[] {
  const repeat = task.repeatRule === null || !isOpen(task) ? null : parseRepeat(task.repeatRule);
  if (!repeat || repeat.fromDone || task.dueDate === null)
    return [];
  const series = anchored(repeat, task.dueDate);
  const entries: AgendaEntry[] = [];
  for (let day = nextOccurrence(series, task.dueDate, first); day !== null && day <= last; day = nextOccurrence(series, day, day))
    entries.push({ ...task, dueDate: day, isForecast: true });
  return entries;
}

const rankOf = (entry: AgendaEntry): number => entry.isForecast ? 1 : 2 * Number(!isOpen(entry));

/** What falls on each of a run of days: open tasks, then repeats still to come, then completed tasks. */
export function agendaFor(planner: Planner, days: readonly Day[], today: Day): Map<Day, AgendaEntry[]> {
  const [first = today, last = today] = [days[0], days.at(-1)];
  const tasks = presentTasks(planner);
  const entries: AgendaEntry[] = [
    ...tasks.filter(({ dueDate }) => dueDate !== null && dueDate >= first && dueDate <= last),
    ...tasks.filter(task => task.repeatRule !== null).flatMap(task => forecast(task, first > today ? first : today, last)),
  ];
  return groupBy(entries.sort((a, b) => rankOf(a) - rankOf(b) || byUrgency(a, b)), entry => entry.dueDate);
}
