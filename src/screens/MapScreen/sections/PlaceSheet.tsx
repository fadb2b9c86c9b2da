import {ScrollView, View} from 'react-native';

import RadiusControl from '@/components/area/RadiusControl';
import {useIsCompactHeight} from '@/hooks/useIsCompactHeight';
import type {SearchedPlace} from '@/models/anchor';

import CategoryCounts, {type CategoryCountsProps} from './CategoryCounts';
import PlaceAccessRow from './PlaceAccessRow';
import PlaceActions from './PlaceActions';
import PlaceSheetHeader, {type PlaceSheetHeaderProps} from './PlaceSheetHeader';

interface PlaceSheetProps
  extends
    CategoryCountsProps,
    Pick<PlaceSheetHeaderProps, 'titleRef' | 'onClose'> {
  place: SearchedPlace;
}

export default function PlaceSheet({
  place,
  results,
  categoryCounts,
  titleRef,
  onClose,
}: PlaceSheetProps) {
  const details = place.snapshot;
  // On a short screen, pinned actions would leave no room for the content.
  const isCompact = useIsCompactHeight();
  const actions = <PlaceActions place={place} />;
  const accessRow = details ? <PlaceAccessRow place={details} /> : null;

  return (
    <View
      role="region"
      aria-label={place.name}
      className="shrink overflow-hidden rounded-t-sheet"
      onAccessibilityEscape={onClose}>
      <ScrollView key={place.id} className="grow-0" persistentScrollbar>
        <PlaceSheetHeader
          name={place.name}
          details={details}
          titleRef={titleRef}
          onClose={onClose}
        />
        {isCompact ? actions : accessRow}
        <CategoryCounts results={results} categoryCounts={categoryCounts} />
        <View className="px-5 py-1">
          <RadiusControl
            radiusM={results.radiusM}
            onChange={results.setRadiusM}
          />
        </View>
        {isCompact ? accessRow : null}
      </ScrollView>
      {isCompact ? null : actions}
    </View>
  );
}
