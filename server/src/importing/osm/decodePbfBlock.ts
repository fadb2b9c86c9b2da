// Decodes a PrimitiveBlock of osmformat.proto. Each element goes straight to the
// sink, so that a block's thousands of elements are never in memory together.
import {PbfReader} from 'pbf';

import type {OsmTags} from './elements';
import {NO_TAGS, type OsmSink} from './sink';

export const NANODEGREES_PER_DEGREE = 1e9;

// The field numbers of each message.
const BLOCK = {
  strings: 1,
  group: 2,
  granularity: 17,
  dateGranularity: 18,
  latOffset: 19,
  lonOffset: 20,
};
const GROUP = {node: 1, denseNodes: 2, way: 3, relation: 4};
const DENSE_NODES = {ids: 1, lats: 8, lons: 9, keysAndValues: 10};
const ELEMENT = {id: 1, keys: 2, values: 3, info: 4};
const NODE = {lat: 8, lon: 9};
const WAY = {nodeIds: 8};
const RELATION = {roles: 8, memberIds: 9, memberTypes: 10};
const INFO = {timestamp: 2};

const MEMBER_TYPES = ['node', 'way', 'relation'] as const;

interface Block {
  strings: string[];
  groups: Uint8Array[];
  /** Nanodegrees per unit of latitude or longitude. */
  granularity: number;
  /** Milliseconds per unit of time. */
  dateGranularity: number;
  latOffset: number;
  lonOffset: number;
}

/** Reads the length of an embedded message, and returns the position at which it ends. */
function readMessageEnd(reader: PbfReader): number {
  return reader.readVarint() + reader.pos;
}

function readBlock(reader: PbfReader): Block {
  const block: Block = {
    strings: [],
    groups: [],
    granularity: 100,
    dateGranularity: 1000,
    latOffset: 0,
    lonOffset: 0,
  };
  for (let field; (field = reader.nextField());) {
    if (field === BLOCK.strings) {
      for (const end = readMessageEnd(reader); reader.nextField(end);) {
        block.strings.push(reader.readString());
      }
    } else if (field === BLOCK.group) {
      block.groups.push(reader.readBytes());
    } else if (field === BLOCK.granularity) {
      block.granularity = reader.readVarint();
    } else if (field === BLOCK.dateGranularity) {
      block.dateGranularity = reader.readVarint();
    } else if (field === BLOCK.latOffset) {
      block.latOffset = reader.readVarint(true);
    } else if (field === BLOCK.lonOffset) {
      block.lonOffset = reader.readVarint(true);
    }
  }
  return block;
}

/** Replaces each of `deltas` with the sum up to it. */
function decodeDeltas(deltas: number[]): number[] {
  for (let index = 1; index < deltas.length; index++) {
    deltas[index] += deltas[index - 1];
  }
  return deltas;
}

class GroupDecoder {
  /** The string indexes of the tags of the element being read. */
  private keys: number[] = [];
  private values: number[] = [];

  constructor(
    private readonly reader: PbfReader,
    private readonly block: Block,
    private readonly sink: OsmSink,
    private readonly emitsTimestamps: boolean,
  ) {}

  decodeGroup(): void {
    const {reader} = this;
    for (let field; (field = reader.nextField());) {
      if (field === GROUP.node) {
        this.decodeNode(readMessageEnd(reader));
      } else if (field === GROUP.denseNodes) {
        this.decodeDenseNodes(readMessageEnd(reader));
      } else if (field === GROUP.way) {
        this.decodeWay(readMessageEnd(reader));
      } else if (field === GROUP.relation) {
        this.decodeRelation(readMessageEnd(reader));
      }
    }
  }

  private decodeNode(end: number): void {
    const {reader} = this;
    let [id, lat, lon] = [0, 0, 0];
    for (let field; (field = reader.nextField(end));) {
      if (field === ELEMENT.id) {
        id = reader.readSVarint();
      } else if (field === NODE.lat) {
        lat = reader.readSVarint();
      } else if (field === NODE.lon) {
        lon = reader.readSVarint();
      } else {
        this.readCommonField(field);
      }
    }
    this.emitNode(id, lat, lon, this.takeTags());
  }

  private decodeDenseNodes(end: number): void {
    const {reader} = this;
    const [ids, lats, lons, keysAndValues]: number[][] = [[], [], [], []];
    for (let field; (field = reader.nextField(end));) {
      if (field === DENSE_NODES.ids) {
        reader.readPackedSVarint(ids);
      } else if (field === DENSE_NODES.lats) {
        reader.readPackedSVarint(lats);
      } else if (field === DENSE_NODES.lons) {
        reader.readPackedSVarint(lons);
      } else if (field === DENSE_NODES.keysAndValues) {
        reader.readPackedVarint(keysAndValues);
      }
    }
    let [id, lat, lon, offset] = [0, 0, 0, 0];
    for (let index = 0; index < ids.length; index++, offset++) {
      id += ids[index];
      lat += lats[index];
      lon += lons[index];
      // A zero ends each node's tags. The list is empty if no node has any.
      while (offset < keysAndValues.length && keysAndValues[offset] !== 0) {
        this.keys.push(keysAndValues[offset++]);
        this.values.push(keysAndValues[offset++]);
      }
      this.emitNode(id, lat, lon, this.takeTags());
    }
  }

  private decodeWay(end: number): void {
    const {reader} = this;
    const deltas: number[] = [];
    let id = 0;
    for (let field; (field = reader.nextField(end));) {
      if (field === ELEMENT.id) {
        id = reader.readVarint(true);
      } else if (field === WAY.nodeIds) {
        reader.readPackedSVarint(deltas);
      } else {
        this.readCommonField(field);
      }
    }
    this.sink.handleWay({
      id,
      nodeIds: decodeDeltas(deltas),
      tags: this.takeTags(),
    });
  }

  private decodeRelation(end: number): void {
    const {reader} = this;
    const [roles, deltas, types]: number[][] = [[], [], []];
    let id = 0;
    for (let field; (field = reader.nextField(end));) {
      if (field === ELEMENT.id) {
        id = reader.readVarint(true);
      } else if (field === RELATION.roles) {
        reader.readPackedVarint(roles);
      } else if (field === RELATION.memberIds) {
        reader.readPackedSVarint(deltas);
      } else if (field === RELATION.memberTypes) {
        reader.readPackedVarint(types);
      } else {
        this.readCommonField(field);
      }
    }
    const members = decodeDeltas(deltas).map((memberId, index) => ({
      type: MEMBER_TYPES[types[index]],
      id: memberId,
      role: this.block.strings[roles[index]],
    }));
    this.sink.handleRelation({id, members, tags: this.takeTags()});
  }

  private readCommonField(field: number): void {
    const {reader, block, sink} = this;
    if (field === ELEMENT.keys) {
      reader.readPackedVarint(this.keys);
    } else if (field === ELEMENT.values) {
      reader.readPackedVarint(this.values);
    } else if (field === ELEMENT.info && this.emitsTimestamps) {
      const end = readMessageEnd(reader);
      for (let infoField; (infoField = reader.nextField(end));) {
        if (infoField === INFO.timestamp) {
          sink.handleTimestamp(reader.readVarint(true) * block.dateGranularity);
        }
      }
    }
  }

  private takeTags(): OsmTags {
    const {keys, values} = this;
    if (keys.length === 0) {
      return NO_TAGS;
    }
    const {strings} = this.block;
    const tags: Record<string, string> = {};
    for (let index = 0; index < keys.length; index++) {
      tags[strings[keys[index]]] = strings[values[index]];
    }
    this.keys = [];
    this.values = [];
    return tags;
  }

  private emitNode(id: number, lat: number, lon: number, tags: OsmTags): void {
    const {granularity, latOffset, lonOffset} = this.block;
    this.sink.handleNode({
      id,
      lat: (latOffset + granularity * lat) / NANODEGREES_PER_DEGREE,
      lon: (lonOffset + granularity * lon) / NANODEGREES_PER_DEGREE,
      tags,
    });
  }
}

/** With `emitsTimestamps`, also reports when each element was edited, except for dense nodes. */
export function decodePbfBlock(
  bytes: Uint8Array,
  sink: OsmSink,
  emitsTimestamps: boolean,
): void {
  const block = readBlock(new PbfReader(bytes));
  for (const group of block.groups) {
    new GroupDecoder(
      new PbfReader(group),
      block,
      sink,
      emitsTimestamps,
    ).decodeGroup();
  }
}
