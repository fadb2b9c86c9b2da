import {SERVICE_TYPES} from '@evenway/contract';
import {mdiWheelchairAccessibility} from '@mdi/js';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import ChipRow from '@/components/ChipRow';
import FilterChip from '@/components/FilterChip';
import {PLACE_SYMBOLS} from '@/constant/symbols';
import {useIsCompactHeight} from '@/hooks/useIsCompactHeight';
import {ACCESS_FEATURES} from '@/models/placeText';

import {requiredFeaturesAtom, serviceTypesAtom} from '../atoms';

interface FiltersProps {
  isFloating: boolean;
}

function TypeChips({isFloating}: FiltersProps) {
  const {t} = useTranslation();

  return SERVICE_TYPES.map(type => (
    <FilterChip
      key={type}
      selectionAtom={serviceTypesAtom}
      value={type}
      label={t(`common.placeType.${type}`)}
      icon={PLACE_SYMBOLS[type]}
      isFloating={isFloating}
    />
  ));
}

function FeatureChips({isFloating}: FiltersProps) {
  const {t} = useTranslation();

  return ACCESS_FEATURES.map(feature => (
    <FilterChip
      key={feature}
      selectionAtom={requiredFeaturesAtom}
      value={feature}
      label={t(`detail.accessibleFeature.${feature}`)}
      icon={mdiWheelchairAccessibility}
      isFloating={isFloating}
    />
  ));
}

function NearbyFilters(props: FiltersProps) {
  const {t} = useTranslation();

  return useIsCompactHeight() ? (
    <ChipRow label={t('nearby.filters')}>
      <TypeChips {...props} />
      <FeatureChips {...props} />
    </ChipRow>
  ) : (
    <>
      <ChipRow label={t('nearby.types')}>
        <TypeChips {...props} />
      </ChipRow>
      <ChipRow label={t('nearby.requirements')}>
        <FeatureChips {...props} />
      </ChipRow>
    </>
  );
}

export default memo(NearbyFilters);
