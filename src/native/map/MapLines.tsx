import {toLatLon} from '@evenway/contract';
import {Fragment, memo} from 'react';
import {Circle, Polyline} from 'react-native-maps';

import {getOverlayStyle} from '@/constant/mapStyle';
import type {MapViewProps} from '@/services/map';

import {toMapCoordinate} from './datum';

type MapLinesProps = Pick<
  MapViewProps,
  'datum' | 'colorScheme' | 'ring' | 'routeLines' | 'onRouteLinePress'
>;

function MapLines({
  datum,
  colorScheme,
  ring,
  routeLines,
  onRouteLinePress,
}: MapLinesProps) {
  const style = getOverlayStyle(colorScheme);

  return (
    <>
      {ring ? (
        <Circle
          center={toMapCoordinate(ring.centre, datum)}
          radius={ring.radiusM}
          fillColor={style.ring.fillColor}
          strokeColor={style.ring.color}
          strokeWidth={style.ring.width}
        />
      ) : null}
      {routeLines?.map(({id, geometry, isSelected}) => {
        const coordinates = geometry.map(coordinate =>
          toMapCoordinate(toLatLon(coordinate), datum),
        );
        const stroke = isSelected
          ? style.selectedRoute
          : style.alternativeRoute;
        const casingZIndex = isSelected ? 3 : 1;
        return (
          <Fragment key={id}>
            <Polyline
              coordinates={coordinates}
              strokeColor={style.routeCasing.color}
              strokeWidth={style.routeCasing.width}
              zIndex={casingZIndex}
            />
            <Polyline
              coordinates={coordinates}
              strokeColor={stroke.color}
              strokeWidth={stroke.width}
              zIndex={casingZIndex + 1}
              tappable={Boolean(onRouteLinePress)}
              onPress={() => onRouteLinePress?.(id)}
            />
          </Fragment>
        );
      })}
    </>
  );
}

export default memo(MapLines);
