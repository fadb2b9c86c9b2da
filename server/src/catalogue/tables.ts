import type {
  Bounds,
  FacilityAttributes,
  FacilityCategory,
  FacilityStatus,
  LatLon,
  MapDatum,
} from '@evenway/contract';

import type {Ring} from './polygons';
import type {Entrance} from './records';

interface CityRow {
  name_zh: string;
  name_en: string;
  bounds: Bounds;
  centre: LatLon;
  map_datum: MapDatum;
  data_date: string | null;
}

export interface FacilityRow extends LatLon {
  id: string;
  name_zh: string;
  name_en: string;
  address_zh: string;
  address_en: string;
  last_verified: string | null;
  /** Space-separated keys of the OSM elements merged into this facility. */
  element_keys: string;
  /** The result of `buildSearchText`. */
  search_text: string;
  category: FacilityCategory;
  status: FacilityStatus;
  attributes: FacilityAttributes;
}

/** A building with at least one public entrance. */
export interface BuildingRow {
  id: string;
  rings: Ring[];
  entrances: Entrance[];
}

export interface OutlineRow {
  kind: 'street' | 'railway' | 'building' | 'park' | 'water' | 'coastline';
  subkind: string;
  name_zh: string | null;
  name_en: string | null;
  /** Hex-encoded WKB in EPSG:4326. */
  geometry: string;
}

export interface CityTables {
  city: CityRow;
  facilities: FacilityRow;
  buildings: BuildingRow;
  outlines: OutlineRow;
}
