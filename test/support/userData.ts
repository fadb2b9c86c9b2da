import {randomUUID} from 'node:crypto';

import fixture from '../fixtures/backend.json';

export const [STATION_LIFT] = fixture.facilities;
export const [CENTRAL_STATION] = fixture.places;

/** Local noon, so that the date is the same in every time zone. */
const TIMESTAMP = new Date(2026, 5, 15, 12).toISOString();

/** Returns a saved report that adds a ramp to the fixture city. */
export function createReport(overrides = {}) {
  return {
    id: randomUUID(),
    facilityId: null,
    facilitySnapshot: null,
    category: 'ramp',
    name: 'Library ramp',
    lat: 22.1005,
    lon: 113.6005,
    status: 'open',
    attributes: {slopePercent: 6},
    note: '',
    photoUris: [],
    state: 'saved',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** Returns a saved report that `facility` is closed. */
export function createProblemReport(facility, overrides = {}) {
  const {id, category, name, lat, lon, attributes} = facility;
  return createReport({
    facilityId: id,
    facilitySnapshot: facility,
    category,
    name,
    lat,
    lon,
    attributes,
    status: 'closed',
    ...overrides,
  });
}

export function createDraft({id = randomUUID(), ...values} = {}) {
  return {
    id,
    facilityId: null,
    facilitySnapshot: null,
    state: 'draft',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    values: {
      category: null,
      name: 'Unfinished ramp',
      status: 'unknown',
      position: null,
      slopePercent: '',
      doorWidthCm: '',
      floor: '',
      hours: '',
      photoUris: [],
      note: '',
      ...values,
    },
  };
}

export function createFavorite(item) {
  return {
    id: randomUUID(),
    kind: 'category' in item ? 'facility' : 'place',
    refId: item.id,
    label: item.name,
    lat: item.lat,
    lon: item.lon,
    createdAt: TIMESTAMP,
    snapshot: item,
  };
}

export function encodeStoredValue(data) {
  return JSON.stringify({version: 1, data});
}

/** Returns the storage entries of e.g. `{reports: […], favorites: […]}`. */
export function encodeCollections(recordsByPrefix) {
  return Object.fromEntries(
    Object.entries(recordsByPrefix).flatMap(([prefix, records]) =>
      records.map(record => [
        `${prefix}/${record.id}`,
        encodeStoredValue(record),
      ]),
    ),
  );
}

export function readCollection(storage, prefix) {
  return storage
    .getAllKeys()
    .filter(key => key.startsWith(`${prefix}/`))
    .map(key => JSON.parse(storage.getString(key)).data);
}
