import { afterAll, beforeAll, beforeEach } from 'vitest';
import { START, World } from '../../test/support/world';

/** One world for a test file. Each test starts at the same time, with a Telegram that works. */
export function useWorld(options: ConstructorParameters<typeof World>[0] = {}) {
  const world = new World(options);
  beforeAll(async () => {
    await world.start();
  });
  beforeEach(() => {
    world.clock.set(options.now ?? START);
    world.telegram.intercept = undefined;
  });
  afterAll(() => world.stop());
  return world;
}
