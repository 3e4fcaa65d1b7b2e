import type { Language } from '../../model/records';
import type { Lexicon, Sense, ValueOf } from './senses';
import { LANGUAGES } from '../../model/records';
import { fold } from '../../text/fold';
import { cuesOf } from './cues';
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
export type Meanings = { entries: readonly Entry[]; senses: ReadonlySet<Sense>; cues: number };
/** The entries spelled by the keys on the way to this branch. */
type Branch = { entries: Entry[]; next?: Map<string, Branch>; meanings?: Meanings };
/** An entry as the lexicon spells it, with its choices still to be multiplied out. */
type Spelling = { text: string; meaning: Omit<Entry, 'keys'> };

export const NO_MEANINGS: Meanings = { entries: [], senses: new Set(), cues: 0 };
const LEXICONS: Record<Language, Lexicon> = { en, uk, ru };
const KEY = /\d+(?:\/\d+)?|[a-z\u0400-\u04FF][a-z\u0400-\u04FF'~]*|\S/g;

/** How a word is looked up. People type `ё` as `е`, and the Ukrainian apostrophe in many ways or not at all. */
export function keyOf(word: string): string {
  const lower = word.toLowerCase();
  return /^[a-z\u0430-\u044Fіїєґ.,]*$/.test(lower) ? lower : fold(lower).replace(/ё/g, 'е').replace(/['`‘´"](?=[яюєї])/g, '');
}

/** Each way through the first choice of `a(b|c)d(e|)`. */
function choose(text: string): string[] {
  const [open, close] = [text.indexOf('('), text.indexOf(')')];
  return text.slice(open + 1, close).split('|').map(choice => text.slice(0, open) + choice + text.slice(close + 1));
}

function spellingsByInitial(): Map<number, Spelling[]> {
  const groups = new Map<number, Spelling[]>();
  function file(text: string, meaning: Spelling['meaning']): void {
    if (text.startsWith('('))
      choose(text).forEach(each => file(each, meaning));
    else if (!groups.get(text.charCodeAt(0))?.push({ text, meaning }))
      groups.set(text.charCodeAt(0), [{ text, meaning }]);
  }
  function fileList(list: string, { sense, value, language }: Pick<Entry, 'sense' | 'value' | 'language'>): void {
    keyOf(list).split(/,\s*/).forEach((marked) => {
      const doubtful = marked.endsWith('?');
      const short = marked.endsWith(doubtful ? '.?' : '.');
      file(marked.slice(0, marked.length - Number(doubtful) - Number(short)), { sense, value, language, short, doubtful });
    });
  }
  for (const language of LANGUAGES) {
    for (const [sense, words] of Object.entries(LEXICONS[language]) as [Sense, string | Record<string, string>][]) {
      if (typeof words === 'string')
        fileList(words, { sense, value: true, language });
      else
        Object.entries(words).forEach(([value, list]) => fileList(list, { sense, value: /^\d/.test(value) ? Number(value) : value as Entry['value'], language }));
    }
  }
  return groups;
}

function grow(root: Branch, text: string, meaning: Spelling['meaning']): void {
  if (text.includes('('))
    return choose(text).forEach(each => grow(root, each, meaning));
  const keys = text.match(KEY) ?? [];
  let branch = root;
  for (const key of keys) {
    const next = branch.next?.get(key) ?? { entries: [], next: undefined, meanings: undefined };
    (branch.next ??= new Map()).set(key, next);
    branch = next;
  }
  branch.entries.push({ keys, ...meaning });
}

let spellings: Map<number, Spelling[]> | undefined;
const trees = new Map<number, Branch>();

/** Building the whole lexicon would hold up the first keystroke, so each initial gets its tree when it is first typed. */
function treeFor(initial: number): Branch {
  let root = trees.get(initial);
  if (!root) {
    trees.set(initial, root = { entries: [], next: undefined, meanings: undefined });
    for (const { text, meaning } of (spellings ??= spellingsByInitial()).get(initial) ?? [])
      grow(root, text, meaning);
  }
  return root;
}

/** What the words from `at` on can mean, in all languages. */
export function lookUp(words: readonly { key: string }[], at = 0): Meanings {
  let meanings = NO_MEANINGS;
  let branch: Branch | undefined;
  for (; at < words.length; at++) {
    const key = words[at]?.key ?? '';
    branch = key ? (branch ?? treeFor(key.charCodeAt(0))).next?.get(key) : undefined;
    if (!branch)
      break;
    if (!branch.meanings) {
      const entries = [...branch.entries, ...meanings.entries];
      const senses = new Set(entries.map(entry => entry.sense));
      branch.meanings = { entries, senses, cues: cuesOf(senses) };
    }
    meanings = branch.meanings;
  }
  return meanings;
}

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
