import type {LatLon, MapDatum} from '@evenway/contract';
import {memo} from 'react';
import {Platform} from 'react-native';
import {type MapMarkerProps, Marker} from 'react-native-maps';

import {MARKER_SOURCES} from '@/assets/markers';
import type {MarkerImage} from '@/constant/markerImages';

import {toMapCoordinate} from './datum';

const CENTRE_ANCHOR = {x: 0.5, y: 0.5};

type ForwardedProp =
  'identifier' | 'title' | 'zIndex' | 'tappable' | 'draggable' | 'onDragEnd';

interface ImageMarkerProps extends LatLon, Pick<MapMarkerProps, ForwardedProp> {
  datum: MapDatum;
  image: MarkerImage;
}

/** A PNG marker. Markers with child views are often cropped or blank. */
function ImageMarker({lat, lon, datum, image, ...props}: ImageMarkerProps) {
  const source = MARKER_SOURCES[image];
  // Android's marker has no `icon`; iOS draws `image` through a view snapshot.
  const sourceProps =
    Platform.OS === 'android' ? {image: source} : {icon: source};

  return (
    <Marker
      {...props}
      {...sourceProps}
      coordinate={toMapCoordinate({lat, lon}, datum)}
      anchor={CENTRE_ANCHOR}
      tracksViewChanges={false}
    />
  );
}

export default memo(ImageMarker);
