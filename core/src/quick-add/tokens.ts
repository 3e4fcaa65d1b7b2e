import type { Meanings } from './lexicon';
import type { Sense } from './lexicon/senses';
import type { TextRange } from './types';
import { keyOf, lookUp, NO_MEANINGS, PREFIX } from './lexicon';
import { CUE } from './lexicon/cues';

export type Token = TextRange & Omit<Meanings, 'cues'> & {
  /** A literal is quoted, part of an idiom, or ruled out by the user. */
  kind: 'word' | 'digits' | 'sign' | 'tag' | 'priority' | 'literal';
  text: string;
  key: string;
  /** No space before it. */
  glued: boolean;
  /** Whether a match may begin or end here, which it may not inside a link, a file name or a phone number. */
  opens: boolean;
  closes: boolean;
  /** The cues from here to the next unknown word. */
  cuesAhead: number;
};

const TAG = /#[^\s#.,;:!?()[\]{}"«»“”…]+(?:\.[a-z\d]+)*/;
const DIGITS = /\d{4}-\d\d?-\d\d?(?!\d)|\d\d?-\d\d?-\d{4}(?!\d)|\d+(?:[.,:/]\d+)*/;
const LETTERS = /[a-zA-Z\u00C0-\u024F\u0400-\u04FF][\u0300-\u036Fa-zA-Z\u00C0-\u024F\u0400-\u04FF]*/;
const WORD = `${LETTERS.source}(?:(?:['’ʼ\`‘´]|"(?=[яюєї]))${LETTERS.source})*`;
const TOKEN = new RegExp(`(${TAG.source})|(![1-3](?!\\d))|(${DIGITS.source})|(?<=\\d)T(?=\\d)|(${WORD})|[\\S\\n]`, 'g');
/** An issue's number or a colour. */
const NOT_A_TAG = /^#(?:[\d\-+*/=_'<>@$%&]+|(?=.*\d)[\da-f]{6})$/i;
const QUOTED = /«[^«»]*»|„[^„“”]*[“”]|“[^“”]*”|(?<![^\s(])(?:"[^"]*"|`[^`]*`|['‘][^'‘’]*['’](?![^\s.,;:!?)]))/g;
/** Signs that part words even with no space beside them. `t` stands inside an ISO timestamp. */
const PARTING = ',;—\nt';

export function isSign(token: Token | undefined, signs: string): boolean {
  return token?.kind === 'sign' && signs.includes(token.key);
}

export function means(token: Token | undefined, ...senses: Sense[]): boolean {
  return token !== undefined && token.entries.length > 0 && senses.some(sense => token.senses.has(sense));
}

export const isNumeral = (token: Token | undefined): boolean => token?.kind === 'digits' || means(token, 'number');

const hasCapitals = (text: string): boolean => text !== text.toLowerCase();

export function isShouted(token: Token | undefined): boolean {
  return token?.kind === 'word' && token.text.length > 1 && token.text === token.text.toUpperCase();
}

export function isCapitalised(token: Token | undefined): boolean {
  return token?.kind === 'word' && token.text.length > 1 && hasCapitals(token.text.charAt(0)) && !hasCapitals(token.text.slice(1));
}

function kindOf({ 0: text, 1: tag, 2: priority, 3: digits, 4: word }: RegExpExecArray, opens: boolean): Token['kind'] {
  if (tag)
    return opens && !NOT_A_TAG.test(text) ? 'tag' : 'word';
  if (priority)
    return 'priority';
  return digits ? 'digits' : word ? 'word' : 'sign';
}

/** Parts "щосереди" into "every" and "Wednesday", and "полвосьмого" into "half" and "eighth". */
function splitPrefix(token: Token, prefix: string): Token[] {
  const key = token.key.slice(prefix.length);
  if (lookUp([token]) !== NO_MEANINGS || lookUp([{ key }]) === NO_MEANINGS)
    return [token];
  const middle = token.start + prefix.length;
  return [
    { ...token, end: middle, text: token.text.slice(0, prefix.length), key: `${prefix}~` },
    { ...token, start: middle, text: token.text.slice(prefix.length), key, glued: true },
  ];
}

function split(line: string): Token[] {
  const tokens: Token[] = [];
  const { entries, senses } = NO_MEANINGS;
  for (let found = TOKEN.exec(line); found; found = TOKEN.exec(line)) {
    const { 0: text, index: start } = found;
    const previous = tokens.at(-1);
    const glued = previous?.end === start;
    const opens = !glued || previous.kind === 'tag' || isSign(previous, PARTING) || (isSign(previous, '([') && previous.opens);
    const kind = kindOf(found, opens);
    const key = kind === 'digits' ? text : keyOf(text);
    const token = { kind, text, key, start, end: start + text.length, glued, opens, closes: true, entries, senses, cuesAhead: 0 };
    const prefix = PREFIX.exec(key)?.[0];
    if (prefix)
      tokens.push(...splitPrefix(token, prefix));
    else
      tokens.push(token);
  }
  tokens.reduceRight<Token | undefined>((next, token) => {
    token.closes = !next?.glued || isSign(next, PARTING) || (isSign(next, '.:!?)]…') && next.closes) || next.key >= '\u2190';
    if (token.kind === 'priority' && !(token.opens && token.closes))
      token.kind = 'word';
    return token;
  }, undefined);
  return tokens;
}

function makeLiteral(token: Token): void {
  token.kind = 'literal';
  token.key = '';
}

function passCuesBack(tokens: Token[]): void {
  for (let at = tokens.length - 2; at >= 0; at--) {
    const token = tokens[at] as Token;
    const length = token.entries.length > 0 ? token.entries[0]?.keys.length ?? 1 : Number(token.kind !== 'word');
    for (let next = at + 1; next <= at + length && next < tokens.length; next++)
      token.cuesAhead |= tokens[next]?.cuesAhead ?? 0;
  }
}

export function tokenize(line: string, literal: readonly TextRange[]): Token[] {
  const tokens = split(line);
  if (literal.length > 0 || line.search(QUOTED) >= 0) {
    const isLiteral = new Uint8Array(line.length);
    for (const { start, end } of literal)
      isLiteral.fill(1, start, end);
    for (const { 0: quoted, index } of line.matchAll(QUOTED))
      isLiteral.fill(1, index, index + quoted.length);
    tokens.filter(({ start, end }) => isLiteral.subarray(start, end).includes(1)).forEach(makeLiteral);
  }

  tokens.forEach((token, at) => {
    const { entries, senses, cues } = lookUp(tokens, at);
    const idiom = senses.has('idiom') && entries.find(entry => entry.sense === 'idiom');
    if (idiom) {
      tokens.slice(at, at + idiom.keys.length).forEach(makeLiteral);
      return;
    }
    token.entries = entries;
    token.senses = senses;
    token.cuesAhead = token.kind === 'digits' ? cues | CUE.number : cues;
  });
  passCuesBack(tokens);
  return tokens;
}
