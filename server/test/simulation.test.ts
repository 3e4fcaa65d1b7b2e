// SIMULATION_HISTORIES sets how many histories run, and SIMULATION_SEED the first one's seed.
import process from 'node:process';
import { expect, it } from 'vitest';
import { History } from './simulation/history';
import { useWorld } from './use-world';

const count = Number(process.env.SIMULATION_HISTORIES ?? 25);
const firstSeed = Number(process.env.SIMULATION_SEED ?? 1);

const world = useWorld();
world.clock.freeze();
const tally = {};

it.for(Array.from({ length: count }, (_, index) => firstSeed + index))('loses nothing in history %i', async (seed, { onTestFailed }) => {
  await world.deps.db.$client.query('delete from users');
  const history = new History(world, seed, tally);
  onTestFailed(() => console.log(`History ${seed}\n${history.log.join('\n')}`));
  await history.run();
});

it.runIf(count >= 25)('has met every kind of fault', () => {
  console.log(tally);
  const faults = ['offline', 'lost request', 'lost reply', 'late request', 'replay', 'edit in flight', 'restart in flight', 'clock set', 'undo', 'Done in the bot'];
  expect(Object.keys(tally)).toEqual(expect.arrayContaining(faults));
});
