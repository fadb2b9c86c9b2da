export {
  type Catalogue,
  createCatalogue,
  type PlaceMatch,
} from './createCatalogue';
export type {CityRecord} from './records';
export {
  loadCityRecord,
  loadFacilities,
  loadStoredCity,
  type StoredCity,
} from './storedCity';
