import {getBoundsOfPoints} from '@evenway/contract';
import {sql} from 'kysely';
import {setImmediate} from 'node:timers/promises';

import type {Database} from '../db';
import {createRadiusSearch, type RadiusSearch} from './matches';
import type {
  CityRecord,
  FacilityRecord,
  LocalizedText,
  PlaceRecord,
  StoredPlace,
} from './records';
import {toFacilityRecord, toPlaceRecord} from './rows';
import {compareSpatially, TextIndex} from './search/TextIndex';
import {createSpatialIndex, type SpatialIndex} from './spatialIndex';
import type {BuildingRow, PlaceRow} from './tables';

const ATTRIBUTION = '© OpenStreetMap contributors, ODbL 1.0';
/** Small enough that indexing one page does not delay requests. */
const PAGE_ROW_COUNT = 4000;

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

export async function loadGraphBytes(database: Database): Promise<Uint8Array> {
  const table = database.selectFrom('graph_chunks');
  const chunks = await table
    .select(['byte_offset', sql<number>`length(bytes)`.as('length')])
    .execute();
  const bytes = new Uint8Array(
    chunks.reduce((sum, chunk) => sum + chunk.length, 0),
  );
  // Decoding each chunk in place avoids holding the graph in memory twice.
  for (const {byte_offset: offset} of chunks) {
    const {hex} = await table
      .select(sql<string>`encode(bytes, 'hex')`.as('hex'))
      .where('byte_offset', '=', offset)
      .executeTakeFirstOrThrow();
    Buffer.from(bytes.buffer).write(hex, offset, 'hex');
  }
  return bytes;
}

async function loadPlaceEntries(database: Database) {
  const entries: {place: StoredPlace; searchText: string}[] = [];
  let rows: PlaceRow[];
  do {
    rows = await database
      .selectFrom('places')
      .selectAll()
      .where('id', '>', entries.at(-1)?.place.id ?? '')
      .orderBy('id')
      .limit(PAGE_ROW_COUNT)
      .execute();
    for (const row of rows) {
      entries.push({place: toPlaceRecord(row), searchText: row.search_text});
    }
  } while (rows.length === PAGE_ROW_COUNT);
  return entries;
}

async function loadPlaces(database: Database): Promise<PlaceIndexes> {
  const entries = await loadPlaceEntries(database);
  entries.sort((a, b) => compareSpatially(a.place, b.place));
  const placesById = new Map<string, StoredPlace>();
  const placeTextIndex = new TextIndex<PlaceRecord>(entries.length);
  for (const {place, searchText} of entries) {
    if (placesById.size % PAGE_ROW_COUNT === 0) {
      await setImmediate();
    }
    placesById.set(place.id, place);
    placeTextIndex.addRecord(place, searchText);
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
