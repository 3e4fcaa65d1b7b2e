import type { ApiUser } from '../support/api-user';
import { test as base, expect } from '@playwright/test';
import { AssistantStandIn } from '../../dev/assistant/stand-in';
import { MailStandIn } from '../../dev/mail/stand-in';
import { adoptSession } from '../support/app-session';
import { WEB_ROOT } from '../support/browser';
import { START, World } from '../support/world';
import { App } from './app';

type TestFixtures = {
  /** The API's and the bot's view of a new account. */
  user: ApiUser;
  /** Signed in as `user`, on Today. */
  app: App;
  /** Signed out, on Welcome. */
  visitor: App;
  /** Moves the server's clock and the browser's forward together. */
  travelTo: (time: string) => Promise<void>;
  /** The task with this title, as the server has it now. */
  stored: (title: string) => ReturnType<typeof expect.poll>;
};

type WorkerFixtures = { mail: MailStandIn; assistant: AssistantStandIn; world: World };

function standIn(StandIn) {
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  return [async ({}, provide) => {
    const running = await new StandIn().listen();
    await provide(running);
    await running.close();
  }, { scope: 'worker' }];
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  mail: standIn(MailStandIn),
  assistant: standIn(AssistantStandIn),
  world: [async ({ mail, assistant }, provide) => {
    const world = await new World({ webRoot: WEB_ROOT, env: { ...mail.env, ...assistant.env } }).start();
    await provide(world);
    await world.stop();
  }, { scope: 'worker' }],

  baseURL: ({ world }, provide) => provide(world.url),
  context: async ({ context, world, assistant }, provide) => {
    world.clock.set(START);
    world.telegram.intercept = assistant.intercept = undefined;
    await context.clock.install({ time: START });
    const errors = [];
    context.on('weberror', event => errors.push(event.error().stack));
    await provide(context);
    expect(errors).toEqual([]);
  },
  user: async ({ world, context: _ }, provide) => provide(await world.signIn()),
  app: async ({ page, context, user, world }, provide) => {
    await adoptSession(context, await world.signIn({ chat: user.chat, device: 'web-linux' }), world.clock.now());
    await page.goto('/');
    await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
    await provide(new App(page));
  },
  visitor: async ({ page }, provide) => {
    await page.goto('/');
    await provide(new App(page));
  },
  travelTo: ({ world, context, page }, provide) => provide(async (time) => {
    // Time must not run out for a font that is still loading.
    await page.evaluate(async () => void await document.fonts.ready);
    const ms = Date.parse(time) - world.clock.now().getTime();
    world.clock.set(time);
    await context.clock.fastForward(ms);
  }),
  stored: ({ user }, provide) => provide(title =>
    expect.poll(async () => [...(await user.pull()).task.values()].findLast(task => task.title === title))),
});

export { expect };
