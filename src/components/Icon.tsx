import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import type {ColorToken} from '@/constant/theme';
import {useTheme} from '@/hooks/useTheme';

interface IconProps {
  /** SVG path data in a 24 × 24 box, from `@mdi/js`. */
  path: string;
  size?: number;
  color?: ColorToken | 'white';
}

/** Decorative: the control or row around it carries the label. */
function Icon({path, size = 24, color = 'content'}: IconProps) {
  const {palette} = useTheme();

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={path} fill={color === 'white' ? color : palette[color]} />
      </Svg>
    </View>
  );
}

export default memo(Icon);
