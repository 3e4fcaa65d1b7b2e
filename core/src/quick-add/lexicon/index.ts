import type { Language } from '../../model/records';
import type { Lexicon, Sense, ValueOf } from './senses';
import { LANGUAGES } from '../../model/records';
import { fold } from '../../text/fold';
import { en } from './en';
import { ru } from './ru';
import { uk } from './uk';

export type Entry<S extends Sense = Sense> = {
  /** The keys of the tokens that spell it. */
  keys: string[];
  sense: S;
  value: ValueOf<S>;
  language: Language;
  short: boolean;
  doubtful: boolean;
};

/** The entries that begin at a word, longest first, and their senses. */
export type Meanings = { entries: readonly Entry[]; senses: ReadonlySet<Sense> };
/** The entries spelled by the keys on the way to this branch. */
type Branch = { entries: Entry[]; next?: Map<string, Branch>; meanings?: Meanings };

export const NO_MEANINGS: Meanings = { entries: [], senses: new Set() };
const LEXICONS: Record<Language, Lexicon> = { en, uk, ru };
const KEY = /\d+(?:\/\d+)?|[a-z\u0400-\u04FF][a-z\u0400-\u04FF'~]*|\S/g;

/** How a word is looked up. People type `ё` as `е`, and the Ukrainian apostrophe in many ways or not at all. */
export function keyOf(word: string): string {
  const lower = word.toLowerCase();
  return /^[a-z\u0430-\u044Fіїєґ.,]*$/.test(lower) ? lower : fold(lower).replace(/ё/g, 'е').replace(/['`‘´"](?=[яюєї])/g, '');
}

/** Each way through the choices of `a(b|c)d(e|)`. */
function expand(spelling: string): string[] {
  return spelling.split(/[()]/).reduce((starts, choices) => choices.split('|').flatMap(choice => starts.map(start => start + choice)), ['']);
}

function entriesFor(spellings: string, { sense, value, language }: Pick<Entry, 'sense' | 'value' | 'language'>): Entry[] {
  return keyOf(spellings).split(',').flatMap((marked) => {
    const doubtful = marked.endsWith('?');
    const short = marked.endsWith(doubtful ? '.?' : '.');
    return expand(marked.slice(0, marked.length - Number(doubtful) - Number(short)))
      .map(spelling => ({ keys: spelling.match(KEY) ?? [], sense, value, language, short, doubtful }));
  });
}

function entriesOf(language: Language): Entry[] {
  const senses = Object.entries(LEXICONS[language]) as [Sense, string | Record<string, string>][];
  return senses.flatMap(([sense, words]) => typeof words === 'string'
    ? entriesFor(words, { sense, value: true, language })
    : Object.entries(words).flatMap(([value, spellings]) =>
        entriesFor(spellings, { sense, value: /^\d/.test(value) ? Number(value) : value as Entry['value'], language })));
}

function buildTree(): Branch {
  const root: Branch = { entries: [] };
  for (const entry of LANGUAGES.flatMap(entriesOf)) {
    let branch = root;
    for (const key of entry.keys) {
      const next = branch.next?.get(key) ?? { entries: [] };
      (branch.next ??= new Map()).set(key, next);
      branch = next;
    }
    branch.entries.push(entry);
  }
  return root;
}

let tree: Branch | undefined;

/** What the words from `at` on can mean, in all languages. The tree is built on first use, not as the app starts. */
export function lookUp(words: readonly { key: string }[], at = 0): Meanings {
  let meanings = NO_MEANINGS;
  let branch = (tree ??= buildTree()).next?.get(words[at]?.key ?? '');
  for (; branch; branch = branch.next?.get(words[++at]?.key ?? '')) {
    if (!branch.meanings) {
      const entries = [...branch.entries, ...meanings.entries];
      branch.meanings = { entries, senses: new Set(entries.map(entry => entry.sense)) };
    }
    meanings = branch.meanings;
  }
  return meanings;
}

/** Most known words of a line are only verbs or links, where no rule needs trying. */
export const isGrammar = ({ sense }: Entry): boolean => sense !== 'verb' && sense !== 'link' && sense !== 'topic' && sense !== 'person';

/** Ukrainian and Russian verbs, counted nouns and cases are known by their endings, not listed. */
export const INFINITIVE = /(?:[аеиоуыя]ть|[аиіуяїйсз]ти)(?:ся|сь)?$/;
export const COUNTED_NOUN = /..(?:[ая]х|ов|ів|ии|ії|нні|ке|ці)$/;
export const GENITIVE = /го$/;
export const NOT_GENITIVE = /[бвгджзклмнпрстфхцчшщьиыіе]$/;
export const PREFIX = /^(?:що|пів|пол)/;

/** Settles the few words that differ between the languages, such as "год": an hour or a year. */
export function guessLanguage(text: string, fallback: Language): Language {
  if (/[іїєґ]/i.test(text))
    return 'uk';
  if (/[ыэъё]|[аеиу]ть(?:ся)?\s/i.test(text))
    return 'ru';
  return /[аиуя]ти(?:ся|сь)?\s/i.test(text) ? 'uk' : fallback;
}
