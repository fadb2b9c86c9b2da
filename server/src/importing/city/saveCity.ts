import {sql} from 'kysely';

import type {OutlineRow} from '../../catalogue/tables';
import {type Database, insertRows} from '../../db';
import type {CatalogueContent} from './buildCatalogue';
import {createPlaceRows} from './placeRows';
import type {CityImportSummary} from './summary';

const SNAPSHOT_TABLE_NAMES = [
  'city',
  'places',
  'facilities',
  'buildings',
  'graph_chunks',
] as const;

/** The driver reads a bytea as one hexadecimal string, so a large graph needs chunks. */
const GRAPH_CHUNK_BYTE_COUNT = 2 ** 20;

interface CityContent extends CatalogueContent {
  city: CityImportSummary['city'];
  outlines: Iterable<OutlineRow>;
  graphBytes: Uint8Array;
}

async function insertGraph(database: Database, bytes: Uint8Array) {
  for (
    let offset = 0;
    offset < bytes.length;
    offset += GRAPH_CHUNK_BYTE_COUNT
  ) {
    await database
      .insertInto('graph_chunks')
      .values({
        byte_offset: offset,
        bytes: bytes.subarray(offset, offset + GRAPH_CHUNK_BYTE_COUNT),
      })
      .execute();
  }
}

/** Rebuilds the index, which is faster than updating it. No server snapshot reads this table. */
async function replaceOutlines(
  transaction: Database,
  rows: Iterable<OutlineRow>,
) {
  await sql`TRUNCATE outlines; DROP INDEX outlines_geometry`.execute(
    transaction,
  );
  await insertRows(transaction, 'outlines', rows);
  await sql`CREATE INDEX outlines_geometry ON outlines USING gist (geometry)`.execute(
    transaction,
  );
}

/** Replaces the stored city. `transaction` must be an import transaction. */
export async function saveCity(
  transaction: Database,
  content: CityContent,
): Promise<void> {
  // TRUNCATE would empty the tables under a server that is reading its snapshot.
  for (const tableName of SNAPSHOT_TABLE_NAMES) {
    await transaction.deleteFrom(tableName).execute();
  }
  const {name, bounds, centre, mapDatum, dataDate} = content.city;
  await insertRows(transaction, 'city', [
    {
      name_zh: name.zh,
      name_en: name.en,
      bounds,
      centre,
      map_datum: mapDatum,
      data_date: dataDate,
    },
  ]);
  await insertRows(transaction, 'places', createPlaceRows(content.places));
  await insertRows(transaction, 'facilities', content.facilities);
  await insertRows(transaction, 'buildings', content.buildings);
  await insertGraph(transaction, content.graphBytes);
  await replaceOutlines(transaction, content.outlines);
}
