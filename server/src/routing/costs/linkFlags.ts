import {
  DEFAULT_WHEELCHAIR_LIMITS,
  type WheelchairLimits,
} from '@evenway/contract';

import {
  getEdge,
  getForwardArc,
  getFullSpan,
  type Span,
} from '../graph/streetGraph';
import type {Network} from '../network/network';
import {findHazards} from './hazards';
import {getTotalSeverity} from './severity';
import type {TripRules} from './tripRules';

/**
 * When a link must be checked against the request. Most links never need a
 * check, which keeps the search on its precomputed costs.
 */
const CHECK_NEVER = 0;
const CHECK_IF_STRICT = 1;
const CHECK_ALWAYS = 2;

const STRICTEST_LIMITS: WheelchairLimits = {
  maxSlopePercent: 0,
  maxKerbCm: 0,
  minWidthCm: Infinity,
};

/** Returns the lowest flag that a request with `limits` must check. */
export function getMinCheckedFlag(limits: WheelchairLimits): number {
  const isStrict =
    limits.maxSlopePercent < DEFAULT_WHEELCHAIR_LIMITS.maxSlopePercent ||
    limits.maxKerbCm < DEFAULT_WHEELCHAIR_LIMITS.maxKerbCm ||
    limits.minWidthCm > DEFAULT_WHEELCHAIR_LIMITS.minWidthCm;
  return isStrict ? CHECK_IF_STRICT : CHECK_ALWAYS;
}

export function getSpanSeverity(rules: TripRules, span: Span): number {
  return rules.traveller === 'wheelchair'
    ? getTotalSeverity(findHazards(rules, span), rules.limits)
    : 0;
}

/** Returns a function from an edge to its flag, for a possible hazard or a closed facility. */
export function createEdgeFlagLookup(
  defaultRules: TripRules,
): (edge: number) => number {
  const strictRules = {...defaultRules, limits: STRICTEST_LIMITS};
  const closedEdges = new Set(defaultRules.facilities.sites.closedEdges);
  return edge => {
    if (closedEdges.has(edge)) {
      return CHECK_ALWAYS;
    }
    const span = getFullSpan(defaultRules.streets, getForwardArc(edge));
    if (getSpanSeverity(strictRules, span) > 0) {
      return getSpanSeverity(defaultRules, span) > 0
        ? CHECK_ALWAYS
        : CHECK_IF_STRICT;
    }
    return CHECK_NEVER;
  };
}

/** A link has the flag of its edge, unless it crosses a private zone's boundary. */
export function getLinkFlag(
  {edgeZones, stateArcs, linkArcs, linkSources}: Network,
  link: number,
  edgeFlag: number,
): number {
  const edge = getEdge(linkArcs[link]);
  const previousEdge = getEdge(stateArcs[linkSources[link]]);
  return edgeZones[edge] === edgeZones[previousEdge] ? edgeFlag : CHECK_ALWAYS;
}

export function computeLinkFlags(
  defaultRules: TripRules,
  network: Network,
): Uint8Array {
  const getEdgeFlag = createEdgeFlagLookup(defaultRules);
  const edgeCount = defaultRules.streets.edgeLengthsM.length;
  const edgeFlags = new Uint8Array(edgeCount).map((_, edge) =>
    getEdgeFlag(edge),
  );
  const flags = new Uint8Array(network.linkArcs.length);
  for (let link = 0; link < flags.length; link++) {
    const edgeFlag = edgeFlags[getEdge(network.linkArcs[link])];
    flags[link] = getLinkFlag(network, link, edgeFlag);
  }
  return flags;
}
