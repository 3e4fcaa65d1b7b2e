// Remakes the README's pictures from the built app and the sample account: `npm run screenshots`.
import { chromium } from '@playwright/test';
import { AssistantStandIn } from '../dev/assistant/stand-in';
import { sampleEdits } from '../dev/sample-account';
import { App } from './e2e/app';
import { walk } from './e2e/tour';
import { adoptSession } from './support/app-session';
import { BROWSER, PHONE, WEB_ROOT } from './support/browser';
import { World } from './support/world';

const assistant = await new AssistantStandIn().listen();
const world = await new World({ webRoot: WEB_ROOT, env: assistant.env }).start();
const browser = await chromium.launch(BROWSER);

/** Walks the legs and saves the named stops side by side. */
async function picture(file, { legs, stops, ...device }) {
  const user = await world.signIn();
  await user.commit([...sampleEdits(user.planner, world.clock.now()), { entity: 'user', id: user.id, fields: { aiEnabled: true } }]);
  const context = await browser.newContext({ ...PHONE, ...device, baseURL: world.url });
  await context.clock.install({ time: world.clock.now() });
  await adoptSession(context, user, world.clock.now());
  const page = await context.newPage();
  const shots = {};
  for (const leg of legs)
    await walk(new App(page), { leg }, async name => shots[name] = await page.screenshot());

  const sheet = await browser.newPage();
  const images = stops.map(name => `<img style="border-radius:20px;border:1px solid #8884" src="data:image/png;base64,${shots[name].toString('base64')}">`);
  await sheet.setContent(`<main style="display:flex;gap:16px;width:max-content">${images.join('')}</main>`);
  await sheet.locator('main').screenshot({ path: `docs/screenshots/${file}`, omitBackground: true });
}

try {
  await picture('phone.png', { legs: ['/', '/calendar', '/habits'], stops: ['today', 'quick-add', 'task', 'week', 'habits'] });
  await picture('desktop.png', { legs: ['/lists', '/calendar'], stops: ['board', 'month'], colorScheme: 'light', viewport: { width: 1280, height: 800 } });
}
finally {
  await browser.close();
  await Promise.all([world.stop(), assistant.close()]);
}
