import {createContext, useContext} from 'react';

import {type Palette, PALETTES, type ThemeName} from '@/constant/theme';

interface Theme {
  name: ThemeName;
  palette: Palette;
  /** The large-text multiplier. The system's font scale applies on top of it. */
  textScale: number;
}

export const ThemeContext = createContext<Theme>({
  name: 'light',
  palette: PALETTES.light,
  textScale: 1,
});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
