import type { App } from './app';
import { readFileSync } from 'node:fs';

type Visit = { app: App; t: (key: string) => string; row: (key: string) => Promise<void>; look: (name: string) => Promise<void> };

/** Opens the sheet behind a row, looks at it and closes it. */
async function peek({ app, row, look }: Visit, ...keys: string[]) {
  for (const key of keys) {
    await row(key);
    await look(key);
    await app.closeSheet();
  }
}

/** Between them, the legs visit every screen and sheet of the sample account. Each starts at its address. */
export const LEGS: Record<string, (visit: Visit) => Promise<void>> = {
  '/': async (visit) => {
    const { app, t, row, look } = visit;
    await look('today');
    await app.press(t('quickAdd.open'));
    await app.field(t('quickAdd.field')).fill('Pay rent #home !2 friday 9:00');
    await look('quick-add');
    await peek(visit, 'task.list');
    await app.closeSheet();
    await app.row('Pack for Lviv').click();
    await look('task');
    await peek(visit, 'reminders.title', 'task.priority', 'tags.title', 'ai.breakIntoSteps');
    await row('repeat.title');
    await app.choose(t('repeat.unit.monthly'));
    await look('repeat');
    await app.choose(t('repeat.unit.never'));
    await app.closeSheet();
    await row('task.deadline');
    await look('deadline');
    await peek(visit, 'time.title');
  },
  '/lists': async (visit) => {
    const { app, t, look } = visit;
    await look('lists');
    for (const name of ['Groceries', 'Weekend trips', '#work', t('trash.title')]) {
      await app.row(name).click();
      await look(name);
      await app.press(t('common.back'));
    }
    await app.row('Work').click();
    await app.choose(t('lists.views.list'));
    await look('list');
    await app.choose(t('lists.views.board'));
    await look('board');
    await app.press(t('lists.edit'));
    await look('list-editor');
    await peek(visit, 'lists.delete');
  },
  '/calendar': async ({ app, t, look }) => {
    await look('week');
    await app.choose(t('calendar.month'));
    await look('month');
  },
  '/habits': async (visit) => {
    await visit.look('habits');
    await visit.app.row('Morning run').click();
    await visit.look('habit');
    await peek(visit, 'habits.edit');
  },
  '/stats': async ({ app, t, look }) => {
    await look('stats');
    await app.choose(/^30/);
    await app.press(t('ai.summarize'));
    await app.page.getByRole('status').waitFor();
    await look('summary');
  },
  '/search': async ({ app, t, look }) => {
    await look('search-empty');
    await app.field(t('search.field')).fill('tr');
    await look('search');
  },
  '/settings': async (visit) => {
    const { app, t, row, look } = visit;
    await look('settings');
    await peek(visit, 'settings.quietHours', 'settings.timeZone', 'settings.language', 'account.delete');
    for (const key of ['import.title', 'devices.title']) {
      await row(key);
      await look(key);
      await app.press(t('common.back'));
    }
    await row('feed.title');
    await app.control('switch', t('feed.switch')).click();
    await app.button(t('common.copy')).waitFor();
    await look('feed');
  },
};

const UNTIL_STILL = `document.fonts.ready.then(() => new Promise((resolve) => {
  let timer = setTimeout(resolve, 400);
  new MutationObserver(() => {
    clearTimeout(timer);
    timer = setTimeout(resolve, 400);
  }).observe(document.body, { subtree: true, childList: true, attributes: true });
}))`;

/** Calls `onStop` at each screen and sheet of a leg, once it has stopped moving. */
export async function walk(app: App, { leg, language = 'en' }, onStop: (name: string) => Promise<unknown>) {
  const strings = JSON.parse(readFileSync(new URL(`../../mobile/src/translations/${language}.json`, import.meta.url), 'utf8'));
  const t = key => key.split('.').reduce((tree, name) => tree[name], strings);
  await app.page.goto(leg);
  await LEGS[leg]({
    app,
    t,
    row: key => app.button(new RegExp(`^${t(key)}(,|$)`)).click(),
    async look(name) {
      await app.page.locator('[aria-busy=true]').waitFor({ state: 'detached' });
      await app.page.getByRole('heading').first().waitFor();
      await app.page.evaluate(UNTIL_STILL);
      await onStop(name);
    },
  });
}
