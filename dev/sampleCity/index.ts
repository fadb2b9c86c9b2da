import {loadCityRecord} from '../../server/src/catalogue';
import type {Database} from '../../server/src/db';
import {GraphFormatError} from '../../server/src/routing';
import {loadSnapshot} from '../../server/src/snapshot/loadSnapshot';
import {loadSampleCity} from './loadSampleCity';
import {hasSamplePanoramas, removeSampleData} from './sampleData';
import {TOWN_NAME_TAGS} from './town';

async function hasCurrentFormat(database: Database): Promise<boolean> {
  try {
    await loadSnapshot(database);
    return true;
  } catch (error) {
    if (error instanceof GraphFormatError) {
      return false;
    }
    throw error;
  }
}

/**
 * Loads the sample city if there is no city, or if the stored sample is
 * incomplete or in another format. Once another city has replaced it, deletes
 * what it left behind.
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
  if (
    !city ||
    !(await hasSamplePanoramas(database)) ||
    !(await hasCurrentFormat(database))
  ) {
    await loadSampleCity(database, mediaDirectory);
  }
}
