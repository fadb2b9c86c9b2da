import {useAtomValue} from 'jotai';
import {
  type ComponentType,
  type PropsWithChildren,
  type ReactNode,
  useMemo,
  useState,
} from 'react';
import {ScrollView, StatusBar, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import ThemeScope from '@/components/ThemeScope';
import {FLOATING_SHADOW} from '@/constant/theme';
import {useTheme} from '@/hooks/useTheme';
import type {MapPadding} from '@/services/map';
import {cn} from '@/utils/cn';

import {isHighContrastAtom} from '../atoms';

/** A shorter gap between the header and the footer has no room for buttons. */
const MIN_CONTROLS_GAP = 110;
/** The part of the height above the footer that the header must yield to banners. */
const BANNERS_FRACTION = 0.4;

export interface BackdropProps {
  padding: MapPadding;
  showsControls: boolean;
}

interface TripLayoutProps extends PropsWithChildren {
  header: ReactNode;
  banners: ReactNode;
  /** The map or the panorama, which fills the screen. */
  Backdrop: ComponentType<BackdropProps>;
}

/** `children` form the footer. It and the header scroll if large text overflows them. */
export default function TripLayout({
  header,
  banners,
  Backdrop,
  children,
}: TripLayoutProps) {
  const appThemeName = useTheme().name;
  const isHighContrast = useAtomValue(isHighContrastAtom);
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const [top, setTop] = useState(0);
  const [bottom, setBottom] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const availableHeight = height - insets.top - bottom;
  const maxBannersHeight = Math.max(
    availableHeight * BANNERS_FRACTION,
    availableHeight - headerHeight,
  );
  const padding = useMemo(() => ({top, bottom}), [top, bottom]);
  const hasRoom = height - top - bottom >= MIN_CONTROLS_GAP;
  const themeName = isHighContrast ? 'highContrast' : appThemeName;

  return (
    <ThemeScope name={themeName}>
      {/* The dark theme's brand colour, behind the status bar, is light. */}
      <StatusBar
        barStyle={themeName === 'dark' ? 'dark-content' : 'light-content'}
      />
      <View className="flex-1 justify-between bg-surface">
        <View
          className="z-10 shrink"
          onLayout={event => setTop(event.nativeEvent.layout.height)}>
          <View
            className={isHighContrast ? 'bg-surface' : 'bg-brand'}
            style={{height: insets.top}}
          />
          <ScrollView
            className="grow-0"
            alwaysBounceVertical={false}
            persistentScrollbar
            onContentSizeChange={(_width, contentHeight) =>
              setHeaderHeight(contentHeight)
            }>
            {header}
          </ScrollView>
          {/* Scrolls separately, so that a long instruction cannot push a hazard out of view. */}
          <ScrollView
            className="shrink-0 grow-0"
            style={{maxHeight: maxBannersHeight}}
            alwaysBounceVertical={false}
            persistentScrollbar>
            {banners}
          </ScrollView>
        </View>
        <View
          className={cn(
            'z-10 max-h-[60%] bg-surface',
            isHighContrast ? 'border-t-2 border-divider' : 'rounded-t-sheet',
          )}
          style={[FLOATING_SHADOW, {paddingBottom: insets.bottom}]}
          onLayout={event => setBottom(event.nativeEvent.layout.height)}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerClassName={cn(
              'gap-2 py-3',
              isHighContrast ? 'px-3' : 'px-5',
            )}>
            {children}
          </ScrollView>
        </View>
        <View className="absolute inset-0">
          {hasRoom || !isHighContrast ? (
            <Backdrop padding={padding} showsControls={hasRoom} />
          ) : null}
        </View>
      </View>
    </ThemeScope>
  );
}
