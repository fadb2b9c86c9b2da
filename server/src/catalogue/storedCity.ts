import {getBoundsOfPoints} from '@evenway/contract';
import {setImmediate} from 'node:timers/promises';

import type {Database} from '../db';
import type {ConsistentReader} from '../db/readConsistently';
import {createRadiusSearch, type RadiusSearch} from './matches';
import {deserializePage, deserializePlacePages} from './placePages';
import type {
  CityRecord,
  FacilityRecord,
  LocalizedText,
  PlaceRecord,
  StoredPlace,
} from './records';
import {toFacilityRecord} from './rows';
import {TextIndex} from './search/TextIndex';
import {createSpatialIndex, type SpatialIndex} from './spatialIndex';
import type {BuildingRow} from './tables';

const ATTRIBUTION = '© OpenStreetMap contributors, ODbL 1.0';

interface PlaceIndexes {
  placesById: Map<string, StoredPlace>;
  /** The places made of more than one OSM element. */
  mergedPlaces: StoredPlace[];
  placeTextIndex: TextIndex<PlaceRecord>;
  findServicePlaces: RadiusSearch<PlaceRecord>;
}

/** What a city import stored, indexed for queries. */
export interface StoredCity extends PlaceIndexes {
  city: CityRecord;
  facilities: FacilityRecord[];
  /** Keyed by the `name` object, which a survey replaces only to rename a facility. */
  facilitySearchTexts: Map<LocalizedText, string>;
  findBuildings: SpatialIndex<BuildingRow>;
}

export async function loadCityRecord(
  database: Database,
): Promise<CityRecord | null> {
  const row = await database.selectFrom('city').selectAll().executeTakeFirst();
  if (!row) {
    return null;
  }
  return {
    name: {zh: row.name_zh, en: row.name_en},
    bounds: row.bounds,
    centre: row.centre,
    mapDatum: row.map_datum,
    dataDate: row.data_date,
    attribution: ATTRIBUTION,
  };
}

function loadFacilityRows(database: Database) {
  return database.selectFrom('facilities').selectAll().orderBy('id').execute();
}

export async function loadFacilities(
  database: Database,
): Promise<FacilityRecord[]> {
  return (await loadFacilityRows(database)).map(toFacilityRecord);
}

async function indexPlaces(buffers: ArrayBuffer[]): Promise<PlaceIndexes> {
  const {placeCount, pages, signatureBits} = deserializePlacePages(buffers);
  const placesById = new Map<string, StoredPlace>();
  const placeTextIndex = new TextIndex<PlaceRecord>(placeCount, signatureBits);
  for (const page of pages) {
    for (const {place, searchText} of deserializePage(page)) {
      placesById.set(place.id, place);
      placeTextIndex.addRecord(place, searchText);
    }
    // Requests, and the download of the graph, go on between pages.
    await setImmediate();
  }
  const places = [...placesById.values()];
  return {
    placesById,
    mergedPlaces: places.filter(place => place.elementKeys !== place.id),
    placeTextIndex,
    findServicePlaces: createRadiusSearch<PlaceRecord>(
      places.filter(place => place.serviceType !== 'other'),
    ),
  };
}

export async function loadStoredCity({
  transaction,
  loadBuffers,
}: ConsistentReader): Promise<StoredCity | null> {
  const city = await loadCityRecord(transaction);
  if (!city) {
    return null;
  }
  const [placeIndexes, facilityRows, buildings] = await Promise.all([
    loadBuffers('places').then(indexPlaces),
    loadFacilityRows(transaction),
    transaction.selectFrom('buildings').selectAll().execute(),
  ]);
  const facilities = facilityRows.map(toFacilityRecord);
  return {
    city,
    facilities,
    facilitySearchTexts: new Map(
      facilities.map(({name}, index) => [
        name,
        facilityRows[index].search_text,
      ]),
    ),
    findBuildings: createSpatialIndex(buildings, ({rings}) =>
      getBoundsOfPoints(rings.flat()),
    ),
    ...placeIndexes,
  };
}
