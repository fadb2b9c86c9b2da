import type {MapViewProps} from '@/services/map';

import {fromMapCoordinate} from './datum';
import ImageMarker from './ImageMarker';

type MapMarkersProps = Pick<
  MapViewProps,
  'datum' | 'markers' | 'userPosition' | 'draggablePin' | 'onPinDragEnd'
>;

export default function MapMarkers({
  datum,
  markers,
  userPosition,
  draggablePin,
  onPinDragEnd,
}: MapMarkersProps) {
  return (
    <>
      {markers.map(({id, lat, lon, image, title}, index) => (
        <ImageMarker
          key={id}
          identifier={id}
          lat={lat}
          lon={lon}
          datum={datum}
          image={image}
          title={title}
          zIndex={index}
        />
      ))}
      {userPosition ? (
        <ImageMarker
          lat={userPosition.lat}
          lon={userPosition.lon}
          datum={datum}
          image="user"
          zIndex={markers.length}
          tappable={false}
        />
      ) : null}
      {draggablePin ? (
        <ImageMarker
          lat={draggablePin.lat}
          lon={draggablePin.lon}
          datum={datum}
          image="draggable_pin"
          zIndex={markers.length + 1}
          draggable
          onDragEnd={({nativeEvent}) =>
            onPinDragEnd?.(fromMapCoordinate(nativeEvent.coordinate, datum))
          }
        />
      ) : null}
    </>
  );
}
