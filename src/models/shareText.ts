import type {Facility, Language, LatLon, Place} from '@evenway/contract';

import {i18n} from '@/i18n';
import {formatDate} from '@/utils/format';

import type {CatalogueItem} from './distance';
import {ATTRIBUTE_NAMES, formatAttribute} from './facilityText';
import {describeAccess} from './placeText';

const COORDINATE_DECIMALS = 6;

/** Opens in any browser, and reads WGS-84 in every country. */
function getMapUrl(point: LatLon): string {
  const lat = point.lat.toFixed(COORDINATE_DECIMALS);
  const lon = point.lon.toFixed(COORDINATE_DECIMALS);
  return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=19/${lat}/${lon}`;
}

function formatLine(
  label: string,
  value: string | undefined,
  language: Language,
): string | undefined {
  return value && i18n.t('detail.labelledValue', {label, value, lng: language});
}

function getFacilityLines(facility: Facility, language: Language) {
  const t = i18n.getFixedT(language);
  const categoryLabel = t(`common.category.${facility.category}`);
  return [
    facility.name === categoryLabel ? undefined : categoryLabel,
    t(`common.status.${facility.status}`),
    ...ATTRIBUTE_NAMES.map(name =>
      formatLine(
        t(`detail.attribute.${name}`),
        formatAttribute(facility.attributes, name, language),
        language,
      ),
    ),
  ];
}

function getPlaceLines(place: Place, language: Language) {
  return [
    i18n.t(`common.placeType.${place.serviceType}`, {lng: language}),
    ...describeAccess(place.access, language),
  ];
}

export function describeSource(
  item: CatalogueItem,
  language: Language,
): string {
  const isUserReported = 'source' in item && item.source === 'user';
  return i18n.t(isUserReported ? 'common.userReported' : 'detail.catalogue', {
    lng: language,
  });
}

/** Returns a plain-text summary for a reader who does not have the app. */
export function getShareText(item: CatalogueItem, language: Language): string {
  const t = i18n.getFixedT(language);
  const verifiedDate = item.lastVerified
    ? formatDate(item.lastVerified, language)
    : t('detail.neverVerified');

  const lines = [
    item.name,
    ...('category' in item
      ? getFacilityLines(item, language)
      : getPlaceLines(item, language)),
    formatLine(t('detail.address'), item.address, language),
    formatLine(t('detail.lastVerified'), verifiedDate, language),
    formatLine(t('detail.source'), describeSource(item, language), language),
    formatLine(t('detail.mapLink'), getMapUrl(item), language),
    t('detail.sharedFrom'),
  ];
  return lines.filter(Boolean).join('\n');
}
