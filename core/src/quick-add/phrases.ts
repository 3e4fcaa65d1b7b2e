import type { Day } from '../model/records';
import type { Facts, Piece } from './grammar/facts';
import type { Reader } from './grammar/reader';
import { plusMonths } from '../time/days';
import { inContext } from './context';
import { day } from './grammar/days';
import { clash, factsOf, joined, NO_FACTS, repeats } from './grammar/facts';
import { DASHES } from './grammar/reader';
import { repeat } from './grammar/repeats';
import { momentAhead } from './grammar/spans';
import { endOfDay, partOfDay, time } from './grammar/times';
import { CUE } from './lexicon/cues';
import { means } from './tokens';

/** Pieces that stand side by side, such as "every Friday", "at 5" and "until June". */
type Phrase = Piece[];

const MOST_PIECES = 8;

/** Each rule, after the cues of which it needs one. */
const RULES = ([
  [CUE.repeat | CUE.weekday | CUE.unit, repeat],
  [CUE.number, time],
  [CUE.number | CUE.month | CUE.place | CUE.nearDay | CUE.weekday | CUE.unit, day],
  [CUE.unit, momentAhead],
  [CUE.part, partOfDay],
  [CUE.part, endOfDay],
] as const).map(([cues, rule]) => (reader: Reader) => {
  const found = reader.nears(cues) && rule(reader);
  return found && reader.peek(-1)?.closes && !clash(reader.known, found.facts) && found;
});

function readPiece(reader: Reader): Piece | undefined {
  const from = reader.at;
  const token = reader.peek();
  const found = token?.opens && token.cuesAhead ? reader.best(RULES) : undefined;
  return found && { facts: found.facts, certainty: found.certainty, lead: found.lead, from, to: reader.at };
}

function readPhrase(reader: Reader): Phrase {
  const phrase: Phrase = [];
  reader.known = NO_FACTS;
  let piece = readPiece(reader);
  while (piece && phrase.length < MOST_PIECES) {
    phrase.push(piece);
    reader.known = joined(reader.known, piece.facts);
    piece = readPiece(reader)
      ?? reader.attempt(() => (reader.sign(`,t${DASHES}`) || reader.take('of', entry => !entry.doubtful)) && readPiece(reader));
  }
  return phrase;
}

function readPhrases(reader: Reader): Phrase[] {
  const phrases: Phrase[] = [];
  for (let at = 0; at < reader.tokens.length;) {
    if (!reader.tokens[at]?.cuesAhead) {
      at++;
      continue;
    }
    reader.at = at;
    const phrase = readPhrase(reader);
    const [first] = phrase;
    const previous = first && phrases.at(-1);
    const rival = previous?.at(-1);
    // "Today or tomorrow" and "at 8am and 8pm" name no single deadline.
    if (first && rival?.to === at - 1 && means(reader.tokens[rival.to], 'and', 'or') && clash(rival.facts, first.facts))
      previous?.pop();
    else if (first)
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
export function findPhrases(reader: Reader): { phrases: Phrase[]; facts: Facts } {
  const candidates = readPhrases(reader).map(phrase => inContext(reader, phrase)).filter(phrase => phrase.length > 0);
  if (candidates.length > 1)
    candidates.reverse().sort((a, b) => rank(reader, b) - rank(reader, a));
  const chosen: Phrase[] = [];
  let known = NO_FACTS;
  for (const phrase of candidates) {
    const facts = factsOf(phrase);
    const isWholeLine = phrase[0]?.from === 0 && phrase.at(-1)?.to === reader.tokens.length;
    if (clash(known, facts) || (facts.day && !isWholeLine && isLongPast(facts.day.day, reader.setting.today)))
      continue;
    known = joined(known, facts);
    chosen.push(phrase);
  }
  return { phrases: chosen, facts: known };
}
