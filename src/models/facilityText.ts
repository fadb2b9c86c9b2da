import type {Facility, FacilityAttributes, Language} from '@evenway/contract';

import {i18n} from '@/i18n';
import detailMessages from '@/i18n/messages/detail';

import type {AttributeName} from './report';

export const ATTRIBUTE_NAMES = [
  'slopePercent',
  'doorWidthCm',
  'hours',
  'floor',
] as const;

/** OpenStreetMap's `level` of the ground floor. */
const GROUND_LEVEL = '0';
const HOURS_TOKEN_PATTERN = /24\/7|[A-Za-z]+|-|[,;] */g;

/** Translates OpenStreetMap's `opening_hours`. Text with other words is kept as is. */
function formatHours(hours: string, language: Language): string {
  const translations = new Map<string, string>(
    Object.entries(detailMessages[language].hours),
  );
  const tokens = hours.match(HOURS_TOKEN_PATTERN) ?? [];
  if (!tokens.every(token => translations.has(token.trim()))) {
    return hours;
  }
  return hours.replace(
    HOURS_TOKEN_PATTERN,
    token => translations.get(token.trim()) ?? token,
  );
}

/** Returns the value with its unit, or undefined if it is unknown. */
export function formatAttribute(
  attributes: FacilityAttributes,
  name: AttributeName,
  language: Language,
): string | undefined {
  const value = attributes[name];
  if (value === undefined) {
    return undefined;
  }
  if (name === 'floor' && value === GROUND_LEVEL) {
    return i18n.t('detail.groundFloor', {lng: language});
  }
  return name === 'hours'
    ? formatHours(String(value), language)
    : i18n.t(`detail.attributeValue.${name}`, {value, lng: language});
}

/** Returns the category, unless the name states it, and each known attribute. */
export function getFacilityFacts(
  {name, category, attributes}: Facility,
  language: Language,
): string[] {
  const t = i18n.getFixedT(language);
  const categoryLabel = t(`common.category.${category}`);
  const attributeFacts = ATTRIBUTE_NAMES.flatMap(attributeName => {
    if (attributeName === 'floor' && attributes.floor === GROUND_LEVEL) {
      return t('detail.groundFloor');
    }
    const value = formatAttribute(attributes, attributeName, language);
    return value ? t(`detail.attributeFact.${attributeName}`, {value}) : [];
  });
  return name.includes(categoryLabel)
    ? attributeFacts
    : [categoryLabel, ...attributeFacts];
}
