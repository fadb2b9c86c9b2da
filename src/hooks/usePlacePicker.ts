import {useSetAtom} from 'jotai';
import {useCallback} from 'react';

import {type PickedPlace, placePickerRequestAtom} from '@/atoms/placePicker';
import type {StackParams} from '@/navigation/params';
import {useStackNavigation} from '@/navigation/useStackNavigation';

/** The action opens the picker, and resolves with null if the user goes back. */
export function usePlacePicker(): (
  options: StackParams['PlacePicker'],
) => Promise<PickedPlace | null> {
  const navigation = useStackNavigation();
  const setRequest = useSetAtom(placePickerRequestAtom);

  return useCallback(
    options =>
      new Promise(resolve => {
        setRequest({resolve});
        navigation.navigate('PlacePicker', options);
      }),
    [navigation, setRequest],
  );
}
