import { todayOf } from '@pora/core/model/planner';
import { taskStreak } from '@pora/core/stats/completions';
import { planDay } from '@pora/core/tasks/today';
import { expect, it } from 'vitest';
import { startStandIns } from '../../dev/stand-ins';
import { addAccounts, SAMPLE_ACCOUNT } from '../../dev/telegram-accounts';
import { until } from '../../test/support/until';
import { useWorld } from './use-world';

const world = useWorld();

it('fills the sample account when it signs in, from today in its own zone, and no other account', async () => {
  await addAccounts(world.telegram, world.deps);
  const other = await world.signIn();
  const sample = await world.signIn({ chat: world.telegram.chatWith(SAMPLE_ACCOUNT), timeZone: 'Pacific/Auckland' });
  await until(async () => (await sample.pull()).habit.size === 3);

  const { planner } = sample;
  const day = todayOf(planner, world.clock.now());
  const plan = planDay(planner, { day, time: '01:00' });
  expect(day).toBe('2027-03-11');
  expect([plan.overdue, plan.due, plan.important, plan.done].map(tasks => tasks.length)).toEqual([1, 4, 1, 3]);
  expect(taskStreak(planner, day)).toBe(12);
  expect(new Set([...planner.category.values()].map(list => list.kind)).size).toBe(3);
  expect((await other.pull()).task.size).toBe(0);
});

it('lets a service named in the environment win over its stand-in', async () => {
  const given = { TELEGRAM_BOT_TOKEN: '1:own', SMTP_URL: 'smtp://localhost:2525', AI_BASE_URL: 'http://localhost:8080/v1', AI_MODEL: 'own' };
  const { telegram, mail, assistant, env } = await startStandIns(given);
  await assistant.close();
  expect([telegram, mail]).toEqual([undefined, undefined]);
  expect(env).toEqual({ ...given, ...assistant.transcribeEnv });
});
