import {atom, useAtomValue} from 'jotai';
import type {Map as MapLibreMap} from 'maplibre-gl';
import {useEffect, useState} from 'react';

import type {MapViewProps} from '@/services/map';

import MapLibreView from '../map/MapLibreView';
import {registerMap} from '../simulator/mapState';
import {movementElapsedSAtom} from '../simulator/movement';
import {recordRoute, settingsAtom, simulatorStore} from '../simulator/state';

const hasMapTilesAtom = atom(get => get(settingsAtom).hasMapTiles);

/**
 * Samples `value` once a second during a movement. A fast one yields many fixes
 * a second, and without a GPU the map cannot redraw for each.
 */
function useThrottledValue<Value>(value: Value): Value {
  const elapsedS = useAtomValue(movementElapsedSAtom, {store: simulatorStore});
  const [sample, setSample] = useState({elapsedS, value});
  if (sample.elapsedS !== elapsedS) {
    setSample({elapsedS, value});
  }
  return elapsedS === null ? value : sample.value;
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
      // A real failure is reported after mounting, never during it.
      const timer = setTimeout(onLoadError);
      return () => clearTimeout(timer);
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
