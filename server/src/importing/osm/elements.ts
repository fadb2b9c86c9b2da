export type OsmTags = Readonly<Record<string, string | undefined>>;

export type OsmElementType = 'node' | 'way' | 'relation';

export interface OsmNode {
  id: number;
  lat: number;
  lon: number;
  tags: OsmTags;
}

export interface OsmWay {
  id: number;
  nodeIds: readonly number[];
  tags: OsmTags;
}

export interface OsmMember {
  type: OsmElementType;
  id: number;
  role: string;
}

export interface OsmRelation {
  id: number;
  members: readonly OsmMember[];
  tags: OsmTags;
}

/**
 * Receives the tagged elements of an extract in file order. A way may precede
 * its nodes, so a handler resolves positions afterwards, from `OsmGeometry`.
 */
export interface OsmHandler {
  handleNode(node: OsmNode): void;
  handleWay(way: OsmWay): void;
  handleRelation(relation: OsmRelation): void;
}

/** The positions of all nodes and the node lists of all ways, tagged or not. */
export interface OsmGeometry {
  /** Indexed by node index. */
  readonly lats: Float64Array;
  readonly lons: Float64Array;
  /** Returns the dense index of `nodeId`, or -1 if the extract lacks the node. */
  getNodeIndex(nodeId: number): number;
  /**
   * Returns the node indexes of `wayId`, with -1 for each missing node, or
   * undefined if the extract lacks the way.
   */
  getWayNodeIndexes(wayId: number): Int32Array | undefined;
}

/** Returns a key that is unique across element types, such as `n42` or `w42`. */
export function getElementKey(type: OsmElementType, id: number): string {
  return `${type[0]}${id}`;
}
