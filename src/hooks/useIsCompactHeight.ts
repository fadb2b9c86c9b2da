import {useWindowDimensions} from 'react-native';

import {useTheme} from './useTheme';

const MIN_REGULAR_HEIGHT = 720;

/** True on a short screen, or where large text leaves as little room as on one. */
export function useIsCompactHeight(): boolean {
  const {height, fontScale} = useWindowDimensions();
  const {textScale} = useTheme();
  return height / (fontScale * textScale) < MIN_REGULAR_HEIGHT;
}
