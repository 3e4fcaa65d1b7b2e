import type { SendOutcome } from '../../clients/telegram';
import type { Digest, Reminder } from '../../db/schema/messages';
import type { Deps } from '../deps';
import type { Writer } from '../sync/write-planner';
import type { Content } from './draft';
import type { MessageJob } from './queue';
import { MINUTE_MS } from '@pora/core/time/days';
import { and, eq, lte } from 'drizzle-orm';
import { messageOptions, outcomeOf } from '../../clients/telegram';
import { isWaiting, MESSAGE_TABLES } from '../../db/schema/messages';
import { activeChatId, writeLinkActive } from '../bot-link';
import { draftReminder, followUpReminder } from '../reminders/draft-reminder';
import { writePlanner } from '../sync/write-planner';
import { draftDigest } from './draft-digest';
import { countChatMessage, pauseChat, waitForTurn } from './pace';

const RETRY_MINUTES = [1, 5, 15];

type Message = Reminder | Digest;
type Outgoing = { message: Message; chatId: number; compose: () => Content };

const isDigest = (message: Message): message is Digest => 'kind' in message;

async function change({ tx }: Writer, message: Message, fields: Partial<Pick<Message, 'state' | 'attemptAt' | 'failures'>>): Promise<boolean> {
  const table = MESSAGE_TABLES[isDigest(message) ? 'digest' : 'reminder'];
  // One that was cancelled in mid-send is marked as sent all the same, or an undo would send it again.
  const { rowCount } = await tx.update(table).set(fields).where(and(eq(table.id, message.id), fields.state === 'sent' ? undefined : isWaiting(table.state)));
  return rowCount === 1;
}

async function finish(writer: Writer, message: Message, state: 'sent' | 'failed'): Promise<void> {
  if (await change(writer, message, { state }) && !isDigest(message))
    await followUpReminder(writer, { ...message, state });
}

async function review(deps: Deps, writer: Writer, { kind, id, userId }: MessageJob): Promise<Outgoing | undefined> {
  const { tx, now } = writer;
  const table = MESSAGE_TABLES[kind];
  const [message] = await tx.select().from(table).where(and(eq(table.id, id), isWaiting(table.state), lte(table.attemptAt, now.toISOString()))) as Message[];
  if (!message)
    return;
  const draft = await (isDigest(message) ? draftDigest(deps, writer, message) : draftReminder(deps, writer, message));
  if (draft.action !== 'send') {
    await change(writer, message, draft.action === 'hold' ? { state: 'deferred', attemptAt: draft.until.toISOString() } : { state: 'cancelled' });
    return;
  }
  const chatId = await activeChatId(tx, userId);
  if (chatId === undefined) {
    await finish(writer, message, 'failed');
    return;
  }
  await countChatMessage(writer);
  return { message, chatId, compose: draft.compose };
}

async function record(writer: Writer, message: Message, outcome: SendOutcome): Promise<void> {
  if (outcome.result === 'throttled')
    return pauseChat(writer, outcome.seconds);
  if (outcome.result === 'blocked')
    await writeLinkActive(writer, false);
  const minutes = outcome.result === 'error' ? RETRY_MINUTES[message.failures] : undefined;
  if (minutes === undefined)
    return finish(writer, message, outcome.result === 'sent' ? 'sent' : 'failed');
  await change(writer, message, { failures: message.failures + 1, attemptAt: new Date(writer.now.getTime() + minutes * MINUTE_MS).toISOString() });
}

/** Reads a job's message again, under its user's lock. If it is to go out, resolves with it when its turn comes. */
export async function prepareMessage(deps: Deps, job: MessageJob): Promise<Outgoing | undefined> {
  const outgoing = await writePlanner(deps, job.userId, writer => review(deps, writer, job));
  if (outgoing)
    await waitForTurn(deps);
  return outgoing;
}

/** No lock or connection is held while Telegram answers. */
export async function sendMessage(deps: Deps, { message, chatId, compose }: Outgoing): Promise<void> {
  let outcome: SendOutcome = { result: 'sent' };
  try {
    const { html, buttons } = compose();
    await deps.telegram.bot.api.sendMessage(chatId, html, messageOptions(buttons));
  }
  catch (err) {
    outcome = outcomeOf(err);
    deps.log.warn({ err, messageId: message.id }, 'A message was not sent');
  }
  await writePlanner(deps, message.userId, writer => record(writer, message, outcome));
}
