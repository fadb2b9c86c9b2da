import type {Facility} from '@evenway/contract';
import {useAtom, useSetAtom} from 'jotai';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {facilityRadiusAtom} from '@/atoms/anchor';
import {filterCategoriesAtom} from '@/atoms/settings';
import {useAnchor} from '@/hooks/useAnchor';
import {useApplyReports} from '@/hooks/useApplyReports';
import {useAreaQuery} from '@/hooks/useAreaQuery';
import {useDeferredAtomValue} from '@/hooks/useDeferredAtomValue';
import {useLanguage} from '@/hooks/useLanguage';
import {useValueWhileFocused} from '@/hooks/useValueWhileFocused';
import {describeAnchor} from '@/models/anchor';
import {type AreaResults, getStatusMessageKey} from '@/models/areaResults';
import {countCategories} from '@/models/categoryCounts';
import {findNearest} from '@/models/distance';
import {passesFilter} from '@/models/filters';
import {formatDistance} from '@/utils/format';

/** Returns the facilities around the anchor, with the user's reports applied. */
export function useFacilityResults() {
  const {t} = useTranslation();
  const language = useLanguage();
  const applyReports = useApplyReports();
  const anchor = useValueWhileFocused(useAnchor());
  const [radiusM, setRadiusM] = useAtom(facilityRadiusAtom);
  const categories = useDeferredAtomValue(filterCategoriesAtom);
  const setCategories = useSetAtom(filterCategoriesAtom);
  const {query, loadState} = useAreaQuery('getFacilities', anchor, radiusM);

  const matchesInRange = useMemo(
    () =>
      anchor
        ? findNearest(applyReports(query.data ?? []), anchor, radiusM)
        : [],
    [applyReports, query.data, anchor, radiusM],
  );
  const matches = useMemo(
    () =>
      matchesInRange.filter(({item}) =>
        passesFilter(categories, item.category),
      ),
    [matchesInRange, categories],
  );
  const categoryCounts = useMemo(
    () => countCategories(matchesInRange),
    [matchesInRange],
  );

  const statusKey = getStatusMessageKey(loadState, matches.length);
  const results: AreaResults<Facility> = {
    anchor,
    radiusM,
    matches,
    loadState,
    summary: statusKey
      ? t(statusKey)
      : t('map.summary', {
          count: matches.length,
          radius: formatDistance(radiusM, language),
          anchor: anchor ? describeAnchor(anchor, language) : '',
        }),
    filters: categories,
    setRadiusM,
    clearFilters: () => setCategories([]),
  };
  return {results, categoryCounts, query};
}
