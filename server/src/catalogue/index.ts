export {
  type Catalogue,
  createCatalogue,
  type PlaceMatch,
} from './createCatalogue';
export type {CityRecord} from './records';
export {
  loadCityRecord,
  loadFacilities,
  loadGraphBytes,
  loadStoredCity,
  type StoredCity,
} from './storedCity';
