import {useWindowDimensions} from 'react-native';

import {useTheme} from './useTheme';

const MIN_REGULAR_WIDTH = 350;

/** True on a narrow screen, or where large text leaves as little room as on one. */
export function useIsCompactWidth(): boolean {
  const {width, fontScale} = useWindowDimensions();
  const {textScale} = useTheme();
  return width / (fontScale * textScale) < MIN_REGULAR_WIDTH;
}
