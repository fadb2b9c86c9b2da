import type {LocalizedText} from '../../catalogue/records';
import type {
  OsmHandler,
  OsmNode,
  OsmRelation,
  OsmTags,
  OsmWay,
} from '../../importing/osm/elements';
import {getLocalizedName} from '../../importing/osm/names';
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
import {InternTable} from './InternTable';

/** A routable way, or a multipolygon, whose `osmId` is negated. */
export interface WayRecord {
  osmId: number;
  attributeIndex: number;
  nameIndex: number;
}

/** A way, or the member ways of a multipolygon, that may be crossed if it is closed. */
export interface AreaRecord {
  way: WayRecord;
  wayIds: number[];
}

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
    const attributes = readWayAttributes(tags);
    if (!attributes) {
      return;
    }
    const way = this.createRecord(id, tags, attributes);
    if (canBeArea(attributes)) {
      this.areas.push({way, wayIds: [id]});
    } else {
      this.ways.push(way);
    }
  }

  handleRelation(relation: OsmRelation): void {
    const {id, tags, members} = relation;
    const restriction = readTurnRestriction(relation);
    if (restriction) {
      this.restrictions.push(restriction);
    }
    const attributes = tags.type === 'multipolygon' && readWayAttributes(tags);
    if (attributes && canBeArea(attributes)) {
      this.areas.push({
        way: this.createRecord(-id, tags, attributes),
        wayIds: members
          .filter(member => member.type === 'way')
          .map(member => member.id),
      });
    }
  }

  private createRecord(
    osmId: number,
    tags: OsmTags,
    attributes: WayAttributes,
  ): WayRecord {
    const roadNumber = attributes.kind === 'street' && tags.ref?.split(';')[0];
    const name =
      getLocalizedName(tags) ??
      (roadNumber ? {zh: roadNumber, en: roadNumber} : null);
    return {
      osmId,
      attributeIndex: this.wayAttributes.intern(attributes),
      nameIndex: name ? this.names.intern(name) : -1,
    };
  }
}
