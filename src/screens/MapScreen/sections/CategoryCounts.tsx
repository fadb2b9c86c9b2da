import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import ChipRow from '@/components/ChipRow';
import Text from '@/components/Text';
import type {AreaResults} from '@/models/areaResults';
import type {CategoryCount} from '@/models/categoryCounts';

import CategoryCountTile from '../components/CategoryCountTile';

export interface CategoryCountsProps {
  results: AreaResults;
  categoryCounts: CategoryCount[];
}

export default function CategoryCounts({
  results,
  categoryCounts,
}: CategoryCountsProps) {
  const {t} = useTranslation();
  const isLoaded = results.loadState === 'loaded';

  return (
    // As tall as a row of tiles, so that the map does not shift when they load.
    <View className="min-h-[68px] justify-center">
      {isLoaded && results.matches.length > 0 ? null : (
        <Text className="px-5 py-1">{results.summary}</Text>
      )}
      {isLoaded && categoryCounts.some(({count}) => count > 0) ? (
        <ChipRow label={t('map.counts')}>
          {categoryCounts.map(count => (
            <CategoryCountTile key={count.category} {...count} />
          ))}
        </ChipRow>
      ) : null}
    </View>
  );
}
