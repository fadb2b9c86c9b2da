import {type Bounds, isInsideBounds} from '@evenway/contract';

import type {OsmGeometry} from '../osm/elements';
import {createPointShape, createWayShape, type Shape} from '../osm/shapes';
import type {TaggedElement} from './collector';
import type {SkippedCounts} from './summary';
import {isOutOfUse} from './tags/lifecycle';

export interface Feature extends Omit<TaggedElement, 'nodeId'> {
  shape: Shape;
}

function createShape(
  {nodeId, wayIds, tags}: TaggedElement,
  geometry: OsmGeometry,
) {
  if (nodeId !== undefined) {
    const index = geometry.getNodeIndex(nodeId);
    return index < 0
      ? null
      : createPointShape({
          lat: geometry.lats[index],
          lon: geometry.lons[index],
        });
  }
  const isPath =
    tags.highway !== undefined &&
    tags.highway !== 'elevator' &&
    tags.area !== 'yes' &&
    tags.type !== 'multipolygon';
  return createWayShape(wayIds, !isPath, geometry);
}

/** Returns the elements that are in use and inside `bounds`, with their shapes. */
export function resolveFeatures(
  elements: readonly TaggedElement[],
  geometry: OsmGeometry,
  bounds: Bounds,
  skipped: SkippedCounts,
): Feature[] {
  const features: Feature[] = [];
  for (const element of elements) {
    const {key, tags, name, kind, categories, wayIds} = element;
    const shape = createShape(element, geometry);
    if (!shape) {
      skipped.missingGeometry++;
    } else if (!isInsideBounds(shape.position, bounds)) {
      skipped.outsideBounds++;
    } else if (isOutOfUse(tags)) {
      skipped.outOfUse++;
    } else {
      features.push({key, tags, name, kind, categories, shape, wayIds});
    }
  }
  return features;
}
