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

function flagHazards(rules: TripRules, edgeFlags: Uint8Array): void {
  const strictRules = {...rules, limits: STRICTEST_LIMITS};
  for (let edge = 0; edge < edgeFlags.length; edge++) {
    const span = getFullSpan(rules.streets, getForwardArc(edge));
    if (getSpanSeverity(strictRules, span) > 0) {
      edgeFlags[edge] =
        getSpanSeverity(rules, span) > 0 ? CHECK_ALWAYS : CHECK_IF_STRICT;
    }
  }
}

function computeEdgeFlags(rules: TripRules): Uint8Array {
  const {streets, facilities, traveller} = rules;
  const flags = new Uint8Array(streets.edgeLengthsM.length).fill(CHECK_NEVER);
  if (traveller === 'wheelchair') {
    flagHazards(rules, flags);
  }
  for (const edge of facilities.sites.closedEdges) {
    flags[edge] = CHECK_ALWAYS;
  }
  return flags;
}

/** Flags the links with a possible hazard, a closed facility or a private zone's boundary. */
export function computeLinkFlags(
  defaultRules: TripRules,
  {edgeZones, stateArcs, linkArcs, linkSources}: Network,
): Uint8Array {
  const edgeFlags = computeEdgeFlags(defaultRules);
  const flags = new Uint8Array(linkArcs.length);
  for (let link = 0; link < flags.length; link++) {
    const edge = getEdge(linkArcs[link]);
    const previousEdge = getEdge(stateArcs[linkSources[link]]);
    flags[link] =
      edgeZones[edge] === edgeZones[previousEdge]
        ? edgeFlags[edge]
        : CHECK_ALWAYS;
  }
  return flags;
}
