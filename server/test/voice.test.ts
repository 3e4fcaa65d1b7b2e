import { once } from 'node:events';
import { request } from 'node:http';
import { expect, it } from 'vitest';
import { refusal } from './refusal';
import { recording, useAssistant } from './use-assistant';
import { useWorld } from './use-world';

const assistant = await useAssistant();
const world = useWorld({ env: assistant.env });

it('passes the recording on in the user’s language, with AI off', async () => {
  const user = await world.signIn({ language: 'uk' });
  assistant.transcript = ' Сплатити оренду\n завтра о дев’ятій. [music]\n';
  expect((await user.call('POST /transcribe', recording(new Uint8Array([0, 13, 10, 255])))).body).toEqual({ text: 'Сплатити оренду завтра о дев’ятій.' });
  const { file, ...fields } = Object.fromEntries(assistant.transcriptionRequests[0]);
  expect(fields).toEqual({ model: 'stand-in', language: 'uk', response_format: 'json' });
  expect([file.name, file.type, ...new Uint8Array(await file.arrayBuffer())]).toEqual(['voice.m4a', 'audio/mp4', 0, 13, 10, 255]);
});

it('refuses oversized, empty and missing audio without passing it on', async () => {
  const user = await world.signIn();
  const send = body => user.call('POST /transcribe', body);
  expect(await send(recording(new Uint8Array(2 ** 21 + 1)))).toMatchObject(refusal(413, 'audio_too_large'));
  expect(await send(recording(new Uint8Array(0)))).toMatchObject(refusal(400, 'audio_empty'));
  expect(await send(new FormData())).toMatchObject({ status: 400 });
  expect(await send({ file: 'text' })).toMatchObject(refusal(400, 'invalid_request'));
  expect(assistant.transcriptionRequests).toEqual([]);
  expect((await send(recording(new Uint8Array(2 ** 21)))).status).toBe(200);
});

it('refuses oversized audio before its upload has ended', async () => {
  const { token } = await world.signIn();
  const upload = request(`${world.url}/transcribe`, { method: 'POST', headers: { 'Authorization': `Bearer ${token}`, 'Content-Type': 'multipart/form-data; boundary=edge' } });
  upload.write(`--edge\r\nContent-Disposition: form-data; name="file"; filename="voice.m4a"\r\n\r\n${'a'.repeat(3 * 2 ** 20)}`);
  const [{ statusCode }] = await once(upload, 'response');
  upload.destroy();
  expect(statusCode).toBe(413);
});

it.each(['', ' [BLANK_AUDIO]\n', '…'])('says that nothing was heard in %j', async (transcript) => {
  assistant.transcript = transcript;
  expect(await (await world.signIn()).call('POST /transcribe', recording())).toMatchObject(refusal(422, 'nothing_heard'));
});

it('allows 100 recordings a day, not counting failures or touching the AI allowance', async () => {
  const user = await world.signIn();
  const send = () => user.call('POST /transcribe', recording());
  for (const reply of [{ status: 415, body: { detail: 'Unsupported file' } }, { body: { error: 'failed to read audio' } }, { body: 'plain text' }]) {
    assistant.intercept = () => reply;
    expect(await send()).toMatchObject(refusal(502, 'voice_failed'));
  }
  assistant.intercept = () => ({ body: { text: 'Pay rent' } });
  const replies = await Promise.all(Array.from({ length: 101 }, send));
  expect(replies.filter(reply => reply.status !== 200)).toMatchObject([refusal(429, 'voice_limit')]);
  expect((await user.call('GET /ai/allowance')).body.remaining).toBe(30);
});
