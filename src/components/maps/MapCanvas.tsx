import {mdiMapOutline, mdiRefresh} from '@mdi/js';
import {useIsFocused} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {isOnlineAtom} from '@/atoms/connectivity';
import {coarsePositionAtom, positionAtom} from '@/atoms/location';
import Banner from '@/components/Banner';
import Text from '@/components/Text';
import {getTextStyle} from '@/constant/theme';
import {useCity} from '@/hooks/useCity';
import {useIsCompactHeight} from '@/hooks/useIsCompactHeight';
import {useLanguage} from '@/hooks/useLanguage';
import {useServices} from '@/hooks/useServices';
import {useTheme} from '@/hooks/useTheme';
import type {MapPadding, MapViewProps} from '@/services/map';
import {cn} from '@/utils/cn';

import PlainMap from './PlainMap';

const NO_PADDING: MapPadding = {top: 0, bottom: 0};

type ProvidedProp =
  | 'datum'
  | 'language'
  | 'colorScheme'
  | 'isAnimated'
  | 'userPosition'
  | 'onLoadError'
  | 'padding';

export interface MapCanvasProps extends Omit<MapViewProps, ProvidedProp> {
  padding?: MapPadding;
}

/** A hidden map is not redrawn for every fix. */
function useVisibleUserPosition() {
  const isFocused = useIsFocused();
  return (
    useAtomValue(isFocused ? positionAtom : coarsePositionAtom) ?? undefined
  );
}

/**
 * The street map with the user's position and the data's credit. If the street
 * map cannot load, the same overlays are drawn on a plain plot.
 */
export default function MapCanvas({
  padding = NO_PADDING,
  ...props
}: MapCanvasProps) {
  const {t} = useTranslation();
  const {MapView} = useServices();
  const city = useCity().data;
  const language = useLanguage();
  const colorScheme = useTheme().name === 'light' ? 'light' : 'dark';
  const isAnimated = !useReducedMotion();
  const userPosition = useVisibleUserPosition();
  const isOnline = useAtomValue(isOnlineAtom);
  // On a short screen, the floating buttons reach up to the failure banner.
  const isCompact = useIsCompactHeight();

  const [hasFailed, setHasFailed] = useState(false);
  const handleLoadError = useCallback(() => setHasFailed(true), []);
  useEffect(() => {
    if (isOnline) {
      setHasFailed(false);
    }
  }, [isOnline]);

  const overlayProps = {...props, padding, colorScheme, userPosition} as const;
  return (
    <View className="flex-1 overflow-hidden bg-surface-muted">
      {/* Without the city's datum, pins could lie 500 m off the street map. */}
      {city && !hasFailed ? (
        <MapView
          {...overlayProps}
          datum={city.mapDatum}
          language={language}
          isAnimated={isAnimated}
          onLoadError={handleLoadError}
        />
      ) : (
        <PlainMap {...overlayProps} />
      )}
      {hasFailed ? (
        <View
          className={cn(
            'absolute left-5',
            isCompact ? 'right-[68px]' : 'right-5',
          )}
          style={{top: padding.top + 8}}>
          <Banner
            tone="caution"
            icon={mdiMapOutline}
            message={t('common.mapUnavailable')}
            action={{
              label: t('common.retry'),
              'aria-label': t('common.reloadMap'),
              compactIcon: mdiRefresh,
              onPress: () => setHasFailed(false),
            }}
          />
        </View>
      ) : null}
      {city ? (
        <View
          className="absolute right-2 max-w-[85%] rounded-md bg-surface px-1"
          style={{bottom: padding.bottom + 4}}>
          {/* At a larger size it would cover the map. About repeats it, scalable. */}
          <Text
            color="content-muted"
            style={getTextStyle('credit')}
            allowFontScaling={false}>
            {city.attribution}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
