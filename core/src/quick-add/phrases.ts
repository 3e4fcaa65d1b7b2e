import type { Day } from '../model/records';
import type { Facts, Piece } from './grammar/facts';
import type { Reader } from './grammar/reader';
import { plusMonths } from '../time/days';
import { inContext } from './context';
import { day } from './grammar/days';
import { clash, factsOf, repeats } from './grammar/facts';
import { DASHES } from './grammar/reader';
import { repeat } from './grammar/repeats';
import { momentAhead } from './grammar/spans';
import { endOfDay, partOfDay, time } from './grammar/times';
import { isGrammar } from './lexicon';
import { means } from './tokens';

/** Pieces that stand side by side, such as "every Friday", "at 5" and "until June". */
type Phrase = Piece[];

const MOST_PIECES = 8;

const RULES = [repeat, time, day, momentAhead, partOfDay, endOfDay].map(rule => (reader: Reader) => {
  const found = rule(reader);
  return found && reader.peek(-1)?.closes && !clash(reader.known, found.facts) && found;
});

function readPiece(reader: Reader): Piece | undefined {
  const from = reader.at;
  const token = reader.peek();
  const found = token?.opens && (token.kind === 'digits' || token.entries.some(isGrammar)) ? reader.best(RULES) : undefined;
  return found && { ...found, from, to: reader.at };
}

function readPhrase(reader: Reader): Phrase {
  const phrase: Phrase = [];
  reader.known = {};
  let piece = readPiece(reader);
  while (piece && phrase.length < MOST_PIECES) {
    phrase.push(piece);
    reader.known = factsOf(phrase);
    piece = readPiece(reader)
      ?? reader.attempt(() => (reader.sign(`,t${DASHES}`) || reader.take('of', entry => !entry.doubtful)) && readPiece(reader));
  }
  return phrase;
}

function readPhrases(reader: Reader): Phrase[] {
  const phrases: Phrase[] = [];
  for (let at = 0; at < reader.tokens.length;) {
    reader.at = at;
    const phrase = readPhrase(reader);
    const previous = phrases.at(-1);
    const rival = previous?.at(-1);
    // "Today or tomorrow" and "at 8am and 8pm" name no single deadline.
    if (phrase[0] && rival?.to === at - 1 && means(reader.tokens[rival.to], 'and', 'or') && clash(rival.facts, phrase[0].facts))
      previous?.pop();
    else if (phrase.length > 0)
      phrases.push(phrase);
    at = phrase.at(-1)?.to ?? at + 1;
  }
  return phrases;
}

/** Of two days in a line, the deadline is the one that opens it, or is "today", or follows "by"; not one after "for". */
function rank({ tokens }: Reader, phrase: Phrase): number {
  if (repeats(factsOf(phrase)))
    return 3;
  if (phrase[0]?.lead === 'for' || phrase[0]?.lead === 'from')
    return 0;
  return phrase.some(({ from, lead }) => from === 0 || lead === 'by' || lead === 'until' || means(tokens[from], 'nearDay', 'partOfToday', 'in')) ? 2 : 1;
}

/** A date over a year ago describes something, such as a receipt or a birth. */
const isLongPast = (named: Day, today: Day): boolean => named < today && plusMonths(named, 12) < today;

/** The phrases that together give the line's deadline and repeat. Any that would contradict them stay in the title. */
export function findPhrases(reader: Reader): Phrase[] {
  const candidates = readPhrases(reader)
    .map(phrase => inContext(reader, phrase))
    .filter(phrase => phrase.length > 0)
    .map(phrase => ({ phrase, rank: rank(reader, phrase) }))
    .reverse()
    .sort((a, b) => b.rank - a.rank);
  const chosen: Phrase[] = [];
  const known: Facts = {};
  for (const { phrase } of candidates) {
    const facts = factsOf(phrase);
    const isWholeLine = phrase[0]?.from === 0 && phrase.at(-1)?.to === reader.tokens.length;
    if (clash(known, facts) || (facts.day && !isWholeLine && isLongPast(facts.day.day, reader.setting.today)))
      continue;
    Object.assign(known, facts);
    chosen.push(phrase);
  }
  return chosen;
}
