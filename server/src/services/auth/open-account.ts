import type { DateOrder, Language } from '@pora/core/model/records';
import type { Db } from '../../db/database';
import { randomUUID } from 'node:crypto';
import { DEFAULT_SETTINGS } from '@pora/core/model/defaults';
import { inboxId } from '@pora/core/model/ids';
import { categories, settings, users } from '../../db/schema/planner';

type Newcomer = {
  telegramId: number;
  displayName: string;
  language: Language;
  timeZone: string;
  dateOrder: DateOrder | null;
};

/** Returns the id of this Telegram account's user, making one with its settings and Inbox if there is none. */
export async function openAccount(tx: Db, { dateOrder, ...person }: Newcomer, now: Date): Promise<string> {
  const id = randomUUID();
  const made = { createdAt: now.toISOString(), updatedAt: now.toISOString() };
  const [user] = await tx.insert(users)
    .values({ id, ...person, ...made, version: 1, cursor: 3 })
    .onConflictDoUpdate({ target: users.telegramId, set: { telegramId: person.telegramId } })
    .returning({ id: users.id });
  if (user && user.id !== id)
    return user.id;

  await tx.insert(settings).values({ id, ...DEFAULT_SETTINGS, dateOrder, ...made, version: 2 });
  await tx.insert(categories).values({
    userId: id,
    id: inboxId(id),
    name: 'Inbox',
    kind: 'tasks',
    color: 'violet',
    view: 'list',
    sortIndex: 0,
    isInbox: true,
    ...made,
    version: 3,
  });
  return id;
}
