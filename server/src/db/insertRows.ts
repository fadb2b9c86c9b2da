import {type Selectable, sql} from 'kysely';

import type {Database, Schema} from './schema';

const BATCH_ROW_COUNT = 5000;

/**
 * Inserts `rows` in batches. A batch is one JSON parameter, which avoids
 * PostgreSQL's limit of 65,535 parameters per statement.
 */
export async function insertRows<TableName extends keyof Schema>(
  database: Database,
  tableName: TableName,
  rows: Iterable<Selectable<Schema[TableName]>>,
): Promise<void> {
  const table = sql.table(tableName);
  const insertBatch = (batch: unknown[]) =>
    sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${JSON.stringify(batch)})`.execute(
      database,
    );

  let batch = [];
  for (const row of rows) {
    batch.push(row);
    if (batch.length === BATCH_ROW_COUNT) {
      await insertBatch(batch);
      batch = [];
    }
  }
  await insertBatch(batch);
}
