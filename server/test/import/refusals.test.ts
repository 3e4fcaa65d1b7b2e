import { Buffer } from 'node:buffer';
import { once } from 'node:events';
import { request } from 'node:http';
import { strToU8, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { fileForm, tickTickCsv, todoistCsv } from '../../../test/support/import-files';
import { useWorld } from '../use-world';
import { importInto } from './helpers';

const world = useWorld();
const MEGABYTE = 1024 * 1024;
const GOOD = todoistCsv([{ CONTENT: 'One @tag' }, { CONTENT: 'Two' }]);
const zipOf = (text, count = 1) => Buffer.from(zipSync(Object.fromEntries(Array.from({ length: count }, (_, index) => [`${index}.csv`, strToU8(text)])), { level: 1 }));

function understatedZip() {
  const zip = zipOf(GOOD.padEnd(MEGABYTE, '\n'));
  zip.writeUInt32LE(GOOD.length, zip.lastIndexOf('PK\x01\x02') + 24);
  return zip;
}

it.each([
  ['another CSV', () => 'Name,Amount\nRent,500\n', 400, 'format is unknown'],
  ['other JSON', () => '{"items":[]}', 400, 'format is unknown'],
  ['an archive of other files', () => zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') }), 400, 'format is unknown'],
  ['an empty file', () => '', 400, 'no tasks'],
  ['an empty project', () => todoistCsv([{ TYPE: 'section', CONTENT: 'Later' }]), 400, 'no tasks'],
  ['an empty TickTick account', () => tickTickCsv([]), 400, 'no tasks'],
  ['a file that has lost a column', () => GOOD.replace('CONTENT', 'NAME'), 400, 'no “CONTENT” column'],
  ['another encoding', () => Buffer.from('TYPE,CONTENT\ntask,Café\n', 'latin1'), 400, 'UTF-8'],
  ['a file cut short', () => `${GOOD}task,"Thr`, 400, 'line 4'],
  ['a stray comma', () => 'Title\n\nTYPE,CONTENT\ntask,Milk, eggs\n', 400, 'Line 4 of'],
  ['an export cut short', () => '{"formatVersion":1,"tasks":[{', 400, 'not valid JSON'],
  ['an archive cut short', () => zipOf(GOOD, 2).subarray(0, 250), 400, 'damaged'],
  ['an archive that understates its size', understatedZip, 400, 'damaged'],
  ['a CSV over 20 MB', () => GOOD.padEnd(20 * MEGABYTE, '\n'), 413, '20 MB'],
  ['an archive that unpacks to over 20 MB', () => zipOf(GOOD.padEnd(7 * MEGABYTE, '\n'), 3), 413, '20 MB when unpacked'],
  ['a row over 1 MB', () => `${GOOD}task${','.repeat(2 * MEGABYTE)}`, 413, 'line 4'],
  ['an archive of too many files', () => zipOf('', 2001), 413, '2,000'],
  ['too many tasks', () => `TYPE,CONTENT\n${'task,A\n'.repeat(100_001)}`, 413, '100,000'],
  ['too many checklist items', () => tickTickCsv([{ 'Title': 'A', 'Is Check list': 'Y', 'Content': '▫A'.repeat(100_000) }]), 413, '100,000'],
  ['an export with too many records', () => `{"formatVersion":1,"reminders":[${'{},'.repeat(2_000_000)}{}]}`, 413, '500,000'],
  ['an export at its first bad row', () => `{"formatVersion":1,"tasks":[${'{},'.repeat(2_000_000)}`, 400, 'tasks[0].id'],
  ['JSON that nests without end', () => `{"formatVersion":1,"tasks":${'['.repeat(MEGABYTE)}`, 400, 'format is unknown'],
  ['JSON with endless keys', () => `{"formatVersion":1${',"key":1'.repeat(1000)}`, 400, 'format is unknown'],
  ['JSON with an endless string', () => `{"formatVersion":1,"user":"${'a'.repeat(MEGABYTE)}`, 400, 'format is unknown'],
])('refuses %s, naming the cause', async (...[, content, status, cause]) => {
  const user = await world.signIn();
  const reply = await user.call('POST /import', fileForm(content()));
  expect(reply).toMatchObject({ status, body: { error: { code: 'import_refused', message: expect.stringContaining(cause) } } });
  expect((await user.exchange()).records).toEqual([]);
});

it('gives the cause in the user\'s language too, with names as they were written', async () => {
  const user = await world.signIn({ language: 'ru' });
  const { body } = await user.call('POST /import', fileForm(new Uint8Array([0xC4, 0xEE]), 'R&D <1> {{limit}}.csv'));
  expect(body.error.message).toMatch(/^“R&D <1> \{\{limit\}\}\.csv” is not in the UTF-8/);
  expect(body.error.details.reason).toMatch(/^Файл «R&D <1> \{\{limit\}\}\.csv» не в кодировке UTF-8/);
});

it('refuses a request with no file', async () => {
  const user = await world.signIn();
  for (const body of [undefined, {}, new FormData()])
    expect(await user.call('POST /import', body)).toMatchObject({ status: 400, body: { error: { message: expect.stringContaining('No file') } } });
});

it('takes an export of Pora\'s own that is over 20 MB', async () => {
  const { user } = await importInto(await world.signIn(), GOOD);
  const backup = JSON.stringify((await user.call('GET /export')).body).padEnd(21 * MEGABYTE);
  expect((await importInto(await world.signIn(), backup)).tasks).toHaveLength(2);
});

it('fills an account to its limit and no further', async () => {
  const user = await world.signIn();
  await world.query('update users set task_count = 99999 where id = $1', [user.id]);
  const reply = await user.call('POST /import?preview=1', fileForm(GOOD));
  expect(reply).toMatchObject({ status: 400, body: { error: { message: expect.stringMatching(/100,000.*99,999.* 2\./) } } });
  expect((await importInto(user, todoistCsv([{ CONTENT: 'The last' }]))).tasks).toHaveLength(1);
});

it('keeps nothing of an import that fails while it is being saved', async () => {
  const user = await world.signIn();
  await world.query('alter table task_tags add constraint broken check (false) not valid');
  const { status } = await user.call('POST /import', fileForm(GOOD));
  await world.query('alter table task_tags drop constraint broken');
  expect(status).toBe(500);
  expect((await user.exchange()).records).toEqual([]);
  expect((await importInto(user, GOOD)).report.counts).toMatchObject({ lists: 1, tasks: 2, tags: 1 });
});

it.each([1, 30])('imports nothing of an upload that is cut off after %i MB', async (megabytes) => {
  const user = await world.signIn();
  const upload = request(`${world.url}/import`, { method: 'POST', headers: { 'Authorization': `Bearer ${user.token}`, 'Content-Type': 'multipart/form-data; boundary=edge' } });
  const part = `--edge\r\nContent-Disposition: form-data; name="file"; filename="Cut.csv"\r\n\r\n${GOOD}`;
  await new Promise(resolve => upload.write(part.padEnd(megabytes * MEGABYTE, '\n'), resolve));
  await user.pull();
  await once(upload.destroy(), 'close').catch(() => {});
  expect((await importInto(user, GOOD)).tasks).toHaveLength(2);
});
