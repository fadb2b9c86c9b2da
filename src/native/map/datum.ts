import {
  type Coordinate,
  type LatLon,
  type MapDatum,
  toCoordinate,
  toLatLon,
} from '@evenway/contract';
import gcoord from 'gcoord';
import type {LatLng} from 'react-native-maps';

const COORDINATE_SYSTEMS = {wgs84: gcoord.WGS84, gcj02: gcoord.GCJ02};

/** Converts a WGS-84 `point` to a coordinate on a map drawn in `datum`. */
export function toMapCoordinate(point: LatLon, datum: MapDatum): LatLng {
  const [longitude, latitude] = gcoord.transform(
    toCoordinate(point),
    gcoord.WGS84,
    COORDINATE_SYSTEMS[datum],
  );
  return {latitude, longitude};
}

/** Converts a coordinate on a map drawn in `datum` to WGS-84. */
export function fromMapCoordinate(
  {latitude, longitude}: LatLng,
  datum: MapDatum,
): LatLon {
  const coordinate: Coordinate = [longitude, latitude];
  return toLatLon(
    gcoord.transform(coordinate, COORDINATE_SYSTEMS[datum], gcoord.WGS84),
  );
}
