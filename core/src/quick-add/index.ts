import type { Priority } from '../model/records';
import type { WallClock } from '../time/zone';
import type { Facts, Piece } from './grammar/facts';
import type { Taken } from './title';
import type { QuickAddOptions, QuickAddResult } from './types';
import { toTagName } from '../tasks/tags';
import { MINUTE_MS } from '../time/days';
import { wallClock } from '../time/zone';
import { isEveningEvent } from './context';
import { repeats } from './grammar/facts';
import { Reader } from './grammar/reader';
import { guessLanguage } from './lexicon';
import { findPhrases } from './phrases';
import { endsRepeat, scheduleOf } from './schedule';
import { matchesOf, takeFillers, titleOf } from './title';
import { tokenize } from './tokens';

export type { Match, QuickAddOptions, QuickAddResult, TextRange } from './types';

let lastRead: { minute: number; timeZone: string; clock: WallClock } | undefined;

/** Every keystroke parses again, and asking for a zone's offset is slow, above all on phones. */
function clockAt(now: Date, timeZone: string): WallClock {
  const minute = Math.floor(now.getTime() / MINUTE_MS);
  if (lastRead?.minute !== minute || lastRead.timeZone !== timeZone)
    lastRead = { minute, timeZone, clock: wallClock(now, timeZone) };
  return lastRead.clock;
}

function takePhrase(phrase: Piece[], all: Facts, taken: Taken): void {
  phrase.forEach(({ facts, from, to }, index) => {
    const isRepeat = repeats(facts) || facts.fromDone || facts.lasting || (facts.end && endsRepeat(all));
    taken.fill(isRepeat ? 'repeat' : 'deadline', phrase[index - 1]?.to ?? from, to);
  });
}

/** Reads a task's title, tags, priority, deadline and repeat from a line in English, Ukrainian or Russian. */
export function parseQuickAdd(text: string, options: QuickAddOptions): QuickAddResult {
  const { now, timeZone, literal = [], given = { dueDate: null, dueTime: null } } = options;
  const clock = clockAt(now, timeZone);
  const language = guessLanguage(text, options.language);
  const dateOrder = options.dateOrder ?? (options.language === 'en' ? 'mdy' : 'dmy');
  const tokens = tokenize(text, literal);
  const reader = new Reader(tokens, { now, timeZone, today: clock.day, dateOrder, language });

  const { phrases, facts } = findPhrases(reader);
  const schedule = scheduleOf(facts, { now: clock, given }, isEveningEvent(tokens));
  const tags = tokens.filter(token => token.kind === 'tag').map(token => toTagName(token.text));
  const priority = tokens.filter(token => token.kind === 'priority').at(-1);

  const taken: Taken = tokens.map(token => token.kind === 'tag' ? 'tag' : token === priority ? 'priority' : undefined);
  if (schedule)
    phrases.forEach(phrase => takePhrase(phrase, facts, taken));
  takeFillers(reader, taken);
  const matches = matchesOf(tokens, taken);
  return {
    title: titleOf(text, matches),
    tags: tags.length > 1 ? [...new Set(tags)] : tags,
    priority: Number(priority?.text.charAt(1) ?? 0) as Priority,
    ...schedule ?? { dueDate: given.dueDate, dueTime: given.dueTime, repeatRule: null },
    matches,
  };
}
