import {getFacilityId} from '../../catalogue/facilityId';
import {buildFacilitySearchText} from '../../catalogue/search/searchText';
import type {FacilityRow} from '../../catalogue/tables';
import type {OsmTags} from '../osm/elements';
import {type AddressFormatter, NO_ADDRESS} from './addresses';
import type {FacilityCluster} from './facilityClusters';
import type {FacilityNamer} from './facilityNames';
import {CATEGORY_RULES, getFacilityAttributes} from './tags/facilityTags';
import {getLastVerified, getStatus} from './tags/lifecycle';

/** Leaves out the tags of a surrounding place if the facility is mapped in its own right. */
function getDescribingTags({category, features}: FacilityCluster): OsmTags[] {
  const tagSets = features.map(feature => feature.tags);
  const dedicatedTagSets = tagSets.filter(CATEGORY_RULES[category].isDedicated);
  return dedicatedTagSets.length > 0 ? dedicatedTagSets : tagSets;
}

/** The earliest value of each key wins, except that levels accumulate. */
function mergeTags(tagSets: readonly OsmTags[]): OsmTags {
  const levels = new Set(tagSets.flatMap(tags => tags.level?.split(';') ?? []));
  const level = [...levels].join(';') || undefined;
  return Object.assign({}, ...tagSets.toReversed(), {level});
}

export function createFacilityRow(
  cluster: FacilityCluster,
  namer: FacilityNamer,
  formatAddress: AddressFormatter,
): FacilityRow {
  const {category, features} = cluster;
  const [leader] = features;
  const tagSets = getDescribingTags(cluster);
  const tags = mergeTags(tagSets);
  const name = namer.getName(cluster);
  const address =
    formatAddress(tags) ??
    formatAddress(namer.findHost(leader)?.tags ?? {}) ??
    NO_ADDRESS;
  return {
    id: getFacilityId(leader.key, category),
    category,
    name_zh: name.zh,
    name_en: name.en,
    lat: leader.shape.position.lat,
    lon: leader.shape.position.lon,
    address_zh: address.zh,
    address_en: address.en,
    attributes: getFacilityAttributes(tags, category),
    status: getStatus(tags),
    last_verified: getLastVerified(
      tagSets,
      CATEGORY_RULES[category].checkedKeys,
    ),
    element_keys: features.map(feature => feature.key).join(' '),
    search_text: buildFacilitySearchText(name),
  };
}
