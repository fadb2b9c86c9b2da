import type {LatLon} from '@evenway/contract';

/** A closed line: the last point equals the first. */
export type Ring = LatLon[];

/** Returns the longitudes at which the edges of `rings` cross the parallel `lat`. */
export function getCrossingLons(rings: readonly Ring[], lat: number): number[] {
  const lons: number[] = [];
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const start = ring[index - 1];
      const end = ring[index];
      if (start.lat > lat !== end.lat > lat) {
        const fraction = (lat - start.lat) / (end.lat - start.lat);
        lons.push(start.lon + (end.lon - start.lon) * fraction);
      }
    }
  }
  return lons;
}

/** Applies the even-odd rule, so `rings` may mix outer rings and holes. */
export function isInsideRings(point: LatLon, rings: readonly Ring[]): boolean {
  const lons = getCrossingLons(rings, point.lat);
  return lons.filter(lon => lon > point.lon).length % 2 === 1;
}
