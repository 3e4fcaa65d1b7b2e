// The files in lines/ hold model-labelled lines: `language now | text | title | date time rule #tag !priority`.
// A line with no label is a trap: all of it is the title. With no `now`, it is read on Wednesday 10 March 2027 at 14:00.
import type { QuickAddOptions } from '../../src/quick-add';
import { readdirSync, readFileSync } from 'node:fs';

export const OPTIONS: QuickAddOptions = { now: new Date('2027-03-10T14:00+02:00'), timeZone: 'Europe/Kyiv', language: 'en' };

const FOLDER = `${import.meta.dirname}/lines`;

export const LINES = readdirSync(FOLDER).flatMap(file => readFileSync(`${FOLDER}/${file}`, 'utf8').trim().split('\n').map((line) => {
  const [setting, text, title, label = ''] = line.split('|').map(cell => cell.trim());
  const [language, now = OPTIONS.now] = setting.split(' ');
  const fields = (shape: RegExp) => label.split(' ').filter(field => shape.test(field));
  return {
    file,
    text,
    options: { ...OPTIONS, language, now: new Date(now) } as QuickAddOptions,
    isTrap: title === undefined,
    expected: {
      title: title ?? text,
      tags: fields(/^#/).map(tag => tag.slice(1)),
      priority: Number(fields(/^!/)[0]?.[1] ?? 0),
      dueDate: fields(/^\d{4}-/)[0] ?? null,
      dueTime: fields(/^\d\d:/)[0] ?? null,
      repeatRule: fields(/^[a-z]/)[0] ?? null,
    },
  };
}));
