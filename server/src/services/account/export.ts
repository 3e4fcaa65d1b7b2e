import type { Column, SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { ScratchFile } from '../../lib/scratch-file';
import type { Deps } from '../deps';
import { eq, inArray, sql } from 'drizzle-orm';
import { rowJson } from '../../db/record-tables';
import { botLinks, loginCodes, sessions } from '../../db/schema/accounts';
import { aiRequests } from '../../db/schema/assistant';
import { digests, reminders } from '../../db/schema/messages';
import { categories, habitChecks, habits, settings, tags, tasks, taskTags, users } from '../../db/schema/planner';
import { signedOut } from '../auth/sessions';

export const EXPORT_FORMAT_VERSION = 1;

/** Secrets, and the bookkeeping of sync, which means nothing outside this database. */
const WITHHELD = new Set(['code', 'secretDigest', 'version', 'cursor', 'taskCount', 'mergeState']);
const ROWS_A_PIECE = 1000;

/** Writes everything the server holds about a user, as it stood at one moment, as one JSON object. */
export function exportAccount({ db }: Deps, userId: string, file: ScratchFile): Promise<void> {
  return db.transaction(async (tx) => {
    const select = (table: PgTable, condition: SQL, extra?: SQL[]): SQL => sql`select ${rowJson(table, WITHHELD, extra)}::text as json from ${table} where ${condition}`;
    const owned = (table: PgTable & { userId: Column }): SQL => select(table, eq(table.userId, userId));
    const rowsOf = async (query: SQL): Promise<string[]> => (await tx.execute<{ json: string }>(query)).rows.map(row => row.json);

    async function writeList(name: string, query: SQL): Promise<void> {
      const cursor = sql.identifier(name);
      await tx.execute(sql`declare ${cursor} no scroll cursor for ${query}`);
      await file.append(`,\n"${name}":[`);
      const fetch = (): Promise<string[]> => rowsOf(sql`fetch ${ROWS_A_PIECE} from ${cursor}`.inlineParams());
      for (let rows = await fetch(), separator = ''; rows.length > 0; separator = ',')
        [rows] = await Promise.all([fetch(), file.append(`${separator}\n${rows.join(',\n')}`)]);
      await file.append(']');
    }

    const [user] = await rowsOf(select(users, eq(users.id, userId)));
    if (!user)
      throw signedOut();
    const [ownSettings] = await rowsOf(select(settings, eq(settings.id, userId), [sql`${settings.id} as "userId"`]));
    const [botLink = 'null'] = await rowsOf(owned(botLinks));
    await file.append(`{"formatVersion":${EXPORT_FORMAT_VERSION},\n"user":${user},\n"settings":${ownSettings},\n"botLink":${botLink}`);
    for (const [name, table] of Object.entries({ categories, tasks, tags, taskTags, reminders, habits, habitChecks, aiRequests, digests, sessions }))
      await writeList(name, owned(table));
    // By Telegram account, since a code that was presented and never confirmed names no user.
    const telegramId = tx.select({ id: users.telegramId }).from(users).where(eq(users.id, userId));
    await writeList('loginCodes', select(loginCodes, inArray(loginCodes.telegramId, telegramId)));
    await file.append('}\n');
  }, { isolationLevel: 'repeatable read', accessMode: 'read only' });
}
