import {
  getDistanceM,
  interpolatePoint,
  type LatLon,
  offsetPoint,
  projectOntoSegment,
} from '@evenway/contract';

const STRAY_DIRECTION_COUNT = 24;

/** Returns the part of `route` from its point nearest `position` to its end. */
export function getRemainingPath(route: LatLon[], position: LatLon): LatLon[] {
  const projections = route.slice(1).map((end, index) => {
    const start = route[index];
    const fraction = projectOntoSegment(position, start, end);
    return interpolatePoint(start, end, fraction);
  });
  const distances = projections.map(point => getDistanceM(position, point));
  const nearestIndex = distances.indexOf(Math.min(...distances));
  return [projections[nearestIndex], ...route.slice(nearestIndex + 1)];
}

/** Returns the point `distanceM` from `position` that is farthest from `route`. */
export function findStrayTarget(
  route: LatLon[],
  position: LatLon,
  distanceM: number,
): LatLon {
  const targets = Array.from({length: STRAY_DIRECTION_COUNT}, (_, index) => {
    const angle = (2 * Math.PI * index) / STRAY_DIRECTION_COUNT;
    return offsetPoint(
      position,
      distanceM * Math.sin(angle),
      distanceM * Math.cos(angle),
    );
  });
  const distances = targets.map(target =>
    getDistanceM(target, getRemainingPath(route, target)[0]),
  );
  return targets[distances.indexOf(Math.max(...distances))];
}

/** Returns `path` without its first `distanceM` metres. Its last point remains. */
export function advanceAlongPath(path: LatLon[], distanceM: number): LatLon[] {
  let remainingM = distanceM;
  for (let index = 1; index < path.length; index++) {
    const segmentM = getDistanceM(path[index - 1], path[index]);
    if (remainingM < segmentM) {
      const fraction = remainingM / segmentM;
      const start = interpolatePoint(path[index - 1], path[index], fraction);
      return [start, ...path.slice(index)];
    }
    remainingM -= segmentM;
  }
  return path.slice(-1);
}
