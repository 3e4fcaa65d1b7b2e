import { describe, expect, it } from 'vitest';
import { readConfig } from '../src/config/settings';
import { refusal } from './refusal';
import { recording, useAssistant } from './use-assistant';
import { useWorld } from './use-world';

const assistant = await useAssistant();

async function tryBoth(world) {
  const user = await world.signIn();
  await user.edit('user', user.id, { aiEnabled: true });
  await user.add('task', { title: 'Move house' });
  return Promise.all([user.call('POST /ai/summary'), user.call('POST /transcribe', recording())]);
}

describe('with none of them set up', () => {
  const world = useWorld();

  it('says that mail, AI and voice are unavailable', async () => {
    expect(await world.call('POST /auth/code', { body: { language: 'en', timeZone: 'UTC', email: 'reader@example.com' } })).toMatchObject(refusal(503, 'mail_unavailable'));
    expect(await tryBoth(world)).toMatchObject([refusal(503, 'ai_unavailable'), refusal(503, 'voice_unavailable')]);
  });

  it.each([
    ['http://localhost:8080/', 'http://localhost:8080/v1'],
    ['http://localhost:8080/v1/', 'http://localhost:8080/v1'],
    ['http://localhost:8080/openai', 'http://localhost:8080/openai'],
  ])('reads the address %s as %s', (given, used) => {
    expect(readConfig({ ...world.env, AI_BASE_URL: given, AI_MODEL: 'any' }).AI_BASE_URL).toBe(used);
  });
});

describe('with servers that never answer', () => {
  const world = useWorld({ env: { ...assistant.env, MODEL_TIMEOUT_SECONDS: '1' } });

  it('stops waiting and gives the requests back', async () => {
    assistant.intercept = () => new Promise(() => {});
    expect(await tryBoth(world)).toMatchObject([refusal(502, 'ai_failed'), refusal(502, 'voice_failed')]);
    expect(await world.query('select status from ai_requests')).toEqual([{ status: 'failed' }, { status: 'failed' }]);
  });
});
