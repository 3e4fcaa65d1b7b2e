import type { Chat } from '../../dev/telegram/chat';
import type { TestClock } from './clock';
import { randomUUID } from 'node:crypto';
import { LIMITS } from '@pora/core/model/limits';
import { EMPTY_PLANNER, withRecords } from '@pora/core/model/planner';
import { stampEdits } from '@pora/core/sync/stamp-clock';
import { until } from './until';

/** `call(url, 'POST /sync', { body })`. The body goes as JSON unless it is form data. */
export async function call(url: string, route: string, { body, token, headers }: { body?: unknown; token?: string; headers?: object } = {}) {
  const [method, path] = route.split(' ');
  const isJson = body !== undefined && !(body instanceof FormData);
  const reply = await fetch(url + path, {
    method,
    headers: { ...isJson && { 'Content-Type': 'application/json' }, ...token && { Authorization: `Bearer ${token}` }, ...headers },
    body: isJson ? JSON.stringify(body) : body,
  });
  const content = reply.headers.get('content-type')?.includes('json') ? await reply.json() : await reply.text();
  return { status: reply.status, headers: reply.headers, body: content };
}

/** A signed-in user as the API and the bot see them. `planner` holds whatever their syncs have returned. */
export class ApiUser {
  planner = EMPTY_PLANNER;
  cursor = 0;
  id: string;
  token: string;

  constructor(private readonly server: { url: string; clock: TestClock }, readonly chat: Chat, session: { token: string; userId: string }) {
    this.id = session.userId;
    this.token = session.token;
  }

  call(route: string, body?: unknown) {
    return call(this.server.url, route, { body, token: this.token });
  }

  async send(request: { cursor: number; changes: object[] }) {
    const { status, body } = await this.call('POST /sync', request);
    if (status !== 200)
      throw new Error(`POST /sync answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  /** One `POST /sync`, whose records go into `planner`. */
  async exchange(changes: object[] = []) {
    const body = await this.send({ cursor: this.cursor, changes });
    this.cursor = body.cursor;
    this.planner = withRecords(this.planner, body.records);
    return body;
  }

  async pull() {
    while ((await this.exchange()).more);
    return this.planner;
  }

  /** Stamps and sends edits, and throws if one is rejected. */
  async commit(edits) {
    for (let start = 0; start < edits.length; start += LIMITS.changesPerPush) {
      const { rejected } = await this.exchange(stampEdits(edits.slice(start, start + LIMITS.changesPerPush), this.planner, this.server.clock.now().getTime()));
      if (rejected.length > 0)
        throw new Error(`Rejected: ${JSON.stringify(rejected[0])}`);
    }
  }

  async edit(entity, id, fields) {
    await this.commit([{ entity, id, fields }]);
    return this.planner[entity].get(id);
  }

  add(entity, fields) {
    return this.edit(entity, randomUUID(), fields);
  }
}

/** Presses Start with the code, and returns the bot's answer. */
export async function presentCode(chat: Chat, code?: string) {
  const seen = chat.fromBot.length;
  chat.start(code);
  return until(() => chat.fromBot[seen]);
}

export async function confirmCode(chat: Chat, code: string) {
  chat.start(code);
  const isQuestion = message => message.buttons[0]?.[0]?.callback_data?.endsWith(code);
  const question = await until(() => chat.fromBot.find(isQuestion));
  chat.press(question.buttons[0][0].text, question.id);
  await until(() => !isQuestion(question));
}

/** Signs in by the ordinary flow. */
export async function signIn(server: { url: string; clock: TestClock }, chat: Chat, request: object = {}) {
  const { body: login } = await call(server.url, 'POST /auth/code', { body: { language: 'en', timeZone: 'Europe/Kyiv', ...request } });
  await confirmCode(chat, login.code);
  const { body: session } = await call(server.url, `GET /auth/code/${login.code}`, { headers: { 'X-Login-Secret': login.secret } });
  const user = new ApiUser(server, chat, session);
  await user.pull();
  return user;
}
