import type {OsmGeometry} from './elements';

interface StoredGeometry extends OsmGeometry {
  /** Returns the number of nodes that belong to no way. */
  countUnreferencedNodes(): number;
}

interface GeometryStore {
  addNode(id: number, lat: number, lon: number): void;
  addWay(id: number, nodeIds: readonly number[]): void;
  build(): StoredGeometry;
}

/** A growable typed array, which keeps millions of values off the JavaScript heap. */
class NumberList {
  private values = new Float64Array(1024);
  length = 0;

  push(value: number): void {
    if (this.length === this.values.length) {
      const grown = new Float64Array(this.length * 2);
      grown.set(this.values);
      this.values = grown;
    }
    this.values[this.length++] = value;
  }

  toArray(): Float64Array {
    return this.values.subarray(0, this.length);
  }
}

function searchSorted(sortedIds: Float64Array, id: number): number {
  let low = 0;
  let high = sortedIds.length - 1;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sortedIds[middle] < id) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return sortedIds[low] === id ? low : -1;
}

/** Returns a function from an id to its index in `ids`, or to -1. */
function createIdLookup(ids: Float64Array): (id: number) => number {
  if (ids.every((id, index) => index === 0 || ids[index - 1] <= id)) {
    return id => searchSorted(ids, id);
  }
  const order = Uint32Array.from(ids.keys()).sort((a, b) => ids[a] - ids[b]);
  const sortedIds = ids.toSorted();
  return id => order[searchSorted(sortedIds, id)] ?? -1;
}

function createGeometry(
  nodes: Record<'ids' | 'lats' | 'lons', NumberList>,
  ways: Record<'ids' | 'offsets' | 'nodeIds', NumberList>,
): StoredGeometry {
  const getNodeIndex = createIdLookup(nodes.ids.toArray());
  const getWayIndex = createIdLookup(ways.ids.toArray());
  const offsets = ways.offsets.toArray();
  const nodeIndexes = new Int32Array(ways.nodeIds.length);
  ways.nodeIds.toArray().forEach((nodeId, index) => {
    nodeIndexes[index] = getNodeIndex(nodeId);
  });
  return {
    lats: nodes.lats.toArray(),
    lons: nodes.lons.toArray(),
    getNodeIndex,
    countUnreferencedNodes() {
      const isUnreferenced = new Uint8Array(nodes.ids.length).fill(1);
      nodeIndexes.forEach(index => {
        if (index >= 0) {
          isUnreferenced[index] = 0;
        }
      });
      return isUnreferenced.reduce((count, flag) => count + flag, 0);
    },
    getWayNodeIndexes(wayId) {
      const index = getWayIndex(wayId);
      return index < 0
        ? undefined
        : nodeIndexes.subarray(offsets[index], offsets[index + 1]);
    },
  };
}

/** Collects nodes and ways in any order. */
export function createGeometryStore(): GeometryStore {
  const nodes = {
    ids: new NumberList(),
    lats: new NumberList(),
    lons: new NumberList(),
  };
  const ways = {
    ids: new NumberList(),
    offsets: new NumberList(),
    nodeIds: new NumberList(),
  };
  ways.offsets.push(0);
  return {
    addNode(id, lat, lon) {
      nodes.ids.push(id);
      nodes.lats.push(lat);
      nodes.lons.push(lon);
    },
    addWay(id, nodeIds) {
      ways.ids.push(id);
      for (const nodeId of nodeIds) {
        ways.nodeIds.push(nodeId);
      }
      ways.offsets.push(ways.nodeIds.length);
    },
    build: () => createGeometry(nodes, ways),
  };
}
