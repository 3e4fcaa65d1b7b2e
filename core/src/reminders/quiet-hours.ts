import type { Settings } from '../model/records';
import { plusDays } from '../time/days';
import { instantOf, wallClock } from '../time/zone';

export type QuietHours = Pick<Settings, 'quietStart' | 'quietEnd'>;

/** When a message due `at` may go, or null if that is outside quiet hours. They are `[start, end)`; equal ends mean none. */
export function heldUntil(at: Date, { quietStart, quietEnd }: QuietHours, zone: string): Date | null {
  const { day, time } = wallClock(at, zone);
  const isQuiet = quietStart <= quietEnd ? time >= quietStart && time < quietEnd : time >= quietStart || time < quietEnd;
  if (!isQuiet)
    return null;
  const end = instantOf({ day: time < quietEnd ? day : plusDays(day, 1), time: quietEnd }, zone);
  // In an hour that a clock change repeats, the end has already come once.
  return end > at ? end : null;
}
