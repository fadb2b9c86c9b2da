import {Migrator, sql} from 'kysely';
import type {ClientConfig, PoolConfig} from 'pg';

import {getErrorCode, OperatorError} from '../errors';
import {
  connectDatabase,
  parseDatabaseUrl,
  runOnMaintenanceDatabase,
} from './connection';
import {MIGRATIONS} from './migrations';
import type {Database} from './schema';
import {describeSetupError} from './setupErrors';
import {SQL_STATE} from './sqlState';

async function isDatabaseMissing(database: Database): Promise<boolean> {
  try {
    await sql`select 1`.execute(database);
    return false;
  } catch (error) {
    if (getErrorCode(error) === SQL_STATE.undefinedDatabase) {
      return true;
    }
    throw error;
  }
}

async function createDatabase(config: ClientConfig): Promise<void> {
  const statement = sql`create database ${sql.id(config.database ?? '')} template template0 encoding 'UTF8'`;
  try {
    await runOnMaintenanceDatabase(config, maintenanceDatabase =>
      statement.execute(maintenanceDatabase),
    );
  } catch (error) {
    const code = getErrorCode(error);
    const isCreatedByOtherProcess =
      code === SQL_STATE.duplicateDatabase ||
      code === SQL_STATE.uniqueViolation;
    if (!isCreatedByOtherProcess) {
      throw error;
    }
  }
}

/** Kysely holds an advisory lock, so concurrent processes migrate once. */
async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: {getMigrations: async () => MIGRATIONS},
  });
  const {error} = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}

/**
 * Creates the database if it is missing, migrates it and returns a pool.
 * `poolOptions` do not apply to migrations, which may run long.
 */
export async function openDatabase(
  databaseUrl: string,
  poolOptions: PoolConfig = {},
): Promise<Database> {
  const config = parseDatabaseUrl(databaseUrl);
  const setupDatabase = connectDatabase(config);
  try {
    if (await isDatabaseMissing(setupDatabase)) {
      await createDatabase(config);
    }
    await migrateDatabase(setupDatabase);
  } catch (error) {
    throw new OperatorError(describeSetupError(error, config), {cause: error});
  } finally {
    await setupDatabase.destroy();
  }
  return connectDatabase({...config, ...poolOptions});
}
