import type { Column, SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Deps } from './deps';
import { eq, getTableColumns } from 'drizzle-orm';
import { botLinks, loginCodes, sessions } from '../db/schema/accounts';
import { aiRequests } from '../db/schema/assistant';
import { digests, reminders } from '../db/schema/messages';
import { categories, habitChecks, habits, settings, tags, tasks, taskTags, users } from '../db/schema/planner';
import { signedOut } from './auth/sessions';

export const EXPORT_FORMAT_VERSION = 1;

/** Secrets, and the bookkeeping of sync, which means nothing outside this database. */
const WITHHELD = new Set(['code', 'secretDigest', 'version', 'cursor', 'taskCount', 'mergeState']);
const ROWS_A_PIECE = 1000;

type Row = Record<string, unknown>;
type AccountExport = Record<string, number | Row | Row[] | null>;

/** Everything the server holds about a user, as it stood at one moment. */
export function readAccount(deps: Deps, userId: string): Promise<AccountExport> {
  return deps.db.transaction(async (tx) => {
    function rowsOf(table: PgTable, condition: SQL): Promise<Row[]> {
      const shown = Object.entries(getTableColumns(table)).filter(([name]) => !WITHHELD.has(name));
      return tx.select(Object.fromEntries(shown)).from(table).where(condition);
    }
    const owned = (table: PgTable & { userId: Column }): Promise<Row[]> => rowsOf(table, eq(table.userId, userId));

    const [user] = await rowsOf(users, eq(users.id, userId));
    if (!user)
      throw signedOut();
    return {
      formatVersion: EXPORT_FORMAT_VERSION,
      user,
      settings: { userId, ...(await rowsOf(settings, eq(settings.id, userId)))[0] },
      botLink: (await owned(botLinks))[0] ?? null,
      categories: await owned(categories),
      tasks: await owned(tasks),
      tags: await owned(tags),
      taskTags: await owned(taskTags),
      reminders: await owned(reminders),
      habits: await owned(habits),
      habitChecks: await owned(habitChecks),
      aiRequests: await owned(aiRequests),
      // By Telegram account, since a code that was presented and never confirmed names no user.
      loginCodes: await rowsOf(loginCodes, eq(loginCodes.telegramId, Number(user.telegramId))),
      digests: await owned(digests),
      sessions: await owned(sessions),
    };
  }, { isolationLevel: 'repeatable read', accessMode: 'read only' });
}

/** The export as JSON, in pieces: a full account may be longer than one string can be. */
export function* exportText(account: AccountExport): Generator<string> {
  for (const [index, [name, value]] of Object.entries(account).entries()) {
    yield `${index === 0 ? '{' : ',\n'}"${name}":`;
    if (!Array.isArray(value)) {
      yield JSON.stringify(value);
      continue;
    }
    yield '[';
    for (let start = 0; start < value.length; start += ROWS_A_PIECE)
      yield `${start === 0 ? '' : ','}\n${value.slice(start, start + ROWS_A_PIECE).map(row => JSON.stringify(row)).join(',\n')}`;
    yield ']';
  }
  yield '}\n';
}
