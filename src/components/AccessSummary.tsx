import type {PlaceAccess} from '@evenway/contract';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ACCESS_INDICATORS} from '@/constant/indicators';
import {TONES} from '@/constant/tones';
import {useIsCompactWidth} from '@/hooks/useIsCompactWidth';
import {ACCESS_FEATURES} from '@/models/placeText';

import Icon from './Icon';
import Text from './Text';

/** A place's entrance, toilet and parking, in three columns or, if narrow, three rows. */
function AccessSummary(access: PlaceAccess) {
  const {t} = useTranslation();
  const isStacked = useIsCompactWidth();

  return (
    <View className={isStacked ? undefined : 'flex-row flex-wrap gap-y-1'}>
      {ACCESS_FEATURES.map(feature => {
        const value = access[feature];
        const {tone, icon} = ACCESS_INDICATORS[value];
        return (
          <View
            key={feature}
            className={
              isStacked
                ? 'flex-row flex-wrap justify-between gap-x-2'
                : 'min-w-[33%] pr-2'
            }>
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
