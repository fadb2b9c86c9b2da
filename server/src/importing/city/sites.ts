import {type PlaceKind, PLACE_KINDS} from '../../catalogue/placeKinds';
import type {LocalizedText} from '../../catalogue/records';
import {
  normalizeText,
  removeSpaces,
} from '../../catalogue/search/normalizeText';
import {removeStationSuffix} from '../../catalogue/search/searchText';
import {getLocalizedName, getLocalName} from '../osm/names';
import {getGapM} from '../osm/shapes';
import {groupBy} from './collections';
import {
  clusterDuplicates,
  compareElementKeys,
  isTagCompatible,
} from './duplicates';
import type {Feature} from './features';
import type {SkippedCounts} from './summary';
import {isOneOf, isPrivate} from './tags/access';

const MAX_BRANCH_GAP_M = 30;
const MAX_VENUE_GAP_M = 100;
/** The platforms of one station or stop lie this far apart. */
const MAX_TRANSIT_GAP_M = 250;

/** Private ones are not services. A private school or office is still a destination. */
const PUBLIC_ONLY_KIND_IDS = [
  'carpark',
  'toilet',
  'park',
  'playground',
  'swimmingpool',
  'sportsvenue',
];

const REPEATED_NAME_KIND_IDS = [
  'building',
  'toilet',
  'bank',
  'pharmacy',
  'carpark',
];
const PREMISES_KIND_IDS = ['service', 'leisurevenue', 'building', 'area'];
const TRANSPORT_BUILDINGS = ['train_station', 'transportation', 'parking'];

/** A feature that qualifies as a place. */
export interface Site extends Feature {
  name: LocalizedText;
  kind: PlaceKind;
}

/** Returns false for an unnamed site that is listed under the label of its kind. */
export function hasOwnName({name, kind}: Site): boolean {
  return name !== kind.label;
}

export function isStation({kind}: Site): boolean {
  return kind.id === 'station';
}

export function isStop({kind}: Site): boolean {
  return kind.id === 'busstop' || kind.id === 'tramstop';
}

function isRoadTransit(site: Site): boolean {
  return isStop(site) || site.kind.id === 'busstation';
}

/** Unnamed pitches, gardens and car parks are too many to list, unless their access is known. */
function getFallbackName({tags}: Feature, kind: PlaceKind) {
  const isWorthListing =
    isOneOf(kind.serviceType, ['food', 'shopping', 'medical']) ||
    (kind.serviceType !== 'other' && tags.wheelchair !== undefined);
  return (
    getLocalizedName({name: tags.brand ?? tags['addr:housename']}) ??
    (isWorthListing ? kind.label : null)
  );
}

export function selectSites(
  features: readonly Feature[],
  skipped: SkippedCounts,
): Site[] {
  const sites: Site[] = [];
  for (const feature of features) {
    const {key, kind, tags, categories, shape, wayIds} = feature;
    if (!kind) {
      continue;
    }
    const name = feature.name ?? getFallbackName(feature, kind);
    if (!name) {
      skipped.unnamed += kind.serviceType === 'other' ? 0 : 1;
    } else if (PUBLIC_ONLY_KIND_IDS.includes(kind.id) && isPrivate(tags)) {
      skipped.private++;
    } else {
      sites.push({key, tags, name, kind, categories, shape, wayIds});
    }
  }
  return sites;
}

/** Branches of one chain, or blocks of one name, can stand close together. */
function getMaxDuplicateGapM({kind}: Site): number {
  const isRepeatedName =
    kind.serviceType === 'food' ||
    kind.serviceType === 'shopping' ||
    REPEATED_NAME_KIND_IDS.includes(kind.id);
  return isRepeatedName ? MAX_BRANCH_GAP_M : MAX_VENUE_GAP_M;
}

/** Returns whether `other` can be a less specific description of `leader`. */
function isCompatibleKind(leader: Site, other: Site): boolean {
  const {serviceType} = leader.kind;
  if (leader.kind === other.kind) {
    return true;
  }
  // A stop is usually named after something else, such as a district or a museum.
  if (serviceType === 'transport') {
    return (
      (isRoadTransit(leader) && isRoadTransit(other)) ||
      (other.kind.serviceType !== 'transport' &&
        isOneOf(other.tags.building, TRANSPORT_BUILDINGS))
    );
  }
  // So is the café beside a monument.
  if (other.kind.id === 'sight') {
    return serviceType === 'culture' || serviceType === 'leisure';
  }
  return PREMISES_KIND_IDS.includes(other.kind.id);
}

function isSameSite(leader: Site, other: Site): boolean {
  if (!isCompatibleKind(leader, other)) {
    return false;
  }
  const gapM = getGapM(leader.shape, other.shape);
  if (isStation(leader) || isRoadTransit(leader)) {
    return gapM <= MAX_TRANSIT_GAP_M;
  }
  return (
    gapM <= getMaxDuplicateGapM(leader) &&
    isTagCompatible(leader.tags, other.tags, 'level')
  );
}

function getNameKey(site: Site): string {
  const name = normalizeText(getLocalName(site.tags, site.name));
  return hasOwnName(site) ? removeSpaces(removeStationSuffix(name)) : site.key;
}

function compareSites(a: Site, b: Site): number {
  return (
    PLACE_KINDS.indexOf(a.kind) - PLACE_KINDS.indexOf(b.kind) ||
    compareElementKeys(a.key, b.key)
  );
}

/** Groups the sites that describe one real place, the most specific first. */
export function clusterSites(sites: readonly Site[]): Site[][] {
  return [...groupBy(sites, getNameKey).values()].flatMap(group =>
    clusterDuplicates(group.sort(compareSites), {
      maxGapM: MAX_TRANSIT_GAP_M,
      isDuplicate: isSameSite,
    }),
  );
}
