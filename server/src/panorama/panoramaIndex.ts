import {type LatLon, PANORAMA_RADIUS_M, type Panorama} from '@evenway/contract';

import {createRadiusSearch} from '../catalogue/matches';
import type {Database} from '../db';
import {createProximityTest} from './proximityTest';

export interface PanoramaRow extends Omit<Panorama, 'imageUrl'> {
  /** Relative to `MEDIA_DIR`. */
  image_path: string;
}

export interface PanoramaIndex {
  /** Returns the nearest panorama within `PANORAMA_RADIUS_M` of `point`. */
  findNearest(point: LatLon): PanoramaRow | undefined;
  /** Returns whether `findNearest` has a result. It runs for each step of a route. */
  hasNearby(point: LatLon): boolean;
}

/** Returns the newest panorama at each camera position. */
export function loadPanoramaRows(database: Database): Promise<PanoramaRow[]> {
  return database
    .selectFrom('panoramas')
    .selectAll()
    .distinctOn(['lat', 'lon'])
    .orderBy('lat')
    .orderBy('lon')
    .orderBy('date', order => order.desc().nullsLast())
    .orderBy('image_path')
    .execute();
}

export function createPanoramaIndex(
  rows: readonly PanoramaRow[],
): PanoramaIndex {
  const findInRadius = createRadiusSearch(
    rows.map(row => ({id: row.image_path, lat: row.lat, lon: row.lon, row})),
  );
  return {
    findNearest: point =>
      findInRadius(point, PANORAMA_RADIUS_M, () => true).at(0)?.record.row,
    hasNearby: createProximityTest(rows, PANORAMA_RADIUS_M),
  };
}
