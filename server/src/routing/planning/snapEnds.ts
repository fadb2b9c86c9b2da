import type {Target} from '../facilities/targets';
import type {Projection} from '../graph/edgeGeometry';
import {getEdgeComponent, LARGE_COMPONENT_SIZE} from '../network/components';
import {hasEdge} from '../network/network';
import {snapPoint, type SnapQuery} from '../snapping/snapPoint';
import type {TargetSnap, Trip, TripEnds} from './trip';

type ComponentFilter = (component: number) => boolean;

export function getSnapComponent({profile}: Trip, {edge}: Projection): number {
  return getEdgeComponent(profile.network, profile.components, edge);
}

function snapToNetwork(
  {edgeIndex, profile: {network, components}}: Trip,
  query: SnapQuery,
  acceptComponent?: ComponentFilter,
): Projection[] {
  return snapPoint(
    edgeIndex,
    query,
    edge =>
      hasEdge(network, edge) &&
      (acceptComponent?.(getEdgeComponent(network, components, edge)) ?? true),
  );
}

export function snapOrigin(
  trip: Trip,
  acceptComponent?: ComponentFilter,
): Projection[] {
  const {lat, lon, heading} = trip.request.origin;
  const {traveller} = trip.rules;
  return snapToNetwork(
    trip,
    {position: {lat, lon}, traveller, isOrigin: true, heading},
    acceptComponent,
  );
}

export function snapTargets(
  trip: Trip,
  targets: Target[],
  acceptComponent?: ComponentFilter,
): TargetSnap[] {
  const {traveller} = trip.rules;
  const destinations: TargetSnap[] = [];
  for (const target of targets) {
    const {position} = target;
    const query = {position, traveller, isOrigin: false, heading: undefined};
    for (const snap of snapToNetwork(trip, query, acceptComponent)) {
      destinations.push({target, snap});
    }
  }
  return destinations;
}

/** Returns false for ends on separate islands, where a search would exhaust one of them. */
export function mayBeConnected(
  trip: Trip,
  {origins, destinations}: TripEnds,
): boolean {
  const {sizes} = trip.profile.components;
  return origins.some(origin =>
    destinations.some(({snap}) => {
      const from = getSnapComponent(trip, origin);
      const to = getSnapComponent(trip, snap);
      return (
        from === to || Math.min(sizes[from], sizes[to]) < LARGE_COMPONENT_SIZE
      );
    }),
  );
}
