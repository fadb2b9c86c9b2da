import type {RawBuilder} from 'kysely';
import {setImmediate} from 'node:timers/promises';

import type {Database} from './schema';

/** Calls `compute` once the pending `query` is sent, so that it runs while PostgreSQL works. */
export function computeDuringQuery<QueryResult, Result>(
  query: Promise<QueryResult>,
  compute: () => Result,
): Promise<[QueryResult, Result]> {
  return Promise.all([query, setImmediate().then(compute)]);
}

/** Runs `statements` in order, and generates the next while PostgreSQL works. */
export async function executeStatements(
  database: Database,
  statements: Iterator<RawBuilder<unknown>>,
): Promise<void> {
  let statement = statements.next();
  while (!statement.done) {
    [, statement] = await computeDuringQuery(
      statement.value.execute(database),
      () => statements.next(),
    );
  }
}
