import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import SegmentedControl from '@/components/SegmentedControl';
import {useLanguage} from '@/hooks/useLanguage';
import {RADIUS_OPTIONS_M} from '@/models/distance';
import {formatDistance} from '@/utils/format';

interface RadiusControlProps {
  radiusM: number;
  onChange: (radiusM: number) => void;
}

function RadiusControl({radiusM, onChange}: RadiusControlProps) {
  const {t} = useTranslation();
  const language = useLanguage();

  return (
    <SegmentedControl
      label={t('map.radius')}
      options={RADIUS_OPTIONS_M.map(value => ({
        value,
        label: formatDistance(value, language),
      }))}
      value={radiusM}
      onChange={onChange}
    />
  );
}

export default memo(RadiusControl);
