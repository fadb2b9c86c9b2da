import {
  DEFAULT_RADIUS_M,
  type FacilitiesQuery,
  getBoundsOfPoints,
  type LatLon,
  type NearbyQuery,
} from '@evenway/contract';

import {indexFacilitiesById} from './facilityId';
import type {Match} from './matches';
import {isInsideRings} from './polygons';
import type {
  Entrance,
  FacilityRecord,
  PlaceRecord,
  StoredPlace,
} from './records';
import {createFacilitySearch} from './search/facilitySearch';
import {searchPlaces} from './search/searchPlaces';
import {buildFacilitySearchText} from './search/searchText';
import type {StoredCity} from './storedCity';

export type PlaceMatch = Match<PlaceRecord>;

/** Lists are ordered by distance, then by id. */
export interface Catalogue {
  searchPlaces(text: string, anchor: LatLon): PlaceMatch[];
  findNearbyPlaces(query: NearbyQuery): PlaceMatch[];
  findFacilities(query: FacilitiesQuery): FacilityRecord[];
  /** Also resolves the id that a merged element would have had alone. */
  getPlace(id: string): PlaceRecord | undefined;
  /** Also resolves the id that a merged element would have had alone. */
  getFacility(id: string): FacilityRecord | undefined;
  findEntrances(destination: LatLon, destinationId?: string): Entrance[];
}

function findPlace(stored: StoredCity, id: string): StoredPlace | undefined {
  return (
    stored.placesById.get(id) ??
    stored.mergedPlaces.find(
      ({elementKeys}) =>
        elementKeys.includes(id) && elementKeys.split(' ').includes(id),
    )
  );
}

/** `facilities` is `stored.facilities` with surveys applied. */
export function createCatalogue(
  stored: StoredCity,
  facilities: readonly FacilityRecord[],
): Catalogue {
  const facilitiesById = indexFacilitiesById(facilities);
  const searchFacilities = createFacilitySearch(
    facilities,
    ({name}) =>
      stored.facilitySearchTexts.get(name) ?? buildFacilitySearchText(name),
  );
  return {
    searchPlaces: (text, anchor) =>
      searchPlaces(stored.placeTextIndex, text, anchor),
    findNearbyPlaces: ({lat, lon, radius = DEFAULT_RADIUS_M, types = []}) =>
      stored.findServicePlaces(
        {lat, lon},
        radius,
        place =>
          types.length === 0 || types.some(type => type === place.serviceType),
      ),
    findFacilities: query => searchFacilities(query).map(match => match.record),
    getPlace: id => findPlace(stored, id),
    getFacility: id => facilitiesById.get(id),
    findEntrances(destination, destinationId) {
      if (destinationId !== undefined) {
        return facilitiesById.has(destinationId)
          ? []
          : (findPlace(stored, destinationId)?.entrances ?? []);
      }
      return stored
        .findBuildings(getBoundsOfPoints([destination]))
        .filter(building => isInsideRings(destination, building.rings))
        .flatMap(building => building.entrances);
    },
  };
}
