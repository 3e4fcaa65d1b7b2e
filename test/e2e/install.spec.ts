import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { writeServiceWorker } from '../../mobile/scripts/service-worker.mts';
import { BROWSER, WEB_ROOT } from '../support/browser';
import { World } from '../support/world';
import { App } from './app';
import { test as base, expect } from './fixtures';

/** These tests publish releases, so their server has a copy of the build. */
const test = base.extend<object, { webRoot: string }>({
  webRoot: [async ({ browserName }, provide) => {
    const copy = await mkdtemp(path.join(tmpdir(), `pora-${browserName}-`));
    await cp(WEB_ROOT, copy, { recursive: true });
    await provide(copy);
    await rm(copy, { recursive: true });
  }, { scope: 'worker' }],
  world: [async ({ webRoot }, provide) => {
    const world = await new World({ webRoot }).start();
    await provide(world);
    await world.stop();
  }, { scope: 'worker' }],
});

test.use({ serviceWorkers: 'allow' });

const untilKept = page => expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 40_000 }).toBe('activated');

function setHidden(page, hidden: boolean) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);
}

base('the browser finds nothing against installing the app', async ({ playwright, world }) => {
  // A profile of its own, since nothing can be installed from a private window.
  const profile = await playwright.chromium.launchPersistentContext('', { ...BROWSER, serviceWorkers: 'allow' });
  const page = await profile.newPage();
  await page.goto(world.url);
  const browser = await profile.newCDPSession(page);
  expect(await browser.send('Page.getAppManifest')).toMatchObject({ errors: [], manifest: { name: 'Pora' } });
  expect(await browser.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  await profile.close();
});

base('the page, its script and its fonts come compressed', async ({ page }) => {
  const replies = [/\/$/, /_expo.*\.js$/, /\.ttf$/].map(address => page.waitForResponse(address));
  await page.goto('/');
  for (const reply of replies)
    expect((await reply).headers()['content-encoding']).toBe('br');
});

for (const colorScheme of ['dark', 'light'] as const) {
  base(`the page has the app's ${colorScheme} colour before the app has loaded`, async ({ page }) => {
    const colourOf = locator => locator.evaluate(element => getComputedStyle(element).backgroundColor);
    await page.emulateMedia({ colorScheme });
    await page.route(/_expo/, route => route.abort());
    await page.goto('/');
    const early = await colourOf(page.locator('html'));
    await page.unrouteAll();
    await page.reload();
    await expect(page.locator('.bg-page').first()).toHaveCSS('background-color', early);
  });
}

base('the browser is told the language and the theme that the user picks', async ({ app, page }) => {
  const html = page.locator('html');
  await expect(html).toHaveAttribute('lang', 'en');
  await expect(html).toHaveCSS('color-scheme', 'dark');
  await app.press('Settings');
  await app.row('Theme').click();
  await app.choose('Light');
  await expect(html).toHaveCSS('color-scheme', 'light');
  await expect(page.locator('meta[name=theme-color]').first()).toHaveAttribute('content', 'rgb(245, 245, 247)');
  await app.row('Language').click();
  await app.choose('Українська');
  await expect(html).toHaveAttribute('lang', 'uk');
});

test('the app reopens offline at any of its addresses, with its tasks', async ({ app, page, context, world, user, stored }) => {
  await app.quickAdd('Water the plants');
  await stored('Water the plants').toBeDefined();
  const [task] = user.planner.task.values();
  await untilKept(page);
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await page.close();
  await world.stopServer();
  await context.setOffline(true);

  try {
    const reopened = new App(await context.newPage());
    for (const address of ['/', '/calendar?mode=month', `/list/${task.categoryId}`, `/task/${task.id}`]) {
      await reopened.page.goto(address);
      await expect(reopened.checkbox('Water the plants')).toBeVisible();
    }
    await reopened.checkbox('Water the plants').click();
    await reopened.page.goto('/settings/calendar-feed');
    await expect(reopened.text(/change.? to send/)).toBeVisible();
    expect(await reopened.page.evaluate(async () => (await document.fonts.load('1em Inter_700Bold')).length)).toBe(1);
  }
  finally {
    await world.startServer();
  }
  await context.setOffline(false);
  await stored('Water the plants').toMatchObject({ status: 'done' });
});

test('the worker leaves the API, the feed and the webhook to the server', async ({ app: { page }, user }) => {
  const feed = new URL((await user.call('POST /calendar-feed')).body.url).pathname;
  await untilKept(page);
  const sync = page.waitForResponse(/\/sync$/);
  expect((await page.reload()).fromServiceWorker()).toBe(true);
  expect((await sync).fromServiceWorker()).toBe(false);

  for (const address of ['/health', '/export', '/devices', '/import', '/calendar-feed', '/bot/webhook'])
    expect((await page.goto(address)).fromServiceWorker(), address).toBe(false);
  const download = page.waitForEvent('download');
  await page.evaluate(address => location.assign(address), feed);
  expect(await readFile(await (await download).path(), 'utf8')).toContain('BEGIN:VCALENDAR');
});

test('a release is taken up out of sight, and not while something is being typed', async ({ app, page, webRoot }) => {
  await untilKept(page);
  await app.tab('Lists');
  await app.press('New list');
  await app.field('Name').fill('Half a na');

  const index = path.join(webRoot, 'index.html');
  const name = `release-${crypto.randomUUID()}`;
  await writeFile(index, (await readFile(index, 'utf8')).replace('</head>', `<meta name="${name}"></head>`));
  await writeServiceWorker(webRoot);
  for (const stale of ['index.html.br', 'index.html.gz', 'sw.js.br', 'sw.js.gz'])
    await rm(path.join(webRoot, stale), { force: true });
  const newRelease = page.locator(`meta[name=${name}]`);

  const oldWorker = await page.evaluateHandle(() => navigator.serviceWorker.controller);
  await setHidden(page, false);
  await setHidden(page, true);
  await expect.poll(() => oldWorker.evaluate(worker => worker === navigator.serviceWorker.controller), { timeout: 40_000 }).toBe(false);
  await setHidden(page, false);
  await app.field('Name').pressSequentially('me');
  await app.press('Create');
  await expect(app.row('Half a name')).toBeVisible();
  await expect(newRelease).toHaveCount(0);

  await setHidden(page, true);
  await expect(newRelease).toHaveCount(1);
  await expect(app.row('Half a name')).toBeVisible();
});
