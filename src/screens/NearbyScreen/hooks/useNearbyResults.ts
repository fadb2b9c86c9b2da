import type {Place} from '@evenway/contract';
import {useAtom, useSetAtom} from 'jotai';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {useAreaQuery} from '@/hooks/useAreaQuery';
import {useDeferredAtomValue} from '@/hooks/useDeferredAtomValue';
import {useLanguage} from '@/hooks/useLanguage';
import {useValueWhileFocused} from '@/hooks/useValueWhileFocused';
import {type AreaResults, getStatusMessageKey} from '@/models/areaResults';
import {findNearest} from '@/models/distance';
import {filterPlaces} from '@/models/placeFilter';
import {formatDistance} from '@/utils/format';

import {
  nearbyRadiusAtom,
  requiredFeaturesAtom,
  serviceTypesAtom,
} from '../atoms';
import {useNearbyAnchor} from './useNearbyAnchor';

export function useNearbyResults() {
  const {t} = useTranslation();
  const language = useLanguage();
  const anchor = useValueWhileFocused(useNearbyAnchor());
  const [radiusM, setRadiusM] = useAtom(nearbyRadiusAtom);
  const setTypes = useSetAtom(serviceTypesAtom);
  const setFeatures = useSetAtom(requiredFeaturesAtom);
  const types = useDeferredAtomValue(serviceTypesAtom);
  const features = useDeferredAtomValue(requiredFeaturesAtom);
  const {query, loadState} = useAreaQuery('getNearbyPlaces', anchor, radiusM);

  const matchesInRange = useMemo(() => {
    const otherPlaces = (query.data ?? []).filter(({id}) => id !== anchor?.id);
    return anchor ? findNearest(otherPlaces, anchor, radiusM) : [];
  }, [query.data, anchor, radiusM]);
  const {matches, unknownCount} = useMemo(
    () => filterPlaces(matchesInRange, types, features),
    [matchesInRange, types, features],
  );

  const statusKey = getStatusMessageKey(loadState, matches.length);
  const results: AreaResults<Place> = {
    anchor,
    radiusM,
    matches,
    loadState,
    summary: statusKey
      ? t(statusKey)
      : t('nearby.summary', {
          count: matches.length,
          radius: formatDistance(radiusM, language),
        }),
    note:
      unknownCount > 0
        ? t('nearby.hiddenUnknown', {count: unknownCount})
        : undefined,
    filters: [...types, ...features],
    setRadiusM,
    clearFilters() {
      setTypes([]);
      setFeatures([]);
    },
  };
  return {results, query};
}
