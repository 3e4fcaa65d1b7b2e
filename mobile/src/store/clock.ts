import type { Day } from '@pora/core/model/records';
import type { WallClock } from '@pora/core/time/zone';
import { MINUTE_MS } from '@pora/core/time/days';
import { wallClock } from '@pora/core/time/zone';
import { create } from 'zustand';
import { onForeground } from '@/lib/foreground';
import { currentPlanner, usePlannerStore } from './planner-store';

function readClock(): WallClock {
  const [user] = currentPlanner().user.values();
  return wallClock(new Date(), user?.timeZone ?? 'UTC');
}

/** The day and minute in the user's zone. */
export const useClock = create<WallClock>(readClock);

export const useToday = (): Day => useClock(clock => clock.day);

usePlannerStore.subscribe((state, previous) => state.planner.user !== previous.planner.user && useClock.setState(readClock()));

/** Moves the clock on at the start of every minute, until the returned function is called. */
export function runClock(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tick = (): void => {
    useClock.setState(readClock());
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - Date.now() % MINUTE_MS);
  };
  tick();
  const unsubscribe = onForeground(tick);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
