import type {LocalizedText} from '../../catalogue/records';
import type {
  OsmHandler,
  OsmNode,
  OsmRelation,
  OsmTags,
  OsmWay,
} from '../../importing/osm/elements';
import {isLift} from '../../importing/osm/lifts';
import {
  hasRoutingTags,
  type NodeAttributes,
  readNodeAttributes,
} from '../tags/nodeAttributes';
import {
  readTurnRestriction,
  type TurnRestriction,
} from '../tags/turnRestriction';
import {readStatedKerbCm} from '../tags/values';
import {
  canBeArea,
  readWayAttributes,
  type WayAttributes,
} from '../tags/wayAttributes';
import {readWayName} from '../tags/wayName';
import {InternTable} from './InternTable';

/** A routable way, or a multipolygon, whose `osmId` is negated. */
export interface WayRecord {
  osmId: number;
  attributeIndex: number;
  nameIndex: number;
}

/** A way, or the member ways of a multipolygon, that may be crossed if it is closed. */
interface AreaRecord {
  way: WayRecord;
  wayIds: number[];
}

/** Tags that differ from way to way and never affect `readWayAttributes`. */
const DESCRIPTIVE_KEY_PATTERN =
  /name|^(?:ref|loc_ref|source|note|wiki|addr|check_date)/;

/** Keeps what routing needs from the elements of an extract, and drops their tags. */
export class ElementCollector implements OsmHandler {
  readonly wayAttributes = new InternTable<WayAttributes>();
  readonly nodeAttributes = new InternTable<NodeAttributes>();
  readonly names = new InternTable<LocalizedText>();
  readonly ways: WayRecord[] = [];
  readonly areas: AreaRecord[] = [];
  readonly restrictions: TurnRestriction[] = [];
  readonly attributeIndexesByNodeId = new Map<number, number>();
  /** The stated heights of the kerbs that are drawn as lines. */
  readonly kerbHeightsByWayId = new Map<number, number>();

  private readonly attributeIndexesByTags = new Map<string, number>();

  constructor() {
    // Index 0 describes every node without tags.
    this.nodeAttributes.intern(readNodeAttributes({}));
  }

  handleNode({id, tags}: OsmNode): void {
    if (hasRoutingTags(tags)) {
      const index = this.nodeAttributes.intern(readNodeAttributes(tags));
      this.attributeIndexesByNodeId.set(id, index);
    }
  }

  handleWay({id, tags}: OsmWay): void {
    const kerbCm = tags.barrier === 'kerb' ? readStatedKerbCm(tags) : null;
    if (kerbCm !== null) {
      this.kerbHeightsByWayId.set(id, kerbCm);
    }
    const way = this.createRecord(id, tags);
    if (way && this.isAreaKind(way)) {
      this.areas.push({way, wayIds: [id]});
    } else if (way) {
      this.ways.push(way);
    }
  }

  handleRelation(relation: OsmRelation): void {
    const {id, tags, members} = relation;
    const restriction = readTurnRestriction(relation);
    if (restriction) {
      this.restrictions.push(restriction);
    }
    const way = tags.type === 'multipolygon' && this.createRecord(-id, tags);
    if (way && this.isAreaKind(way)) {
      this.areas.push({
        way,
        wayIds: members
          .filter(member => member.type === 'way')
          .map(member => member.id),
      });
    }
  }

  private isAreaKind({attributeIndex}: WayRecord): boolean {
    return canBeArea(this.wayAttributes.values[attributeIndex]);
  }

  private createRecord(osmId: number, tags: OsmTags): WayRecord | null {
    const attributeIndex =
      (tags.highway ?? tags.railway ?? tags.public_transport) || isLift(tags)
        ? this.getAttributeIndex(tags)
        : -1;
    if (attributeIndex < 0) {
      return null;
    }
    const name = readWayName(tags, this.wayAttributes.values[attributeIndex]);
    return {
      osmId,
      attributeIndex,
      nameIndex: name ? this.names.intern(name) : -1,
    };
  }

  /** Returns -1 for a way that nobody may use. Most ways repeat another's tags, which are read once. */
  private getAttributeIndex(tags: OsmTags): number {
    let cacheKey = '';
    for (const key in tags) {
      if (!DESCRIPTIVE_KEY_PATTERN.test(key)) {
        cacheKey += `${key}=${tags[key]}\0`;
      }
    }
    let index = this.attributeIndexesByTags.get(cacheKey);
    if (index === undefined) {
      const attributes = readWayAttributes(tags);
      index = attributes ? this.wayAttributes.intern(attributes) : -1;
      this.attributeIndexesByTags.set(cacheKey, index);
    }
    return index;
  }
}
