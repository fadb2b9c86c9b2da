import {sql} from 'kysely';

import type {OutlineRow} from '../../catalogue/tables';
import {type Database, insertRows} from '../../db';
import {insertGraphBuffers} from '../../db/graphChunks';
import type {CatalogueContent} from './buildCatalogue';
import type {GraphJob} from './graphJob';
import {createPlaceRows} from './placeRows';
import type {CityImportSummary} from './summary';

const SNAPSHOT_TABLE_NAMES = [
  'city',
  'places',
  'facilities',
  'buildings',
  'graph_chunks',
] as const;

// A new table is indexed faster than the old one is updated, and readers wait
// only for the swap.
const CREATE_STAGED_OUTLINES = sql`CREATE TABLE staged_outlines (LIKE outlines)`;
const INDEX_STAGED_OUTLINES = sql`CREATE INDEX staged_outlines_geometry ON staged_outlines USING gist (geometry)`;
const SWAP_OUTLINES = sql`
  DROP TABLE outlines;
  ALTER TABLE staged_outlines RENAME TO outlines;
  ALTER INDEX staged_outlines_geometry RENAME TO outlines_geometry
`;

interface CityContent extends CatalogueContent {
  city: CityImportSummary['city'];
  outlines: Iterable<OutlineRow>;
  graphJob: GraphJob;
}

/** Replaces the stored city. `transaction` must be an import transaction. */
export async function saveCity(
  transaction: Database,
  content: CityContent,
): Promise<{streetCount: number}> {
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
  await CREATE_STAGED_OUTLINES.execute(transaction);
  await insertRows(transaction, 'staged_outlines', content.outlines);
  await INDEX_STAGED_OUTLINES.execute(transaction);
  await insertRows(transaction, 'places', createPlaceRows(content.places));
  await insertRows(transaction, 'facilities', content.facilities);
  await insertRows(transaction, 'buildings', content.buildings);
  const {buffers, streetCount} = await content.graphJob.getGraph();
  await insertGraphBuffers(transaction, buffers);
  await SWAP_OUTLINES.execute(transaction);
  return {streetCount};
}
