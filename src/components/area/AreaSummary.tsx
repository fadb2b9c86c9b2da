import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Button from '@/components/Button';
import Text from '@/components/Text';
import type {AreaResults} from '@/models/areaResults';

import RadiusControl from './RadiusControl';

interface AreaSummaryProps {
  results: AreaResults;
  /** False where an empty state gives the same information. */
  showsCount?: boolean;
}

/** The result count over the radius control. */
export default function AreaSummary({
  results,
  showsCount = true,
}: AreaSummaryProps) {
  const {t} = useTranslation();

  return (
    <View className="px-5 pb-3 pt-1">
      {showsCount ? (
        <View className="min-h-12 flex-row items-center">
          <Text role="heading" variant="label" className="flex-1 py-2">
            {results.summary}
          </Text>
          {results.filters.length > 0 ? (
            <Button
              variant="text"
              className="-mr-3 max-w-[45%]"
              label={t('map.clearFilters')}
              onPress={results.clearFilters}
            />
          ) : null}
        </View>
      ) : null}
      <RadiusControl radiusM={results.radiusM} onChange={results.setRadiusM} />
      {results.note ? (
        <Text variant="caption" color="content-muted" className="pt-2">
          {results.note}
        </Text>
      ) : null}
    </View>
  );
}
