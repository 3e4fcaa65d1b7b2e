import type { Column, SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Deps } from './deps';
import { eq, inArray, sql } from 'drizzle-orm';
import { rowJson } from '../db/record-tables';
import { botLinks, loginCodes, sessions } from '../db/schema/accounts';
import { aiRequests } from '../db/schema/assistant';
import { digests, reminders } from '../db/schema/messages';
import { categories, habitChecks, habits, settings, tags, tasks, taskTags, users } from '../db/schema/planner';
import { signedOut } from './auth/sessions';

export const EXPORT_FORMAT_VERSION = 1;

/** Secrets, and the bookkeeping of sync, which means nothing outside this database. */
const WITHHELD = new Set(['code', 'secretDigest', 'version', 'cursor', 'taskCount', 'mergeState']);
const ROWS_A_PIECE = 1000;

/** The export's values as JSON. A table is a list of rows, since a full account may be longer than one string can be. */
type Sections = Record<string, string | string[]>;

function readSections(deps: Deps, userId: string): Promise<Sections> {
  return deps.db.transaction(async (tx) => {
    async function rowsOf(table: PgTable, condition: SQL, extra?: SQL[]): Promise<string[]> {
      const { rows } = await tx.execute<{ json: string }>(sql`select ${rowJson(table, WITHHELD, extra)}::text as json from ${table} where ${condition}`);
      return rows.map(row => row.json);
    }
    const owned = (table: PgTable & { userId: Column }): Promise<string[]> => rowsOf(table, eq(table.userId, userId));
    const telegramId = tx.select({ id: users.telegramId }).from(users).where(eq(users.id, userId));

    const [user] = await rowsOf(users, eq(users.id, userId));
    if (!user)
      throw signedOut();
    return {
      formatVersion: String(EXPORT_FORMAT_VERSION),
      user,
      settings: (await rowsOf(settings, eq(settings.id, userId), [sql`${settings.id} as "userId"`]))[0] ?? 'null',
      botLink: (await owned(botLinks))[0] ?? 'null',
      categories: await owned(categories),
      tasks: await owned(tasks),
      tags: await owned(tags),
      taskTags: await owned(taskTags),
      reminders: await owned(reminders),
      habits: await owned(habits),
      habitChecks: await owned(habitChecks),
      aiRequests: await owned(aiRequests),
      // By Telegram account, since a code that was presented and never confirmed names no user.
      loginCodes: await rowsOf(loginCodes, inArray(loginCodes.telegramId, telegramId)),
      digests: await owned(digests),
      sessions: await owned(sessions),
    };
  }, { isolationLevel: 'repeatable read', accessMode: 'read only' });
}

function* inPieces(sections: Sections): Generator<string> {
  for (const [index, [name, value]] of Object.entries(sections).entries()) {
    yield `${index === 0 ? '{' : ',\n'}"${name}":${Array.isArray(value) ? '[' : value}`;
    if (!Array.isArray(value))
      continue;
    for (let start = 0; start < value.length; start += ROWS_A_PIECE)
      yield `${start === 0 ? '' : ','}\n${value.slice(start, start + ROWS_A_PIECE).join(',\n')}`;
    yield ']';
  }
  yield '}\n';
}

/** Everything the server holds about a user as it stood at one moment, in pieces that make one JSON object. */
export async function exportAccount(deps: Deps, userId: string): Promise<Iterable<string>> {
  return inPieces(await readSections(deps, userId));
}
