import {mdiRadioboxBlank, mdiRadioboxMarked} from '@mdi/js';
import isEqual from 'fast-deep-equal';
import {useAtom} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {wheelchairLimitsAtom} from '@/atoms/settings';
import Icon from '@/components/Icon';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import {cn} from '@/utils/cn';

import {PRESETS} from '../limits';

export default function PresetSection() {
  const {t} = useTranslation();
  const [currentLimits, setLimits] = useAtom(wheelchairLimitsAtom);

  return (
    <View className="gap-4 px-5 pb-5 pt-1">
      <Text color="content-muted">{t('me.limits.introduction')}</Text>
      <View
        role="radiogroup"
        aria-label={t('me.limits.presets')}
        className="gap-2">
        {PRESETS.map(({name, limits}) => {
          const isSelected = isEqual(limits, currentLimits);
          return (
            <Touchable
              key={name}
              role="radio"
              aria-checked={isSelected}
              className={cn(
                'flex-row items-center gap-3 rounded-card border border-divider px-4 py-3',
                isSelected && 'border-brand bg-brand-tint',
              )}
              onPress={() => setLimits(limits)}>
              <Icon
                path={isSelected ? mdiRadioboxMarked : mdiRadioboxBlank}
                color={isSelected ? 'brand' : 'outline'}
              />
              <View className="flex-1 gap-0.5">
                <Text variant="label">{t(`me.limits.preset.${name}`)}</Text>
                <Text variant="caption" color="content-muted">
                  {t('me.limits.summary', limits)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
