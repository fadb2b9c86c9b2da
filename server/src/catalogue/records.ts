import type {
  AccessValue,
  City,
  Facility,
  Language,
  LatLon,
  Place,
} from '@evenway/contract';

export type LocalizedText = Record<Language, string>;

export interface CityRecord extends Omit<City, 'name'> {
  name: LocalizedText;
}

/** A facility in both languages. */
export interface FacilityRecord extends Omit<
  Facility,
  'name' | 'address' | 'photos' | 'source'
> {
  name: LocalizedText;
  address: LocalizedText;
  /** Paths relative to `MEDIA_DIR`. */
  photoPaths: string[];
  /**
   * The `getElementKey` of every OSM element merged into this facility. Empty
   * if only a survey describes it.
   */
  elementKeys: string[];
}

/** A place in both languages. */
export interface PlaceRecord extends Omit<
  Place,
  'name' | 'address' | 'distanceM'
> {
  name: LocalizedText;
  address: LocalizedText;
}

/** A public door or gate of a destination. */
export interface Entrance extends LatLon {
  /** Wheelchair access through the door itself. */
  access: AccessValue;
  /** The `accessible_entrance` facility at this door, if there is one. */
  facilityId: string | null;
}

export interface StoredPlace extends PlaceRecord {
  entrances: Entrance[] | null;
  /** Space-separated keys of the OSM elements merged into this place. */
  elementKeys: string;
}
