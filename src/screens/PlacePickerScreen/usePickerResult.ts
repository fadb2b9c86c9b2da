import {useNavigation} from '@react-navigation/native';
import {useStore} from 'jotai';
import {useCallback, useEffect, useState} from 'react';

import {type PickedPlace, placePickerRequestAtom} from '@/atoms/placePicker';
import {toWaypoint} from '@/models/waypoint';

/** The action closes the picker with a result. Any other exit resolves with null. */
export function usePickerResult(): (picked: PickedPlace) => void {
  const navigation = useNavigation();
  const store = useStore();
  // Read once, since a picker opened above this one replaces the atom's value.
  const [request] = useState(() => store.get(placePickerRequestAtom));

  useEffect(() => () => request?.resolve(null), [request]);

  return useCallback(
    picked => {
      request?.resolve(picked === 'my_location' ? picked : toWaypoint(picked));
      navigation.goBack();
    },
    [navigation, request],
  );
}
