import {type Bounds, type LatLon, toCoordinate} from '@evenway/contract';
import type {Map as MapLibreMap} from 'maplibre-gl';

import type {
  MapMarker,
  MapRing,
  MapRouteLine,
  MapViewProps,
} from '@/services/map';
import type {Unsubscribe} from '@/services/subscription';

import {getViewport} from '../map/useMapCamera';

/** A position in px from the top left of the app's window. */
interface ScreenPoint {
  x: number;
  y: number;
}

/** What a map is drawing. A canvas offers journeys nothing to locate. */
export interface MapState {
  centre: LatLon;
  bounds: Bounds;
  zoom: number;
  /** `isRendered` is false for a marker outside the viewport. */
  markers: (MapMarker & ScreenPoint & {isRendered: boolean})[];
  routeLines: readonly MapRouteLine[];
  ring?: MapRing;
  userPosition?: LatLon;
  draggablePin?: LatLon & ScreenPoint;
}

const propsByMap = new Map<MapLibreMap, MapViewProps>();

export function registerMap(
  map: MapLibreMap,
  props: MapViewProps,
): Unsubscribe {
  propsByMap.set(map, props);
  return () => propsByMap.delete(map);
}

function toScreenPoint(map: MapLibreMap, point: LatLon): ScreenPoint {
  const {left, top} = map.getContainer().getBoundingClientRect();
  const {x, y} = map.project(toCoordinate(point));
  return {x: left + x, y: top + y};
}

function describeMap(map: MapLibreMap, props: MapViewProps): MapState {
  const {markers, routeLines = [], ring, userPosition, draggablePin} = props;
  const renderedIds = new Set(
    map
      .queryRenderedFeatures({layers: ['markers']})
      .map(feature => feature.properties.id),
  );
  return {
    ...getViewport(map),
    markers: markers.map(marker => ({
      ...marker,
      ...toScreenPoint(map, marker),
      isRendered: renderedIds.has(marker.id),
    })),
    routeLines,
    ring,
    userPosition,
    draggablePin: draggablePin && {
      ...draggablePin,
      ...toScreenPoint(map, draggablePin),
    },
  };
}

/** Returns null while no map is visible, or while it is loading or moving. */
export function getMapState(): MapState | null {
  for (const [map, props] of propsByMap) {
    const isSettled = map.loaded() && !map.isMoving();
    if (isSettled && map.getContainer().checkVisibility()) {
      return describeMap(map, props);
    }
  }
  return null;
}
