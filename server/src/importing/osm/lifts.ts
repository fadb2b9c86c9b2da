import type {OsmTags} from './elements';

const LIFECYCLE_KEYS = ['disused', 'abandoned', 'construction', 'proposed'];
const LIFECYCLE_HIGHWAY_KEYS = LIFECYCLE_KEYS.flatMap(key => [
  key,
  `${key}:highway`,
]);

export function isLift(tags: OsmTags): boolean {
  return (
    tags.highway === 'elevator' ||
    tags['building:part'] === 'elevator' ||
    tags.room === 'elevator'
  );
}

/** Returns whether the element is a lift that is disused, abandoned or not yet built. */
export function isDefunctLift(tags: OsmTags): boolean {
  return isLift(tags)
    ? LIFECYCLE_KEYS.some(key => tags[key] === 'yes')
    : LIFECYCLE_HIGHWAY_KEYS.some(key => tags[key] === 'elevator');
}
