import { describe, expect, it } from 'vitest';
import { tickTickCsv, todoistCsv } from '../../../test/support/import-files';
import { useWorld } from '../use-world';
import { importInto } from './helpers';

const world = useWorld();

const FILES = {
  Todoist: style => todoistCsv([
    { CONTENT: 'Оплатить счёт; срочно @дом', DESCRIPTION: 'Первая строка,\n"вторая"', PRIORITY: 2, DATE: '2027-03-28 16:00' },
    { CONTENT: 'Find the bill', INDENT: 2, DATE: '2027-04-02' },
  ], style),
  TickTick: style => tickTickCsv([
    { 'Title': 'Полити квіти; усі', 'Tags': 'дім, сад', 'Content': 'Перший рядок,\n"другий"', 'Due Date': '2027-03-28T21:00:00+0000', 'Is All Day': 'true', 'Repeat': 'FREQ=WEEKLY;BYDAY=MO,TH', 'Order': 1099511627776 },
    { 'Title': 'Call', 'Due Date': '2027-04-02T12:30:00+0000', 'Is All Day': 'false', 'Status': 2, 'Completed Time': '2027-03-01T00:05:00+0000', 'Order': -1099511627776 },
  ], style),
};

const DATE = /(\d{4})-(\d\d)-(\d\d)(?:[T ](\d\d)(:\d\d(?::\d\d)?)(?:\+0000)?)?/g;
const withDates = spell => file => file().replace(DATE, (...[, year, month, day, hour, rest]) => spell({ year, month, day, hour, rest }));
const withHeader = respell => file => file().replace(/^.*(?:CONTENT|List Name).*$/m, respell);

const SAVED_AGAIN = {
  'semicolons': file => file({ delimiter: ';' }),
  'tabs': file => file({ delimiter: '\t' }),
  'a lower-case header': withHeader(line => line.toLowerCase()),
  'an upper-case header with underscores': withHeader(line => line.toUpperCase().replaceAll(' ', '_')),
  'blank rows': withHeader(line => `\n,,,\n${line}\n\n,,,\n   `),
  'a title above the header': file => `sep=,\nMy tasks,,\n${file()}`,
  'CRLF': file => file().replaceAll('\n', '\r\n'),
  'no empty cells at the ends of rows': file => file().replace(/,{2,}$/gm, ''),
  'empty cells past the last column': withHeader(line => `${line}\n${'"",'.repeat(40)}`),
  'TRUE and rounded numbers': file => file().replaceAll('true', 'TRUE').replaceAll('false', 'ЛОЖЬ').replaceAll('1099511627776', '1.09951E+12'),
  'whole numbers as 2.0': file => file().replace(/(?<=,\d)(?=,)/g, '.0'),
  'a row of totals': file => `${file()}Total,,,,,,,,,,,5\n`,
  'dates as 28.03.2027': withDates(({ year, month, day, hour, rest }) => `${day}.${month}.${year}${hour ? ` ${+hour}${rest}` : ''}`),
  'dates as 28/03/2027': withDates(({ year, month, day, hour, rest }) => `${day}/${month}/${year}${hour ? ` ${hour}${rest}` : ''}`),
  'dates as 3/28/27 4:00 PM': withDates(({ year, month, day, hour, rest }) => `${+month}/${+day}/${year.slice(2)}${hour ? ` ${hour % 12 || 12}${rest} ${hour < 12 ? 'AM' : 'PM'}` : ''}`),
};

describe.each(Object.entries(FILES))('a file from %s', (_, file) => {
  async function read(text) {
    const { tasks, report } = await importInto(await world.signIn(), text);
    return { report, tasks: tasks.map(({ createdAt: _, ...task }) => task) };
  }
  let original;

  it.each(Object.entries(SAVED_AGAIN))('gives the same tasks with %s', async (_, save) => {
    original ??= await read(file({}));
    expect(original.tasks.map(task => task.dueDate)).toContain('2027-04-02');
    expect(await read(save(file))).toEqual(original);
  });
});
