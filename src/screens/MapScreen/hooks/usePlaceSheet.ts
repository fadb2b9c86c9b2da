import {useFocusEffect} from '@react-navigation/native';
import {useAtom} from 'jotai';
import {useCallback, useRef} from 'react';
import {BackHandler, Platform, type Text, type View} from 'react-native';

import {searchCentreAtom} from '@/atoms/anchor';
import {useServices} from '@/hooks/useServices';
import type {SearchedPlace} from '@/models/anchor';

/** The system resets the screen reader's focus when a screen transition ends. */
const FOCUS_DELAY_MS = 500;

/**
 * The sheet is not modal, so that the map stays usable. It still takes the
 * focus for each new place, and returns it to the search field on closing.
 */
export function usePlaceSheet() {
  const {screenReader} = useServices();
  const [centre, setCentre] = useAtom(searchCentreAtom);
  const place = centre?.kind === 'place' ? centre : undefined;
  const titleRef = useRef<Text>(null);
  const searchFieldRef = useRef<View>(null);
  const focusedPlaceRef = useRef<SearchedPlace>(undefined);

  const closeSheet = useCallback(() => {
    setCentre(null);
    if (searchFieldRef.current) {
      screenReader.moveFocus(searchFieldRef.current);
    }
  }, [setCentre, screenReader]);

  useFocusEffect(
    useCallback(() => {
      if (!place || place === focusedPlaceRef.current) {
        return;
      }
      const timer = setTimeout(() => {
        focusedPlaceRef.current = place;
        if (titleRef.current) {
          screenReader.moveFocus(titleRef.current);
        }
      }, FOCUS_DELAY_MS);
      return () => clearTimeout(timer);
    }, [place, screenReader]),
  );

  useFocusEffect(
    useCallback(() => {
      if (!place || Platform.OS !== 'android') {
        return;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          closeSheet();
          return true;
        },
      );
      return () => subscription.remove();
    }, [place, closeSheet]),
  );

  return {titleRef, searchFieldRef, closeSheet};
}
