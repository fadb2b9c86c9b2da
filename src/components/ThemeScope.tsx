import {useAtomValue} from 'jotai';
import {vars} from 'nativewind';
import {type PropsWithChildren, useMemo} from 'react';
import {View} from 'react-native';
import {ThemeProvider as PaperThemeProvider} from 'react-native-paper';

import {textScaleAtom} from '@/atoms/settings';
import {createPaperTheme} from '@/constant/paperTheme';
import {PALETTES, type ThemeName} from '@/constant/theme';
import {ThemeContext} from '@/hooks/useTheme';

/** Applies one palette to Tailwind classes, Paper and `useTheme` below it. */
export default function ThemeScope({
  name,
  children,
}: PropsWithChildren<{name: ThemeName}>) {
  const textScale = useAtomValue(textScaleAtom);
  const theme = useMemo(
    () => ({name, palette: PALETTES[name], textScale}),
    [name, textScale],
  );
  const paperTheme = useMemo(
    () => createPaperTheme(name, textScale),
    [name, textScale],
  );
  const cssVariables = useMemo(() => vars(PALETTES[name]), [name]);

  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>
        <View className="flex-1" style={cssVariables}>
          {children}
        </View>
      </PaperThemeProvider>
    </ThemeContext>
  );
}
