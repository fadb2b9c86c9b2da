import type {LatLon} from '@evenway/contract';
import {atom, useAtomValue} from 'jotai';
import {useMemo} from 'react';
import {useColorScheme} from 'react-native';

import MapLibreView from '../map/MapLibreView';
import {placeUser} from '../simulator/movement';
import {routeAtom} from '../simulator/state';

const ZOOM = 15.5;
const NO_MARKERS = [] as const;

const routeLinesAtom = atom(get => {
  const geometry = get(routeAtom);
  return geometry ? [{id: 'route', geometry, isSelected: true}] : [];
});

export default function PositionMap({position}: {position: LatLon}) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const routeLines = useAtomValue(routeLinesAtom);
  const camera = useMemo(() => ({centre: position, zoom: ZOOM}), [position]);

  return (
    <div className="simulator-map">
      <MapLibreView
        datum="wgs84"
        language="en"
        colorScheme={colorScheme}
        camera={camera}
        isAnimated={false}
        padding={{top: 0, bottom: 0}}
        markers={NO_MARKERS}
        routeLines={routeLines}
        userPosition={position}
        onPress={placeUser}
        onLoadError={() => {}}
      />
    </div>
  );
}
