import {
  ATTRIBUTE_RANGES,
  FACILITY_CATEGORIES,
  type FacilityAttributes,
  type FacilityCategory,
} from '@evenway/contract';

import type {OsmTags} from '../../osm/elements';
import {isLift} from '../../osm/lifts';
import {parseInclinePercent, parseLengthCm} from '../../osm/measurements';
import {
  getParkingAccess,
  getToiletAccess,
  hasPrivateToilet,
  isAuditorium,
  isOneOf,
  isParking,
  isPrivate,
  isReservedForDisabled,
  isVisitorEntrance,
  parseAccess,
  parseCapacity,
} from './access';

const FOOTWAY_CLASSES = ['footway', 'path', 'pedestrian', 'corridor'];

/** Every rule below needs one of these keys, or the value `elevator` or `ramp`. */
const FACILITY_KEYS = new Set([
  'wheelchair',
  'toilets:wheelchair',
  'elevator',
  'ramp',
  'ramp:wheelchair',
  'parking_space',
  'disabled',
  'access:disabled',
  'capacity:disabled',
  'capacity:wheelchair',
  'wheelchair:places',
  'armrest',
  'tactile_paving',
  'traffic_signals:sound',
]);

interface CategoryRule {
  matches(tags: OsmTags): boolean;
  /** Returns whether the element is the facility, not a place or street that has one. */
  isDedicated(tags: OsmTags): boolean;
  /** The keys whose `check_date:*` dates the facility. */
  checkedKeys: string[];
}

function isWheelchairAccessible(tags: OsmTags): boolean {
  return parseAccess(tags.wheelchair) === 'yes';
}

/** On steps, a bare `ramp=yes` may be a rail for bicycles or prams. */
function isRamp(tags: OsmTags): boolean {
  if (tags['ramp:wheelchair'] !== undefined) {
    return parseAccess(tags['ramp:wheelchair']) === 'yes';
  }
  if (!isOneOf(tags.highway, FOOTWAY_CLASSES)) {
    return false;
  }
  const isSloped =
    isOneOf(tags.incline, ['up', 'down', 'yes']) ||
    Boolean(parseInclinePercent(tags.incline));
  return (
    tags.ramp === 'yes' ||
    tags.footway === 'ramp' ||
    (isSloped && isWheelchairAccessible(tags))
  );
}

function isBench(tags: OsmTags): boolean {
  return tags.amenity === 'bench' || tags.leisure === 'picnic_table';
}

function hasAccessibleSeat(tags: OsmTags): boolean {
  if (isBench(tags)) {
    return (
      isWheelchairAccessible(tags) ||
      (tags.backrest === 'yes' && tags.armrest === 'yes')
    );
  }
  const capacity =
    tags['capacity:wheelchair'] ??
    tags['wheelchair:places'] ??
    (isAuditorium(tags) ? tags['capacity:disabled'] : undefined);
  return parseCapacity(capacity) === 'yes' && !isParking(tags);
}

export const CATEGORY_RULES: Record<FacilityCategory, CategoryRule> = {
  accessible_toilet: {
    matches: tags => getToiletAccess(tags) === 'yes',
    isDedicated: tags => tags.amenity === 'toilets',
    checkedKeys: ['wheelchair', 'toilets:wheelchair'],
  },
  lift: {
    matches: tags => isLift(tags) || tags.elevator === 'yes',
    isDedicated: isLift,
    checkedKeys: ['wheelchair'],
  },
  ramp: {
    matches: isRamp,
    isDedicated: () => false,
    checkedKeys: ['wheelchair', 'ramp'],
  },
  accessible_entrance: {
    matches: tags => isWheelchairAccessible(tags) && isVisitorEntrance(tags),
    isDedicated: () => true,
    checkedKeys: ['wheelchair'],
  },
  accessible_parking: {
    matches: tags => getParkingAccess(tags) === 'yes',
    isDedicated: tags => tags.amenity === 'parking_space',
    checkedKeys: ['capacity:disabled'],
  },
  tactile_paving: {
    matches: tags => isOneOf(tags.tactile_paving, ['yes', 'contrasted']),
    isDedicated: () => false,
    checkedKeys: ['tactile_paving'],
  },
  audible_signal: {
    matches: tags => isOneOf(tags['traffic_signals:sound'], ['yes', 'walk']),
    isDedicated: () => false,
    checkedKeys: ['traffic_signals:sound'],
  },
  barrier_free_seat: {
    matches: hasAccessibleSeat,
    isDedicated: isBench,
    checkedKeys: ['wheelchair'],
  },
};

/** Rejects most elements in one pass, which is faster than applying every rule. */
function hasFacilityTag(tags: OsmTags): boolean {
  for (const key in tags) {
    if (
      FACILITY_KEYS.has(key) ||
      tags[key] === 'elevator' ||
      tags[key] === 'ramp'
    ) {
      return true;
    }
  }
  return false;
}

export function getFacilityCategories(tags: OsmTags): FacilityCategory[] {
  if (!hasFacilityTag(tags)) {
    return [];
  }
  return FACILITY_CATEGORIES.filter(category =>
    CATEGORY_RULES[category].matches(tags),
  );
}

/** These serve people with a visual impairment, whatever the wheelchair access. */
export function isGuidanceCategory(category: FacilityCategory): boolean {
  return category === 'tactile_paving' || category === 'audible_signal';
}

export function isPrivateFacility(
  tags: OsmTags,
  category: FacilityCategory,
): boolean {
  if (category === 'accessible_parking') {
    // access=no with disabled=yes closes a space to everyone else.
    return tags.access === 'no'
      ? !isReservedForDisabled(tags)
      : tags.access === 'private';
  }
  return (
    isPrivate(tags) ||
    (category === 'accessible_toilet' && hasPrivateToilet(tags))
  );
}

function keepInRange(value: number | null, range: {min: number; max: number}) {
  return value !== null && value >= range.min && value <= range.max
    ? value
    : undefined;
}

function getDoorWidthTag(tags: OsmTags, category: FacilityCategory) {
  if (!CATEGORY_RULES[category].isDedicated(tags)) {
    return undefined;
  }
  // On a lift, `width` measures the cabin.
  const isDoor = category === 'accessible_entrance';
  return (
    tags['door:width'] ??
    tags['width:door'] ??
    tags['entrance:width'] ??
    (isDoor ? (tags['maxwidth:physical'] ?? tags.width) : undefined)
  );
}

export function getFacilityAttributes(
  tags: OsmTags,
  category: FacilityCategory,
): FacilityAttributes {
  const incline =
    category === 'ramp'
      ? parseInclinePercent(
          tags['ramp:incline'] ??
            (tags.highway === 'steps' ? undefined : tags.incline),
        )
      : null;
  return {
    slopePercent: keepInRange(
      incline && Math.abs(incline),
      ATTRIBUTE_RANGES.slopePercent,
    ),
    doorWidthCm: keepInRange(
      parseLengthCm(getDoorWidthTag(tags, category)),
      ATTRIBUTE_RANGES.doorWidthCm,
    ),
    floor: (tags['level:ref'] ?? tags.level)?.split(/\s*;\s*/).join(', '),
    hours: tags.opening_hours,
  };
}
