import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { settingsOf, userOf } from '@pora/core/model/planner';
import { expect, test } from './fixtures';

test('changes messages, zone, theme and language, and syncs them', async ({ app, user }) => {
  await app.press('Settings');
  await app.control('switch', 'Evening digest').click();
  await app.row('Morning digest').click();
  await app.choose('06');
  await app.press('Done');
  await expect(app.row('Morning digest')).toContainText('the message will wait until 07:00');

  await app.row('Quiet hours').click();
  await app.row('From').click();
  await app.choose('23');
  await app.press('Done');
  await app.closeSheet();

  await app.row('Time zone').click();
  await app.field('Find a city').fill('лісаб');
  await app.choose(/^Lisbon/);
  await app.row('Theme').click();
  await app.choose('Light');
  await expect(app.page.getByRole('main')).toHaveCSS('background-color', 'rgb(245, 245, 247)');
  await app.row('Language').click();
  await app.choose('Українська');
  await expect(app.heading('Налаштування')).toBeVisible();

  await expect.poll(async () => userOf(await user.pull())).toMatchObject({ language: 'uk', timeZone: 'Europe/Lisbon' });
  expect(settingsOf(user.planner)).toMatchObject({ morningDigest: '06:00', eveningDigest: null, quietStart: '23:00', theme: 'light' });
});

test('offers to follow the device’s zone', async ({ app, user }) => {
  await user.edit('user', user.id, { timeZone: 'America/Chicago' });
  await expect(app.text('This device is on Kyiv time, and Pora on Chicago time')).toBeVisible();
  await app.press('Switch');
  await expect.poll(async () => userOf(await user.pull()).timeZone).toMatch(/^Europe\/K(?:yi|ie)v$/);
});

test('exports everything as a file', async ({ app }) => {
  await app.quickAdd('Worth keeping');
  await app.press('Settings');
  const downloading = app.page.waitForEvent('download');
  await app.press('Export data');
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('pora-2027-03-10.json');
  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({ formatVersion: 1, tasks: [{ title: 'Worth keeping' }] });
});

test('imports a file after a preview, and names the cause when it cannot', async ({ app, user }) => {
  async function pick(name, content) {
    const choosing = app.page.waitForEvent('filechooser');
    await app.press('Choose a file');
    await (await choosing).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
  }
  await app.press('Import from Todoist or TickTick');
  await pick('Budget.csv', 'month,amount\nMarch,12');
  await expect(app.page.getByRole('alert')).toContainText('Todoist');

  await pick('Garden [12].csv', 'TYPE,CONTENT,PRIORITY,INDENT,DATE\ntask,Plant tulips @spring,1,1,tomorrow\ntask,Buy bulbs,4,2,when it thaws');
  await expect(app.control('group', 'Tasks: 2')).toBeVisible();
  await expect(app.text('Buy bulbs')).toBeVisible();
  expect((await user.pull()).task.size).toBe(0);
  await app.press('Import');
  await app.press('Open my lists');
  await app.row('Garden').click();
  await expect(app.row('Plant tulips')).toContainText('Tomorrow');
});

test('turns the calendar feed on, replaces its address and turns it off', async ({ app, world }) => {
  const feedAt = async address => world.call(`GET ${new URL(address).pathname}`);
  await app.quickAdd('Dentist friday 16:30');
  await app.press('Settings');
  await app.press('Calendar feed');
  await app.control('switch', /^Show tasks/).click();
  const first = await app.text(/^http/).textContent();
  expect((await feedAt(first)).body).toContain('SUMMARY:Dentist');

  await app.press('Replace the address');
  await app.press('Replace');
  await expect(app.text(/^http/)).not.toHaveText(first);
  expect((await feedAt(first)).status).toBe(404);
  await app.control('switch', /^Show tasks/).click();
  await expect(app.text(/^http/)).toBeHidden();
});

test('signs another device out, then this one', async ({ app, user, world }) => {
  await app.press('Settings');
  await app.press('Devices');
  await app.press(/^Sign out: Unknown device/);
  await expect(app.text('Unknown device')).toBeHidden();
  expect((await user.call('GET /devices')).status).toBe(401);
  await app.press('Sign out: Browser on Linux, This device');
  await expect(app.button('Sign in with Telegram')).toBeVisible();
  expect(await world.query('select 1 from sessions where user_id = $1', [user.id])).toEqual([]);
});
