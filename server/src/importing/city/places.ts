import type {FacilityCategory, PlaceAccess} from '@evenway/contract';

import type {LocalizedText} from '../../catalogue/records';
import {normalizeText} from '../../catalogue/search/normalizeText';
import {removeStationSuffix} from '../../catalogue/search/searchText';
import {getNameValues, splitNameValue} from '../osm/names';
import type {Shape} from '../osm/shapes';
import type {AddressFormatter} from './addresses';
import {groupBy} from './collections';
import {clusterDuplicates, compareElementKeys} from './duplicates';
import type {EntranceIndex} from './entrances';
import type {Feature} from './features';
import {getPlaceAccess, getStopAccess} from './placeAccess';
import type {PlaceDraft} from './placeDrafts';
import type {ShapeIndex} from './shapeIndex';
import {hasOwnName, isStation, isStop, type Site} from './sites';
import {getLastVerified} from './tags/lifecycle';

const MAX_ADDRESS_GAP_M = 100;
const PARKING_OR_TAXI_WORD = /par[ckq]|garage|silo|taxi|停[车車泊]|的士|出租/i;
const CHECKED_KEYS = ['wheelchair', 'toilets:wheelchair'];

interface PlaceContext {
  formatAddress: AddressFormatter;
  entranceIndex: EntranceIndex;
  facilityIndex: ShapeIndex<{category: FacilityCategory; shape: Shape}>;
}

function createPlace(
  features: readonly Feature[],
  name: LocalizedText,
  {formatAddress, entranceIndex, facilityIndex}: PlaceContext,
): PlaceDraft & {access: PlaceAccess} {
  const [leader] = features;
  const tagSets = features.map(feature => feature.tags);
  const ownEntrances = entranceIndex.findOwnEntrances(features);
  const categoriesInside = new Set<FacilityCategory>();
  // What lies somewhere in a district says nothing about the district.
  for (const {shape} of features.filter(({kind}) => kind?.id !== 'area')) {
    facilityIndex
      .findInside(shape)
      .forEach(({category}) => categoriesInside.add(category));
  }
  return {
    elementKeys: features.map(feature => feature.key),
    name,
    searchNames: [],
    position: leader.shape.position,
    address: tagSets.map(formatAddress).find(Boolean),
    access: getPlaceAccess(tagSets, ownEntrances, categoriesInside),
    lastVerified: getLastVerified(tagSets, CHECKED_KEYS),
    entrances:
      ownEntrances.length > 0
        ? ownEntrances
        : entranceIndex.findBuildingEntrances(leader),
  };
}

/** A stop or car park often has the bare name of a street or station, so its kind is appended. */
function getDisplayName(sites: readonly Site[]): LocalizedText {
  const [leader] = sites;
  const {name} = sites.find(site => site.name.zh !== site.name.en) ?? leader;
  const {id, label} = leader.kind;
  const isAmbiguous =
    isStop(leader) ||
    ((id === 'carpark' || id === 'taxirank') &&
      !PARKING_OR_TAXI_WORD.test(name.zh + name.en));
  return isAmbiguous && hasOwnName(leader)
    ? {
        zh: `${name.zh}（${label.zh}）`,
        en: `${name.en} (${label.en.toLowerCase()})`,
      }
    : name;
}

function getSearchNames(site: Site): string[] {
  const {tags, name} = site;
  // A branch is often also named after its station, and would flood a search for it.
  const branchNames =
    tags.brand || tags.branch ? [tags.alt_name, tags.official_name] : [];
  const names = [
    name.zh,
    name.en,
    ...getNameValues(tags).filter(value => !branchNames.includes(value)),
  ];
  return isStation(site)
    ? names
        .flatMap(splitNameValue)
        .flatMap(text => [text, removeStationSuffix(normalizeText(text))])
    : names;
}

/** Merges `sites`, which describe one real place. */
export function createSitePlace(
  sites: readonly Site[],
  context: PlaceContext,
): PlaceDraft {
  const place = createPlace(sites, getDisplayName(sites), context);
  place.kind = sites[0].kind;
  place.searchNames = sites.filter(hasOwnName).flatMap(getSearchNames);
  if (sites.every(isStop)) {
    place.access.entrance = getStopAccess(sites.map(site => site.tags));
  }
  return place;
}

/**
 * Returns one place for each house number on an element that is not a place in
 * its own right. Search finds these by address, not by name.
 */
export function buildAddressPlaces(
  features: readonly Feature[],
  sites: readonly Site[],
  context: PlaceContext,
): PlaceDraft[] {
  const siteKeys = new Set(sites.map(site => site.key));
  const houses = features.flatMap(feature => {
    const {key, tags, shape} = feature;
    const address =
      tags['addr:housenumber'] &&
      !tags.highway &&
      !siteKeys.has(key) &&
      context.formatAddress(tags);
    return address ? {feature, address, shape} : [];
  });
  return [...groupBy(houses, house => house.address.en).values()]
    .flatMap(group =>
      clusterDuplicates(
        group.sort((a, b) => compareElementKeys(a.feature.key, b.feature.key)),
        {maxGapM: MAX_ADDRESS_GAP_M, isDuplicate: () => true},
      ),
    )
    .map(cluster =>
      createPlace(
        cluster.map(house => house.feature),
        cluster[0].address,
        context,
      ),
    );
}
