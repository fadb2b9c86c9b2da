import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import RadiusControl from '@/components/area/RadiusControl';
import ChipRow from '@/components/ChipRow';
import Text from '@/components/Text';
import type {AreaResults} from '@/models/areaResults';
import type {CategoryCount} from '@/models/categoryCounts';

import CategoryCountTile from '../components/CategoryCountTile';
import PlaceActions from './PlaceActions';
import PlaceSheetHeader, {type PlaceSheetHeaderProps} from './PlaceSheetHeader';

interface PlaceSheetProps extends PlaceSheetHeaderProps {
  results: AreaResults;
  categoryCounts: CategoryCount[];
}

export default function PlaceSheet({
  results,
  categoryCounts,
  ...headerProps
}: PlaceSheetProps) {
  const {t} = useTranslation();
  const {place, onClose} = headerProps;
  const isLoaded = results.loadState === 'loaded';

  return (
    <View
      role="region"
      aria-label={place.name}
      className="shrink overflow-hidden rounded-t-sheet"
      onAccessibilityEscape={onClose}>
      <ScrollView key={place.id} className="grow-0">
        <PlaceSheetHeader {...headerProps} />
        <View className="px-5 py-1">
          <RadiusControl
            radiusM={results.radiusM}
            onChange={results.setRadiusM}
          />
        </View>
        {isLoaded && results.matches.length > 0 ? null : (
          <View className="min-h-[68px] justify-center px-5 py-1">
            <Text color="content-muted">{results.summary}</Text>
          </View>
        )}
        {isLoaded && categoryCounts.some(({count}) => count > 0) ? (
          <ChipRow label={t('map.counts')}>
            {categoryCounts.map(count => (
              <CategoryCountTile key={count.category} {...count} />
            ))}
          </ChipRow>
        ) : null}
      </ScrollView>
      <PlaceActions place={place} />
    </View>
  );
}
