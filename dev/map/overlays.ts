import {type LatLon, offsetPoint, toCoordinate} from '@evenway/contract';
import type {Feature, FeatureCollection} from 'geojson';
import type {FilterSpecification, LayerSpecification} from 'maplibre-gl';

import {getOverlayStyle} from '@/constant/mapStyle';
import type {MapMarker, MapRing, MapRouteLine} from '@/services/map';

export const OVERLAY_SOURCE_IDS = [
  'ring',
  'routes',
  'markers',
  'user',
] as const;
export type OverlaySourceId = (typeof OVERLAY_SOURCE_IDS)[number];

const RING_SEGMENT_COUNT = 96;

export function toCollection(features: Feature[]): FeatureCollection {
  return {type: 'FeatureCollection', features};
}

export function toMarkerFeatures(markers: readonly MapMarker[]): Feature[] {
  return markers.map((marker, index) => ({
    type: 'Feature',
    properties: {id: marker.id, image: marker.image, index},
    geometry: {type: 'Point', coordinates: toCoordinate(marker)},
  }));
}

export function toUserFeatures(position: LatLon): Feature[] {
  return toMarkerFeatures([
    {...position, id: 'user', image: 'user', title: ''},
  ]);
}

export function toRouteFeatures(lines: readonly MapRouteLine[]): Feature[] {
  return lines.map(({id, isSelected, geometry}) => ({
    type: 'Feature',
    properties: {id, isSelected},
    geometry: {type: 'LineString', coordinates: geometry},
  }));
}

export function toRingFeatures({centre, radiusM}: MapRing): Feature[] {
  const points = Array.from({length: RING_SEGMENT_COUNT}, (_, index) => {
    const angle = (2 * Math.PI * index) / RING_SEGMENT_COUNT;
    return toCoordinate(
      offsetPoint(centre, radiusM * Math.cos(angle), radiusM * Math.sin(angle)),
    );
  });
  return [
    {
      type: 'Feature',
      properties: {},
      geometry: {type: 'Polygon', coordinates: [[...points, points[0]]]},
    },
  ];
}

function createLineLayer(
  id: string,
  source: OverlaySourceId,
  {color, width}: {color: string; width: number},
  filter: FilterSpecification = true,
): LayerSpecification {
  return {
    id,
    type: 'line',
    source,
    filter,
    layout: {'line-cap': 'round', 'line-join': 'round'},
    paint: {'line-color': color, 'line-width': width},
  };
}

function createMarkerLayer(source: OverlaySourceId): LayerSpecification {
  return {
    id: source,
    type: 'symbol',
    source,
    layout: {
      'icon-image': ['get', 'image'],
      'icon-allow-overlap': true,
      'icon-padding': 0,
      // Unlike a sort key, source order keeps all markers in one draw call.
      'symbol-z-order': 'source',
    },
  };
}

/** Returns the layers of everything that the app draws, bottom first. */
export function createOverlayLayers(
  colorScheme: 'light' | 'dark',
): LayerSpecification[] {
  const {ring, routeCasing, alternativeRoute, selectedRoute} =
    getOverlayStyle(colorScheme);
  const isSelected: FilterSpecification = ['==', ['get', 'isSelected'], true];
  return [
    {
      id: 'ring-fill',
      type: 'fill',
      source: 'ring',
      paint: {'fill-color': ring.fillColor},
    },
    createLineLayer('ring', 'ring', ring),
    createLineLayer('route-casings', 'routes', routeCasing),
    createLineLayer('routes', 'routes', alternativeRoute),
    createLineLayer('selected-casing', 'routes', routeCasing, isSelected),
    createLineLayer('selected-route', 'routes', selectedRoute, isSelected),
    createMarkerLayer('markers'),
    createMarkerLayer('user'),
  ];
}
