import AxeBuilder from '@axe-core/playwright';
import { sampleEdits } from '../../dev/sample-account';
import { expect, test } from './fixtures';
import { LEGS, walk } from './tour';

async function seriousFaults(page) {
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 300)}`));
}

const SETUPS = {
  'a dark phone': { colorScheme: 'dark' },
  'a light desktop': { colorScheme: 'light', viewport: { width: 1280, height: 800 } },
} as const;

for (const [setup, options] of Object.entries(SETUPS)) {
  test.describe(`on ${setup}`, () => {
    test.use(options);

    test('axe finds nothing serious on Welcome', async ({ visitor, page }) => {
      await expect(visitor.heading('Pora')).toBeVisible();
      expect(await seriousFaults(page)).toEqual([]);
      await visitor.press('Telegram is on another device');
      await visitor.field('Email address').click();
      expect(await seriousFaults(page)).toEqual([]);
    });

    for (const leg of Object.keys(LEGS)) {
      test(`axe finds nothing serious from ${leg} on`, async ({ app, page, user, world }) => {
        test.slow();
        await user.commit([...sampleEdits(user.planner, world.clock.now()), { entity: 'user', id: user.id, fields: { aiEnabled: true } }]);
        await expect(app.checkbox('Dentist')).toBeVisible();
        await walk(app, { leg }, async name => expect.soft(await seriousFaults(page), name).toEqual([]));
      });
    }
  });
}
