import {FACILITY_CATEGORIES, type FacilityCategory} from '@evenway/contract';

import {getGapM} from '../osm/shapes';
import {
  clusterDuplicates,
  compareElementKeys,
  isTagCompatible,
} from './duplicates';
import type {Feature} from './features';
import type {SkippedCounts} from './summary';
import {
  CATEGORY_RULES,
  isGuidanceCategory,
  isPrivateFacility,
} from './tags/facilityTags';

/** Closer than two lifts or two doors can stand. */
const MAX_COINCIDENT_GAP_M = 1;
/** Spans the cubicles of a toilet, a row of spaces, or a crossing's centre and kerbs. */
const MAX_PART_GAP_M = 12;

const SHAPE_ORDER = ['line', 'point', 'area'];

/** The elements that describe one real facility. The first gives its id and position. */
export interface FacilityCluster {
  category: FacilityCategory;
  features: Feature[];
}

function isCrossingPart({tags, shape}: Feature): boolean {
  const isKerbOrSignal =
    tags.barrier === 'kerb' ||
    (tags.kerb !== undefined && tags.highway === undefined) ||
    tags.highway === 'traffic_signals';
  return shape.type === 'point' && isKerbOrSignal;
}

function isSameFacility(
  category: FacilityCategory,
  leader: Feature,
  other: Feature,
): boolean {
  const gapM = getGapM(leader.shape, other.shape);
  // A lift may be drawn once per level.
  if (category === 'lift') {
    return gapM <= MAX_COINCIDENT_GAP_M;
  }
  if (!isTagCompatible(leader.tags, other.tags, 'level')) {
    return false;
  }
  const {isDedicated} = CATEGORY_RULES[category];
  const arePartsOfOne = isGuidanceCategory(category)
    ? leader.tags.highway === 'crossing' && isCrossingPart(other)
    : category !== 'accessible_entrance' &&
      isDedicated(leader.tags) &&
      isDedicated(other.tags);
  return gapM <= (arePartsOfOne ? MAX_PART_GAP_M : MAX_COINCIDENT_GAP_M);
}

/** Orders the element that locates a facility best first. */
function sortByPrecedence(features: Feature[], category: FacilityCategory) {
  const {isDedicated} = CATEGORY_RULES[category];
  return features.sort(
    (a, b) =>
      Number(isDedicated(b.tags)) - Number(isDedicated(a.tags)) ||
      SHAPE_ORDER.indexOf(a.shape.type) - SHAPE_ORDER.indexOf(b.shape.type) ||
      Number(isCrossingPart(a)) - Number(isCrossingPart(b)) ||
      compareElementKeys(a.key, b.key),
  );
}

function selectUsable(
  features: readonly Feature[],
  category: FacilityCategory,
  skipped: SkippedCounts,
): Feature[] {
  const usable: Feature[] = [];
  for (const feature of features) {
    if (!feature.categories.includes(category)) {
      continue;
    }
    if (isPrivateFacility(feature.tags, category)) {
      skipped.private++;
    } else if (
      feature.tags.wheelchair === 'no' &&
      !isGuidanceCategory(category)
    ) {
      skipped.notAccessible++;
    } else {
      usable.push(feature);
    }
  }
  return usable;
}

export function clusterFacilities(
  features: readonly Feature[],
  skipped: SkippedCounts,
): FacilityCluster[] {
  return FACILITY_CATEGORIES.flatMap(category =>
    clusterDuplicates(
      sortByPrecedence(selectUsable(features, category, skipped), category),
      {
        maxGapM: MAX_PART_GAP_M,
        isDuplicate: (leader, other) => isSameFacility(category, leader, other),
      },
    ).map(cluster => ({category, features: cluster})),
  );
}
