import type { BotStatus } from '@pora/core/model/api';
import type { Language } from '@pora/core/model/records';
import type { Db } from '../db/database';
import type { Deps } from './deps';
import { eq } from 'drizzle-orm';
import { botLinks } from '../db/schema/accounts';
import { users } from '../db/schema/planner';

export type ChatUser = { id: string; language: Language };

export async function findChatUser(db: Db, telegramId: number): Promise<ChatUser | undefined> {
  const [user] = await db.select({ id: users.id, language: users.language }).from(users).where(eq(users.telegramId, telegramId));
  return user;
}

export async function activateLink(db: Db, link: { userId: string; chatId: number }, now: Date): Promise<void> {
  await db.insert(botLinks)
    .values({ ...link, active: true, linkedAt: now.toISOString() })
    .onConflictDoUpdate({ target: botLinks.userId, set: { active: true } });
}

export async function botStatus({ db, telegram }: Deps, userId: string): Promise<BotStatus> {
  const [link] = await db.select({ active: botLinks.active }).from(botLinks).where(eq(botLinks.userId, userId));
  return { active: link?.active ?? false, botUrl: await telegram.chatLink() };
}
