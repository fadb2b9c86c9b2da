import type {FacilityStatus} from '@evenway/contract';
import {z} from 'zod';

import type {OsmTags} from '../../osm/elements';
import {isOneOf} from './access';

const CHECK_DATE_KEYS = [
  'check_date',
  'survey:date',
  'survey_date',
  'last_checked',
];
const FORMER_USE_KEYS = new Set(
  ['disused', 'abandoned', 'was'].flatMap(prefix =>
    ['shop', 'amenity', 'tourism', 'leisure'].map(key => `${prefix}:${key}`),
  ),
);
const CURRENT_USE_KEYS = [
  'shop',
  'amenity',
  'tourism',
  'leisure',
  'office',
  'craft',
  'healthcare',
  'historic',
  'highway',
  'railway',
];

const STATUS_BY_TAG_VALUE = new Map<string | undefined, FacilityStatus>([
  ['open', 'open'],
  ['operational', 'open'],
  ['closed', 'closed'],
  ['broken', 'under_repair'],
  ['out_of_order', 'under_repair'],
]);

const isoDateSchema = z.iso.date();

/** Returns whether the element is vacant, disused, abandoned or not yet built. */
export function isOutOfUse(tags: OsmTags): boolean {
  return (
    tags.disused === 'yes' ||
    tags.abandoned === 'yes' ||
    tags.shop === 'vacant' ||
    tags.office === 'vacant' ||
    tags.landuse === 'construction' ||
    isOneOf(tags.building, ['construction', 'proposed']) ||
    isOneOf(tags.highway, ['construction', 'proposed']) ||
    (tags.public_transport !== undefined &&
      isOneOf(tags.railway, [
        'construction',
        'proposed',
        'disused',
        'abandoned',
      ])) ||
    (Object.keys(tags).some(key => FORMER_USE_KEYS.has(key)) &&
      !CURRENT_USE_KEYS.some(key => key in tags))
  );
}

/** Being mapped does not show that a facility works, so the default is `unknown`. */
export function getStatus(tags: OsmTags): FacilityStatus {
  if (isOneOf(tags.opening_hours, ['closed', 'off'])) {
    return 'closed';
  }
  return STATUS_BY_TAG_VALUE.get(tags.operational_status) ?? 'unknown';
}

/** Returns the latest date on which an element, or one of its `checkedKeys`, was checked. */
export function getLastVerified(
  tagSets: readonly OsmTags[],
  checkedKeys: readonly string[],
): string | null {
  const dates: string[] = [];
  for (const tags of tagSets) {
    for (const key in tags) {
      const isCheckDate =
        CHECK_DATE_KEYS.includes(key) ||
        (key.startsWith('check_date:') &&
          checkedKeys.includes(key.slice('check_date:'.length)));
      const date = isCheckDate && isoDateSchema.safeParse(tags[key]).data;
      if (date && Date.parse(date) <= Date.now()) {
        dates.push(date);
      }
    }
  }
  return dates.sort().at(-1) ?? null;
}
