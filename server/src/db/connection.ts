import {Kysely, PostgresDialect} from 'kysely';
import {userInfo} from 'node:os';
import pg from 'pg';
import {parseIntoClientConfig} from 'pg-connection-string';

import {getErrorMessage, OperatorError} from '../errors';
import type {Database} from './schema';

const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const MAINTENANCE_DATABASE_NAME = 'postgres';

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

  const pool = new pg.Pool({
    application_name: 'evenway',
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    types,
    ...config,
  });
  // A lost connection rejects its query and leaves the pool. It also emits
  // 'error', which would terminate the process without a listener.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));

  return new Kysely({dialect: new PostgresDialect({pool})});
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
