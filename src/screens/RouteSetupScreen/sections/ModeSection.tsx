import {TRAVEL_MODES, type TravelMode} from '@evenway/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Icon from '@/components/Icon';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import {MODE_ICONS} from '@/constant/symbols';
import {useIsCompactWidth} from '@/hooks/useIsCompactWidth';
import {cn} from '@/utils/cn';

interface ModeSectionProps {
  mode: TravelMode;
  onChange: (mode: TravelMode) => void;
}

export default function ModeSection({mode, onChange}: ModeSectionProps) {
  const {t} = useTranslation();
  const isSingleRow = !useIsCompactWidth();

  return (
    <View
      role="radiogroup"
      aria-label={t('route.travelMode')}
      className={cn(
        'flex-row px-3 py-2.5',
        !isSingleRow && 'flex-wrap gap-1.5 pb-0',
      )}>
      {TRAVEL_MODES.map(option => {
        const isSelected = option === mode;
        const color = isSelected ? 'on-brand' : 'content-muted';
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            className={cn(
              'items-center rounded-control px-1.5',
              isSingleRow
                ? 'shrink grow py-1.5'
                : 'grow basis-2/5 flex-row justify-start gap-1.5 bg-surface-muted pl-2',
              isSelected && 'bg-brand',
            )}
            onPress={() => onChange(option)}>
            <Icon path={MODE_ICONS[option]} color={color} />
            <Text
              variant="badge"
              color={color}
              className={isSingleRow ? 'text-center' : 'shrink'}>
              {t(`common.mode.${option}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
