import {type Kysely, sql} from 'kysely';

/** Replaces the `places` table with binary pages in `buffer_chunks`, which the next city import writes. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    DROP TABLE places;

    -- Restoring an older dump over a migrated database leaves this table behind.
    DROP TABLE IF EXISTS buffer_chunks;
    ALTER TABLE graph_chunks RENAME TO buffer_chunks;
    ALTER TABLE buffer_chunks
      DROP chunk_index,
      ADD kind text NOT NULL DEFAULT 'graph',
      ADD PRIMARY KEY (kind, buffer_index, byte_offset);
    ALTER TABLE buffer_chunks ALTER kind DROP DEFAULT;
  `.execute(database);
}
