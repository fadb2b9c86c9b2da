import {Kysely, PostgresDialect} from 'kysely';
import assert from 'node:assert';
import {userInfo} from 'node:os';
import pg from 'pg';
import {parseIntoClientConfig} from 'pg-connection-string';

import {getErrorMessage, OperatorError} from '../errors';
import {ignoreErrorEvents} from './ignoreErrorEvents';
import type {Database} from './schema';

const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const MAINTENANCE_DATABASE_NAME = 'postgres';

const configsByDatabase = new WeakMap<Database, pg.ClientConfig>();

export function parseDatabaseUrl(databaseUrl: string): pg.ClientConfig {
  let config;
  try {
    config = parseIntoClientConfig(databaseUrl);
  } catch (error) {
    throw new OperatorError(
      `Cannot use DATABASE_URL (${getErrorMessage(error)}): correct it, and percent-encode any special character in the password.`,
    );
  }
  // pg defaults to $USER, which containers and service managers leave unset.
  const user = config.user || process.env.PGUSER || userInfo().username;
  return {...config, user};
}

/** Creates a connection pool, which connects on the first query. */
export function connectDatabase(config: pg.PoolConfig): Database {
  const types = new pg.TypeOverrides();
  // The default parser returns local midnight, which shifts the date in UTC.
  types.setTypeParser(pg.types.builtins.DATE, isoDate => isoDate);

  const fullConfig = {
    application_name: 'evenway',
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    ...config,
  };
  const pool = new pg.Pool({...fullConfig, types});
  ignoreErrorEvents(pool);
  pool.on('connect', ignoreErrorEvents);

  const database: Database = new Kysely({dialect: new PostgresDialect({pool})});
  configsByDatabase.set(database, fullConfig);
  return database;
}

/** Returns the settings for a connection outside the pool, such as COPY needs. */
export function getClientConfig(database: Database): pg.ClientConfig {
  const config = configsByDatabase.get(database);
  assert(
    config,
    'database must be a result of connectDatabase, not a transaction',
  );
  return config;
}

/** Runs `callback` on the maintenance database of the server in `config`. */
export async function runOnMaintenanceDatabase(
  config: pg.ClientConfig,
  callback: (database: Database) => Promise<unknown>,
): Promise<void> {
  const database = connectDatabase({
    ...config,
    database: MAINTENANCE_DATABASE_NAME,
  });
  try {
    await callback(database);
  } finally {
    await database.destroy();
  }
}
