import type { Day } from '../model/records';
import type { Deadline } from '../tasks/deadline';
import type { Repeat } from '../tasks/repeat-rule';
import type { WallClock } from '../time/zone';
import type { Facts } from './grammar/facts';
import { patternFrom } from '../tasks/repeat-choices';
import { anchored, firstOccurrence } from '../tasks/repeat-dates';
import { formatRepeat } from '../tasks/repeat-rule';
import { minutesOf, partsOf, plusDays, timeFrom, weekStart } from '../time/days';
import { minutesIn, WHOLE_DAY } from './day-parts';
import { fillsCycle, repeats } from './grammar/facts';
import { plusSpan } from './grammar/spans';

type Schedule = Deadline & { repeatRule: string | null };

const DAWN = 5 * 60;
const STORABLE_DAY = /^(?:19|20|21)\d\d-/;

/** Whether the day after "until" ends a repeat. Otherwise it is the deadline. */
export function endsRepeat(facts: Facts): boolean {
  return repeats(facts) && (facts.day !== undefined || !fillsCycle(facts, facts.end));
}

function lastDay(facts: Facts, first: Day): Day | null {
  const { end, lasting } = facts;
  if (end && endsRepeat(facts))
    return end.day < first && end.pattern ? firstOccurrence(end.pattern, first) : end.day;
  return lasting ? plusDays(plusSpan(first, lasting), -1) : null;
}

function series(facts: Facts, today: Day, soonest: Day): { first: Day; repeat: Repeat } {
  const { cycle } = facts;
  const named = endsRepeat(facts) ? facts.day : facts.end;
  const [filling, start] = fillsCycle(facts, named) ? [named?.pattern, undefined] : [undefined, named?.day];
  const pattern = facts.pattern ?? filling ?? patternFrom(cycle?.unit ?? 'daily', start ?? today);
  const first = pattern.unit === 'daily' ? start ?? soonest : firstOccurrence(pattern, start ?? soonest);
  const repeat: Repeat = {
    // A yearly rule takes its day from the deadline, unless that would lose 29 February.
    ...pattern.unit === 'yearly' && pattern.on?.date === partsOf(first).date ? { unit: 'yearly', on: null } : pattern,
    every: cycle?.unit === pattern.unit ? cycle.every : 1,
    fromDone: facts.fromDone ?? false,
    until: lastDay(facts, first),
  };
  return { first, repeat: anchored(repeat, first) };
}

/** Moves a weekday into the week that the line names. */
function withinWeek(facts: Facts): Facts {
  const { week } = facts;
  if (!week)
    return facts;
  const role = facts.day ? 'day' : 'end';
  const pattern = facts[role]?.pattern;
  return pattern?.unit === 'weekly' ? { ...facts, [role]: { day: firstOccurrence(pattern, weekStart(week.day)) } } : { ...facts, day: week };
}

/** Midnight and the small hours of "tonight" fall on the day after the one named. */
function spillsOver({ part }: Facts, minutes: number, hasPassed: boolean): boolean {
  return minutes >= WHOLE_DAY || (minutes < DAWN && (part === 'tonight' || (part === 'night' && hasPassed)));
}

/** The deadline and repeat that the facts add up to, or null if they leave the years that a task can have. */
export function scheduleOf(said: Facts, { now, given }: { now: WallClock; given: Deadline }, isEveningEvent: boolean): Schedule | null {
  const facts = withinWeek(said);
  const { clock, part } = facts;
  // With no part of the day, an hour from 1 to 6 is after noon, as it is at lunch.
  const usualPart = isEveningEvent && clock && clock.minutes < 11 * 60 ? 'evening' : 'lunch';
  const minutes = clock ?? part ? minutesIn(part ?? usualPart, clock) : null;
  const hasPassed = minutes !== null && minutes % WHOLE_DAY <= minutesOf(now.time);
  const from = given.dueDate ?? now.day;
  const soonest = hasPassed && from === now.day ? plusDays(from, 1) : from;
  const { first, repeat } = repeats(facts) ? series(facts, from, soonest) : {};
  const named = (facts.day ?? facts.end)?.day;
  const spills = minutes !== null && spillsOver(facts, minutes, hasPassed && named === now.day);
  const dueDate = first ?? (named && spills ? plusDays(named, 1) : named) ?? (minutes !== null || facts.endOfDay ? soonest : given.dueDate);
  if ([dueDate, repeat?.until].some(day => day && !STORABLE_DAY.test(day)))
    return null;
  return { dueDate, dueTime: minutes === null ? given.dueTime : timeFrom(minutes % WHOLE_DAY), repeatRule: repeat ? formatRepeat(repeat) : null };
}
