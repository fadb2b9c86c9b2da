import {type LatLon, toCoordinate} from '@evenway/contract';
import type {JumpToOptions, LngLat, Map as MapLibreMap} from 'maplibre-gl';
import {useEffect, useEffectEvent, useRef} from 'react';

import {CAMERA_ANIMATION_MS, CAMERA_MARGIN} from '@/constant/mapStyle';
import type {
  MapCamera,
  MapPadding,
  MapViewport,
  MapViewProps,
} from '@/services/map';

/** MapLibre's zoom counts 512 px tiles, and the app's counts 256 px tiles. */
const ZOOM_OFFSET = 1;
const MAX_FIT_ZOOM = 18;
/** The height that bounds are fitted into when overlays cover nearly all the map. */
const MIN_FIT_HEIGHT = 40;

export function fromLngLat({lat, lng}: LngLat): LatLon {
  return {lat, lon: lng};
}

export function getViewport(
  map: MapLibreMap,
): Omit<MapViewport, 'isUserGesture'> {
  const [[west, south], [east, north]] = map.getBounds().toArray();
  return {
    centre: fromLngLat(map.getCenter()),
    bounds: {west, south, east, north},
    zoom: map.getZoom() + ZOOM_OFFSET,
  };
}

function toCameraOptions(
  map: MapLibreMap,
  camera: MapCamera,
  {top, bottom}: MapPadding,
): JumpToOptions {
  const padding = {top, bottom, left: 0, right: 0};
  if ('centre' in camera) {
    const {centre, zoom, bearing = 0} = camera;
    return {
      center: toCoordinate(centre),
      zoom: zoom - ZOOM_OFFSET,
      bearing,
      padding,
    };
  }
  const {west, south, east, north} = camera.bounds;
  // Equal insets give the zoom and the bounds' own centre; `padding` offsets it.
  const inset = Math.min(
    (top + bottom) / 2 + CAMERA_MARGIN,
    (map.getContainer().clientHeight - MIN_FIT_HEIGHT) / 2,
  );
  const fit = map.cameraForBounds([west, south, east, north], {
    padding: {
      top: inset,
      bottom: inset,
      left: CAMERA_MARGIN,
      right: CAMERA_MARGIN,
    },
    absolutePadding: true,
    maxZoom: MAX_FIT_ZOOM,
  });
  return {...fit, padding};
}

/** Changes the padding without moving what is on screen. */
function replacePadding(map: MapLibreMap, {top, bottom}: MapPadding): void {
  const {clientWidth, clientHeight} = map.getContainer();
  map.jumpTo({
    center: map.unproject([clientWidth / 2, (clientHeight + top - bottom) / 2]),
    padding: {top, bottom, left: 0, right: 0},
  });
}

/**
 * Holds `map` at `camera` through changes of size and padding, until the user
 * moves it. Reports the viewport after every movement.
 */
export function useMapCamera(
  map: MapLibreMap,
  {camera, padding, isAnimated, onViewportChange}: MapViewProps,
): void {
  const hasUserMovedRef = useRef(false);
  const isPositionedRef = useRef(false);

  const updateCamera = useEffectEvent(() => {
    if (map.getContainer().clientHeight === 0) {
      return;
    }
    if (hasUserMovedRef.current) {
      replacePadding(map, padding);
      return;
    }
    const options = toCameraOptions(map, camera, padding);
    if (isAnimated && isPositionedRef.current) {
      map.easeTo({...options, duration: CAMERA_ANIMATION_MS});
    } else {
      isPositionedRef.current = true;
      map.jumpTo(options);
    }
  });

  const reportViewport = useEffectEvent((isUserGesture: boolean) => {
    if (isPositionedRef.current) {
      onViewportChange?.({...getViewport(map), isUserGesture});
    }
  });

  useEffect(() => {
    const subscriptions = [
      map.on('movestart', ({originalEvent}) => {
        hasUserMovedRef.current ||= originalEvent !== undefined;
      }),
      map.on('moveend', () => reportViewport(hasUserMovedRef.current)),
      map.on('resize', () => updateCamera()),
    ];
    return () =>
      subscriptions.forEach(subscription => subscription.unsubscribe());
  }, [map]);

  // A new `camera` object brings the map back, even if its value is the same.
  useEffect(() => {
    if (hasUserMovedRef.current) {
      hasUserMovedRef.current = false;
      updateCamera();
    }
  }, [camera]);

  const cameraJson = JSON.stringify(camera);
  useEffect(() => updateCamera(), [cameraJson, padding.top, padding.bottom]);
}
