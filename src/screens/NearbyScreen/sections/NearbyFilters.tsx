import {SERVICE_TYPES} from '@evenway/contract';
import {mdiWheelchairAccessibility} from '@mdi/js';
import {useAtom} from 'jotai';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import Chip from '@/components/Chip';
import ChipRow from '@/components/ChipRow';
import {PLACE_SYMBOLS} from '@/constant/symbols';
import {useIsCompactHeight} from '@/hooks/useIsCompactHeight';
import {toggleValue} from '@/models/filters';
import {ACCESS_FEATURES} from '@/models/placeText';

import {requiredFeaturesAtom, serviceTypesAtom} from '../atoms';

interface FiltersProps {
  isFloating: boolean;
}

function TypeChips({isFloating}: FiltersProps) {
  const {t} = useTranslation();
  const [types, setTypes] = useAtom(serviceTypesAtom);

  return SERVICE_TYPES.map(type => (
    <Chip
      key={type}
      role="checkbox"
      label={t(`common.placeType.${type}`)}
      icon={PLACE_SYMBOLS[type]}
      isSelected={types.includes(type)}
      isFloating={isFloating}
      onPress={() => setTypes(toggleValue(types, type))}
    />
  ));
}

function FeatureChips({isFloating}: FiltersProps) {
  const {t} = useTranslation();
  const [features, setFeatures] = useAtom(requiredFeaturesAtom);

  return ACCESS_FEATURES.map(feature => (
    <Chip
      key={feature}
      role="checkbox"
      label={t(`detail.accessibleFeature.${feature}`)}
      icon={mdiWheelchairAccessibility}
      isSelected={features.includes(feature)}
      isFloating={isFloating}
      onPress={() => setFeatures(toggleValue(features, feature))}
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
