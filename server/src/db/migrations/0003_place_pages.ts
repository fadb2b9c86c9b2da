import {type Kysely, sql} from 'kysely';

/** Places move beside the graph, as binary pages that the next city import writes. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    DROP TABLE places;

    ALTER TABLE graph_chunks RENAME TO buffer_chunks;
    ALTER TABLE buffer_chunks
      DROP chunk_index,
      ADD content text NOT NULL DEFAULT 'graph',
      ADD PRIMARY KEY (content, buffer_index, byte_offset);
    ALTER TABLE buffer_chunks ALTER content DROP DEFAULT;
  `.execute(database);
}
