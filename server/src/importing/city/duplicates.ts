import {createSpatialIndex} from '../../catalogue/spatialIndex';
import type {OsmTags} from '../osm/elements';
import {padBounds, type Shape} from '../osm/shapes';

interface ClusterRule<Item> {
  /** `isDuplicate` is called only for items whose boxes are this close. */
  maxGapM: number;
  isDuplicate(member: Item, candidate: Item): boolean;
  /** Whether every member attracts duplicates, not only the first. */
  isTransitive?: boolean;
}

/** Orders element keys by type, then oldest first, so that a newer duplicate changes no id. */
export function compareElementKeys(a: string, b: string): number {
  return (
    a.charCodeAt(0) - b.charCodeAt(0) || Number(a.slice(1)) - Number(b.slice(1))
  );
}

/** Returns false if both elements have `key`, with different values. */
export function isTagCompatible(a: OsmTags, b: OsmTags, key: string): boolean {
  return a[key] === undefined || b[key] === undefined || a[key] === b[key];
}

/** Partitions `items` into clusters of duplicates, each led by its earliest item. */
export function clusterDuplicates<Item extends {shape: Shape}>(
  items: Item[],
  {maxGapM, isDuplicate, isTransitive}: ClusterRule<Item>,
): Item[][] {
  if (items.length === 1) {
    return [items];
  }
  const findItems = createSpatialIndex(items, item => item.shape.bounds);
  const unassigned = new Set(items);
  const clusters: Item[][] = [];
  for (const leader of unassigned) {
    unassigned.delete(leader);
    const cluster = [leader];
    for (const member of isTransitive ? cluster : [leader]) {
      for (const item of findItems(padBounds(member.shape.bounds, maxGapM))) {
        if (unassigned.has(item) && isDuplicate(member, item)) {
          unassigned.delete(item);
          cluster.push(item);
        }
      }
    }
    clusters.push(cluster);
  }
  return clusters;
}
