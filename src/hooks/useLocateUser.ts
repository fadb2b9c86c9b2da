import {isInsideBounds} from '@evenway/contract';
import {useStore} from 'jotai';
import {useTranslation} from 'react-i18next';

import {locationFixAtom, locationPermissionAtom} from '@/atoms/location';
import {allowsBrowsing} from '@/services/location';

import {useCity} from './useCity';
import {useRequestLocation} from './useRequestLocation';
import {useToast} from './useToast';

/**
 * The action obtains the location permission, and resolves with whether it is
 * granted. A toast explains why results cannot yet surround the user.
 */
export function useLocateUser(): () => Promise<boolean> {
  const {t} = useTranslation();
  const store = useStore();
  const city = useCity().data;
  const requestLocation = useRequestLocation();
  const showToast = useToast();

  return async () => {
    const isGranted =
      allowsBrowsing(store.get(locationPermissionAtom)) ||
      allowsBrowsing(await requestLocation());
    const fix = store.get(locationFixAtom);
    if (!isGranted) {
      showToast(t('map.location.denied'));
    } else if (!fix) {
      showToast(t('map.location.pending'));
    } else if (city && !isInsideBounds(fix, city.bounds)) {
      showToast(t('map.outsideCity', {city: city.name}));
    }
    return isGranted;
  };
}
