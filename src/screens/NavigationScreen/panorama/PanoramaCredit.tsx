import type {Panorama} from '@evenway/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Text from '@/components/Text';
import {useLanguage} from '@/hooks/useLanguage';
import {formatDate, joinFacts} from '@/utils/format';

export default function PanoramaCredit({
  panorama: {date, credit},
}: {
  panorama: Panorama;
}) {
  const {t} = useTranslation();
  const language = useLanguage();

  return (
    <View className="mx-5 self-center rounded-t-md bg-surface px-2 pt-0.5">
      <Text variant="credit" color="content-muted" numberOfLines={2}>
        {joinFacts([
          date
            ? formatDate(date, language)
            : t('guidance.panorama.unknownDate'),
          credit,
        ])}
      </Text>
    </View>
  );
}
