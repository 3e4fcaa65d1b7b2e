import type { Clock } from './grammar/facts';
import type { DayPart } from './lexicon/senses';

export const HALF_DAY = 12 * 60;
export const WHOLE_DAY = 24 * 60;

/** The hour that a part of the day means by itself, and the hours that it moves twelve hours on. */
const PARTS: Record<DayPart, { usual: number; moved: [number, number] | null }> = {
  morning: { usual: 9, moved: null },
  lunch: { usual: 13, moved: [1, 6] },
  afternoon: { usual: 15, moved: [1, 8] },
  evening: { usual: 19, moved: [1, 12] },
  tonight: { usual: 19, moved: [5, 12] },
  night: { usual: 23, moved: [7, 12] },
  smallHours: { usual: 0, moved: null },
};

/** Minutes from the day's start. Midnight ends the day, so they can pass `WHOLE_DAY`. */
export function minutesIn(part: DayPart, clock?: Clock): number {
  const { usual, moved } = PARTS[part];
  if (!clock)
    return usual * 60;
  const hour = Math.floor(clock.minutes / 60);
  return clock.minutes + (!clock.exact && moved && hour >= moved[0] && hour <= moved[1] ? HALF_DAY : 0);
}
