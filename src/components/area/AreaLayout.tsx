import {type ReactNode, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import QueryStatusBanner, {
  type QueryStatus,
} from '@/components/QueryStatusBanner';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useIsCompactHeight} from '@/hooks/useIsCompactHeight';
import type {AreaResults} from '@/models/areaResults';

import AreaList from './AreaList';
import AreaMap, {type AreaMapActions} from './AreaMap';
import AreaSummary from './AreaSummary';
import OutsideCityBanner from './OutsideCityBanner';
import ViewSwitch, {type ViewSwitchProps} from './ViewSwitch';

interface AreaLayoutProps extends ViewSwitchProps, AreaMapActions {
  results: AreaResults;
  query: QueryStatus;
  /** The control beside the map/list switch. */
  field: ReactNode;
  filters: ReactNode;
  /** Replaces the summary below the map. */
  mapPanel?: ReactNode;
  listActions?: ReactNode;
}

/** One header over a map or its list, so that switching views keeps the focus. */
export default function AreaLayout({
  view,
  results,
  query,
  field,
  filters,
  mapPanel,
  listActions,
  onViewChange,
  ...mapActions
}: AreaLayoutProps) {
  const insets = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(0);
  const {anchor, radiusM, matches, loadState, summary} = results;
  useAnnouncement(loadState === 'loading' ? null : summary);

  // On a short screen, pinned banners and actions would leave no room for rows.
  const isCompactList = useIsCompactHeight() && view === 'list';
  const banners = (
    <>
      <QueryStatusBanner query={query} />
      <OutsideCityBanner anchor={anchor} />
    </>
  );

  return (
    <View
      className="flex-1 bg-surface"
      style={{marginLeft: insets.left, marginRight: insets.right}}>
      <View
        pointerEvents="box-none"
        className="z-10"
        style={{paddingTop: insets.top}}
        onLayout={({nativeEvent}) =>
          setHeaderHeight(nativeEvent.layout.height)
        }>
        <View className="flex-row gap-2 px-5 pb-1.5 pt-3">
          {field}
          <ViewSwitch view={view} onViewChange={onViewChange} />
        </View>
        {filters}
        {isCompactList ? null : banners}
      </View>
      {view === 'map' && anchor ? (
        <AreaMap
          anchor={anchor}
          radiusM={radiusM}
          matches={matches}
          headerHeight={headerHeight}
          {...mapActions}>
          {mapPanel ?? (
            <ScrollView className="grow-0">
              <AreaSummary results={results} />
            </ScrollView>
          )}
        </AreaMap>
      ) : (
        <>
          <View className="h-px bg-divider" />
          <AreaList
            results={results}
            header={
              isCompactList ? (
                <View className="pt-1">
                  {banners}
                  {listActions}
                </View>
              ) : null
            }
          />
          {listActions && !isCompactList ? (
            <View className="border-t border-divider pt-1">{listActions}</View>
          ) : null}
        </>
      )}
    </View>
  );
}
