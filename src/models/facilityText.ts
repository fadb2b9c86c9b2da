import type {Facility, FacilityAttributes, Language} from '@evenway/contract';

import {i18n} from '@/i18n';

import type {AttributeName} from './report';

export const ATTRIBUTE_NAMES = [
  'slopePercent',
  'doorWidthCm',
  'hours',
  'floor',
] as const;

// prettier-ignore
const HOURS_TOKENS = ['24/7', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su', 'PH', 'off'] as const;

/** Translates the tokens of OpenStreetMap's `opening_hours`; other text is kept. */
function formatHours(hours: string, language: Language): string {
  const translatedHours = hours.replace(/24\/7|[A-Za-z]+/g, word => {
    const token = HOURS_TOKENS.find(candidate => candidate === word);
    return token ? i18n.t(`detail.hours.${token}`, {lng: language}) : word;
  });
  return translatedHours.replace(/,(?=\S)/g, ', ');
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
    const value = formatAttribute(attributes, attributeName, language);
    return value ? t(`detail.attributeFact.${attributeName}`, {value}) : [];
  });
  return name.includes(categoryLabel)
    ? attributeFacts
    : [categoryLabel, ...attributeFacts];
}
