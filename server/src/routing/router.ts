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
import type {Trip, Workspace} from './planning/trip';
import {createProfile} from './profile';
import {AlternativeFinder} from './search/AlternativeFinder';
import {SearchSpace} from './search/SearchSpace';
import {findCuts} from './snapping/cuts';
import type {Graph} from './storedGraph';
import {type Task, TaskScheduler} from './TaskScheduler';
import {describeRoute} from './wording/describeRoute';

export interface Router {
  /** Returns one to three routes, best first, or throws a `RoutingError`. */
  findRoutes(request: RouteRequest, language: Language): Route[];
  /** Gives the same answer, but lets other requests run during a long search. */
  findRoutesAsync(request: RouteRequest, language: Language): Promise<Route[]>;
}

function getLimits({limits}: RouteRequest): WheelchairLimits {
  const defaults = DEFAULT_WHEELCHAIR_LIMITS;
  return {
    maxSlopePercent: limits?.maxSlopePercent ?? defaults.maxSlopePercent,
    maxKerbCm: limits?.maxKerbCm ?? defaults.maxKerbCm,
    minWidthCm: limits?.minWidthCm ?? defaults.minWidthCm,
  };
}

function createWorkspace({edgeIndex, networks}: Graph): Workspace {
  const vertexCount = Math.max(
    ...Object.values(networks).map(({graph}) => graph.stateVertices.length),
  );
  const searchSpace = new SearchSpace(vertexCount);
  const alternativeFinder = new AlternativeFinder(
    edgeIndex.streets,
    searchSpace,
  );
  return {searchSpace, alternativeFinder};
}

export function createRouter(graph: Graph, context: RoutingContext): Router {
  const {edgeIndex} = graph;
  const {streets} = edgeIndex;
  const sites = findFacilitySites(edgeIndex, context.facilities);
  const profiles = mapTravellers(traveller =>
    createProfile(graph, traveller, sites),
  );
  const targetFinder = new TargetFinder(context);
  const scheduler = new TaskScheduler(() => createWorkspace(graph));

  function createTrip(request: RouteRequest, workspace: Workspace): Trip {
    const traveller = request.mode === 'panorama' ? 'wheelchair' : request.mode;
    const facilities = new FacilityStates(sites, request.closedFacilityIds);
    return {
      request,
      rules: {streets, traveller, facilities, limits: getLimits(request)},
      cuts: findCuts(edgeIndex, request, getTransport(traveller)),
      profile: profiles[traveller],
      edgeIndex,
      workspace,
    };
  }

  function* startRouting(
    request: RouteRequest,
    language: Language,
    workspace: Workspace,
  ): Task<Route[]> {
    const trip = createTrip(request, workspace);
    const plans = yield* planTrip(trip, targetFinder);
    return plans.map(plan => describeRoute(trip, plan, language, context));
  }

  return {
    findRoutes: (request, language) =>
      scheduler.runBlocking(workspace =>
        startRouting(request, language, workspace),
      ),
    findRoutesAsync: (request, language) =>
      scheduler.runInSlices(workspace =>
        startRouting(request, language, workspace),
      ),
  };
}
