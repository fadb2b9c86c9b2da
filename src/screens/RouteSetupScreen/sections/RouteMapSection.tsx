import {useMemo} from 'react';
import {useWindowDimensions, View} from 'react-native';

import MapCanvas from '@/components/maps/MapCanvas';
import {useToast} from '@/hooks/useToast';
import {
  getDestinationMarker,
  getOverviewCamera,
  getRouteMarkers,
} from '@/models/routeOverlays';

import type {RouteOptions} from '../useRouteOptions';

const WINDOW_HEIGHT_FRACTION = 0.3;
const DESTINATION_ZOOM = 16;

export default function RouteMapSection({options}: {options: RouteOptions}) {
  const {routes, selectedRoute, destination, selectRoute} = options;
  const showToast = useToast();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;

  const camera = useMemo(
    () =>
      destination &&
      (routes
        ? getOverviewCamera(routes, destination)
        : {centre: destination, zoom: DESTINATION_ZOOM}),
    [routes, destination],
  );
  const markers = useMemo(
    () => [
      ...(destination ? [getDestinationMarker(destination)] : []),
      ...(selectedRoute ? getRouteMarkers(selectedRoute) : []),
    ],
    [selectedRoute, destination],
  );
  const routeLines = useMemo(
    () =>
      routes?.map(route => ({
        id: route.id,
        geometry: route.geometry,
        isSelected: route === selectedRoute,
      })),
    [routes, selectedRoute],
  );

  function showMarkerTitle(markerId: string) {
    const marker = markers.find(({id}) => id === markerId);
    if (marker) {
      showToast(marker.title);
    }
  }

  return (
    <View style={{height}}>
      {camera ? (
        <MapCanvas
          camera={camera}
          markers={markers}
          routeLines={routeLines}
          onMarkerPress={showMarkerTitle}
          onRouteLinePress={routeId =>
            selectRoute(routes?.find(({id}) => id === routeId))
          }
        />
      ) : null}
    </View>
  );
}
