import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { fireTime } from '../src/reminders/timing';
import { formatRepeat } from '../src/tasks/repeat-rule';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/time/days';
import { instantOf, isTimeZone, localDayReader, wallClock } from '../src/time/zone';
import { OfflinePlanner } from './offline-planner';

/** Each with the days of 2027 on which its clocks change: at night, at midnight, by half an hour, or never. */
const ZONES = {
  'Europe/Kyiv': ['03-28', '10-31'],
  'America/Chicago': ['03-14', '11-07'],
  'America/Santiago': ['04-03', '09-05'],
  'Australia/Lord_Howe': ['04-04', '10-03'],
  'Asia/Kathmandu': ['02-28'],
  'Pacific/Kiritimati': ['12-31'],
};

// The reference below walks the calendar a day at a time and asks only Intl about zones.
const formats = new Map(Object.keys(ZONES).map(timeZone => [timeZone, new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' })]));
const shownAt = (ms, zone) => formats.get(zone).format(ms);
const dayAt = ms => new Date(ms).toISOString().slice(0, 10);
const weekdayAt = ms => (new Date(ms).getUTCDay() + 6) % 7;
const monthAt = ms => new Date(ms).getUTCFullYear() * 12 + new Date(ms).getUTCMonth();

function fallsOn(on, ms) {
  const [date, isLast] = [new Date(ms).getUTCDate(), monthAt(ms + DAY_MS) > monthAt(ms)];
  if (typeof on !== 'object')
    return date === on || (isLast && (on === 'last' || on > date));
  return weekdayAt(ms) === on.weekday && (on.nth === -1 ? monthAt(ms + 7 * DAY_MS) > monthAt(ms) : Math.ceil(date / 7) === on.nth);
}

function isInSeries({ unit, every, weekdays, on }, due, ms) {
  const days = (ms - due) / DAY_MS;
  if (unit === 'daily')
    return days % every === 0;
  if (unit === 'weekly')
    return weekdays.includes(weekdayAt(ms)) && Math.floor((days + weekdayAt(due)) / 7) % every === 0;
  return (monthAt(ms) - monthAt(due)) % (unit === 'yearly' ? 12 * every : every) === 0 && fallsOn(on ?? new Date(due).getUTCDate(), ms);
}

/** The first instant that shows this time; for a skipped one, a day after the instant that showed it the day before. */
function firstInstant(ms, time, zone) {
  for (let at = Date.parse(`${dayAt(ms)}T${time}Z`) - 14 * HOUR_MS, tries = 0; tries < 100; at += 15 * MINUTE_MS, tries++) {
    if (shownAt(at, zone) === `${dayAt(ms)} ${time}`)
      return at;
  }
  return firstInstant(ms - DAY_MS, time, zone) + DAY_MS;
}

const weekday = fc.nat(6);
const patterns = fc.oneof(
  { weight: 3, arbitrary: fc.constant({ unit: 'daily' }) },
  fc.uniqueArray(weekday, { minLength: 1 }).map(weekdays => ({ unit: 'weekly', weekdays })),
  fc.oneof(fc.integer({ min: 1, max: 31 }), fc.constant('last'), fc.record({ nth: fc.constantFrom(1, 2, 3, 4, -1), weekday })).map(on => ({ unit: 'monthly', on })),
  fc.constant({ unit: 'yearly', on: null }),
);
const CASES = fc.sample(fc.record({
  place: fc.constantFrom(...Object.entries(ZONES).flatMap(([zone, days]) => days.map(day => ({ zone, change: Date.parse(`2027-${day}`) })))),
  pattern: patterns,
  every: fc.constantFrom(1, 1, 2, 5),
  dueDaysBefore: fc.oneof(fc.constant(1), fc.integer({ min: -40, max: 1200 })),
  doneHoursBefore: fc.integer({ min: -30, max: 40 }),
  dueTime: fc.constantFrom('00:00', '01:45', '02:15', '03:30', '09:00', '23:30'),
}), { seed: 7, numRuns: 500 }).map(({ place: { zone, change }, pattern, every, dueDaysBefore, doneHoursBefore, dueTime }) => {
  const [repeat, due, now] = [{ ...pattern, every }, change - dueDaysBefore * DAY_MS, change - doneHoursBefore * HOUR_MS];
  let next = Math.max(due + DAY_MS, Date.parse(shownAt(now, zone).slice(0, 10)));
  while (!isInSeries(repeat, due, next))
    next += DAY_MS;
  const task = { dueDate: dayAt(due), dueTime, repeatRule: formatRepeat(repeat) };
  return { zone, now: new Date(now), task, expected: [dayAt(next), dueTime, new Date(firstInstant(next, dueTime, zone))] };
});

describe.for(['UTC', 'America/Santiago', 'Pacific/Kiritimati', 'Europe/Helsinki'])('on a host in %s', (hostZone) => {
  beforeAll(() => {
    vi.stubEnv('TZ', hostZone);
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(hostZone);
  });
  afterAll(() => vi.unstubAllEnvs());

  it('a repeat completed around a clock change lands on the next day of its series, at the same wall time', () => {
    for (const { zone, now, task, expected } of CASES) {
      const app = new OfflinePlanner(now, zone);
      const id = app.add(task);
      app.setStatus(id, 'done');
      const next = app.next(id);
      expect([next.dueDate, next.dueTime, fireTime(next, 0, zone)], JSON.stringify({ zone, now, task })).toEqual(expected);
    }
  });

  it('an instant shows the day and time that Intl gives', () => {
    for (const { zone, now } of CASES) {
      const [day, time] = shownAt(now, zone).split(' ');
      expect([wallClock(now, zone), localDayReader(zone)(now.toISOString())]).toEqual([{ day, time }, day]);
    }
  });

  it.for(['Europe/Kyiv', 'Europe/Kiev'])('a skipped time in %s moves on by the gap, and a doubled one means the first', (zone) => {
    expect(wallClock(instantOf({ day: '2027-03-28', time: '03:30' }, zone), zone)).toEqual({ day: '2027-03-28', time: '04:30' });
    expect(instantOf({ day: '2027-10-31', time: '03:30' }, zone)).toEqual(new Date('2027-10-31T00:30:00Z'));
  });
});

it('takes only named zones', () => {
  expect(['Europe/Kiev', 'UTC', '+02:00', 'Mars/Olympus', ''].filter(isTimeZone)).toEqual(['Europe/Kiev', 'UTC']);
});
