import {type Database, insertRows} from '../../db';
import {insertBuffers} from '../../db/bufferChunks';
import type {CatalogueContent} from './buildCatalogue';
import type {GraphJob} from './graphJob';
import {serializePlaces} from './placeDrafts';
import type {CityImportSummary} from './summary';

const SNAPSHOT_TABLE_NAMES = [
  'city',
  'facilities',
  'buildings',
  'buffer_chunks',
] as const;

interface CityContent extends CatalogueContent {
  city: CityImportSummary['city'];
  graphJob: GraphJob;
}

/** Replaces what servers load of the stored city. `transaction` must be an import transaction. */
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
  await insertBuffers(transaction, 'places', serializePlaces(content.places));
  await insertRows(transaction, 'facilities', content.facilities);
  await insertRows(transaction, 'buildings', content.buildings);
  const {buffers, streetCount} = await content.graphJob.getGraph();
  await insertBuffers(transaction, 'graph', buffers);
  return {streetCount};
}
