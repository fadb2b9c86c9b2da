import {mdiChevronRight, mdiTuneVariant} from '@mdi/js';
import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {wheelchairLimitsAtom} from '@/atoms/settings';
import Icon from '@/components/Icon';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import {useStackNavigation} from '@/navigation/useStackNavigation';
import {joinFacts} from '@/utils/format';

export default function LimitsSection() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const limits = useAtomValue(wheelchairLimitsAtom);

  return (
    <Touchable
      className="flex-row items-center gap-3 border-t border-divider py-3 pl-5 pr-4"
      onPress={() => navigation.navigate('WheelchairLimits')}>
      <View className="w-10 items-center">
        <Icon path={mdiTuneVariant} color="content-muted" />
      </View>
      <View className="flex-1">
        <Text variant="label">{t('route.limits.title')}</Text>
        <Text variant="caption" color="content-muted">
          {joinFacts([
            t('route.limits.slope', {percent: limits.maxSlopePercent}),
            t('route.limits.kerb', {centimetres: limits.maxKerbCm}),
            t('route.limits.width', {centimetres: limits.minWidthCm}),
          ])}
        </Text>
      </View>
      <Icon path={mdiChevronRight} color="content-muted" />
    </Touchable>
  );
}
