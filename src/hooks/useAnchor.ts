import {useAtomValue} from 'jotai';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {searchCentreAtom} from '@/atoms/anchor';
import type {Anchor} from '@/models/anchor';

import {useCity} from './useCity';
import {useSearchedPlace} from './useSearchedPlace';
import {useUserInCity} from './useUserInCity';

/** Returns the user if inside the city, else the city centre. */
export function useDefaultAnchor(): Anchor | undefined {
  const {t} = useTranslation();
  const userPosition = useUserInCity();
  const cityCentre = useCity().data?.centre;

  return useMemo(() => {
    if (userPosition) {
      return {...userPosition, kind: 'user', name: t('common.myLocation')};
    }
    return (
      cityCentre && {...cityCentre, kind: 'city', name: t('map.cityCentre')}
    );
  }, [userPosition, cityCentre, t]);
}

/**
 * Returns the searched place or area, else the default anchor. It is undefined
 * only while neither the city nor the user's position is known.
 */
export function useAnchor(): Anchor | undefined {
  const {t} = useTranslation();
  const centre = useAtomValue(searchCentreAtom);
  const searchedPlace = useSearchedPlace();
  const defaultAnchor = useDefaultAnchor();

  const searchedArea = useMemo(
    () =>
      centre?.kind === 'area'
        ? {...centre, name: t('map.pointOnMap')}
        : undefined,
    [centre, t],
  );
  return searchedPlace ?? searchedArea ?? defaultAnchor;
}
