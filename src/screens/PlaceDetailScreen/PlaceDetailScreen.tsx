import {useTranslation} from 'react-i18next';

import DetailFrame from '@/components/detail/DetailFrame';
import DetailHeading from '@/components/detail/DetailHeading';
import LocationSection from '@/components/detail/LocationSection';
import SourceSection from '@/components/detail/SourceSection';
import QueryStatusBanner from '@/components/QueryStatusBanner';
import {PLACE_SYMBOLS} from '@/constant/symbols';
import {useBackendQuery} from '@/hooks/useBackendQuery';
import type {StackScreenProps} from '@/navigation/params';

import AccessSection from './sections/AccessSection';
import FacilitiesSection from './sections/FacilitiesSection';

export default function PlaceDetailScreen({
  route: {params},
}: StackScreenProps<'PlaceDetail'>) {
  const {t} = useTranslation();
  const query = useBackendQuery('getPlace', {id: params.place.id});
  const place = query.data ?? params.place;

  return (
    <DetailFrame title={t('detail.placeTitle')} item={place}>
      <QueryStatusBanner query={query} />
      <DetailHeading
        item={place}
        symbol={PLACE_SYMBOLS[place.serviceType]}
        kindLabel={t(`common.placeType.${place.serviceType}`)}
      />
      <AccessSection access={place.access} />
      <SourceSection item={place} />
      <FacilitiesSection place={place} />
      <LocationSection item={place} />
    </DetailFrame>
  );
}
