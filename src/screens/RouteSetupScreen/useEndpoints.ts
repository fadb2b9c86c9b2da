import {useAtomValue} from 'jotai';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  createCoarsePositionAtom,
  locationPermissionAtom,
} from '@/atoms/location';
import type {PickedPlace} from '@/atoms/placePicker';
import {usePlacePicker} from '@/hooks/usePlacePicker';
import type {Waypoint} from '@/models/waypoint';
import type {StackParams} from '@/navigation/params';

export type EndpointName = 'origin' | 'destination';
export type Endpoints = ReturnType<typeof useEndpoints>;

/** An end is null while it is the user's position and that is not known precisely. */
export function useEndpoints(params: StackParams['RouteSetup']) {
  const {t} = useTranslation();
  const pickPlace = usePlacePicker();
  const [picked, setPicked] = useState<Record<EndpointName, PickedPlace>>({
    origin: params.origin ?? 'my_location',
    destination: params.destination,
  });

  const hasLocation = useAtomValue(locationPermissionAtom) === 'granted';
  // The shared coarse position can be 25 m out of date, and so across the street.
  const [positionAtom] = useState(createCoarsePositionAtom);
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
