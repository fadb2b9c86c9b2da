import type {LatLon, Route, RouteRequest} from '@evenway/contract';

import {createRadiusSearch, type RadiusSearch} from '../../catalogue/matches';
import type {Entrance, FacilityRecord} from '../../catalogue/records';
import type {RoutingContext} from '../context';
import {createHazard, type Hazard} from '../costs/hazards';
import type {TripRules} from '../costs/tripRules';

/** A position at which a route may end. */
export interface Target {
  kind: Route['endsAt'];
  position: LatLon;
  /** Whether it is a door that is known to suit a wheelchair. */
  isAccessible: boolean;
  /** Hazards of the target itself, such as a narrow door. */
  hazards: Hazard[];
  /** The cost of ending here instead of at the best target. */
  penalty: number;
}

export const PARKING_RADIUS_M = 300;
const MAX_TARGET_COUNT = 20;

/** Large enough that an accessible door wins unless only a hazard leads to it. */
const OTHER_DOOR_PENALTY_M = 2000;

function createTarget(kind: Target['kind'], {lat, lon}: LatLon): Target {
  return {
    kind,
    position: {lat, lon},
    isAccessible: false,
    hazards: [],
    penalty: 0,
  };
}

function findEntranceFacility({facilityId}: Entrance, {facilities}: TripRules) {
  return facilities.sites.facilitiesById.get(facilityId ?? '');
}

function isEntranceClosed(entrance: Entrance, rules: TripRules): boolean {
  const facility = findEntranceFacility(entrance, rules);
  return facility !== undefined && rules.facilities.isClosed(facility);
}

function createDoor(entrance: Entrance, rules: TripRules): Target {
  const door = createTarget('entrance', entrance);
  const facility = findEntranceFacility(entrance, rules);
  const widthCm = facility?.attributes.doorWidthCm ?? Infinity;
  if (isEntranceClosed(entrance, rules)) {
    door.hazards.push(createHazard('closed_entrance', 0, 0));
  }
  if (entrance.access === 'no') {
    door.hazards.push(createHazard('inaccessible_entrance', 0, 0));
  }
  if (widthCm < rules.limits.minWidthCm) {
    door.hazards.push(createHazard('narrow', 0, 0, widthCm));
  }
  door.isAccessible = entrance.access === 'yes' && door.hazards.length === 0;
  door.penalty = door.isAccessible ? 0 : OTHER_DOOR_PENALTY_M;
  return door;
}

/** Chooses the doors and the parking at which a trip can end. */
export class TargetFinder {
  private readonly findParkingAround: RadiusSearch<FacilityRecord>;

  constructor(private readonly context: RoutingContext) {
    this.findParkingAround = createRadiusSearch(
      context.facilities.filter(
        ({category}) => category === 'accessible_parking',
      ),
    );
  }

  /** Returns the accessible parking in service around `destination`, nearest first. */
  findParking({destination}: RouteRequest, {facilities}: TripRules): Target[] {
    return this.findParkingAround(
      destination,
      PARKING_RADIUS_M,
      parking => !facilities.isClosed(parking),
    )
      .slice(0, MAX_TARGET_COUNT)
      .map(({record}) => createTarget('parking', record));
  }

  /** Returns the positions at which a trip that needs no parking may end. */
  findTargets(request: RouteRequest, rules: TripRules): Target[] {
    if (rules.traveller === 'wheelchair') {
      return this.findWheelchairTargets(request, rules);
    }
    const doors =
      rules.traveller === 'driving' ? [] : this.findOpenDoors(request, rules);
    return doors.length > 0
      ? doors
      : [createTarget('destination', request.destination)];
  }

  private findOpenDoors(
    {destination, destinationId}: RouteRequest,
    rules: TripRules,
  ): Target[] {
    return this.context
      .findEntrances(destination, destinationId)
      .filter(entrance => !isEntranceClosed(entrance, rules))
      .slice(0, MAX_TARGET_COUNT)
      .map(entrance => createTarget('entrance', entrance));
  }

  /** Returns the doors, and the destination itself if nothing is known about any of them. */
  private findWheelchairTargets(
    {destination, destinationId}: RouteRequest,
    rules: TripRules,
  ): Target[] {
    const entrances = this.context.findEntrances(destination, destinationId);
    const doors = entrances
      .map(entrance => createDoor(entrance, rules))
      .sort(
        (first, second) =>
          first.penalty - second.penalty ||
          first.hazards.length - second.hazards.length,
      )
      .slice(0, MAX_TARGET_COUNT);
    return entrances.every(({access}) => access === 'unknown')
      ? [createTarget('destination', destination), ...doors]
      : doors;
  }
}
