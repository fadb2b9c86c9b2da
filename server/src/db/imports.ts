import {sql, type Transaction} from 'kysely';
import {randomUUID} from 'node:crypto';

import type {Database, Dataset, Schema} from './schema';

const IMPORT_LOCK_NAME = 'evenway_import';

/** An opaque token per imported dataset, which each import replaces. */
export type Revisions = Partial<Record<Dataset, string>>;

export async function loadRevisions(database: Database): Promise<Revisions> {
  const rows = await database.selectFrom('revisions').selectAll().execute();
  return Object.fromEntries(rows.map(row => [row.dataset, row.revision]));
}

/**
 * Runs `writeData` in one transaction, serialised with all other imports. The
 * commit publishes a new revision of `dataset`, which running servers load.
 */
export function runImport<Result>(
  database: Database,
  dataset: Dataset,
  writeData: (transaction: Transaction<Schema>) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async transaction => {
    await sql`select pg_advisory_xact_lock(hashtext(${IMPORT_LOCK_NAME}))`.execute(
      transaction,
    );
    const result = await writeData(transaction);
    const revision = randomUUID();
    await transaction
      .insertInto('revisions')
      .values({dataset, revision})
      .onConflict(conflict =>
        conflict.column('dataset').doUpdateSet({revision}),
      )
      .execute();
    return result;
  });
}
