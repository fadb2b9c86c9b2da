import pg from 'pg';

import {getErrorCode, getErrorMessage} from '../errors';
import {SQL_STATE} from './sqlState';

/** `routine` identifies the refused statement in any server locale. */
function describePrivilegeError(
  {routine, message}: pg.DatabaseError,
  {user, database}: pg.ClientConfig,
): string {
  switch (routine) {
    case 'createdb':
      return `The role "${user}" may not create the database "${database}": as a PostgreSQL superuser, run CREATE DATABASE "${database}" OWNER "${user}".`;
    case 'execute_extension_script':
      return `The role "${user}" may not create the PostGIS extension: as a PostgreSQL superuser, run CREATE EXTENSION postgis in the database "${database}".`;
    default:
      return `The role "${user}" lacks a privilege (${message}): make it the owner of the database "${database}" and its tables, or name the owner in DATABASE_URL.`;
  }
}

function describeServerError(
  error: pg.DatabaseError,
  config: pg.ClientConfig,
): string {
  switch (error.code) {
    case SQL_STATE.invalidPassword:
      return `PostgreSQL refused the password of the role "${config.user}": correct the role and password in DATABASE_URL.`;
    case SQL_STATE.invalidAuthorization:
      return `PostgreSQL refused the login (${error.message}): create the role "${config.user}", or set DATABASE_URL to postgres://ROLE:PASSWORD@HOST/${config.database}.`;
    case SQL_STATE.insufficientPrivilege:
      return describePrivilegeError(error, config);
    case SQL_STATE.featureNotSupported:
    case SQL_STATE.undefinedFile:
      return 'PostGIS is not installed on the PostgreSQL server: install it (on Debian or Ubuntu, the package postgresql-postgis) and run the command again.';
    default:
      return `PostgreSQL could not open the database "${config.database}" (${error.message}): check the server and DATABASE_URL.`;
  }
}

/** Returns one sentence with the cause of `error` and the operator's fix. */
export function describeSetupError(
  error: unknown,
  config: pg.ClientConfig,
): string {
  if (error instanceof pg.DatabaseError) {
    return describeServerError(error, config);
  }
  const message = getErrorMessage(error);
  // pg and Kysely give these two errors no code.
  if (message.startsWith('SASL')) {
    return `PostgreSQL requires a password for the role "${config.user}": set DATABASE_URL to postgres://ROLE:PASSWORD@HOST/${config.database}.`;
  }
  if (message.startsWith('corrupted migrations')) {
    return `A newer version of Evenway migrated the database "${config.database}": run that version.`;
  }
  const address = `${config.host || 'localhost'}:${config.port ?? 5432}`;
  return `Cannot reach PostgreSQL at ${address} (${getErrorCode(error) ?? message}): start it, or set DATABASE_URL to its address.`;
}
