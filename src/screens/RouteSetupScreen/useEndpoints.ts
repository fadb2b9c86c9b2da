import {getDistanceM, type LatLon} from '@evenway/contract';
import {useAtomValue} from 'jotai';
import {selectAtom} from 'jotai/utils';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {locationFixAtom, locationPermissionAtom} from '@/atoms/location';
import type {PickedPlace} from '@/atoms/placePicker';
import {usePlacePicker} from '@/hooks/usePlacePicker';
import type {Waypoint} from '@/models/waypoint';
import type {StackParams} from '@/navigation/params';

/** Routes reload after a longer move, so jitter does not replace what the user reads. */
const RELOAD_DISTANCE_M = 30;

export type EndpointName = 'origin' | 'destination';
export type Endpoints = ReturnType<typeof useEndpoints>;

/** Unlike `coarsePositionAtom`, this starts from the current fix. */
function createPositionAtom() {
  return selectAtom<LatLon | null, LatLon | null>(
    locationFixAtom,
    fix => fix && {lat: fix.lat, lon: fix.lon},
    (previous, next) =>
      previous && next
        ? getDistanceM(previous, next) < RELOAD_DISTANCE_M
        : previous === next,
  );
}

/** An end is null while it is the user's position and that is not known precisely. */
export function useEndpoints(params: StackParams['RouteSetup']) {
  const {t} = useTranslation();
  const pickPlace = usePlacePicker();
  const [picked, setPicked] = useState<Record<EndpointName, PickedPlace>>({
    origin: params.origin ?? 'my_location',
    destination: params.destination,
  });

  const hasLocation = useAtomValue(locationPermissionAtom) === 'granted';
  const [positionAtom] = useState(createPositionAtom);
  const position = useAtomValue(positionAtom);
  const myLocation = useMemo(
    () =>
      hasLocation && position
        ? {...position, name: t('common.myLocation')}
        : null,
    [hasLocation, position, t],
  );
  const resolvePlace = (place: PickedPlace): Waypoint | null =>
    place === 'my_location' ? myLocation : place;

  return {
    origin: resolvePlace(picked.origin),
    destination: resolvePlace(picked.destination),
    hasLocation,
    async pickEndpoint(name: EndpointName) {
      const place = await pickPlace({
        title: t(`route.choose.${name}`),
        allowsMyLocation: hasLocation,
      });
      if (place) {
        setPicked(current => ({...current, [name]: place}));
      }
    },
    swapEndpoints() {
      setPicked({origin: picked.destination, destination: picked.origin});
    },
  };
}
