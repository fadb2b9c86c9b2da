import {loadCityRecord} from '../../server/src/catalogue';
import type {Database} from '../../server/src/db';
import {loadSampleCity} from './loadSampleCity';
import {hasSamplePanoramas, removeSampleData} from './sampleData';
import {TOWN_NAME_TAGS} from './town';

/**
 * Loads the sample city if there is no city, or if its last load was
 * interrupted. Once another city has replaced it, deletes what it left behind.
 */
export async function syncSampleCity(
  database: Database,
  mediaDirectory: string,
): Promise<void> {
  const city = await loadCityRecord(database);
  if (city && city.name.en !== TOWN_NAME_TAGS['name:en']) {
    await removeSampleData(database, mediaDirectory);
    return;
  }
  // The panoramas are the last step of a load.
  if (!city || !(await hasSamplePanoramas(database))) {
    await loadSampleCity(database, mediaDirectory);
  }
}
