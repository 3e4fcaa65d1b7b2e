import { randomBytes } from 'node:crypto';
import { createDatabaseIfMissing, developmentDatabaseUrl, runStatement, withDatabaseName } from '../../dev/database';

/** A new database on the server that DATABASE_URL names. The database that it names is never touched. */
export async function createScratchDatabase() {
  const name = `pora_test_${randomBytes(6).toString('hex')}`;
  const url = withDatabaseName(developmentDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return { url, drop: () => runStatement(withDatabaseName(url, 'postgres'), `drop database ${name} with (force)`) };
}
