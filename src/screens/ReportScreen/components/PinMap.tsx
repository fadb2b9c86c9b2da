import type {LatLon} from '@evenway/contract';
import {useMemo} from 'react';
import {View} from 'react-native';

import MapCanvas from '@/components/maps/MapCanvas';
import {useAnchor} from '@/hooks/useAnchor';
import type {MapMarker} from '@/services/map';

const ZOOM = 18;
const NO_MARKERS: MapMarker[] = [];

interface PinMapProps {
  position: LatLon | null;
  /** Null centres the map on the anchor. */
  centre: LatLon | null;
  onMove: (position: LatLon) => void;
}

export default function PinMap({position, centre, onMove}: PinMapProps) {
  const anchor = useAnchor();
  const cameraCentre = centre ?? anchor;
  const camera = useMemo(
    () => cameraCentre && {centre: cameraCentre, zoom: ZOOM},
    [cameraCentre],
  );

  return camera ? (
    <View className="h-56 overflow-hidden rounded-card border border-divider">
      <MapCanvas
        camera={camera}
        markers={NO_MARKERS}
        draggablePin={position ?? undefined}
        onPress={onMove}
        onPinDragEnd={onMove}
      />
    </View>
  ) : null;
}
