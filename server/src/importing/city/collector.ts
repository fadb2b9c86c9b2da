import type {FacilityCategory} from '@evenway/contract';

import type {PlaceKind} from '../../catalogue/placeKinds';
import type {LocalizedText} from '../../catalogue/records';
import {
  getElementKey,
  type OsmElementType,
  type OsmHandler,
  type OsmNode,
  type OsmRelation,
  type OsmTags,
  type OsmWay,
} from '../osm/elements';
import {getNameValues, getLocalizedName, getLocalName} from '../osm/names';
import {isPrivate, isVisitorEntrance} from './tags/access';
import {getFacilityCategories} from './tags/facilityTags';
import {isOutOfUse} from './tags/lifecycle';
import {getOutlineClass, type OutlineClass} from './tags/outlineTags';
import {getPlaceKind} from './tags/placeTags';

/** An element that may become a place, an address or a facility. */
export interface TaggedElement {
  key: string;
  tags: OsmTags;
  /** The node that locates the element if `wayIds` is empty. */
  nodeId?: number;
  wayIds: number[];
  name: LocalizedText | null;
  kind: PlaceKind | null;
  categories: FacilityCategory[];
}

/** One object is shared by all the ways that have the same names. */
export interface OutlineName {
  display: LocalizedText;
  local: string;
  values: string[];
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
    const {id, tags} = node;
    this.addElement(getElementKey('node', id), tags, [], id);
    if (isVisitorEntrance(tags) && !isPrivate(tags) && !isOutOfUse(tags)) {
      this.entranceNodes.push(node);
    }
  }

  handleWay({id, tags}: OsmWay): void {
    this.addWays(getElementKey('way', id), tags, [id]);
  }

  handleRelation({id, tags, members}: OsmRelation): void {
    const key = getElementKey('relation', id);
    const getMemberIds = (type: OsmElementType) =>
      members.filter(member => member.type === type).map(member => member.id);
    if (
      tags.type === 'multipolygon' ||
      (tags.type === 'boundary' && tags.leisure)
    ) {
      this.addWays(key, tags, getMemberIds('way'));
    } else if (tags.type === 'site') {
      // An underground car park is a site whose nodes are its entrances.
      const [nodeId] = getMemberIds('node');
      this.addElement(key, tags, nodeId ? [] : getMemberIds('way'), nodeId);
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
    wayIds: number[],
    nodeId?: number,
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
      this.elements.push({key, tags, nodeId, wayIds, name, kind, categories});
    }
  }

  private getOutlineName(tags: OsmTags): OutlineName | null {
    const values = getNameValues(tags);
    const cacheKey = values.join('\n');
    let name = this.outlineNames.get(cacheKey);
    const display = !name && values.length > 0 && getLocalizedName(tags);
    if (display) {
      name = {display, local: getLocalName(tags, display), values};
      this.outlineNames.set(cacheKey, name);
    }
    return name ?? null;
  }
}
