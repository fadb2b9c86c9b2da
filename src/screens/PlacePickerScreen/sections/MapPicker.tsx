import {isInsideBounds, type LatLon} from '@evenway/contract';
import {mdiGestureTap, mdiMapMarkerOffOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Banner from '@/components/Banner';
import Button from '@/components/Button';
import MapCanvas from '@/components/maps/MapCanvas';
import {useCity} from '@/hooks/useCity';
import type {Waypoint} from '@/models/waypoint';
import type {MapMarker} from '@/services/map';

const INITIAL_ZOOM = 17;
const NO_MARKERS: MapMarker[] = [];

interface MapPickerProps {
  initialPoint: LatLon;
  onPick: (waypoint: Waypoint) => void;
  onCancel: () => void;
}

export default function MapPicker({
  initialPoint: {lat, lon},
  onPick,
  onCancel,
}: MapPickerProps) {
  const {t} = useTranslation();
  const city = useCity().data;
  const [point, setPoint] = useState({lat, lon});
  const [camera] = useState({centre: point, zoom: INITIAL_ZOOM});
  const isOutsideCity = city && !isInsideBounds(point, city.bounds);

  return (
    <>
      <MapCanvas
        camera={camera}
        markers={NO_MARKERS}
        draggablePin={point}
        onPress={setPoint}
        onPinDragEnd={setPoint}
      />
      <View className="gap-2 px-5 pb-1 pt-3">
        {isOutsideCity ? (
          <Banner
            tone="negative"
            icon={mdiMapMarkerOffOutline}
            message={t('search.picker.outsideCity', {city: city.name})}
          />
        ) : (
          <Banner
            tone="neutral"
            icon={mdiGestureTap}
            message={t('search.picker.mapHint')}
          />
        )}
        <Button
          label={t('search.picker.confirmPoint')}
          disabled={isOutsideCity}
          onPress={() => onPick({...point, name: t('map.pointOnMap')})}
        />
        <Button
          variant="text"
          label={t('search.picker.backToSearch')}
          onPress={onCancel}
        />
      </View>
    </>
  );
}
