import { userInfo } from 'node:os';
import process from 'node:process';
import pg from 'pg';
import { SettingsError } from '../server/src/config/settings';

const NO_SUCH_DATABASE = '3D000';

export function developmentDatabaseUrl(): string {
  return process.env.DATABASE_URL || `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/pora_dev`;
}

export function withDatabaseName(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: name }).href;
}

export async function runStatement(url: string, statement: string, values: unknown[] = []): Promise<pg.QueryResultRow[]> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  await client.connect();
  return (await client.query(statement, values).finally(() => client.end())).rows;
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  const name = pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
  await runStatement(url, 'select')
    .catch((error: pg.DatabaseError) =>
      error.code === NO_SUCH_DATABASE ? runStatement(withDatabaseName(url, 'postgres'), `create database ${name} encoding 'UTF8' template template0`) : Promise.reject(error))
    .catch((error: NodeJS.ErrnoException) => {
      throw new SettingsError(`PostgreSQL does not answer at ${new URL(url).host} (${error.message || error.code}): start it, or set DATABASE_URL.`);
    });
}
