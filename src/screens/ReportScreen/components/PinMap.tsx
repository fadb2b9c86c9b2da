import type {LatLon} from '@evenway/contract';
import {useMemo} from 'react';
import {View} from 'react-native';

import MapCanvas from '@/components/maps/MapCanvas';
import {useAnchor} from '@/hooks/useAnchor';
import {useTheme} from '@/hooks/useTheme';
import type {MapMarker} from '@/services/map';

const ZOOM = 18;
/** Scales with the text, so that the map's error banner never covers the pin. */
const HEIGHT = 224;
const NO_MARKERS: MapMarker[] = [];

interface PinMapProps {
  position: LatLon | null;
  /** Null centres the map on the anchor. */
  centre: LatLon | null;
  onMove: (position: LatLon) => void;
}

export default function PinMap({position, centre, onMove}: PinMapProps) {
  const {textScale} = useTheme();
  const anchor = useAnchor();
  const cameraCentre = centre ?? anchor;
  const camera = useMemo(
    () => cameraCentre && {centre: cameraCentre, zoom: ZOOM},
    [cameraCentre],
  );

  return camera ? (
    <View
      className="overflow-hidden rounded-card border border-divider"
      style={{height: HEIGHT * textScale}}>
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
