import {TRAVEL_MODES, type TravelMode} from '@evenway/contract';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import Icon from '@/components/Icon';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import {MODE_ICONS} from '@/constant/symbols';
import {useTheme} from '@/hooks/useTheme';
import {cn} from '@/utils/cn';

/** In a narrower window, for its text size, the modes take two rows. */
const MIN_SINGLE_ROW_WINDOW_WIDTH = 350;

interface ModeSectionProps {
  mode: TravelMode;
  onChange: (mode: TravelMode) => void;
}

export default function ModeSection({mode, onChange}: ModeSectionProps) {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const {textScale} = useTheme();
  const isSingleRow =
    width / (fontScale * textScale) >= MIN_SINGLE_ROW_WINDOW_WIDTH;

  return (
    <View
      role="radiogroup"
      aria-label={t('route.travelMode')}
      className={cn('flex-row px-3 py-2.5', !isSingleRow && 'flex-wrap')}>
      {TRAVEL_MODES.map(option => {
        const isSelected = option === mode;
        const color = isSelected ? 'on-brand' : 'content-muted';
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            className={cn(
              'items-center rounded-control px-1.5 py-1.5',
              isSingleRow ? 'shrink grow' : 'w-1/2',
              isSelected && 'bg-brand',
            )}
            onPress={() => onChange(option)}>
            <Icon path={MODE_ICONS[option]} color={color} />
            <Text variant="badge" color={color} className="text-center">
              {t(`common.mode.${option}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
