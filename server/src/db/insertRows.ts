import {type Selectable, sql} from 'kysely';

import {mapBatches} from '../mapBatches';
import {executeStatements} from './overlap';
import type {Database, Schema} from './schema';

const BATCH_ROW_COUNT = 1000;

/**
 * Inserts `rows` in batches. A batch is one JSON parameter, which avoids
 * PostgreSQL's limit of 65,535 parameters per statement.
 */
export function insertRows<TableName extends keyof Schema>(
  database: Database,
  tableName: TableName,
  rows: readonly Selectable<Schema[TableName]>[],
): Promise<void> {
  const table = sql.table(tableName);
  const statements = mapBatches(
    rows,
    BATCH_ROW_COUNT,
    batch =>
      sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${JSON.stringify(batch)})`,
  );
  return executeStatements(database, statements);
}
