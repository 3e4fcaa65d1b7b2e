import type { DateOrder, Day, Language } from '../../model/records';
import type { Entry } from '../lexicon';
import type { Lead, Sense, ValueOf } from '../lexicon/senses';
import type { Token } from '../tokens';
import type { Certainty, Facts } from './facts';
import { INFINITIVE } from '../lexicon';
import { isNumeral, isSign, means } from '../tokens';

type Setting = { now: Date; timeZone: string; today: Day; dateOrder: DateOrder; language: Language };
/** A rule moves the reader past what it reads. One that fails may leave it anywhere: `attempt` puts it back. */
type Rule<T> = (reader: Reader, lead?: Lead) => T | undefined | false;

export const DASHES = '-–—';

/** A position in a line's tokens. */
export class Reader {
  at = 0;
  /** What the words just before this position have said. */
  known: Facts = {};

  constructor(readonly tokens: readonly Token[], readonly setting: Setting) {}

  peek(offset = 0): Token | undefined {
    const at = this.at + offset;
    // Reading outside an array puts engines on a slow path, and this is the hottest line.
    return at >= 0 && at < this.tokens.length ? this.tokens[at] : undefined;
  }

  sees(...senses: Sense[]): boolean {
    return means(this.peek(), ...senses);
  }

  /** Whether one of these cues comes before the next unknown word. It lets a rule give up early. */
  nears(cues: number): boolean {
    return ((this.peek()?.cuesAhead ?? 0) & cues) !== 0;
  }

  /** Whether one of the last `reach` tokens, not counting an abbreviation's dot, has this sense. */
  follows(sense: Sense, reach = 1): boolean {
    for (let back = 1; back <= reach; back++) {
      if (this.peek(-back)?.senses.has(sense))
        return true;
    }
    return isSign(this.peek(-1), '.') && this.peek(-2)?.entries.some(entry => entry.sense === sense && entry.short) === true;
  }

  followsEnglish(at = this.at): boolean {
    return /^[a-z]/.test(this.tokens[at - 1]?.key ?? '');
  }

  /** Whether the number just read is a quantity. "Day" is left out: "March 15 day off", "15.03 день народження". */
  atMeasure(): boolean {
    return this.sees('measure') || this.ahead(() => this.take('unit', entry => !entry.doubtful && entry.value !== 'day'));
  }

  /** Whether what comes next cannot be a noun that the words before it describe or count. */
  atBoundary(): boolean {
    const next = this.peek();
    if (this.sees('measure') || (this.sees('and', 'or') && isNumeral(this.peek(1))))
      return false;
    return next?.kind !== 'word' || this.sees('link', 'verb', 'person') || INFINITIVE.test(next.key);
  }

  /** Reads the longest entry of this sense, in the line's language if several have it. */
  take<S extends Sense>(sense: S, accepts?: (entry: Entry<S>) => boolean): Entry<S> | undefined {
    const token = this.peek();
    if (!token?.senses.has(sense))
      return undefined;
    const { language } = this.setting;
    let entry: Entry<S> | undefined;
    for (const each of token.entries as Entry<S>[]) {
      const isBetter = !entry || (each.language === language && entry.language !== language && each.keys.length === entry.keys.length);
      if (each.sense === sense && isBetter && (!accepts || accepts(each)))
        entry = each;
    }
    this.at += entry?.keys.length ?? 0;
    if (entry?.short)
      this.gluedSign('.');
    return entry;
  }

  value<S extends Sense>(sense: S): ValueOf<S> | undefined {
    return this.take(sense)?.value;
  }

  takeValue<S extends Sense>(sense: S, value: ValueOf<S>): boolean {
    return this.take(sense, entry => entry.value === value) !== undefined;
  }

  sign(signs: string): boolean {
    const found = isSign(this.peek(), signs);
    this.at += Number(found);
    return found;
  }

  gluedSign(signs: string): boolean {
    return this.peek()?.glued === true && this.sign(signs);
  }

  digits(shape: RegExp): string[] | undefined {
    const token = this.peek();
    const found = token?.kind === 'digits' ? shape.exec(token.key) : null;
    this.at += Number(found !== null);
    return found ?? undefined;
  }

  attempt<T>(rule: Rule<T>): T | undefined {
    const start = this.at;
    const result = rule(this);
    if (result !== undefined && result !== false)
      return result;
    this.at = start;
    return undefined;
  }

  /** Whether the rule would succeed here. */
  ahead(rule: Rule<unknown>): boolean {
    const start = this.at;
    const found = this.attempt(rule) !== undefined;
    this.at = start;
    return found;
  }

  /** The result that reads the most tokens; among those the most certain; among those the first. */
  best<T extends { certainty: Certainty }>(rules: Rule<T>[], lead?: Lead): T | undefined {
    const start = this.at;
    let end = start;
    let best: T | undefined;
    for (const rule of rules) {
      const result = rule(this, lead);
      if (result && (!best || this.at > end || (this.at === end && result.certainty > best.certainty))) {
        best = result;
        end = this.at;
      }
      this.at = start;
    }
    this.at = end;
    return best;
  }
}
