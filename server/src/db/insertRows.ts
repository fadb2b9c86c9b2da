import {type Selectable, sql} from 'kysely';

import {computeDuringQuery} from './overlap';
import type {Database, Schema} from './schema';

const BATCH_ROW_COUNT = 1000;

function* serializeBatches(rows: Iterable<unknown>): Generator<string> {
  let batch = [];
  for (const row of rows) {
    batch.push(row);
    if (batch.length === BATCH_ROW_COUNT) {
      yield JSON.stringify(batch);
      batch = [];
    }
  }
  yield JSON.stringify(batch);
}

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
  const batches = serializeBatches(rows);
  let batch = batches.next();
  while (!batch.done) {
    const statement = sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${batch.value})`;
    [, batch] = await computeDuringQuery(statement.execute(database), () =>
      batches.next(),
    );
  }
}
