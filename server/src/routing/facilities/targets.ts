import {
  type AccessValue,
  getBoundsAround,
  getBoundsOfPoints,
  getDistanceM,
  type LatLon,
  type Route,
  type RouteRequest,
  type WheelchairLimits,
} from '@evenway/contract';

import type {FacilityRecord} from '../../catalogue/records';
import {
  createSpatialIndex,
  type SpatialIndex,
} from '../../catalogue/spatialIndex';
import type {RoutingContext} from '../context';
import {createHazard, type Hazard} from '../costs/hazards';
import {sortByDistance} from '../graph/EdgeIndex';
import type {FacilityStates} from './FacilityStates';

/** A position at which a route may end. */
export interface Target {
  kind: Route['endsAt'];
  position: LatLon;
  access: AccessValue;
  /** Hazards of the target itself, such as a narrow door. */
  hazards: Hazard[];
  /** The cost of ending here instead of at the best target. */
  penalty: number;
}

export const PARKING_RADIUS_M = 300;
const MAX_TARGET_COUNT = 20;

/** In metres of detour. An accessible door wins unless only a hazard leads to it. */
const DOOR_PENALTIES: Record<AccessValue, number> = {
  yes: 0,
  limited: 2000,
  unknown: 2000,
  no: 2000,
};

export function createTarget(kind: Target['kind'], {lat, lon}: LatLon): Target {
  return {
    kind,
    position: {lat, lon},
    access: 'unknown',
    hazards: [],
    penalty: 0,
  };
}

function sortByDistanceTo<Item extends LatLon>(point: LatLon, items: Item[]) {
  return sortByDistance(
    items.map(item => ({item, distanceM: getDistanceM(point, item)})),
  );
}

/** Chooses the doors and the parking at which a trip can end. */
export class TargetFinder {
  private readonly findParkingInBounds: SpatialIndex<FacilityRecord>;
  private readonly entrancesById: Map<string | null, FacilityRecord>;

  constructor(private readonly context: RoutingContext) {
    const {facilities} = context;
    this.findParkingInBounds = createSpatialIndex(
      facilities.filter(({category}) => category === 'accessible_parking'),
      facility => getBoundsOfPoints([facility]),
    );
    this.entrancesById = new Map(
      facilities
        .filter(({category}) => category === 'accessible_entrance')
        .map(facility => [facility.id, facility]),
    );
  }

  /** Returns the accessible parking in service around `destination`, nearest first. */
  findParking(destination: LatLon, facilities: FacilityStates): Target[] {
    const parking = this.findParkingInBounds(
      getBoundsAround(destination, PARKING_RADIUS_M),
    );
    return sortByDistanceTo(destination, parking)
      .filter(
        ({item, distanceM}) =>
          distanceM <= PARKING_RADIUS_M && !facilities.isClosed(item),
      )
      .slice(0, MAX_TARGET_COUNT)
      .map(({item}) => createTarget('parking', item));
  }

  /** Returns the destination's doors, or none if nothing is known about any of them. */
  findDoors(
    {destination, destinationId}: RouteRequest,
    facilities: FacilityStates,
    limits: WheelchairLimits,
  ): Target[] {
    const entrances = this.context.findEntrances(destination, destinationId);
    if (entrances.every(({access}) => access === 'unknown')) {
      return [];
    }
    const doors = sortByDistanceTo(destination, entrances).map(({item}) => {
      const facility = this.entrancesById.get(item.facilityId);
      const widthCm = facility?.attributes.doorWidthCm ?? Infinity;
      const door = createTarget('entrance', item);
      if (facility && facilities.isClosed(facility)) {
        door.hazards.push(createHazard('closed_entrance', 0, 0));
      }
      if (item.access === 'no') {
        door.hazards.push(createHazard('inaccessible_entrance', 0, 0));
      }
      if (widthCm < limits.minWidthCm) {
        door.hazards.push(createHazard('narrow', 0, 0, widthCm));
      }
      const access = door.hazards.length > 0 ? 'no' : item.access;
      return {...door, access, penalty: DOOR_PENALTIES[access]};
    });
    return doors
      .sort((first, second) => first.penalty - second.penalty)
      .slice(0, MAX_TARGET_COUNT);
  }
}
