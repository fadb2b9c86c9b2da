import type {Language} from '@evenway/contract';
import type {
  ExpressionSpecification,
  LayerSpecification,
  SourceSpecification,
} from 'maplibre-gl';

import {FONT_FAMILY} from '@/constant/theme';

import {MAP_COLORS, type MapColors} from './mapColors';
import {MAX_TILE_ZOOM, type MapClass, SEA_PATH, TILES_PATH} from './tileSchema';

/** Line widths in px at zoom 16. */
const STREET_WIDTHS = {lane: 4.5, street: 9, main_street: 13};

const OUTLINES = {source: 'city', 'source-layer': 'outlines'};
const IS_AREA: ExpressionSpecification = ['==', ['geometry-type'], 'Polygon'];

function matchClass(...classes: MapClass[]): ExpressionSpecification {
  return ['in', ['get', 'class'], ['literal', classes]];
}

function scaleWidth(width: number, edgeWidth = 0): ExpressionSpecification {
  // prettier-ignore
  return [
    'interpolate', ['exponential', 1.7], ['zoom'],
    11, width / 14 + edgeWidth / 3,
    16, width + edgeWidth,
    20, width * 9 + edgeWidth,
  ];
}

function createFillLayer(
  mapClass: MapClass,
  color: string | ExpressionSpecification,
  edgeColor = color,
): LayerSpecification {
  return {
    ...OUTLINES,
    id: `${mapClass}-fill`,
    type: 'fill',
    filter: ['all', matchClass(mapClass), IS_AREA],
    paint: {'fill-color': color, 'fill-outline-color': edgeColor},
  };
}

function createLineLayer(
  id: string,
  mapClass: MapClass,
  color: string,
  width: ExpressionSpecification,
  dashes?: number[],
): LayerSpecification {
  return {
    ...OUTLINES,
    id,
    type: 'line',
    filter: ['all', matchClass(mapClass), ['!', IS_AREA]],
    layout: {'line-cap': dashes ? 'butt' : 'round', 'line-join': 'round'},
    paint: {
      'line-color': color,
      'line-width': width,
      ...(dashes && {'line-dasharray': dashes}),
    },
  };
}

/** Buildings emerge from the land as the map zooms in, so wide views stay quiet. */
function createBuildingLayer(colors: MapColors): LayerSpecification {
  const fadeIn = (color: string, endZoom: number): ExpressionSpecification =>
    // prettier-ignore
    ['interpolate', ['linear'], ['zoom'], 12.5, colors.land, endZoom, color];
  return createFillLayer(
    'building',
    fadeIn(colors.building, 14.5),
    fadeIn(colors.buildingEdge, 16.5),
  );
}

/** All edges lie under all surfaces, so that streets merge at junctions. */
function createStreetLayers(colors: MapColors): LayerSpecification[] {
  const streets = [
    ['lane', colors.street, colors.streetEdge],
    ['street', colors.street, colors.streetEdge],
    ['main_street', colors.mainStreet, colors.mainStreetEdge],
  ] as const;
  const edges = streets.map(([mapClass, , edgeColor]) => {
    const width = scaleWidth(STREET_WIDTHS[mapClass], 2);
    return createLineLayer(`${mapClass}-edge`, mapClass, edgeColor, width);
  });
  const surfaces = streets.map(([mapClass, color]) => {
    const width = scaleWidth(STREET_WIDTHS[mapClass]);
    return createLineLayer(mapClass, mapClass, color, width);
  });
  return [...edges, ...surfaces];
}

function createLabelLayers(
  colors: MapColors,
  language: Language,
): LayerSpecification[] {
  const name: ExpressionSpecification = ['get', `name_${language}`];
  const text = {'text-field': name, 'text-font': [FONT_FAMILY]};
  const halo = {'text-halo-color': colors.land, 'text-halo-width': 1.2};

  const createAreaLabels = (
    mapClass: MapClass,
    minzoom: number,
    color: string,
  ): LayerSpecification => ({
    id: `${mapClass}-area-label`,
    type: 'symbol',
    source: 'city',
    'source-layer': 'labels',
    minzoom,
    filter: matchClass(mapClass),
    layout: {...text, 'text-size': 11, 'text-max-width': 8, 'text-padding': 14},
    paint: {...halo, 'text-color': color},
  });
  const createLineLabels = (
    mapClass: MapClass,
    minzoom: number,
    color: string,
  ): LayerSpecification => ({
    ...OUTLINES,
    id: `${mapClass}-line-label`,
    type: 'symbol',
    minzoom,
    filter: ['all', matchClass(mapClass), ['!', IS_AREA]],
    layout: {
      ...text,
      'symbol-placement': 'line',
      'text-max-angle': 30,
      'text-size': ['interpolate', ['linear'], ['zoom'], 14, 10.5, 18, 14],
    },
    paint: {...halo, 'text-color': color},
  });

  // Later layers win label collisions.
  return [
    createAreaLabels('plaza', 15, colors.label),
    createAreaLabels('building', 15, colors.label),
    createLineLabels('lane', 15, colors.label),
    createLineLabels('water', 13, colors.waterLabel),
    createLineLabels('street', 13.5, colors.label),
    createAreaLabels('water', 12, colors.waterLabel),
    createAreaLabels('park', 12, colors.parkLabel),
    createLineLabels('main_street', 12, colors.label),
  ];
}

export const BASE_SOURCES: Record<string, SourceSpecification> = {
  sea: {type: 'geojson', data: window.location.origin + SEA_PATH},
  city: {
    type: 'vector',
    tiles: [`${window.location.origin}${TILES_PATH}/{z}/{x}/{y}`],
    maxzoom: MAX_TILE_ZOOM,
  },
};

/** Returns the layers of the street map, bottom first. */
export function createBaseLayers(
  colorScheme: keyof typeof MAP_COLORS,
  language: Language,
): LayerSpecification[] {
  const colors = MAP_COLORS[colorScheme];
  return [
    {id: 'land', type: 'background', paint: {'background-color': colors.land}},
    {
      id: 'sea',
      type: 'fill',
      source: 'sea',
      paint: {'fill-color': colors.water},
    },
    createFillLayer('park', colors.park),
    createFillLayer('water', colors.water),
    createLineLayer('waterway', 'water', colors.water, scaleWidth(4)),
    createFillLayer('plaza', colors.plaza, colors.streetEdge),
    createBuildingLayer(colors),
    createLineLayer('path', 'path', colors.path, scaleWidth(0.8, 0.5)),
    createLineLayer('steps', 'steps', colors.path, scaleWidth(4), [0.3, 0.3]),
    ...createStreetLayers(colors),
    createLineLayer('railway', 'railway', colors.railway, scaleWidth(2, 1.5)),
    createLineLayer('sleepers', 'railway', colors.land, scaleWidth(2), [4, 4]),
    ...createLabelLayers(colors, language),
  ];
}
