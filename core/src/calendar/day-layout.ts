import type { Time } from '../model/records';
import type { AgendaEntry } from './agenda';
import { minutesOf, timeFrom } from '../time/days';

/** A deadline has no length, so every task is drawn this long. */
export const BLOCK_MINUTES = 60;
const SLOT_MINUTES = 15;

/** A task's place in its day's column. With `hidden` above 0, it stands for that many tasks that did not fit. */
export type Block = { task: AgendaEntry; minutes: number; lane: number; lanes: number; hidden: number };

function fitCluster(cluster: Block[], mostLanes: number): Block[] {
  const needed = cluster.reduce((most, block) => Math.max(most, block.lane + 1), 0);
  const lanes = Math.min(needed, mostLanes);
  const fitted: Block[] = [];
  let rest: Block | undefined;
  for (const block of cluster) {
    if (needed === lanes || block.lane < lanes - 1)
      fitted.push({ ...block, lanes });
    else if (rest && block.minutes < rest.minutes + BLOCK_MINUTES)
      rest.hidden++;
    else
      fitted.push(rest = { ...block, lane: lanes - 1, lanes, hidden: 1 });
  }
  return fitted.map(block => block.hidden === 1 ? { ...block, hidden: 0 } : block);
}

/** Puts a day's overlapping timed tasks side by side. */
export function layOutDay(tasks: readonly AgendaEntry[], mostLanes: number): Block[] {
  const timed = tasks.flatMap(task => task.dueTime === null ? [] : { task, minutes: minutesOf(task.dueTime) }).sort((a, b) => a.minutes - b.minutes);
  const clusters: Block[][] = [];
  let laneEnds: number[] = [];
  for (const { task, minutes } of timed) {
    if (laneEnds.every(end => end <= minutes)) {
      laneEnds = [];
      clusters.push([]);
    }
    const free = laneEnds.findIndex(end => end <= minutes);
    const lane = free < 0 ? Math.min(laneEnds.length, mostLanes) : free;
    laneEnds[lane] = minutes + BLOCK_MINUTES;
    clusters.at(-1)?.push({ task, minutes, lane, lanes: 1, hidden: 0 });
  }
  return clusters.flatMap(cluster => fitCluster(cluster, mostLanes));
}

/** The slot nearest to a point of the day. A task that is dragged only sideways keeps its own time, on a slot or not. */
export function slotAt(minutes: number, ownTime: Time | null): Time {
  if (ownTime !== null && Math.abs(minutesOf(ownTime) - minutes) < SLOT_MINUTES / 2)
    return ownTime;
  return timeFrom(Math.min(Math.max(0, Math.round(minutes / SLOT_MINUTES) * SLOT_MINUTES), 24 * 60 - SLOT_MINUTES));
}
