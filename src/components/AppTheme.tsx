import type {PropsWithChildren} from 'react';
import {StatusBar, useColorScheme} from 'react-native';

import ThemeScope from './ThemeScope';

/** Follows the system's light or dark scheme. */
export default function AppTheme({children}: PropsWithChildren) {
  const isDark = useColorScheme() === 'dark';

  return (
    <ThemeScope name={isDark ? 'dark' : 'light'}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeScope>
  );
}
