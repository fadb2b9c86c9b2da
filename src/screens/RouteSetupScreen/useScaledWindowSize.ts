import {useWindowDimensions} from 'react-native';

import {useTheme} from '@/hooks/useTheme';

/** Returns the window's size divided by the text scale: the room that text has. */
export function useScaledWindowSize() {
  const {width, height, fontScale} = useWindowDimensions();
  const scale = fontScale * useTheme().textScale;
  return {width: width / scale, height: height / scale};
}
