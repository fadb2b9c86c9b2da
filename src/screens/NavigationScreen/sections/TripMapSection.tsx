import {mdiCrosshairsGps, mdiMapMarkerPath} from '@mdi/js';
import {useAtomValue, useStore} from 'jotai';
import {type PropsWithChildren, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import IconButton from '@/components/IconButton';
import MapCanvas, {type MapCanvasProps} from '@/components/maps/MapCanvas';
import {
  getDestinationMarker,
  getOverviewCamera,
  getRouteMarkers,
} from '@/models/routeOverlays';
import type {MapCamera} from '@/services/map';

import {destinationAtom, routeAtom} from '../atoms';
import type {BackdropProps} from '../components/TripLayout';
import {followCameraAtom} from '../followCameraAtom';

/** Clears the map's credit. */
const BUTTON_BOTTOM_OFFSET = 28;

interface FollowingMapProps extends Pick<
  MapCanvasProps,
  'padding' | 'onViewportChange'
> {
  fixedCamera: MapCamera | null;
}

function FollowingMap({fixedCamera, ...props}: FollowingMapProps) {
  const route = useAtomValue(routeAtom);
  const destination = useAtomValue(destinationAtom);
  const followCamera = useAtomValue(followCameraAtom);
  const overlays = useMemo(
    () => ({
      markers: [getDestinationMarker(destination), ...getRouteMarkers(route)],
      routeLines: [{id: route.id, geometry: route.geometry, isSelected: true}],
    }),
    [route, destination],
  );

  return (
    <MapCanvas camera={fixedCamera ?? followCamera} {...overlays} {...props} />
  );
}

/** Follows the user until they move the map. `children` are more floating buttons. */
export default function TripMapSection({
  padding,
  showsControls,
  children,
}: PropsWithChildren<BackdropProps>) {
  const {t} = useTranslation();
  const store = useStore();
  const [fixedCamera, setFixedCamera] = useState<MapCamera | null>(null);

  function stopFollowing() {
    setFixedCamera(current => current ?? store.get(followCameraAtom));
  }

  function toggleFollowing() {
    setFixedCamera(
      fixedCamera
        ? null
        : getOverviewCamera([store.get(routeAtom)], store.get(destinationAtom)),
    );
  }

  return (
    <View className="flex-1">
      <View
        className="flex-1"
        // The map reports a drag only at its end, when a fix may have undone it.
        onMoveShouldSetResponderCapture={() => {
          stopFollowing();
          return false;
        }}>
        <FollowingMap
          fixedCamera={fixedCamera}
          padding={padding}
          onViewportChange={({isUserGesture}) =>
            isUserGesture && stopFollowing()
          }
        />
      </View>
      {showsControls ? (
        <View
          className="absolute right-3 flex-row gap-2"
          style={{bottom: padding.bottom + BUTTON_BOTTOM_OFFSET}}>
          {children}
          <IconButton
            isFloating
            label={
              fixedCamera ? t('guidance.recentre') : t('guidance.overview')
            }
            icon={fixedCamera ? mdiCrosshairsGps : mdiMapMarkerPath}
            color={fixedCamera ? 'brand' : 'content'}
            onPress={toggleFollowing}
          />
        </View>
      ) : null}
    </View>
  );
}
