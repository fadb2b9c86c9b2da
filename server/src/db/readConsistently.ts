import {type BufferKind, loadBuffers} from './bufferChunks';
import type {Database} from './schema';

/** Reads one state of the database, so that a concurrent import is seen whole or not at all. */
export interface ConsistentReader {
  transaction: Database;
  loadBuffers(kind: BufferKind): Promise<ArrayBuffer[]>;
}

export function readConsistently<Result>(
  database: Database,
  readData: (reader: ConsistentReader) => Promise<Result>,
): Promise<Result> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(transaction =>
      readData({
        transaction,
        loadBuffers: kind => loadBuffers(database, transaction, kind),
      }),
    );
}
