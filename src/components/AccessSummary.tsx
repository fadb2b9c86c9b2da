import type {PlaceAccess} from '@evenway/contract';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ACCESS_INDICATORS} from '@/constant/indicators';
import {TONES} from '@/constant/tones';
import {ACCESS_FEATURES} from '@/models/placeText';

import Icon from './Icon';
import Text from './Text';

/** A place's entrance, toilet and parking, side by side. */
function AccessSummary(access: PlaceAccess) {
  const {t} = useTranslation();

  return (
    <View className="flex-row flex-wrap gap-y-1">
      {ACCESS_FEATURES.map(feature => {
        const value = access[feature];
        const {tone, icon} = ACCESS_INDICATORS[value];
        return (
          <View key={feature} className="min-w-[33%] pr-2">
            <Text variant="caption">{t(`detail.feature.${feature}`)}</Text>
            <View className="flex-row items-center gap-1">
              <Icon path={icon} size={16} color={TONES[tone].color} />
              <Text
                variant={value === 'unknown' ? 'caption' : 'badge'}
                color={TONES[tone].color}>
                {t(`detail.accessValue.${value}`)}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

export default memo(AccessSummary);
