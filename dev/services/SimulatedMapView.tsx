import {atom, useAtomValue} from 'jotai';
import type {Map as MapLibreMap} from 'maplibre-gl';
import {useEffect, useState} from 'react';

import type {MapViewProps} from '@/services/map';

import MapLibreView from '../map/MapLibreView';
import {registerMap} from '../simulator/mapState';
import {recordRoute, settingsAtom, simulatorStore} from '../simulator/state';

const hasMapTilesAtom = atom(get => get(settingsAtom).hasMapTiles);

/** The app's map: it obeys the tile switch and tells the simulator what it draws. */
export default function SimulatedMapView(props: MapViewProps) {
  const {routeLines, onLoadError} = props;
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const hasMapTiles = useAtomValue(hasMapTilesAtom, {store: simulatorStore});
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

  useEffect(() => (map ? registerMap(map, props) : undefined), [map, props]);

  return hasMapTiles && <MapLibreView ref={setMap} {...props} />;
}
