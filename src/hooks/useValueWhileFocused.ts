import {useIsFocused} from '@react-navigation/native';

import {useLastDefined} from './useLastDefined';

/** Freezes `value` while the screen is hidden, so that it triggers no request there. */
export function useValueWhileFocused<Value extends object>(
  value: Value | undefined,
): Value | undefined {
  return useLastDefined(useIsFocused() ? value : undefined);
}
