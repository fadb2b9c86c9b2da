import type {FacilityCategory, LatLon} from '@evenway/contract';

import type {PlaceKind} from '../../catalogue/placeKinds';
import type {LocalizedText} from '../../catalogue/records';
import {
  getElementKey,
  type OsmHandler,
  type OsmNode,
  type OsmRelation,
  type OsmTags,
  type OsmWay,
} from '../osm/elements';
import {getAllNames, getLocalizedName, getLocalName} from '../osm/names';
import {isPrivate, isVisitorEntrance} from './tags/access';
import {getFacilityCategories} from './tags/facilityTags';
import {isOutOfUse} from './tags/lifecycle';
import {getOutlineClass, type OutlineClass} from './tags/outlineTags';
import {getPlaceKind} from './tags/placeTags';

/** An element that may become a place, an address or a facility. */
export interface TaggedElement {
  key: string;
  tags: OsmTags;
  /** The position of a node, or the ids of the ways that draw the element. */
  location: LatLon | number[];
  name: LocalizedText | null;
  kind: PlaceKind | null;
  categories: FacilityCategory[];
}

/** One object is shared by all the ways that have the same names. */
export interface OutlineName {
  display: LocalizedText;
  local: string;
  all: string[];
}

/** Holds no tags, because a large city has millions of outlines. */
export interface Outline extends OutlineClass {
  key: string;
  wayIds: number[];
  name: OutlineName | null;
}

/** Keeps the parts of an extract that the catalogue is built from. */
export class Collector implements OsmHandler {
  readonly elements: TaggedElement[] = [];
  readonly outlines: Outline[] = [];
  readonly entranceNodes: OsmNode[] = [];
  /** The member keys of each `public_transport=stop_area` relation. */
  readonly stopAreas: string[][] = [];
  private readonly outlineNames = new Map<string, OutlineName>();

  handleNode(node: OsmNode): void {
    const {id, lat, lon, tags} = node;
    this.addElement(getElementKey('node', id), tags, {lat, lon});
    if (isVisitorEntrance(tags) && !isPrivate(tags) && !isOutOfUse(tags)) {
      this.entranceNodes.push(node);
    }
  }

  handleWay({id, tags}: OsmWay): void {
    this.addWays(getElementKey('way', id), tags, [id]);
  }

  handleRelation({id, tags, members}: OsmRelation): void {
    if (tags.type === 'multipolygon') {
      const wayIds = members
        .filter(member => member.type === 'way')
        .map(member => member.id);
      this.addWays(getElementKey('relation', id), tags, wayIds);
    } else if (tags.public_transport === 'stop_area') {
      this.stopAreas.push(
        members.map(member => getElementKey(member.type, member.id)),
      );
    }
  }

  private addWays(key: string, tags: OsmTags, wayIds: number[]): void {
    this.addElement(key, tags, wayIds);
    const outlineClass = getOutlineClass(tags);
    if (outlineClass) {
      const {kind, subkind, canBeArea} = outlineClass;
      const name = this.getOutlineName(tags);
      this.outlines.push({key, kind, subkind, canBeArea, wayIds, name});
    }
  }

  private addElement(
    key: string,
    tags: OsmTags,
    location: TaggedElement['location'],
  ): void {
    const kind = getPlaceKind(tags);
    const categories = getFacilityCategories(tags);
    const hasAddress = tags['addr:housenumber'] !== undefined;
    if (!kind && categories.length === 0 && !hasAddress) {
      return;
    }
    const name = getLocalizedName(tags);
    const isAnonymousStructure = !name && kind?.serviceType === 'other';
    if (!isAnonymousStructure || categories.length > 0 || hasAddress) {
      this.elements.push({key, tags, location, name, kind, categories});
    }
  }

  private getOutlineName(tags: OsmTags): OutlineName | null {
    const display = getLocalizedName(tags);
    if (!display) {
      return null;
    }
    const all = getAllNames(tags);
    const cacheKey = [display.zh, display.en, ...all].join('\n');
    const name = this.outlineNames.get(cacheKey) ?? {
      display,
      local: getLocalName(tags, display),
      all,
    };
    this.outlineNames.set(cacheKey, name);
    return name;
  }
}
