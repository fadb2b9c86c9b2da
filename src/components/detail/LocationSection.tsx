import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import MapCanvas from '@/components/maps/MapCanvas';
import Section from '@/components/Section';
import type {CatalogueItem} from '@/models/distance';
import {getSelectedMarker} from '@/models/pinGroups';

import {TextDetailRow} from './DetailRow';

const ZOOM = 17;

export default function LocationSection({item}: {item: CatalogueItem}) {
  const {t} = useTranslation();
  const {lat, lon} = item;
  const camera = useMemo(() => ({centre: {lat, lon}, zoom: ZOOM}), [lat, lon]);
  const markers = useMemo(() => [getSelectedMarker(item)], [item]);

  return (
    <Section title={t('detail.section.location')}>
      <TextDetailRow label={t('detail.address')} value={item.address} />
      <View className="mx-5 my-2 h-48 overflow-hidden rounded-card">
        <MapCanvas camera={camera} markers={markers} />
      </View>
    </Section>
  );
}
