import type {Facility} from '@evenway/contract';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {FACILITY_SYMBOLS} from '@/constant/symbols';
import {useLanguage} from '@/hooks/useLanguage';
import {getFacilityFacts} from '@/models/facilityText';

import FacilityBadges from './FacilityBadges';
import ListRow, {type ItemRowProps} from './ListRow';

interface FacilityRowProps extends ItemRowProps {
  facility: Facility;
  onPress: (facility: Facility) => void;
}

function FacilityRow({facility, onPress, ...props}: FacilityRowProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const facts = [...getFacilityFacts(facility, language), facility.address];

  return (
    <ListRow
      symbol={FACILITY_SYMBOLS[facility.category]}
      title={facility.name}
      facts={facts.filter(Boolean)}
      clauses={[
        t(`common.status.${facility.status}`),
        facility.source === 'user' && t('common.userReported'),
      ]}
      onPress={() => onPress(facility)}
      {...props}>
      <FacilityBadges facility={facility} />
    </ListRow>
  );
}

export default memo(FacilityRow);
