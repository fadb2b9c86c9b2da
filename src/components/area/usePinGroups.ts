import type {Bounds} from '@evenway/contract';
import {useMemo} from 'react';

import type {Match} from '@/models/distance';
import {groupPins, type PinGroup} from '@/models/pinGroups';
import type {MapViewport} from '@/services/map';

/** Applies until the map reports its first viewport. */
const INITIAL_VIEWPORT = {
  bounds: {west: -180, south: -90, east: 180, north: 90},
  zoom: 14,
};

/** Pins this far beyond each edge, as a fraction of the viewport, are ready for a pan. */
const OVERSCAN_FRACTION = 0.2;

function addOverscan({west, south, east, north}: Bounds): Bounds {
  const lonMargin = (east - west) * OVERSCAN_FRACTION;
  const latMargin = (north - south) * OVERSCAN_FRACTION;
  return {
    west: west - lonMargin,
    south: south - latMargin,
    east: east + lonMargin,
    north: north + latMargin,
  };
}

export function usePinGroups(
  matches: readonly Match[],
  viewport: MapViewport | undefined,
): PinGroup[] {
  return useMemo(() => {
    const {bounds, zoom} = viewport ?? INITIAL_VIEWPORT;
    const items = matches.map(({item}) => item);
    return groupPins(items, addOverscan(bounds), zoom);
  }, [matches, viewport]);
}
