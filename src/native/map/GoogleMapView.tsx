import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {
  type LatLng,
  type MapPressEvent,
  type MarkerPressEvent,
} from 'react-native-maps';

import type {MapViewProps} from '@/services/map';
import type {Size} from '@/utils/plainProjection';

import {hasMapsApiKey} from '../config';
import {fromMapCoordinate} from './datum';
import MapLines from './MapLines';
import MapMarkers from './MapMarkers';
import {useLoadTimeout} from './useLoadTimeout';
import {useMapCamera} from './useMapCamera';

function SizedMap({size, ...props}: MapViewProps & {size: Size}) {
  const {datum, colorScheme, markers, onPress, onMarkerPress} = props;
  const cameraProps = useMapCamera(props, size);
  const handleMapLoaded = useLoadTimeout(props.onLoadError);

  function reportPress(coordinate: LatLng) {
    onPress?.(fromMapCoordinate(coordinate, datum));
  }

  function handlePress({nativeEvent}: MapPressEvent) {
    // Presses on markers and lines arrive here too, with other actions.
    if (nativeEvent.action === 'press') {
      reportPress(nativeEvent.coordinate);
    }
  }

  function handleMarkerPress({nativeEvent}: MarkerPressEvent) {
    // The user's position and the draggable pin are native markers too.
    if (markers.some(({id}) => id === nativeEvent.id)) {
      onMarkerPress?.(nativeEvent.id);
    }
  }

  return (
    <MapView
      {...cameraProps}
      provider="google"
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={colorScheme}
      // The toolbar links to Google's directions, which may include steps.
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      showsCompass={false}
      showsMyLocationButton={false}
      onMapLoaded={handleMapLoaded}
      onPress={handlePress}
      onPoiClick={({nativeEvent}) => reportPress(nativeEvent.coordinate)}
      onMarkerPress={handleMarkerPress}>
      <MapLines
        datum={datum}
        colorScheme={colorScheme}
        ring={props.ring}
        routeLines={props.routeLines}
        onRouteLinePress={props.onRouteLinePress}
      />
      <MapMarkers {...props} />
    </MapView>
  );
}

/** Ignores `language`: Google labels the map in the system's language. */
export default function GoogleMapView(props: MapViewProps) {
  const {colorScheme, onLoadError} = props;
  const [size, setSize] = useState<Size | null>(null);
  // Mounting the native map without a key crashes both platforms.
  const hasApiKey = hasMapsApiKey();

  useEffect(() => {
    if (!hasApiKey) {
      onLoadError();
    }
  }, [hasApiKey, onLoadError]);

  return (
    <View
      className="flex-1"
      onLayout={({nativeEvent}) => setSize(nativeEvent.layout)}>
      {hasApiKey && size ? (
        // Android reads the colour scheme only at mount.
        <SizedMap key={colorScheme} {...props} size={size} />
      ) : null}
    </View>
  );
}
