import type { Planner } from '../model/planner';
import type { Day, Task } from '../model/records';
import { groupBy } from '../model/group-by';
import { derive } from '../model/planner';
import { byUrgency } from '../tasks/order';
import { isOpen, presentTasks } from '../tasks/queries';

const tasksByDay = derive(['task'], (planner): Map<Day, Task[]> => groupBy(presentTasks(planner), task => task.dueDate));

/** The tasks due on a day, open ones first. */
export function agendaOf(planner: Planner, day: Day): Task[] {
  return [...tasksByDay(planner).get(day) ?? []].sort((a, b) => Number(isOpen(b)) - Number(isOpen(a)) || byUrgency(a, b));
}
