import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Button from '@/components/Button';
import {useLanguage} from '@/hooks/useLanguage';
import {getChosenPosition} from '@/models/anchor';
import type {AreaResults} from '@/models/areaResults';
import {getNextRadiusM} from '@/models/distance';
import {useStackNavigation} from '@/navigation/useStackNavigation';
import {formatDistance} from '@/utils/format';

export default function EmptyAreaActions({results}: {results: AreaResults}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const nextRadiusM = getNextRadiusM(results.radiusM);
  const position = results.anchor && getChosenPosition(results.anchor);

  return (
    <View className="flex-row flex-wrap gap-2">
      {nextRadiusM ? (
        <Button
          variant="secondary"
          className="min-h-12 grow"
          label={t('map.widenRange', {
            radius: formatDistance(nextRadiusM, language),
          })}
          onPress={() => results.setRadiusM(nextRadiusM)}
        />
      ) : null}
      {results.filters.length > 0 ? (
        <Button
          variant="secondary"
          className="min-h-12 grow"
          label={t('map.clearFilters')}
          onPress={results.clearFilters}
        />
      ) : null}
      <Button
        variant="neutral"
        className="min-h-12 grow"
        label={t('map.reportOne')}
        onPress={() => navigation.navigate('Report', {kind: 'new', position})}
      />
    </View>
  );
}
