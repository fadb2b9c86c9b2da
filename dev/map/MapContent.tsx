import type {Feature} from 'geojson';
import type {
  GeoJSONSource,
  Map as MapLibreMap,
  MapMouseEvent,
} from 'maplibre-gl';
import {useEffect, useEffectEvent, useMemo} from 'react';

import type {MapViewProps} from '@/services/map';

import DraggablePin from './DraggablePin';
import {
  type OverlaySourceId,
  toCollection,
  toMarkerFeatures,
  toRingFeatures,
  toRouteFeatures,
  toUserFeatures,
} from './overlays';
import {fromLngLat, useMapCamera} from './useMapCamera';

const ROUTE_HIT_SLOP = 10;

/** Redraws only when the content of `value` changes, not its identity. */
function useOverlay<Value>(
  map: MapLibreMap,
  sourceId: OverlaySourceId,
  value: Value | undefined,
  toFeatures: (value: Value) => Feature[],
): void {
  const json = useMemo(() => {
    const features = value === undefined ? [] : toFeatures(value);
    return JSON.stringify(toCollection(features));
  }, [value, toFeatures]);

  useEffect(() => {
    map.getSource<GeoJSONSource>(sourceId)?.setData(JSON.parse(json));
  }, [map, sourceId, json]);
}

/** Keeps a loaded `map` in step with the other props. */
export default function MapContent({
  map,
  ...props
}: MapViewProps & {map: MapLibreMap}) {
  useMapCamera(map, props);
  useOverlay(map, 'ring', props.ring, toRingFeatures);
  useOverlay(map, 'routes', props.routeLines, toRouteFeatures);
  useOverlay(map, 'markers', props.markers, toMarkerFeatures);
  useOverlay(map, 'user', props.userPosition, toUserFeatures);

  const handleClick = useEffectEvent(({point, lngLat}: MapMouseEvent) => {
    const [topMarker] = map
      .queryRenderedFeatures(point, {layers: ['markers']})
      .sort(
        (first, second) => second.properties.index - first.properties.index,
      );
    const [routeLine] = map.queryRenderedFeatures(
      [
        [point.x - ROUTE_HIT_SLOP, point.y - ROUTE_HIT_SLOP],
        [point.x + ROUTE_HIT_SLOP, point.y + ROUTE_HIT_SLOP],
      ],
      {layers: ['routes', 'selected-route']},
    );
    if (topMarker && props.onMarkerPress) {
      props.onMarkerPress(topMarker.properties.id);
    } else if (routeLine && props.onRouteLinePress) {
      props.onRouteLinePress(routeLine.properties.id);
    } else {
      props.onPress?.(fromLngLat(lngLat));
    }
  });

  useEffect(() => {
    const subscription = map.on('click', event => handleClick(event));
    return () => subscription.unsubscribe();
  }, [map]);

  return (
    props.draggablePin && (
      <DraggablePin
        map={map}
        lat={props.draggablePin.lat}
        lon={props.draggablePin.lon}
        onDragEnd={props.onPinDragEnd}
      />
    )
  );
}
