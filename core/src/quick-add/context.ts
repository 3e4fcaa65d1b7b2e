import type { Piece } from './grammar/facts';
import type { Reader } from './grammar/reader';
import type { Token } from './tokens';
import { factsOf, NEVER, SURE, WEAK } from './grammar/facts';
import { COUNTED_NOUN } from './lexicon';
import { isCapitalised, isNumeral, isSign, means } from './tokens';

function startsSentence(tokens: readonly Token[], at: number): boolean {
  const previous = tokens[at - 1];
  return !previous || previous.kind === 'tag' || previous.kind === 'priority' || isSign(previous, '.!?\n') || means(previous, 'remind', 'please');
}

/** Capitals where a deadline has none: "Tomorrow Never Dies", "USA Today", "Around the World in 80 Days". */
function isName({ tokens }: Reader, { from, to }: Piece): boolean {
  const [first, last] = [tokens[from], tokens[to - 1]];
  if (isCapitalised(first) && means(tokens[from - 1], 'named'))
    return true;
  if (!isCapitalised(last) || startsSentence(tokens, to - 1) || means(last, 'weekday', 'weekdayPlural', 'month', 'meridiem'))
    return false;
  return isCapitalised(tokens[to]) || means(first, 'article') || (!isCapitalised(first) && means(last, 'unit'));
}

/** "The 9:30 train", "notes from Monday", "вулиця 8 Березня". */
function belongsToWordBefore(reader: Reader, piece: Piece): boolean {
  reader.at = piece.from;
  if (piece.lead || reader.sees('in', 'every', 'once', 'inPeriod', 'from'))
    return false;
  // "Vitamin A tomorrow" has no article.
  const isDetermined = reader.follows('determiner') && !reader.sees('nearDay') && (reader.at === 1 || reader.peek(-1)?.text !== 'A');
  return isDetermined || reader.follows('topic') || (reader.follows('street') && isNumeral(reader.peek()) && !piece.facts.clock);
}

/** A line often opens with its deadline: "В 5 встреча", "25.12 ялинка", "Friday dentist", but not "Sun cream". */
function opensAsDeadline({ tokens }: Reader, { from, to, lead, facts }: Piece): boolean {
  const [first, next] = [tokens[from], tokens[to]];
  if (!first || !startsSentence(tokens, from))
    return false;
  const weekday = first.entries.find(entry => entry.sense === 'weekday');
  if (weekday)
    return !weekday.doubtful || (weekday.language === 'en' && !weekday.short && !isCapitalised(next) && !means(next, 'weekdayThing'));
  return (first.kind === 'digits' && to === from + 1) || (lead !== undefined && facts.clock !== undefined) || means(first, 'in', 'inPeriod');
}

/** So plainly tied to the next word that no deadline beside it changes that: "on the 2nd floor", "в 5 отделении". */
function isTiedToNext(reader: Reader, { facts, lead, from }: Piece): boolean {
  const next = reader.peek();
  if (reader.atMeasure() || reader.sees('and', 'or') || (facts.day ?? facts.end)?.pattern?.unit === 'monthly')
    return true;
  const isOrdinal = reader.follows('ending') || reader.follows('ordinal');
  if (reader.followsEnglish(from + 1))
    return lead === 'for' || isOrdinal || (isCapitalised(next) && [1, 2].some(offset => means(reader.peek(offset), 'streetEnd')));
  return (lead === 'for' && isOrdinal) || (!isCapitalised(next) && COUNTED_NOUN.test(next?.key ?? ''));
}

/** Ukrainian "о" only ever means "at", and a number cannot count a name: "позвонить в 5 Саше". */
function isPlainHour(reader: Reader, { facts, from }: Piece): boolean {
  return facts.clock !== undefined && !reader.followsEnglish(from + 1)
    && (isCapitalised(reader.peek()) || (reader.setting.language === 'uk' && means(reader.tokens[from], 'atOnly')));
}

/** "Sunday roast", "look at 5 flats", "на 2-го учня". */
function belongsToWordAfter(reader: Reader, piece: Piece, phrase: Piece[]): boolean {
  reader.at = piece.to;
  if (piece.certainty === SURE || reader.atBoundary())
    return false;
  if (piece.certainty === WEAK || isTiedToNext(reader, piece))
    return true;
  const isBackedUp = phrase.length > 1
    && phrase.some(each => each.certainty === SURE || each.facts.clock !== undefined || startsSentence(reader.tokens, each.from));
  return !isBackedUp && !isPlainHour(reader, piece) && !opensAsDeadline(reader, piece);
}

/** "Dinner with Sam at 7", but not "Party supplies at 10". */
export function isEveningEvent(tokens: readonly Token[]): boolean {
  const event = tokens[0]?.entries.find(entry => entry.sense === 'eveningEvent');
  const next = event && tokens[event.keys.length];
  return next !== undefined && (next.kind !== 'word' || next.entries.length > 0);
}

/** What is left of a run of pieces once those that are ordinary words of the title are dropped. */
export function inContext(reader: Reader, run: Piece[]): Piece[] {
  const [first] = run;
  if (!first || run.some(piece => piece.certainty === NEVER))
    return [];
  const phrase = [...run];
  if (belongsToWordBefore(reader, first)) {
    // The time of a day that is no deadline is none either, and the same goes for the length of a repeat.
    const { lasting, fromDone } = factsOf(run);
    if (((first.facts.day ?? first.facts.week) && !reader.follows('determiner')) || lasting || fromDone)
      return [];
    phrase.shift();
  }
  for (let last = phrase.at(-1); last && (isName(reader, last) || belongsToWordAfter(reader, last, phrase)); last = phrase.at(-1))
    phrase.pop();
  // "Night" is a time only after its day.
  if (phrase[0] !== first && phrase[0]?.facts.part && phrase[0].certainty !== SURE)
    phrase.shift();
  // "Late" shades "Thursday afternoon", but stays in "work late Thursday".
  if (phrase[0] && factsOf(phrase).part && means(reader.tokens[phrase[0].from - 1], 'early'))
    phrase[0] = { ...phrase[0], from: phrase[0].from - 1 };
  return phrase.some(piece => piece.certainty > WEAK) ? phrase : [];
}
