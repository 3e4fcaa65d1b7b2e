import type { Day, Instant, Time } from '../model/records';
import { tzOffset } from '@date-fns/tz/tzOffset';
import { DAY_MS, MINUTE_MS, minutesOf, plusDays } from './days';

export type WallClock = { day: Day; time: Time };

function isKnownHere(timeZone: string): boolean {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone !== '';
  }
  catch {
    return false;
  }
}

let kyivSpelling: string | undefined;

/** Devices report Kyiv under either name, and some know only one of them. */
function spelledForHere(zone: string): string {
  if (zone !== 'Europe/Kyiv' && zone !== 'Europe/Kiev')
    return zone;
  return kyivSpelling ??= isKnownHere('Europe/Kyiv') ? 'Europe/Kyiv' : 'Europe/Kiev';
}

export function isTimeZone(name: string): boolean {
  return /^[a-z]/i.test(name) && isKnownHere(spelledForHere(name));
}

/** Minutes east of UTC. */
export function offsetMinutes(zone: string, at: Date | number): number {
  return Math.round(tzOffset(spelledForHere(zone), new Date(at)));
}

export function wallClock(at: Date, zone: string): WallClock {
  const shifted = new Date(at.getTime() + offsetMinutes(zone, at) * MINUTE_MS).toISOString();
  return { day: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

/** A time that a clock change skips moves forward by the gap; one that occurs twice means the first. */
export function instantOf({ day, time }: WallClock, zone: string): Date {
  const asUtc = Date.parse(`${day}T${time}:00Z`);
  const under = (offset: number): number => asUtc - offset * MINUTE_MS;
  const holds = (offset: number): boolean => offsetMinutes(zone, under(offset)) === offset;
  const before = offsetMinutes(zone, asUtc - DAY_MS);
  const after = offsetMinutes(zone, asUtc + DAY_MS);
  return new Date(under(before !== after && !holds(before) && holds(after) ? after : before));
}

/** The local day of many instants, asking for the zone's offset once a day rather than once an instant. */
export function localDayReader(zone: string): (at: Instant) => Day {
  const steadyOffsets = new Map<Day, number | null>();
  return (at) => {
    const utcDay = at.slice(0, 10);
    let offset = steadyOffsets.get(utcDay);
    if (offset === undefined) {
      const start = Date.parse(utcDay);
      const first = offsetMinutes(zone, start);
      offset = first === offsetMinutes(zone, start + DAY_MS) ? first : null;
      steadyOffsets.set(utcDay, offset);
    }
    if (offset === null)
      return wallClock(new Date(at), zone).day;
    const shift = Math.floor((minutesOf(at.slice(11)) + offset) / (24 * 60));
    return shift === 0 ? utcDay : plusDays(utcDay, shift);
  };
}
