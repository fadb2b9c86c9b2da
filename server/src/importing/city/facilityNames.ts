import type {FacilityCategory} from '@evenway/contract';

import {FACILITY_LABELS} from '../../catalogue/facilityLabels';
import type {LocalizedText} from '../../catalogue/records';
import type {FacilityCluster} from './facilityClusters';
import type {Feature} from './features';
import {ShapeIndex} from './shapeIndex';
import {hasOwnName, isStation, type Site} from './sites';
import type {NamedWay} from './streets';
import {CATEGORY_RULES, isGuidanceCategory} from './tags/facilityTags';

const STATION_RADIUS_M = 80;
const ADJACENT_RADIUS_M = 25;
const NEAR_RADIUS_M = 300;
/** Such as `A`, `B2` or `3`. */
const SHORT_REFERENCE = /^[A-Z]?\d{0,2}[A-Za-z]?$/;

/** The named thing that a facility belongs to, or that it is merely near. */
interface Landmark {
  name: LocalizedText;
  isNear: boolean;
}

/** A district or a bay is too large to locate anything. */
function isLandmark(site: Site): boolean {
  return (
    hasOwnName(site) &&
    !site.tags.natural &&
    (site.tags.place ?? 'square') === 'square'
  );
}

function getSiteName(site: Site): LocalizedText {
  const {zh, en} = site.name;
  if (!isStation(site)) {
    return site.name;
  }
  return {
    zh: zh.endsWith('站') ? zh : `${zh}站`,
    en: /station|站|bahnhof|\bgare\b|stazione/i.test(en) ? en : `${en} station`,
  };
}

function formatName(
  label: LocalizedText,
  {name, isNear}: Landmark,
): LocalizedText {
  if (isNear) {
    return {
      zh: `${label.zh}（${name.zh}附近）`,
      en: `${label.en} near ${name.en}`,
    };
  }
  return {zh: `${label.zh}（${name.zh}）`, en: `${label.en}, ${name.en}`};
}

/** Returns the category's label, with the reference on its sign. */
function getLabel({category, features}: FacilityCluster): LocalizedText {
  let {zh, en} = FACILITY_LABELS[category];
  const {tags} = features[0];
  const reference = [tags.ref, tags.name].find(
    text => text && SHORT_REFERENCE.test(text),
  );
  if (reference && CATEGORY_RULES[category].isDedicated(tags)) {
    zh += ` ${reference}`;
    en += ` ${reference}`;
  }
  return {zh, en};
}

export class FacilityNamer {
  private readonly siteIndex: ShapeIndex<Site>;
  private readonly stationIndex: ShapeIndex<Site>;
  private readonly streetIndex: ShapeIndex<NamedWay>;

  constructor(
    sites: readonly Site[],
    ways: readonly NamedWay[],
    private readonly stationsByEntranceKey: ReadonlyMap<string, Site>,
  ) {
    this.siteIndex = new ShapeIndex(sites.filter(isLandmark));
    this.stationIndex = new ShapeIndex(sites.filter(isStation));
    this.streetIndex = new ShapeIndex(ways);
  }

  /** Returns the smallest place whose outline contains `feature`. */
  findHost(feature: Feature): Site | undefined {
    return this.siteIndex.findContainer(feature.shape.position);
  }

  getName(cluster: FacilityCluster): LocalizedText {
    const name = this.getPlainName(cluster);
    const isLimited =
      !isGuidanceCategory(cluster.category) &&
      cluster.features[0].tags.wheelchair === 'limited';
    return isLimited
      ? {
          zh: `${name.zh}，轮椅通行受限`,
          en: `${name.en} (limited wheelchair access)`,
        }
      : name;
  }

  private getPlainName(cluster: FacilityCluster): LocalizedText {
    const {category, features} = cluster;
    const label = getLabel(cluster);
    const named = features.find(
      ({name}) => name && !SHORT_REFERENCE.test(name.en),
    );
    if (named?.name) {
      // Only a translated name says what the facility is in both languages. An
      // entrance is usually named after its station or street.
      const isOwnName =
        named.name.zh !== named.name.en &&
        category !== 'accessible_entrance' &&
        CATEGORY_RULES[category].isDedicated(named.tags);
      return isOwnName
        ? named.name
        : formatName(label, {name: named.name, isNear: false});
    }
    const landmark = this.findLandmark(features[0], category);
    return landmark ? formatName(label, landmark) : label;
  }

  private findOwner(feature: Feature, category: FacilityCategory) {
    const {position} = feature.shape;
    if (isGuidanceCategory(category)) {
      const street = this.streetIndex.findNearest(position, ADJACENT_RADIUS_M);
      if (street) {
        return street.name.display;
      }
    }
    const host =
      this.stationsByEntranceKey.get(feature.key) ?? this.findHost(feature);
    // Lifts to a station's concourse stand outside its outline.
    const station =
      category === 'lift' &&
      !host?.tags.building &&
      this.stationIndex.findNearest(position, STATION_RADIUS_M);
    const owner = station || host;
    return owner && getSiteName(owner);
  }

  private findLandmark(
    feature: Feature,
    category: FacilityCategory,
  ): Landmark | undefined {
    const ownerName = this.findOwner(feature, category);
    if (ownerName) {
      return {name: ownerName, isNear: false};
    }
    const {position} = feature.shape;
    const site = this.siteIndex.findNearest(position, ADJACENT_RADIUS_M);
    const name = site
      ? getSiteName(site)
      : this.streetIndex.findNearest(position, NEAR_RADIUS_M)?.name.display;
    return name && {name, isNear: true};
  }
}
