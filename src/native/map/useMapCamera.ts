import {RADIANS_PER_DEGREE} from '@evenway/contract';
import {useEffect, useMemo, useRef, useState} from 'react';
import type MapView from 'react-native-maps';
import type {Camera, Details, Region} from 'react-native-maps';

import {CAMERA_ANIMATION_MS} from '@/constant/mapStyle';
import type {MapCamera, MapViewProps} from '@/services/map';
import {createPlainProjection, type Size} from '@/utils/plainProjection';

import {fromMapCoordinate, toMapCoordinate} from './datum';

const DEGREES_PER_PX_AT_ZOOM_ZERO = 360 / 256;

/** `region` is the bounding box of the view inside the padding, after rotation. */
function getZoom(
  region: Region,
  {width, height}: Size,
  heading: number,
): number {
  const radians = heading * RADIANS_PER_DEGREE;
  const spanPx =
    Math.abs(width * Math.cos(radians)) + Math.abs(height * Math.sin(radians));
  const zoom = Math.log2(
    (DEGREES_PER_PX_AT_ZOOM_ZERO * spanPx) / region.longitudeDelta,
  );
  // Rounding keeps an integer zoom from being reported as just below it.
  return Math.round(zoom * 100) / 100;
}

/** Returns the props that make a `MapView` follow `camera` and report its viewport. */
export function useMapCamera(
  {
    camera,
    datum,
    isAnimated,
    padding: {top, bottom},
    onViewportChange,
  }: MapViewProps,
  size: Size,
) {
  const ref = useRef<MapView>(null);
  /** The `camera` that was current at the user's last gesture. */
  const overriddenCamera = useRef<MapCamera>(null);
  // Android becomes ready again whenever its screen is shown again.
  const [readyCount, setReadyCount] = useState(0);

  // Bounds are fitted here, because Android's own fit throws on a small view.
  const target = useMemo(
    () => createPlainProjection(camera, size, {top, bottom}).viewport,
    [camera, size, top, bottom],
  );
  const heading = 'centre' in camera ? (camera.bearing ?? 0) : 0;
  const nativeCamera = useMemo(
    (): Camera => ({
      center: toMapCoordinate(target.centre, datum),
      zoom: target.zoom,
      heading,
      pitch: 0,
    }),
    [target, heading, datum],
  );
  const [initialCamera] = useState(nativeCamera);

  // New padding cancels an animation on Android, so the move is repeated then,
  // one frame later, when the padding has been applied.
  useEffect(() => {
    if (readyCount === 0 || overriddenCamera.current === camera) {
      return;
    }
    overriddenCamera.current = null;
    const frameId = requestAnimationFrame(() => {
      if (isAnimated) {
        ref.current?.animateCamera(nativeCamera, {
          duration: CAMERA_ANIMATION_MS,
        });
      } else {
        ref.current?.setCamera(nativeCamera);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [camera, nativeCamera, isAnimated, readyCount]);

  // `getCamera` is avoided: it crashes Android if the map unmounts meanwhile.
  function reportRegion(region: Region, {isGesture = false}: Details) {
    const visibleSize = {width: size.width, height: size.height - top - bottom};
    const zoom = getZoom(region, visibleSize, heading);
    // A hidden map has no width, and so no zoom.
    if (!Number.isFinite(zoom)) {
      return;
    }
    const centre = fromMapCoordinate(region, datum);
    const {viewport} = createPlainProjection({centre, zoom}, size, {
      top,
      bottom,
    });
    onViewportChange?.({...viewport, zoom, isUserGesture: isGesture});
  }

  return {
    ref,
    initialCamera,
    mapPadding: {top, bottom, left: 0, right: 0},
    onMapReady() {
      setReadyCount(count => count + 1);
      if (readyCount === 0) {
        onViewportChange?.(target);
      }
    },
    onRegionChangeStart(_region: Region, {isGesture}: Details) {
      if (isGesture) {
        overriddenCamera.current = camera;
      }
    },
    onRegionChangeComplete: reportRegion,
  };
}
