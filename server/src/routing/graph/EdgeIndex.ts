import {getBoundsAround, type LatLon} from '@evenway/contract';
import Flatbush from 'flatbush';

import {
  type Projection,
  projectOntoEdge,
  UNITS_PER_DEGREE,
} from './edgeGeometry';
import type {StreetGraph} from './streetGraph';

/** A spatial index of the edges of a street graph. */
export class EdgeIndex {
  private readonly tree: Flatbush;

  constructor(
    readonly streets: StreetGraph,
    readonly treeData: Flatbush['data'] = buildTree(streets).data,
  ) {
    this.tree = Flatbush.from(treeData);
  }

  /** Projects `point` onto each accepted edge within `radiusM`, in no defined order. */
  findWithin(
    point: LatLon,
    radiusM: number,
    acceptEdge: (edge: number) => boolean,
  ): Projection[] {
    const {west, south, east, north} = getBoundsAround(point, radiusM);
    const edges = this.tree.search(
      west * UNITS_PER_DEGREE,
      south * UNITS_PER_DEGREE,
      east * UNITS_PER_DEGREE,
      north * UNITS_PER_DEGREE,
      acceptEdge,
    );
    const projections: Projection[] = [];
    for (const edge of edges) {
      const projection = projectOntoEdge(this.streets, edge, point);
      if (projection.distanceM <= radiusM) {
        projections.push(projection);
      }
    }
    return projections;
  }

  findNearest(
    point: LatLon,
    radiusM: number,
    acceptEdge: (edge: number) => boolean,
  ): Projection | undefined {
    return sortByDistance(this.findWithin(point, radiusM, acceptEdge))[0];
  }
}

export function sortByDistance<Item extends {distanceM: number}>(
  items: Item[],
): Item[] {
  return items.sort((first, second) => first.distanceM - second.distanceM);
}

function buildTree(streets: StreetGraph): Flatbush {
  const {pointLats, pointLons, edgePointOffsets} = streets;
  const edgeCount = streets.edgeLengthsM.length;
  const tree = new Flatbush(edgeCount, undefined, Int32Array);
  for (let edge = 0; edge < edgeCount; edge++) {
    let west = Infinity;
    let south = Infinity;
    let east = -Infinity;
    let north = -Infinity;
    for (let i = edgePointOffsets[edge]; i < edgePointOffsets[edge + 1]; i++) {
      west = Math.min(west, pointLons[i]);
      south = Math.min(south, pointLats[i]);
      east = Math.max(east, pointLons[i]);
      north = Math.max(north, pointLats[i]);
    }
    tree.add(west, south, east, north);
  }
  tree.finish();
  return tree;
}
