import {atom, useAtomValue} from 'jotai';
import type {Map as MapLibreMap} from 'maplibre-gl';
import {useEffect, useEffectEvent, useState} from 'react';

import type {MapViewProps} from '@/services/map';

import MapLibreView from '../map/MapLibreView';
import {registerMap} from '../simulator/mapState';
import {movementAtom} from '../simulator/movement';
import {recordRoute, settingsAtom, simulatorStore} from '../simulator/state';

/** A phone's map gets one fix a second, however fast the simulator moves. */
const MOVING_REDRAW_INTERVAL_MS = 1000;

const hasMapTilesAtom = atom(get => get(settingsAtom).hasMapTiles);

/** Returns `value`, but samples it at intervals while the user is moving. */
function useThrottledValue<Value>(value: Value): Value {
  const isMoving = useAtomValue(movementAtom, {store: simulatorStore}) !== null;
  const [sample, setSample] = useState<Value | null>(null);
  const takeSample = useEffectEvent(() => setSample(value));

  useEffect(() => {
    if (!isMoving) {
      return;
    }
    takeSample();
    const timer = setInterval(() => takeSample(), MOVING_REDRAW_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      setSample(null);
    };
  }, [isMoving]);

  return sample ?? value;
}

/** The app's map: it obeys the tile switch and tells the simulator what it draws. */
export default function SimulatedMapView(props: MapViewProps) {
  const {routeLines, onLoadError} = props;
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const hasMapTiles = useAtomValue(hasMapTilesAtom, {store: simulatorStore});
  const drawnProps = useThrottledValue(props);
  const selectedGeometry = routeLines?.find(line => line.isSelected)?.geometry;

  useEffect(() => {
    if (!hasMapTiles) {
      onLoadError();
    }
  }, [hasMapTiles, onLoadError]);

  useEffect(() => {
    if (selectedGeometry) {
      recordRoute(selectedGeometry);
    }
  }, [selectedGeometry]);

  useEffect(
    () => (map ? registerMap(map, drawnProps) : undefined),
    [map, drawnProps],
  );

  return hasMapTiles && <MapLibreView ref={setMap} {...drawnProps} />;
}
