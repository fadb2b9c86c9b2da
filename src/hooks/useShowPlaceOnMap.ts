import {useSetAtom} from 'jotai';
import {useCallback} from 'react';

import {selectPlaceAtom} from '@/atoms/anchor';
import type {SearchedPlace} from '@/models/anchor';
import {useStackNavigation} from '@/navigation/useStackNavigation';

/** The action returns to the Map tab, centred on `place` and with its sheet open. */
export function useShowPlaceOnMap(): (place: SearchedPlace) => void {
  const navigation = useStackNavigation();
  const selectPlace = useSetAtom(selectPlaceAtom);

  return useCallback(
    place => {
      selectPlace(place);
      navigation.popTo('Tabs', {screen: 'Map'});
    },
    [navigation, selectPlace],
  );
}
