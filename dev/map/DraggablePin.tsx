import type {LatLon} from '@evenway/contract';
import {type Map as MapLibreMap, Marker} from 'maplibre-gl';
import {useEffect, useState} from 'react';

import {MARKER_ARTWORK} from '@/constant/markerImages';

import {fromLngLat} from './useMapCamera';

interface DraggablePinProps extends LatLon {
  map: MapLibreMap;
  onDragEnd?: (point: LatLon) => void;
}

function createPinMarker(): Marker {
  const element = document.createElement('div');
  element.innerHTML = MARKER_ARTWORK.draggable_pin.svg;
  // MapLibre makes a draggable marker a tab stop unless it has a tabindex.
  element.tabIndex = -1;
  return new Marker({element, draggable: true});
}

export default function DraggablePin({
  map,
  lat,
  lon,
  onDragEnd,
}: DraggablePinProps) {
  const [marker] = useState(createPinMarker);

  useEffect(() => {
    marker.setLngLat([lon, lat]).addTo(map);
    return () => {
      marker.remove();
    };
  }, [map, marker, lat, lon]);

  useEffect(() => {
    const subscription = marker.on('dragend', () =>
      onDragEnd?.(fromLngLat(marker.getLngLat())),
    );
    return () => subscription.unsubscribe();
  }, [marker, onDragEnd]);

  return null;
}
