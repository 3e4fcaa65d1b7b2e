import type { Planner } from '../model/planner';
import type { Day, Habit } from '../model/records';
import { derive } from '../model/planner';
import { isLive } from '../model/records';
import { compareText } from '../tasks/order';
import { DAY_MS } from '../time/days';
import { checksOf } from './checks';

export type Streaks = { current: number; best: number };

export const liveHabits = derive(['habit'], ({ habit }): readonly Habit[] =>
  [...habit.values()].filter(isLive).sort((a, b) => compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id)));

/** Days since 1 January 1970, a Thursday. Plain numbers keep years of checks quick to walk. */
const dayNumber = (day: Day): number => Date.parse(day) / DAY_MS;
const THURSDAY = 3;

/** Only target weekdays count. A missed one ends a streak, but today is not missed until it is over. */
function countStreaks(planner: Pick<Planner, 'habitCheck'>, habit: Habit, today: Day): Streaks {
  const isTarget = (day: number): boolean => (habit.weekdays & (1 << ((day % 7 + 7 + THURSDAY) % 7))) !== 0;
  const last = dayNumber(today);
  const checked = [...checksOf(planner, habit.id).values()]
    .filter(isLive)
    .map(check => dayNumber(check.date))
    .filter(day => day <= last && isTarget(day))
    .sort((a, b) => a - b);

  let [run, best, expected] = [0, 0, -Infinity];
  for (const day of checked) {
    run = day === expected ? run + 1 : 1;
    best = Math.max(best, run);
    expected = day + 1;
    while (!isTarget(expected))
      expected++;
  }
  return { current: expected >= last ? run : 0, best };
}

const knownStreaks = derive(['habitCheck'], (): Map<string, Streaks> => new Map());

export function streaksOf(planner: Pick<Planner, 'habitCheck'>, habit: Habit, today: Day): Streaks {
  const key = `${habit.id} ${habit.weekdays} ${today}`;
  const streaks = knownStreaks(planner).get(key) ?? countStreaks(planner, habit, today);
  knownStreaks(planner).set(key, streaks);
  return streaks;
}
