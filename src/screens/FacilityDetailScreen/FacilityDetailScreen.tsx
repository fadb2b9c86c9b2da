import {useTranslation} from 'react-i18next';

import DetailFrame from '@/components/detail/DetailFrame';
import DetailHeading from '@/components/detail/DetailHeading';
import LocationSection from '@/components/detail/LocationSection';
import SourceSection from '@/components/detail/SourceSection';
import FacilityBadges from '@/components/FacilityBadges';
import PhotoStrip from '@/components/PhotoStrip';
import QueryStatusBanner from '@/components/QueryStatusBanner';
import OwnReportSection from '@/components/reports/OwnReportSection';
import {FACILITY_SYMBOLS} from '@/constant/symbols';
import {useBackendQuery} from '@/hooks/useBackendQuery';
import {
  useCatalogueFacility,
  useReportedFacility,
} from '@/hooks/useFacilityReport';
import type {StackScreenProps} from '@/navigation/params';

import AttributesSection from './sections/AttributesSection';
import ReportProblemButton from './sections/ReportProblemButton';

export default function FacilityDetailScreen({
  route: {params},
}: StackScreenProps<'FacilityDetail'>) {
  const {t} = useTranslation();
  const catalogueFacility = useCatalogueFacility(params.facility);
  const query = useBackendQuery(
    'getFacility',
    catalogueFacility ? {id: catalogueFacility.id} : undefined,
  );
  const facility = useReportedFacility(
    query.data ?? catalogueFacility ?? params.facility,
  );

  return (
    <DetailFrame title={t('detail.facilityTitle')} item={facility}>
      <QueryStatusBanner query={query} />
      <PhotoStrip uris={facility.photos} />
      <DetailHeading
        item={facility}
        symbol={FACILITY_SYMBOLS[facility.category]}
        kindLabel={t(`common.category.${facility.category}`)}>
        <FacilityBadges facility={facility} />
      </DetailHeading>
      <AttributesSection facility={facility} />
      <OwnReportSection facilityId={facility.id} />
      <SourceSection item={facility}>
        <ReportProblemButton facility={facility} />
      </SourceSection>
      <LocationSection item={facility} />
    </DetailFrame>
  );
}
