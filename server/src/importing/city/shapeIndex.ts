import {getBoundsAround, type LatLon} from '@evenway/contract';

import {
  createSpatialIndex,
  type SpatialIndex,
} from '../../catalogue/spatialIndex';
import {containsPoint, getDistanceToShapeM, type Shape} from '../osm/shapes';
import {findMinimum} from './collections';

/** A node of an outline, such as a door, counts as inside it. */
const OUTLINE_TOLERANCE_M = 0.1;

function getBoxArea({bounds}: Shape): number {
  return (bounds.east - bounds.west) * (bounds.north - bounds.south);
}

export class ShapeIndex<Item extends {shape: Shape}> {
  private readonly findInBounds: SpatialIndex<Item>;

  constructor(items: readonly Item[]) {
    this.findInBounds = createSpatialIndex(items, item => item.shape.bounds);
  }

  findNearest(point: LatLon, radiusM: number): Item | undefined {
    return findMinimum(
      this.findInBounds(getBoundsAround(point, radiusM)),
      item => getDistanceToShapeM(point, item.shape),
      radiusM,
    );
  }

  /** Returns the smallest area that contains `point`. */
  findContainer(point: LatLon): Item | undefined {
    const containers = this.findInBounds(
      getBoundsAround(point, OUTLINE_TOLERANCE_M),
    ).filter(
      ({shape}) =>
        shape.type === 'area' &&
        getDistanceToShapeM(point, shape) < OUTLINE_TOLERANCE_M,
    );
    return findMinimum(containers, item => getBoxArea(item.shape));
  }

  /** Returns the items whose position lies inside `area`. */
  findInside(area: Shape): Item[] {
    return area.type === 'area'
      ? this.findInBounds(area.bounds).filter(item =>
          containsPoint(area, item.shape.position),
        )
      : [];
  }
}
