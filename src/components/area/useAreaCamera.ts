import {type Bounds, getBoundsAround, getDistanceM} from '@evenway/contract';
import {useAtomValue} from 'jotai';
import {useCallback, useEffect, useEffectEvent, useState} from 'react';

import {searchCentreAtom} from '@/atoms/anchor';
import {type Anchor, getChosenPosition} from '@/models/anchor';
import type {MapCamera, MapViewport} from '@/services/map';

/** A pan shorter than this fraction of the radius still shows the same area. */
const MIN_PAN_FRACTION = 0.25;

/** Keeps the area in view, until the user moves the map away from it. */
export function useAreaCamera(anchor: Anchor, radiusM: number) {
  const getAreaCamera = () => ({bounds: getBoundsAround(anchor, radiusM)});
  const [camera, setCamera] = useState<MapCamera>(getAreaCamera);
  const [viewport, setViewport] = useState<MapViewport>();
  const [isFitted, setIsFitted] = useState(true);

  function fitArea() {
    setCamera(getAreaCamera());
    setIsFitted(true);
  }

  const handleAreaChoice = useEffectEvent(fitArea);
  const chosenPosition = getChosenPosition(anchor);
  // Its identity also changes when the user chooses the same place again.
  const searchCentre = useAtomValue(searchCentreAtom);
  useEffect(
    () => handleAreaChoice(),
    [searchCentre, chosenPosition?.lat, chosenPosition?.lon, radiusM],
  );

  const handleAnchorMove = useEffectEvent(() => {
    if (isFitted) {
      fitArea();
    }
  });
  useEffect(() => handleAnchorMove(), [anchor.lat, anchor.lon]);

  const zoomToBounds = useCallback((bounds: Bounds) => {
    setCamera({bounds});
    setIsFitted(false);
  }, []);

  const handleViewportChange = useCallback((nextViewport: MapViewport) => {
    setViewport(nextViewport);
    if (nextViewport.isUserGesture) {
      setIsFitted(false);
    }
  }, []);

  const isPanned =
    !isFitted &&
    viewport?.isUserGesture &&
    getDistanceM(viewport.centre, anchor) > radiusM * MIN_PAN_FRACTION;

  return {
    camera,
    viewport,
    isFitted,
    pannedCentre: isPanned ? viewport.centre : undefined,
    fitArea,
    zoomToBounds,
    handleViewportChange,
  };
}
