// Telegram allows about 30 messages a second in all, and one a second in a chat, where short bursts pass.
import type { SQL } from 'drizzle-orm';
import type { Deps } from '../deps';
import type { Writer } from '../sync/write-planner';
import { setTimeout } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { prepared } from '../../db/database';
import { botState, chatPaces } from '../../db/schema/bot';

const TURN = sql`interval '35 milliseconds'`;
const CHAT_BURST = 3;

const now = sql`${sql.placeholder('now')}::timestamptz`;
/** A pace from the future was set before the clock was put back, and would silence its chat. */
const isCurrent = sql`${chatPaces.setAt} < ${now} + interval '5 seconds'`;

export const usersPaused: SQL = sql`select ${chatPaces.userId} from ${chatPaces} where ${chatPaces.freeAt} > ${now} and ${isCurrent}`;

const statements = prepared(db => ({
  takeTurn: db.insert(botState)
    .values({ lastTurnAt: sql`clock_timestamp()` })
    .onConflictDoUpdate({ target: botState.id, set: { lastTurnAt: sql`greatest(${botState.lastTurnAt} + ${TURN}, clock_timestamp())` } })
    .returning({ waitMs: sql`extract(epoch from ${botState.lastTurnAt} - clock_timestamp()) * 1000`.mapWith(Number) })
    .prepare('take_turn'),
  paceChat: db.insert(chatPaces)
    .values({ userId: sql.placeholder('userId'), setAt: now, freeAt: sql`${now} + ${sql.placeholder('seconds')} * interval '1 second'` })
    .onConflictDoUpdate({
      target: chatPaces.userId,
      set: { setAt: now, freeAt: sql`greatest(excluded.free_at, case when ${isCurrent} then ${chatPaces.freeAt} + interval '1 second' end)` },
    })
    .prepare('pace_chat'),
}));

/** Waits for the next turn to send, in the one line that all processes share. */
export async function waitForTurn({ db }: Deps): Promise<void> {
  const [turn] = await statements(db).takeTurn.execute();
  if (turn && turn.waitMs > 0)
    await setTimeout(turn.waitMs);
}

export async function pauseChat({ tx, set, now }: Writer, seconds: number): Promise<void> {
  await statements(tx).paceChat.execute({ userId: set.userId, now: now.toISOString(), seconds });
}

/** Each message moves the chat's pause on by a second. It starts in the past, which lets a burst through. */
export function countChatMessage(writer: Writer): Promise<void> {
  return pauseChat(writer, 2 - CHAT_BURST);
}
