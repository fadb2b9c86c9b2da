import {useCallback} from 'react';

import type {CatalogueItem} from '@/models/distance';
import {useStackNavigation} from '@/navigation/useStackNavigation';

export function useOpenDetail(): (item: CatalogueItem) => void {
  const navigation = useStackNavigation();

  return useCallback(
    item =>
      'category' in item
        ? navigation.navigate('FacilityDetail', {facility: item})
        : navigation.navigate('PlaceDetail', {place: item}),
    [navigation],
  );
}
