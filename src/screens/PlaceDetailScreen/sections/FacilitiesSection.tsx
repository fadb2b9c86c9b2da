import type {Place} from '@evenway/contract';
import {mdiMapOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';

import Button from '@/components/Button';
import MatchRow from '@/components/MatchRow';
import Section from '@/components/Section';
import SkeletonList from '@/components/SkeletonList';
import Text from '@/components/Text';
import {useApplyReports} from '@/hooks/useApplyReports';
import {useAreaQuery} from '@/hooks/useAreaQuery';
import {useLanguage} from '@/hooks/useLanguage';
import {useOpenDetail} from '@/hooks/useOpenDetail';
import {useShowPlaceOnMap} from '@/hooks/useShowPlaceOnMap';
import {toSearchedPlace} from '@/models/anchor';
import {findNearestPerCategory} from '@/models/categoryCounts';
import {findNearest} from '@/models/distance';
import {formatDistance} from '@/utils/format';

const RADIUS_M = 300;

export default function FacilitiesSection({place}: {place: Place}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const applyReports = useApplyReports();
  const openDetail = useOpenDetail();
  const showPlaceOnMap = useShowPlaceOnMap();
  const {query, loadState} = useAreaQuery('getFacilities', place, RADIUS_M);
  const matches = findNearestPerCategory(
    findNearest(applyReports(query.data ?? []), place, RADIUS_M),
  );

  return (
    <Section title={t('detail.section.facilities')}>
      {loadState === 'loading' ? <SkeletonList rowCount={2} /> : null}
      {matches.map(match => (
        <MatchRow key={match.item.id} {...match} onPress={openDetail} />
      ))}
      {loadState !== 'loading' && matches.length === 0 ? (
        <Text color="content-muted" className="px-5 py-2">
          {loadState === 'loaded'
            ? t('detail.noFacilitiesClose', {
                radius: formatDistance(RADIUS_M, language),
              })
            : t('map.unavailable.title')}
        </Text>
      ) : null}
      <Button
        variant="neutral"
        className="mx-5 my-2 min-h-12"
        icon={mdiMapOutline}
        label={t('detail.showOnMap')}
        onPress={() => showPlaceOnMap(toSearchedPlace(place))}
      />
    </Section>
  );
}
