import {sql, type Transaction} from 'kysely';
import {randomUUID} from 'node:crypto';

import {getErrorMessage, OperatorError} from '../errors';
import type {Database, Dataset, Schema} from './schema';

const LOCK_STATEMENT = sql`select pg_advisory_xact_lock(hashtext('evenway_import'))`;

/** An opaque token per imported dataset, which each import replaces. */
export type Revisions = Partial<Record<Dataset, string>>;

export async function loadRevisions(database: Database): Promise<Revisions> {
  const rows = await database
    .selectFrom('revisions')
    .selectAll()
    .orderBy('dataset')
    .execute();
  return Object.fromEntries(rows.map(row => [row.dataset, row.revision]));
}

async function publishRevision(transaction: Database, dataset: Dataset) {
  const revision = randomUUID();
  await transaction
    .insertInto('revisions')
    .values({dataset, revision})
    .onConflict(conflict => conflict.column('dataset').doUpdateSet({revision}))
    .execute();
}

/**
 * Runs `writeData` in one transaction, serialised with all other imports. The
 * commit publishes a new revision of `dataset`, which running servers load.
 */
export async function runImport<Result>(
  database: Database,
  dataset: Dataset,
  writeData: (transaction: Transaction<Schema>) => Promise<Result>,
): Promise<Result> {
  try {
    return await database.transaction().execute(async transaction => {
      await LOCK_STATEMENT.execute(transaction);
      const result = await writeData(transaction);
      await publishRevision(transaction, dataset);
      return result;
    });
  } catch (error) {
    if (error instanceof OperatorError) {
      throw error;
    }
    throw new OperatorError(
      `Cannot save the import (${getErrorMessage(error)}): check PostgreSQL and run the command again.`,
      {cause: error},
    );
  }
}
