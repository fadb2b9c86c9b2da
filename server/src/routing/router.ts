import {
  DEFAULT_WHEELCHAIR_LIMITS,
  type Language,
  type Route,
  type RouteRequest,
  type WheelchairLimits,
} from '@evenway/contract';

import type {RoutingContext} from './context';
import {getTransport, mapTravellers} from './costs/tripRules';
import {findFacilitySites} from './facilities/facilitySites';
import {FacilityStates} from './facilities/FacilityStates';
import {TargetFinder} from './facilities/targets';
import {planTrip} from './planning/planTrip';
import type {Trip} from './planning/trip';
import {createProfile} from './profile';
import {AlternativeFinder} from './search/AlternativeFinder';
import {SearchSpace} from './search/SearchSpace';
import {findCuts} from './snapping/cuts';
import type {Graph} from './storedGraph';
import {describeRoute} from './wording/describeRoute';

export interface Router {
  /** Returns one to three routes, best first, or throws a `RoutingError`. */
  findRoutes(request: RouteRequest, language: Language): Route[];
}

function getLimits({limits}: RouteRequest): WheelchairLimits {
  const defaults = DEFAULT_WHEELCHAIR_LIMITS;
  return {
    maxSlopePercent: limits?.maxSlopePercent ?? defaults.maxSlopePercent,
    maxKerbCm: limits?.maxKerbCm ?? defaults.maxKerbCm,
    minWidthCm: limits?.minWidthCm ?? defaults.minWidthCm,
  };
}

export function createRouter(graph: Graph, context: RoutingContext): Router {
  const {edgeIndex, networks} = graph;
  const {streets} = edgeIndex;
  const sites = findFacilitySites(edgeIndex, context.facilities);
  const profiles = mapTravellers(traveller =>
    createProfile(graph, traveller, sites),
  );
  const targetFinder = new TargetFinder(context);
  const searchSpace = new SearchSpace([
    networks.foot.network,
    networks.car.network,
  ]);
  const alternativeFinder = new AlternativeFinder(
    streets,
    searchSpace.stateCount,
  );

  function createTrip(request: RouteRequest): Trip {
    const traveller = request.mode === 'panorama' ? 'wheelchair' : request.mode;
    const facilities = new FacilityStates(sites, request.closedFacilityIds);
    return {
      request,
      rules: {streets, traveller, facilities, limits: getLimits(request)},
      cuts: findCuts(edgeIndex, request, getTransport(traveller)),
      profile: profiles[traveller],
      edgeIndex,
      searchSpace,
      alternativeFinder,
    };
  }

  return {
    findRoutes(request, language) {
      const trip = createTrip(request);
      return planTrip(trip, targetFinder).map(plan =>
        describeRoute(trip, plan, language, context),
      );
    },
  };
}
