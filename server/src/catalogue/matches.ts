import {getBoundsAround, getDistanceM, type LatLon} from '@evenway/contract';

import {createSpatialIndex} from './spatialIndex';

/** A place or a facility. */
export interface Entry extends LatLon {
  id: string;
}

export interface Match<Item> {
  record: Item;
  distanceM: number;
}

/** Orders by distance, then by id. */
export function compareMatches(a: Match<Entry>, b: Match<Entry>): number {
  return a.distanceM - b.distanceM || (a.record.id < b.record.id ? -1 : 1);
}

/** Sorts the concatenated results of several searches and removes repeats. */
export function mergeMatches<Item extends Entry>(
  matches: readonly Match<Item>[],
): Match<Item>[] {
  return matches
    .toSorted(compareMatches)
    .filter(({record}, index, sorted) => record !== sorted[index + 1]?.record);
}

/** Returns every record within `radiusM` that passes `isIncluded`, nearest first. */
export type RadiusSearch<Item> = (
  centre: LatLon,
  radiusM: number,
  isIncluded: (record: Item) => boolean,
) => Match<Item>[];

export function createRadiusSearch<Item extends Entry>(
  records: readonly Item[],
): RadiusSearch<Item> {
  const findInBounds = createSpatialIndex(records, ({lat, lon}) => ({
    west: lon,
    south: lat,
    east: lon,
    north: lat,
  }));
  return (centre, radiusM, isIncluded) =>
    // The extra metre keeps rounding from excluding a record at exactly radiusM.
    findInBounds(getBoundsAround(centre, radiusM + 1))
      .filter(isIncluded)
      .map(record => ({record, distanceM: getDistanceM(centre, record)}))
      .filter(match => match.distanceM <= radiusM)
      .sort(compareMatches);
}
