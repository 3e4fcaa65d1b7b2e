import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Logger } from 'pino';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

/** Either the pool or one transaction. */
export type Db = NodePgDatabase;
export type Database = Db & { $client: pg.Pool };
export type Transaction = Db & { $client: pg.PoolClient };

const OPTIONS = { casing: 'snake_case' } as const;
const MIGRATION_LOCK = 0x706F7261;

export function openDatabase(connectionString: string, log: Logger): Database {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // Without listeners a dropped connection would end the process. The query that was using it fails by itself.
  pool.on('connect', client => client.on('error', err => log.warn({ err }, 'A database connection dropped')));
  pool.on('error', () => {});
  return drizzle(pool, OPTIONS);
}

const connections = new WeakMap<pg.PoolClient, Transaction>();

async function onOneConnection<Result>(database: Database, work: (connection: Transaction) => Promise<Result>): Promise<Result> {
  const client = await database.$client.connect();
  const connection = connections.get(client) ?? drizzle(client, OPTIONS);
  connections.set(client, connection);
  try {
    return await work(connection);
  }
  finally {
    client.release();
  }
}

/** Hands `work` the same object for the same connection, so `prepared` statements serve inside transactions too. */
export function inTransaction<Result>(database: Database, work: (tx: Transaction) => Promise<Result>): Promise<Result> {
  return onOneConnection(database, connection => connection.transaction(() => work(connection)));
}

/** Builds a statement once for each connection. Building SQL costs more than running a small query. */
export function prepared<Statement>(build: (db: Db) => Statement): (db: Db) => Statement {
  const statements = new WeakMap<Db, Statement>();
  return (db) => {
    const statement = statements.get(db) ?? build(db);
    statements.set(db, statement);
    return statement;
  };
}

/** Under a lock, since several processes may start at once. */
export function applyMigrations(database: Database, migrationsFolder: string): Promise<void> {
  return onOneConnection(database, async (connection) => {
    await connection.$client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    try {
      await migrate(connection, { migrationsFolder });
    }
    finally {
      await connection.$client.query('select pg_advisory_unlock($1)', [MIGRATION_LOCK]);
    }
  });
}
