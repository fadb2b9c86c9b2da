import {type Bounds, getBoundsOfPoints, getDistanceM} from '@evenway/contract';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import MapCanvas, {type MapCanvasProps} from '@/components/maps/MapCanvas';
import MatchRow from '@/components/MatchRow';
import {useOpenDetail} from '@/hooks/useOpenDetail';
import Sheet from '@/modals/Sheet';
import type {CatalogueItem, Match} from '@/models/distance';
import {getGroupMarkers, type PinGroup} from '@/models/pinGroups';
import type {MapMarker, MapViewport} from '@/services/map';

import {usePinGroups} from './usePinGroups';

/** Zooming in cannot separate a cluster from this zoom on, or within this distance. */
const MAX_EXPANSION_ZOOM = 18;
const MIN_EXPANSION_DISTANCE_M = 8;

interface ClusteredMapProps extends Omit<
  MapCanvasProps,
  'markers' | 'onMarkerPress'
> {
  matches: readonly Match[];
  viewport: MapViewport | undefined;
  centreMarker: MapMarker | undefined;
  onZoomRequest: (bounds: Bounds) => void;
}

function canExpand(group: PinGroup, zoom: number): boolean {
  return (
    zoom < MAX_EXPANSION_ZOOM &&
    group.some(item => getDistanceM(group[0], item) > MIN_EXPANSION_DISTANCE_M)
  );
}

/** A pin opens its details. A cluster zooms in, or lists items that share a spot. */
export default function ClusteredMap({
  matches,
  viewport,
  centreMarker,
  onZoomRequest,
  ...mapProps
}: ClusteredMapProps) {
  const {t} = useTranslation();
  const openDetail = useOpenDetail();
  const groups = usePinGroups(matches, viewport);
  const [listedItems, setListedItems] = useState<CatalogueItem[]>([]);

  const markers = useMemo(() => {
    const groupMarkers = groups.flatMap(getGroupMarkers);
    return centreMarker ? [centreMarker, ...groupMarkers] : groupMarkers;
  }, [groups, centreMarker]);

  function handleMarkerPress(markerId: string) {
    const group = groups.find(candidate =>
      getGroupMarkers(candidate).some(({id}) => id === markerId),
    );
    if (!group) {
      return;
    }
    if (group.length === 1) {
      openDetail(group[0]);
    } else if (canExpand(group, viewport?.zoom ?? 0)) {
      onZoomRequest(getBoundsOfPoints(group));
    } else {
      setListedItems(group);
    }
  }

  function handleRowPress(item: CatalogueItem) {
    setListedItems([]);
    openDetail(item);
  }

  return (
    <>
      <MapCanvas
        {...mapProps}
        markers={markers}
        onMarkerPress={handleMarkerPress}
      />
      <Sheet
        isVisible={listedItems.length > 0}
        title={t('map.cluster', {total: listedItems.length})}
        onClose={() => setListedItems([])}>
        {listedItems.map(item => (
          <MatchRow key={item.id} item={item} onPress={handleRowPress} />
        ))}
      </Sheet>
    </>
  );
}
