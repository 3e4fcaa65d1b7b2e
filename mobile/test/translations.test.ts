import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import en from '@/translations/en.json';
import ru from '@/translations/ru.json';
import uk from '@/translations/uk.json';

function leaves(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, node]) => typeof node === 'string' ? [[prefix + key, node]] : leaves(node, `${prefix}${key}.`));
}

/** Each key's texts by plural form. A key without forms has its text under ''. */
function phrasesOf(tree: object) {
  const phrases: Record<string, Record<string, string>> = {};
  for (const [name, text] of leaves(tree)) {
    const [key, form = ''] = name.split(/_(?=(?:zero|one|two|few|many|other)$)/);
    phrases[key] = { ...phrases[key], [form]: text };
  }
  return phrases;
}

/** `m`, `f` and `n` are one blank, in the gender that each language needs. */
const blanksIn = (text: string) => [...new Set(text.replace(/\{\{[fn]\}\}/g, '{{m}}').match(/\{\{.*?\}\}/g))].sort().join();

const english = phrasesOf(en);

describe.each(Object.entries({ en, uk, ru }))('%s', (language, tree) => {
  const phrases = phrasesOf(tree);
  const keysWhere = isWrong => Object.keys(phrases).filter(key => key in english && isWrong(phrases[key], english[key]));

  it('has the same keys as English, and none is blank', () => {
    expect(Object.keys(phrases).sort()).toEqual(Object.keys(english).sort());
    expect(keysWhere(texts => Object.values<string>(texts).some(text => text.trim() === ''))).toEqual([]);
  });

  it('has the same placeholders as English', () => {
    expect(keysWhere((texts, model) => Object.values<string>(texts).some(text => blanksIn(text) !== blanksIn(model.other ?? model[''])))).toEqual([]);
  });

  it('has every plural form of the language', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories.sort().join();
    expect(keysWhere((texts, model) => {
      const given = Object.keys(texts).sort().join();
      return given !== forms && (given !== '' || 'other' in model);
    })).toEqual([]);
  });
});

it('has no key that the source does not use', () => {
  const folder = path.join(__dirname, '../src');
  const source = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter(file => /\.tsx?$/.test(file)).map(file => readFileSync(path.join(folder, file), 'utf8')).join('\n');
  // A key is spelled out in quotes, or built in a template such as `status.${status}`.
  const templates = [...source.matchAll(/`((?:[\w.]|\$\{[^}`]*\})+)`/g)]
    .map(([, template]) => new RegExp(`^${template.replace(/\$\{.*?\}/g, '*').replaceAll('.', '\\.').replaceAll('*', '[^.]+')}(\\.[mfn])?$`));
  expect(Object.keys(english).filter(key => !source.includes(`'${key}'`) && !templates.some(template => template.test(key)))).toEqual([]);
});
