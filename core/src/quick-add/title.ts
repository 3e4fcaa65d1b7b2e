import type { Reader } from './grammar/reader';
import type { Token } from './tokens';
import type { Match } from './types';
import { DASHES } from './grammar/reader';
import { isCapitalised, isSign, means } from './tokens';

/** For each token, the kind of match that took it out of the title. */
export type Taken = (Match['kind'] | undefined)[];

/** "Remind me to", also around a deadline: "Please remind me tomorrow to". */
function takeLeadIn(reader: Reader, taken: Taken): void {
  function skipAsides(): void {
    do {
      while (taken[reader.at])
        reader.at++;
    } while (reader.sign(',') || reader.take('please'));
  }
  reader.at = 0;
  skipAsides();
  const remind = reader.take('remind');
  // "Нагадай Олі про борг" is a task to remind someone else.
  if (!remind || (remind.doubtful && !taken[reader.at] && (isCapitalised(reader.peek()) || reader.sees('person'))) || !reader.peek(-1)?.closes)
    return;
  skipAsides();
  reader.attempt(() => reader.take('remindOf') && reader.peek(-1)?.closes);
  for (let at = 0; at < reader.at; at++)
    taken[at] ??= 'filler';
}

/** Punctuation between words, as opposed to that of "etc.", "…", ".env" or ":)". */
function isSeparator(tokens: readonly Token[], at: number): boolean {
  const [token, previous, next] = [tokens[at], tokens[at - 1], tokens[at + 1]];
  if (!isSign(token, `.,;:\n${DASHES}`) || (next?.glued && !next.opens && !isSign(next, '\n')))
    return false;
  const isInitial = previous?.kind === 'word' && previous.text.length === 1 && isSign(tokens[at - 2], '.');
  return !isSign(token, '.') || !(isSign(previous, '.') || isInitial || means(previous, 'abbreviation'));
}

function takeEmptyBrackets(tokens: readonly Token[], taken: Taken): void {
  let lastKept = -1;
  tokens.forEach((token, at) => {
    if (taken[at])
      return;
    if (at - lastKept > 1 && isSign(tokens[lastKept], '([') && isSign(token, ')]'))
      taken[lastKept] = taken[at] = 'filler';
    lastKept = at;
  });
}

/** Takes the final full stop, and the punctuation that set off words which are now gone. */
function takeStrandedSigns(tokens: readonly Token[], taken: Taken): void {
  for (let from = 0, to = 0; from < tokens.length; from = ++to) {
    const signs: number[] = [];
    for (; taken[to] ?? isSeparator(tokens, to); to++) {
      if (!taken[to])
        signs.push(to);
    }
    const last = signs.at(-1) ?? -1;
    const isAtEdge = from === 0 || to === tokens.length;
    const isCommaPair = signs.length > 1 && isSign(tokens[last], ',');
    if (signs.length < to - from)
      (isAtEdge || isCommaPair ? signs : signs.slice(0, -1)).forEach(at => taken[at] = 'filler');
    else if (to === tokens.length && from > 0 && isSign(tokens[from], '.'))
      taken[from] = 'filler';
  }
}

export function takeFillers(reader: Reader, taken: Taken): void {
  if (reader.tokens.some(token => means(token, 'remind')))
    takeLeadIn(reader, taken);
  if (!reader.tokens.some(token => token.kind === 'sign'))
    return;
  takeEmptyBrackets(reader.tokens, taken);
  takeStrandedSigns(reader.tokens, taken);
}

/** Neighbouring tokens of one kind make one match, except that each tag is its own. */
export function matchesOf(tokens: readonly Token[], taken: Taken): Match[] {
  const matches: Match[] = [];
  tokens.forEach(({ start, end }, at) => {
    const [kind, open] = [taken[at], matches.at(-1)];
    if (open && kind && kind !== 'tag' && kind === taken[at - 1])
      open.end = end;
    else if (kind)
      matches.push({ kind, start, end });
  });
  return matches;
}

export function titleOf(text: string, matches: Match[]): string {
  let title = '';
  let from = 0;
  let space = '';
  for (const { start, end } of [...matches, { start: text.length, end: text.length }]) {
    const part = text.slice(from, start);
    const words = part.trim();
    if (words) {
      title += /^[.,;:!?)\]…]/.test(part) ? words : space + words;
      space = /[([]$/.test(part) ? '' : ' ';
    }
    from = end;
  }
  return title.replace(/\s{2,}|[^\S ]/g, ' ');
}
