import type { Deps } from './deps';
import { sql } from 'drizzle-orm';
import { Refusal } from '../lib/errors';

export async function checkReadiness({ db }: Deps): Promise<void> {
  await db.execute(sql`select 1`).catch(() => {
    throw new Refusal(503, 'not_ready', 'The database does not answer');
  });
}
