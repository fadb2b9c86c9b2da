import 'maplibre-gl/dist/maplibre-gl.css';

import {
  Map as MapLibreMap,
  setWorkerUrl,
  type StyleSpecification,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';

import {MARKER_ARTWORK, type MarkerImage} from '@/constant/markerImages';
import type {MapViewProps} from '@/services/map';

import {BASE_SOURCES, createBaseLayers} from './baseStyle';
import {
  createOverlayLayers,
  OVERLAY_SOURCE_IDS,
  toCollection,
} from './overlays';

type MapAppearance = Pick<MapViewProps, 'colorScheme' | 'language'>;

setWorkerUrl(workerUrl);

function createStyle({
  colorScheme,
  language,
}: MapAppearance): StyleSpecification {
  const sources = {...BASE_SOURCES};
  for (const sourceId of OVERLAY_SOURCE_IDS) {
    sources[sourceId] = {type: 'geojson', data: toCollection([])};
  }
  return {
    version: 8,
    sources,
    layers: [
      ...createBaseLayers(colorScheme, language),
      ...createOverlayLayers(colorScheme),
    ],
  };
}

async function addMarkerImage(map: MapLibreMap, name: string): Promise<void> {
  const {size, svg} = MARKER_ARTWORK[name as MarkerImage];
  const pixelRatio = Math.ceil(window.devicePixelRatio);
  const image = new Image(size * pixelRatio, size * pixelRatio);
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const isMapRemoved = !map.getCanvas().isConnected;
  if (!isMapRemoved && !map.hasImage(name)) {
    map.addImage(name, image, {pixelRatio});
  }
}

export function createMap(
  container: HTMLElement,
  appearance: MapAppearance,
): MapLibreMap {
  const map = new MapLibreMap({
    container,
    style: createStyle(appearance),
    maxZoom: 20,
    maxPitch: 0,
    keyboard: false,
    dragRotate: false,
    fadeDuration: 0,
    // The app shows the data's credit itself.
    attributionControl: false,
    // `MapLibreView` resizes the map, and skips the zero size of a hidden screen.
    trackResize: false,
  });
  map.touchZoomRotate.disableRotation();
  map.setMissingStyleImageResolver(name => addMarkerImage(map, name));
  // Keyboard users get the list that accompanies every map.
  map.getCanvas().removeAttribute('tabindex');
  return map;
}
