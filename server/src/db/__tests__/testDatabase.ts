import {sql} from 'kysely';
import {randomBytes} from 'node:crypto';

import {loadConfig} from '../../config';
import {parseDatabaseUrl, runOnMaintenanceDatabase} from '../connection';
import {openDatabase} from '../openDatabase';
import type {Database} from '../schema';

export interface TestDatabase {
  url: string;
  database: Database;
  drop(): Promise<void>;
}

/** Returns the URL of an unused database name on the configured server. */
export function createTestDatabaseUrl(): string {
  const url = new URL(loadConfig().databaseUrl);
  url.pathname = `/evenway_test_${randomBytes(6).toString('hex')}`;
  return url.href;
}

export async function dropDatabase(url: string): Promise<void> {
  const config = parseDatabaseUrl(url);
  const statement = sql`drop database if exists ${sql.id(config.database ?? '')} with (force)`;
  await runOnMaintenanceDatabase(config, database =>
    statement.execute(database),
  );
}

/** Creates an empty, migrated database. The caller must `drop` it. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const url = createTestDatabaseUrl();
  const database = await openDatabase(url);
  return {
    url,
    database,
    async drop() {
      await database.destroy();
      await dropDatabase(url);
    },
  };
}
