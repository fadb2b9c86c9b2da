import type {LatLon, Warning, WarningType} from '@evenway/contract';

import {mayHaveHazard} from '../costs/costTables';
import {findHazards, type Hazard, type HazardKind} from '../costs/hazards';
import {getPositionOnArc} from '../graph/edgeGeometry';
import type {Leg} from '../maneuvers/routeLine';
import type {Trip} from '../planning/trip';
import type {Phrasebook} from './phrasebook';

/** A hazard whose extent is measured along the whole route. */
export interface Stretch extends Hazard {
  position: LatLon;
}

const WARNING_TYPES: Partial<Record<HazardKind, WarningType>> = {
  escalator: 'steps',
  steps: 'steps',
  kerb: 'no_kerb_cut',
  slope: 'steep_slope',
  estimated_slope: 'steep_slope',
  coarse_slope: 'steep_slope',
  unknown_surface: 'unknown_surface',
};

const VISUALLY_IMPAIRED_HAZARDS: ReadonlySet<HazardKind> = new Set([
  'escalator',
  'steps',
  'stile',
  'turnstile',
  'barrier',
  'moving_walkway',
  'road_tunnel',
  'no_pavement',
]);

const ROUNDING_TOLERANCE_M = 0.01;

function isPoint({startM, endM}: Hazard): boolean {
  return startM === endM;
}

function continuesStretch(stretch: Stretch, next: Stretch): boolean {
  return (
    stretch.kind === next.kind &&
    isPoint(stretch) === isPoint(next) &&
    next.startM - stretch.endM < ROUNDING_TOLERANCE_M
  );
}

/** Returns the total number of steps, or else the worse of two measurements. */
function combineSizes({kind, size}: Stretch, next: Stretch): number | null {
  if (size === null || next.size === null) {
    return null;
  }
  // A node is reported by both of its legs, and must count once.
  if (kind === 'steps' && !isPoint(next)) {
    return size + next.size;
  }
  return kind === 'narrow'
    ? Math.min(size, next.size)
    : Math.max(size, next.size);
}

function addStretch(stretches: Stretch[], next: Stretch): void {
  const stretch = stretches.findLast(candidate =>
    continuesStretch(candidate, next),
  );
  if (stretch) {
    stretch.size = combineSizes(stretch, next);
    stretch.isUphill =
      stretch.isUphill === next.isUphill ? next.isUphill : null;
    stretch.endM = next.endM;
  } else {
    stretches.push(next);
  }
}

function addLegStretches(
  stretches: Stretch[],
  {rules}: Trip,
  {span, startM}: Leg,
): void {
  for (const hazard of findHazards(rules, span)) {
    if (
      rules.traveller === 'wheelchair' ||
      VISUALLY_IMPAIRED_HAZARDS.has(hazard.kind)
    ) {
      addStretch(stretches, {
        kind: hazard.kind,
        startM: startM + (hazard.startM - span.startM),
        endM: startM + (hazard.endM - span.startM),
        size: hazard.size,
        isUphill: hazard.isUphill,
        position: getPositionOnArc(rules.streets, span.arc, hazard.startM),
      });
    }
  }
}

/** Returns the hazards along `legs` that concern the traveller, one for each unbroken stretch. */
export function findStretches(trip: Trip, legs: Leg[]): Stretch[] {
  const stretches: Stretch[] = [];
  for (const leg of legs) {
    if (mayHaveHazard(trip.profile, leg.arc)) {
      addLegStretches(stretches, trip, leg);
    }
  }
  return stretches;
}

function roundSize({kind, size}: Hazard): number | null {
  return kind === 'steps' && size !== null
    ? Math.max(1, Math.round(size))
    : size;
}

export function createWarning(
  phrasebook: Phrasebook,
  stretch: Stretch,
): Warning {
  const {kind, position, startM, endM, isUphill} = stretch;
  return {
    type: WARNING_TYPES[kind] ?? 'obstacle',
    lat: position.lat,
    lon: position.lon,
    distanceAlongM: Math.round(startM),
    detail: phrasebook.hazards[kind]({
      lengthM: Math.round(endM - startM),
      size: roundSize(stretch),
      isUphill,
    }),
  };
}
