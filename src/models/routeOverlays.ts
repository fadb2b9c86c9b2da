import {getBoundsOfPoints, type Route, toLatLon} from '@evenway/contract';

import {i18n} from '@/i18n';
import type {MapCamera, MapMarker} from '@/services/map';
import {getItemAt} from '@/utils/getItemAt';

import type {Waypoint} from './waypoint';

/** Keeps the southernmost pin clear of the map's credit. */
const SOUTH_MARGIN_FRACTION = 0.08;

export function getDestinationMarker({lat, lon, name}: Waypoint): MapMarker {
  return {id: 'destination', image: 'destination', title: name, lat, lon};
}

/** Returns pins for the start of `route`, its warnings and its parking. */
export function getRouteMarkers(route: Route): MapMarker[] {
  const markers: MapMarker[] = [
    {
      id: 'origin',
      image: 'origin',
      title: i18n.t('route.routeStart'),
      ...toLatLon(getItemAt(route.geometry, 0)),
    },
    ...route.warnings.map((warning, index): MapMarker => ({
      id: `warning-${index}`,
      image: 'warning',
      title: warning.detail,
      lat: warning.lat,
      lon: warning.lon,
    })),
  ];
  if (route.endsAt === 'parking') {
    markers.push({
      id: 'parking',
      image: 'accessible_parking',
      title: i18n.t('common.category.accessible_parking'),
      ...route.target,
    });
  }
  return markers;
}

export function getOverviewCamera(
  routes: Route[],
  destination: Waypoint,
): MapCamera {
  const points = routes.flatMap(route => route.geometry.map(toLatLon));
  const bounds = getBoundsOfPoints([destination, ...points]);
  const south =
    bounds.south - (bounds.north - bounds.south) * SOUTH_MARGIN_FRACTION;
  return {bounds: {...bounds, south}};
}
