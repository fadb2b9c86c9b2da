import {
  type FacilityCategory,
  isOutOfService,
  MAX_ROUTE_LIST_LENGTH,
  type RouteRequest,
} from '@evenway/contract';

import {getReportedFacilityId, type UserReport} from './report';

/** A route passes through these, so a closed one blocks the path. */
const PATH_CATEGORIES: FacilityCategory[] = ['lift', 'ramp'];

function isOnPath({category}: UserReport): boolean {
  return PATH_CATEGORIES.includes(category);
}

/**
 * Returns what the user's routes must avoid. `reports` are newest first. Beyond
 * the request's limit, lifts and ramps take priority, then the newest reports.
 */
export function getRouteExclusions(
  reports: readonly UserReport[],
): Required<Pick<RouteRequest, 'closedFacilityIds' | 'avoid'>> {
  const closures = reports.filter(
    ({state, status}) => state === 'saved' && isOutOfService(status),
  );
  const pathClosures = closures.filter(isOnPath);
  const otherClosures = closures.filter(report => !isOnPath(report));

  return {
    closedFacilityIds: [...pathClosures, ...otherClosures]
      .map(getReportedFacilityId)
      .slice(0, MAX_ROUTE_LIST_LENGTH),
    // The server knows the id of a user's facility only once it is imported.
    avoid: pathClosures
      .filter(({facilityId}) => facilityId === null)
      .map(({lat, lon}) => ({lat, lon}))
      .slice(0, MAX_ROUTE_LIST_LENGTH),
  };
}
