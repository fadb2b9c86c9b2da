import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {searchCentreAtom} from '@/atoms/anchor';
import type {SearchedPlace} from '@/models/anchor';

import {useBackendQuery} from './useBackendQuery';

/** Returns the searched place with its current details, in the current language. */
export function useSearchedPlace(): SearchedPlace | undefined {
  const centre = useAtomValue(searchCentreAtom);
  const place = centre?.kind === 'place' ? centre : undefined;
  const details = useBackendQuery('getPlace', place && {id: place.id}).data;

  return useMemo(
    () =>
      place && details
        ? {...place, name: details.name, snapshot: details}
        : place,
    [place, details],
  );
}
