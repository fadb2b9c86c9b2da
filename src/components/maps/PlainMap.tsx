import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {type GestureResponderEvent, View} from 'react-native';
import {SvgXml} from 'react-native-svg';

import {MARKER_ARTWORK} from '@/constant/markerImages';
import type {MapMarker, MapViewport, MapViewProps} from '@/services/map';
import {
  createPlainProjection,
  type PlainProjection,
  type Size,
} from '@/utils/plainProjection';

import PlainMapLines from './PlainMapLines';

const MARKER_HIT_RADIUS_PX = 24;

type PlainMapProps = Omit<
  MapViewProps,
  'datum' | 'language' | 'isAnimated' | 'onLoadError'
>;

interface PinProps extends Pick<MapMarker, 'lat' | 'lon' | 'image'> {
  projection: PlainProjection;
}

function Pin({projection, image, ...point}: PinProps) {
  const {x, y} = projection.toPixel(point);
  const {size, svg} = MARKER_ARTWORK[image];

  return (
    <View className="absolute" style={{left: x - size / 2, top: y - size / 2}}>
      <SvgXml xml={svg} />
    </View>
  );
}

/** Pins and lines to scale on a blank ground, for when there is no street map. */
export default function PlainMap({
  camera,
  padding: {top, bottom},
  markers,
  userPosition,
  draggablePin,
  onPress,
  onMarkerPress,
  onViewportChange,
  ring,
  routeLines,
  colorScheme,
}: PlainMapProps) {
  const [size, setSize] = useState<Size>({width: 0, height: 0});
  const projection = useMemo(
    () =>
      size.width > 0
        ? createPlainProjection(camera, size, {top, bottom})
        : null,
    [camera, size, top, bottom],
  );

  const reportViewport = useEffectEvent((viewport: MapViewport) =>
    onViewportChange?.(viewport),
  );
  useEffect(() => {
    if (projection) {
      reportViewport(projection.viewport);
    }
  }, [projection]);

  function handleRelease({
    nativeEvent: {locationX, locationY},
  }: GestureResponderEvent) {
    if (!projection) {
      return;
    }
    const pressedMarker = [...markers].reverse().find(marker => {
      const {x, y} = projection.toPixel(marker);
      return Math.hypot(x - locationX, y - locationY) <= MARKER_HIT_RADIUS_PX;
    });
    if (pressedMarker && onMarkerPress) {
      onMarkerPress(pressedMarker.id);
    } else {
      onPress?.(projection.toPoint(locationX, locationY));
    }
  }

  return (
    <View
      aria-hidden
      className="flex-1"
      onLayout={({nativeEvent}) => setSize(nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleRelease}>
      {projection ? (
        <View className="pointer-events-none absolute inset-0">
          <PlainMapLines
            projection={projection}
            ring={ring}
            routeLines={routeLines}
            colorScheme={colorScheme}
          />
          {markers.map(({id, lat, lon, image}) => (
            <Pin
              key={id}
              projection={projection}
              lat={lat}
              lon={lon}
              image={image}
            />
          ))}
          {userPosition ? (
            <Pin projection={projection} {...userPosition} image="user" />
          ) : null}
          {draggablePin ? (
            <Pin
              projection={projection}
              {...draggablePin}
              image="draggable_pin"
            />
          ) : null}
        </View>
      ) : null}
    </View>
  );
}
