import type {Language, Place, PlaceAccess} from '@evenway/contract';

import {i18n} from '@/i18n';

export const ACCESS_FEATURES = ['entrance', 'toilet', 'parking'] as const;
export type AccessFeature = (typeof ACCESS_FEATURES)[number];

/** Returns "Accessible entrance: Yes". */
function describeAccessFeature(
  access: PlaceAccess,
  feature: AccessFeature,
  language: Language,
): string {
  const t = i18n.getFixedT(language);
  return t('detail.labelledValue', {
    label: t(`detail.accessibleFeature.${feature}`),
    value: t(`detail.accessValue.${access[feature]}`),
  });
}

export function describeAccess(
  access: PlaceAccess,
  language: Language,
): string[] {
  return ACCESS_FEATURES.map(feature =>
    describeAccessFeature(access, feature, language),
  );
}

/** Returns the type and, if it is known, the address. */
export function getPlaceFacts(place: Place, language: Language): string[] {
  const typeLabel = i18n.t(`common.placeType.${place.serviceType}`, {
    lng: language,
  });
  return [typeLabel, place.address].filter(Boolean);
}
