import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';

import {useServices} from './useServices';

/** Announces each new `text` to the screen reader while this screen is focused. */
export function useAnnouncement(text: string | null | undefined): void {
  const {screenReader} = useServices();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (text && isFocused) {
      screenReader.announce(text);
    }
  }, [text, isFocused, screenReader]);
}
