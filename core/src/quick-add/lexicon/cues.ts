import type { Sense } from './senses';

/** Kinds of word that a rule cannot do without. They are bits, so that a rule can give up after one test. */
export const CUE = { number: 1, month: 2, place: 4, nearDay: 8, weekday: 16, unit: 32, part: 64, repeat: 128 };

const SENSES: [number, Sense[]][] = [
  [CUE.number, ['number', 'ordinal', 'dateOrdinal', 'hourOrdinal', 'namedHour']],
  [CUE.month, ['month']],
  [CUE.place, ['edge', 'last', 'ordinal', 'ending']],
  [CUE.nearDay, ['nearDay']],
  [CUE.weekday, ['weekday', 'weekdayPlural', 'workdays', 'weekend', 'weekends']],
  [CUE.unit, ['unit', 'endOfPeriod']],
  [CUE.part, ['part', 'partNoun', 'partOfToday', 'endOfDay']],
  [CUE.repeat, ['every', 'other', 'once', 'frequency', 'partEachDay', 'partPlural', 'fromDone']],
];

export function cuesOf(senses: ReadonlySet<Sense>): number {
  return SENSES.reduce((cues, [cue, group]) => group.some(sense => senses.has(sense)) ? cues | cue : cues, 0);
}
