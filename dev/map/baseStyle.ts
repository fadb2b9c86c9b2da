import type {Language} from '@evenway/contract';
import type {
  ExpressionSpecification,
  LayerSpecification,
  SourceSpecification,
} from 'maplibre-gl';

import {FONT_FAMILY} from '@/constant/theme';

import {MAX_TILE_ZOOM, type MapClass, SEA_PATH, TILES_PATH} from './tileSchema';

const MAP_COLORS = {
  light: {
    land: '#F3F2EE',
    water: '#B9DAEA',
    park: '#D3E8CA',
    plaza: '#FAF8F3',
    building: '#E5E3DD',
    buildingEdge: '#D6D3CB',
    street: '#FFFFFF',
    streetEdge: '#D9D7D1',
    mainStreet: '#FFF6DC',
    mainStreetEdge: '#E3D5AE',
    path: '#BDB7AA',
    railway: '#A9AFB8',
    label: '#565E68',
    parkLabel: '#41693A',
    waterLabel: '#35667F',
  },
  dark: {
    land: '#1B2025',
    water: '#10293A',
    park: '#1B2F26',
    plaza: '#242A31',
    building: '#262C33',
    buildingEdge: '#2F363E',
    street: '#363E47',
    streetEdge: '#171B1F',
    mainStreet: '#4A525B',
    mainStreetEdge: '#171B1F',
    path: '#59636E',
    railway: '#5A636E',
    label: '#B4BDC7',
    parkLabel: '#8FBF9B',
    waterLabel: '#82B2CE',
  },
};
type MapColors = typeof MAP_COLORS.light;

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
  color: string,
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
    createFillLayer('building', colors.building, colors.buildingEdge),
    createLineLayer('path', 'path', colors.path, scaleWidth(0.8, 0.5)),
    createLineLayer('steps', 'steps', colors.path, scaleWidth(4), [0.3, 0.3]),
    ...createStreetLayers(colors),
    createLineLayer('railway', 'railway', colors.railway, scaleWidth(2, 1.5)),
    createLineLayer('sleepers', 'railway', colors.land, scaleWidth(2), [4, 4]),
    ...createLabelLayers(colors, language),
  ];
}
