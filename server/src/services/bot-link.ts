import type { BotStatus } from '@pora/core/model/api';
import type { Language } from '@pora/core/model/records';
import type { Db } from '../db/database';
import type { Deps } from './deps';
import type { Writer } from './sync/write-planner';
import { userOf } from '@pora/core/model/planner';
import { and, eq, ne } from 'drizzle-orm';
import { botLinks } from '../db/schema/accounts';
import { botState } from '../db/schema/bot';
import { settings, users } from '../db/schema/planner';
import { startDigests } from './messages/digest-schedule';
import { writePlanner } from './sync/write-planner';

export type ChatUser = { id: string; language: Language };

export async function findChatUser(db: Db, telegramId: number): Promise<ChatUser | undefined> {
  const [user] = await db.select({ id: users.id, language: users.language }).from(users).where(eq(users.telegramId, telegramId));
  return user;
}

/** Links a new account to its chat and starts its digests. An older account's link was made active by Start. */
export async function linkChat(tx: Db, link: { userId: string; chatId: number }, now: Date): Promise<void> {
  const { rowCount } = await tx.insert(botLinks).values({ ...link, active: true, linkedAt: now.toISOString() }).onConflictDoNothing();
  if (rowCount === 0)
    return;
  const [reader] = await tx.select({ settings, zone: users.timeZone }).from(users).innerJoin(settings, eq(settings.id, users.id)).where(eq(users.id, link.userId));
  if (reader)
    await startDigests(tx, reader, now);
}

export async function activeChatId(db: Db, userId: string): Promise<number | undefined> {
  const [link] = await db.select({ chatId: botLinks.chatId }).from(botLinks).where(and(eq(botLinks.userId, userId), botLinks.active));
  return link?.chatId;
}

/** A flip also rewrites the user's record, whose new version tells open apps to ask for the status again. */
export async function writeLinkActive({ tx, set, now, load }: Writer, active: boolean): Promise<void> {
  const { rowCount } = await tx.update(botLinks).set({ active }).where(and(eq(botLinks.userId, set.userId), ne(botLinks.active, active)));
  if (rowCount === 1)
    set.overwrite(userOf(await load()), now.toISOString());
}

/** Returns the account's user, if it has one. */
export async function setLinkActive(deps: Deps, telegramId: number, active: boolean): Promise<ChatUser | undefined> {
  const user = await findChatUser(deps.db, telegramId);
  if (user)
    await writePlanner(deps, user.id, writer => writeLinkActive(writer, active));
  return user;
}

export async function rememberBotName({ db }: Deps, username: string | undefined): Promise<void> {
  await db.insert(botState).values({ username }).onConflictDoUpdate({ target: botState.id, set: { username } });
}

/** Asks only the database, so it answers while Telegram is down. */
export async function botStatus({ db, telegram }: Deps, userId: string): Promise<BotStatus> {
  const [bot] = await db.select({ username: botState.username }).from(botState);
  return { active: await activeChatId(db, userId) !== undefined, botUrl: `${telegram.chatLinkRoot}/${bot?.username ?? ''}` };
}
