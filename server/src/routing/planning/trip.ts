import type {RouteRequest} from '@evenway/contract';

import type {TripRules} from '../costs/tripRules';
import type {Target} from '../facilities/targets';
import type {Projection} from '../graph/edgeGeometry';
import type {EdgeIndex} from '../graph/EdgeIndex';
import type {Span} from '../graph/streetGraph';
import type {Profile} from '../profile';
import type {AlternativeFinder} from '../search/AlternativeFinder';
import type {SearchSpace} from '../search/SearchSpace';
import type {Cuts} from '../snapping/cuts';

/** The reusable arrays that one request at a time plans in. */
export interface Workspace {
  searchSpace: SearchSpace;
  alternativeFinder: AlternativeFinder;
}

/** One request, with all that is needed to plan it. */
export interface Trip {
  request: RouteRequest;
  rules: TripRules;
  cuts: Cuts;
  profile: Profile;
  edgeIndex: EdgeIndex;
  workspace: Workspace;
}

export interface TargetSnap {
  target: Target;
  snap: Projection;
}

/** The positions on the network at which a trip may start and end. */
export interface TripEnds {
  origins: Projection[];
  destinations: TargetSnap[];
}

/** A path through the graph, before it is put into words. */
export interface Plan {
  /** Never empty. Only a plan of zero length has an empty span. */
  spans: Span[];
  target: Target;
  /** Whether the way nearest that end does not connect, so the path ends well short of it. */
  isOriginDetached: boolean;
  isTargetDetached: boolean;
}
