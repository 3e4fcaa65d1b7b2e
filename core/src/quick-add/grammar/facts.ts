import type { Day } from '../../model/records';
import type { Pattern } from '../../tasks/repeat-rule';
import type { DayPart, Lead, Unit } from '../lexicon/senses';

/** Reads like a date but is known to be none, so no part of it is tried again. */
export const NEVER = 0;
/** Counts only beside another piece of a deadline. */
export const WEAK = 1;
/** Counts unless it may describe or count the next word. */
export const LIKELY = 2;
export const SURE = 3;
export type Certainty = typeof NEVER | typeof WEAK | typeof LIKELY | typeof SURE;

/** `pattern` is how the day would recur: "the 20th" is also the 20th of every month. */
export type NamedDay = { day: Day; pattern?: Pattern };
/** `period` is set when the day only stands for a whole week, month or year. */
export type FoundDay = NamedDay & { certainty: Certainty; period?: Unit };
/** Minutes from midnight. Unless `exact`, they may mean either half of the day. */
export type Clock = { minutes: number; exact: boolean };
export type FoundClock = Clock & { certainty: Certainty };
export type Span = { months: number; days: number; minutes: number };

/** What words can say of a deadline. A line gives each fact one value. */
export type Facts = {
  day?: NamedDay;
  /** A day after "until": the end of the repeat, or the deadline if there is no repeat. */
  end?: NamedDay;
  /** "Next week" or "in two weeks": the deadline, unless a weekday picks another day of that week. */
  week?: NamedDay;
  clock?: Clock;
  part?: DayPart;
  endOfDay?: true;
  cycle?: { unit: Pattern['unit']; every: number };
  pattern?: Pattern;
  fromDone?: true;
  lasting?: Span;
};

export type Finding = { facts: Facts; certainty: Certainty; lead?: Lead };
/** A finding and its tokens, `to` excluded. */
export type Piece = Finding & { from: number; to: number };

/** Spelled out, since objects of one shape are several times faster to make and read than spread ones. */
export function joined(known: Facts, more: Facts): Facts {
  return {
    day: more.day ?? known.day,
    end: more.end ?? known.end,
    week: more.week ?? known.week,
    clock: more.clock ?? known.clock,
    part: more.part ?? known.part,
    endOfDay: more.endOfDay ?? known.endOfDay,
    cycle: more.cycle ?? known.cycle,
    pattern: more.pattern ?? known.pattern,
    fromDone: more.fromDone ?? known.fromDone,
    lasting: more.lasting ?? known.lasting,
  } satisfies Record<keyof Facts, unknown>;
}

export const NO_FACTS = joined({}, {});
export const repeats = (facts: Facts): boolean => facts.cycle !== undefined || facts.pattern !== undefined;
export const namesDay = (facts: Facts): boolean => (facts.day ?? facts.end ?? facts.week) !== undefined || repeats(facts);
export const isWeekday = (named: NamedDay | undefined): boolean => named?.pattern?.unit === 'weekly';
export const factsOf = (pieces: Piece[]): Facts => pieces.reduce((known, piece) => joined(known, piece.facts), NO_FACTS);
/** "For Friday" and "from Friday" are often part of the title; the other prepositions announce a deadline. */
export const isFirm = (lead: Lead | undefined): boolean => lead !== undefined && lead !== 'for' && lead !== 'from';

/** Whether the day tells on which days the repeat falls, as in "monthly by the 10th", rather than bounding it. */
export function fillsCycle({ cycle, pattern }: Facts, named: NamedDay | undefined): boolean {
  return !pattern && cycle !== undefined && named?.pattern?.unit === cycle.unit;
}

export function clash(known: Facts, more: Facts): boolean {
  if (known === NO_FACTS)
    return false;
  const both = joined(known, more);
  // "Today in an hour" names its day twice.
  const restated = more.clock && more.day?.day === known.day?.day ? 'day' : undefined;
  const differs = (Object.keys(more) as (keyof Facts)[]).some(fact => fact !== restated && known[fact] !== undefined && both[fact] !== known[fact]);
  const deadlines = [both.day, repeats(both) ? undefined : both.end].filter(Boolean);
  return differs || deadlines.length > 1 || (both.week !== undefined && !deadlines.every(isWeekday));
}
