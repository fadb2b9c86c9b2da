import {
  EARTH_RADIUS_M,
  getBoundsOfPoints,
  getMetresPerDegreeLon,
  type LatLon,
  METRES_PER_DEGREE_LAT,
  offsetPoint,
  RADIANS_PER_DEGREE,
} from '@evenway/contract';

import {CAMERA_MARGIN} from '@/constant/mapStyle';
import type {MapCamera, MapPadding, MapViewport} from '@/services/map';

const TILE_SIZE_PX = 256;
const MIN_METRES_PER_PX = 0.2;

export interface Size {
  width: number;
  height: number;
}

export interface PlainProjection {
  viewport: MapViewport;
  metresPerPx: number;
  toPixel(point: LatLon): {x: number; y: number};
  toPoint(x: number, y: number): LatLon;
}

function getMetresPerPxAtZoomZero(lat: number): number {
  const circumferenceM =
    2 * Math.PI * EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE);
  return circumferenceM / TILE_SIZE_PX;
}

function resolveCamera(camera: MapCamera, {width, height}: Size) {
  if ('centre' in camera) {
    const metresPerPx =
      getMetresPerPxAtZoomZero(camera.centre.lat) / 2 ** camera.zoom;
    return {centre: camera.centre, metresPerPx};
  }
  const {west, south, east, north} = camera.bounds;
  const centre = {lat: (south + north) / 2, lon: (west + east) / 2};
  const widthM = (east - west) * getMetresPerDegreeLon(centre.lat);
  const heightM = (north - south) * METRES_PER_DEGREE_LAT;
  const metresPerPx = Math.max(
    widthM / Math.max(1, width - 2 * CAMERA_MARGIN),
    heightM / Math.max(1, height - 2 * CAMERA_MARGIN),
    MIN_METRES_PER_PX,
  );
  return {centre, metresPerPx};
}

/** Returns a north-up projection that shows `camera` between the paddings. */
export function createPlainProjection(
  camera: MapCamera,
  size: Size,
  padding: MapPadding,
): PlainProjection {
  const visibleHeight = size.height - padding.top - padding.bottom;
  const {centre, metresPerPx} = resolveCamera(camera, {
    width: size.width,
    height: visibleHeight,
  });
  const centreX = size.width / 2;
  const centreY = padding.top + visibleHeight / 2;
  const pxPerDegreeLon = getMetresPerDegreeLon(centre.lat) / metresPerPx;
  const pxPerDegreeLat = METRES_PER_DEGREE_LAT / metresPerPx;

  const toPoint = (x: number, y: number) =>
    offsetPoint(
      centre,
      (x - centreX) * metresPerPx,
      (centreY - y) * metresPerPx,
    );

  return {
    metresPerPx,
    toPoint,
    toPixel: ({lat, lon}) => ({
      x: centreX + (lon - centre.lon) * pxPerDegreeLon,
      y: centreY - (lat - centre.lat) * pxPerDegreeLat,
    }),
    viewport: {
      centre,
      bounds: getBoundsOfPoints([
        toPoint(0, 0),
        toPoint(size.width, size.height),
      ]),
      zoom: Math.log2(getMetresPerPxAtZoomZero(centre.lat) / metresPerPx),
      isUserGesture: false,
    },
  };
}
