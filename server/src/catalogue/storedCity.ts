import {getBoundsOfPoints} from '@evenway/contract';
import {sql} from 'kysely';

import type {Database} from '../db';
import {readPages} from '../db/overlap';
import {createRadiusSearch, type RadiusSearch} from './matches';
import type {
  CityRecord,
  FacilityRecord,
  LocalizedText,
  PlaceRecord,
  StoredPlace,
} from './records';
import {toFacilityRecord, toPlaceRecord} from './rows';
import {TextIndex} from './search/TextIndex';
import {createSpatialIndex, type SpatialIndex} from './spatialIndex';
import type {BuildingRow} from './tables';

const ATTRIBUTION = '© OpenStreetMap contributors, ODbL 1.0';
/** Small enough that indexing one page does not delay requests. */
const PAGE_ROW_COUNT = 1000;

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

async function loadPlaces(database: Database): Promise<PlaceIndexes> {
  const table = database.selectFrom('places');
  const {placeCount} = await table
    .select(sql<number>`coalesce(max(sort_index) + 1, 0)`.as('placeCount'))
    .executeTakeFirstOrThrow();
  const placesById = new Map<string, StoredPlace>();
  const placeTextIndex = new TextIndex<PlaceRecord>(placeCount);
  await readPages(
    pageIndex =>
      table
        .selectAll()
        .where('sort_index', '>=', pageIndex * PAGE_ROW_COUNT)
        .where('sort_index', '<', (pageIndex + 1) * PAGE_ROW_COUNT)
        .orderBy('sort_index')
        .execute(),
    row => {
      const place = toPlaceRecord(row);
      placesById.set(place.id, place);
      placeTextIndex.addRecord(place, row.search_text);
    },
  );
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

/** Runs several queries, so `database` should be a REPEATABLE READ transaction. */
export async function loadStoredCity(
  database: Database,
): Promise<StoredCity | null> {
  const city = await loadCityRecord(database);
  if (!city) {
    return null;
  }
  const facilityRows = await loadFacilityRows(database);
  const facilities = facilityRows.map(toFacilityRecord);
  const buildings = await database
    .selectFrom('buildings')
    .selectAll()
    .execute();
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
    ...(await loadPlaces(database)),
  };
}
