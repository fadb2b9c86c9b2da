import type {LatLon} from '@evenway/contract';
import {mdiRefresh} from '@mdi/js';
import {type PropsWithChildren, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Button from '@/components/Button';
import {FLOATING_SHADOW} from '@/constant/theme';
import {useLocateUser} from '@/hooks/useLocateUser';
import {type Anchor, getChosenPosition} from '@/models/anchor';
import type {Match} from '@/models/distance';
import {useStackNavigation} from '@/navigation/useStackNavigation';
import type {MapMarker} from '@/services/map';

import ClusteredMap from './ClusteredMap';
import MapButtons from './MapButtons';
import {useAreaCamera} from './useAreaCamera';

export interface AreaMapActions {
  onSearchArea: (centre: LatLon) => void;
  onFollowUser: () => void;
}

interface AreaMapProps extends AreaMapActions, PropsWithChildren {
  anchor: Anchor;
  radiusM: number;
  matches: readonly Match[];
  /** The height, in px, of the controls that float over the top of the map. */
  headerHeight: number;
}

function getCentreMarker({
  kind,
  lat,
  lon,
  name,
}: Anchor): MapMarker | undefined {
  return kind === 'place'
    ? {id: 'anchor', lat, lon, image: 'searched_place', title: name}
    : undefined;
}

/**
 * Fills its parent with a map of `matches` inside the radius ring. `children`
 * form a bottom panel, which shrinks to keep a part of the map visible.
 */
export default function AreaMap({
  anchor,
  radiusM,
  matches,
  headerHeight,
  onSearchArea,
  onFollowUser,
  children,
}: AreaMapProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const locateUser = useLocateUser();
  const view = useAreaCamera(anchor, radiusM);
  const {pannedCentre} = view;
  const [panelHeight, setPanelHeight] = useState(0);
  const ring = useMemo(() => ({centre: anchor, radiusM}), [anchor, radiusM]);
  const centreMarker = useMemo(() => getCentreMarker(anchor), [anchor]);
  const padding = useMemo(
    () => ({top: headerHeight, bottom: panelHeight}),
    [headerHeight, panelHeight],
  );

  function openReportForm() {
    const position = pannedCentre ?? getChosenPosition(anchor);
    navigation.navigate('Report', {kind: 'new', position});
  }

  async function handleLocatePress() {
    if (await locateUser()) {
      onFollowUser();
      view.fitArea();
    }
  }

  return (
    <>
      <View className="absolute inset-0">
        <ClusteredMap
          camera={view.camera}
          viewport={view.viewport}
          padding={padding}
          ring={ring}
          matches={matches}
          centreMarker={centreMarker}
          onViewportChange={view.handleViewportChange}
          onZoomRequest={view.zoomToBounds}
        />
      </View>
      <View pointerEvents="box-none" className="min-h-[136px] grow">
        {pannedCentre ? (
          <Button
            variant="text"
            className="self-center rounded-full bg-surface px-5"
            style={FLOATING_SHADOW}
            icon={mdiRefresh}
            label={t('map.searchThisArea')}
            onPress={() => onSearchArea(pannedCentre)}
          />
        ) : null}
        <MapButtons
          isFollowingUser={anchor.kind === 'user'}
          onReport={openReportForm}
          onFitRange={view.isFitted ? undefined : view.fitArea}
          onLocate={handleLocatePress}
        />
      </View>
      <View
        className="max-h-[55%] shrink rounded-t-sheet bg-surface"
        style={FLOATING_SHADOW}
        onLayout={({nativeEvent}) => setPanelHeight(nativeEvent.layout.height)}>
        {children}
      </View>
    </>
  );
}
