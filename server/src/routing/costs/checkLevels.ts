import {
  DEFAULT_WHEELCHAIR_LIMITS,
  type WheelchairLimits,
} from '@evenway/contract';

import {getEdgeWay, getForwardArc, getFullSpan} from '../graph/streetGraph';
import {isStairway} from '../tags/wayAttributes';
import {findHazards} from './hazards';
import {getSpanSeverity} from './severity';
import type {TripRules} from './tripRules';

// A check level says which requests must examine an edge or a shortcut. Most
// need no check, which keeps a request on the precomputed costs.

/** No hazard under any limits or closures. */
export const CHECK_NEVER = 0;
/** A possible warning that bars no way. */
const CHECK_FOR_WARNINGS = 1;
/** A hazard only under limits that are stricter than the defaults. */
const CHECK_IF_STRICT = 2;
export const CHECK_ALWAYS = 3;

const STRICTEST_LIMITS: WheelchairLimits = {
  maxSlopePercent: 0,
  maxKerbCm: 0,
  minWidthCm: Infinity,
};

/** Returns the lowest level that a search with `limits` must check. */
export function getMinCheckedLevel(limits: WheelchairLimits): number {
  const isStrict =
    limits.maxSlopePercent < DEFAULT_WHEELCHAIR_LIMITS.maxSlopePercent ||
    limits.maxKerbCm < DEFAULT_WHEELCHAIR_LIMITS.maxKerbCm ||
    limits.minWidthCm > DEFAULT_WHEELCHAIR_LIMITS.minWidthCm;
  return isStrict ? CHECK_IF_STRICT : CHECK_ALWAYS;
}

/** Returns a function from an edge to its check level. */
export function createEdgeLevelLookup(
  defaultRules: TripRules,
): (edge: number) => number {
  const {streets, traveller, facilities} = defaultRules;
  const strictRules = {...defaultRules, limits: STRICTEST_LIMITS};
  const closedEdges = new Set(facilities.sites.closedEdges);
  return edge => {
    if (closedEdges.has(edge)) {
      return CHECK_ALWAYS;
    }
    const span = getFullSpan(streets, getForwardArc(edge));
    // Steps with a ramp become a hazard when a request closes the ramp.
    const mayHaveHazard =
      traveller !== 'driving' &&
      (isStairway(getEdgeWay(streets, edge)) ||
        findHazards(strictRules, span).length > 0);
    if (!mayHaveHazard) {
      return CHECK_NEVER;
    }
    if (getSpanSeverity(defaultRules, span) > 0) {
      return CHECK_ALWAYS;
    }
    return getSpanSeverity(strictRules, span) > 0
      ? CHECK_IF_STRICT
      : CHECK_FOR_WARNINGS;
  };
}
