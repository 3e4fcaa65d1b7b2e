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

/** "Sunday roast", "look at 5 flats", "на 2-го учня". */
function belongsToWordAfter(reader: Reader, piece: Piece, phrase: Piece[]): boolean {
  reader.at = piece.to;
  if (piece.certainty === SURE || reader.atBoundary())
    return false;
  const next = reader.peek();
  if (piece.certainty === WEAK || reader.atMeasure() || reader.sees('and', 'or') || (!isCapitalised(next) && COUNTED_NOUN.test(next?.key ?? '')))
    return true;
  const isBackedUp = phrase.length > 1
    && phrase.some(each => each.certainty === SURE || each.facts.clock !== undefined || startsSentence(reader.tokens, each.from));
  // Ukrainian "о" only ever means "at", and a number cannot count a name: "позвонить в 5 Саше".
  const isHour = piece.facts.clock && !reader.followsEnglish(piece.from + 1)
    && (isCapitalised(next) || (reader.setting.language === 'uk' && means(reader.tokens[piece.from], 'atOnly')));
  return !isBackedUp && !isHour && !opensAsDeadline(reader, piece);
}

/** What is left of a run of pieces once those that are ordinary words of the title are dropped. */
export function inContext(reader: Reader, run: Piece[]): Piece[] {
  const [first] = run;
  if (!first || run.some(piece => piece.certainty === NEVER))
    return [];
  const phrase = [...run];
  if (belongsToWordBefore(reader, first)) {
    // The time of a day that is no deadline is none either.
    if ((first.facts.day ?? first.facts.week) && !reader.follows('determiner'))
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
