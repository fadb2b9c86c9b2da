import type {WheelchairLimits} from '@evenway/contract';

import type {Span} from '../graph/streetGraph';
import {findHazards, type Hazard} from './hazards';
import type {TripRules} from './tripRules';

/**
 * One unit of each rank outweighs any realistic amount of the rank below. All
 * severities are integers below 2^53, so their sums are exact.
 */
const RANK_WEIGHTS = {
  rough: 1,
  slope: 2 ** 11,
  kerb: 2 ** 23,
  narrow: 2 ** 31,
  steps: 2 ** 40,
  escalator: 2 ** 50,
};

const STEPS_PER_METRE = 2;
/** How many steps a stile or a similar obstacle counts as. */
const OBSTACLE_STEP_COUNT = 3;
/** Assumed for `incline=steep`. */
const UNKNOWN_SLOPE_EXCESS_PERCENT = 10;

function weigh(rank: keyof typeof RANK_WEIGHTS, amount: number): number {
  return RANK_WEIGHTS[rank] * Math.ceil(amount);
}

function getSeverity(
  {kind, startM, endM, size}: Hazard,
  limits: WheelchairLimits,
): number {
  const lengthM = endM - startM;
  switch (kind) {
    case 'escalator':
    case 'closed_entrance':
      return weigh('escalator', 1);
    case 'steps':
      return weigh('steps', size ?? Math.max(1, lengthM * STEPS_PER_METRE));
    case 'stile':
    case 'turnstile':
    case 'barrier':
    case 'inaccessible_entrance':
    case 'no_wheelchair':
      return weigh('steps', OBSTACLE_STEP_COUNT + lengthM / 10);
    case 'narrow': {
      const deficitCm = limits.minWidthCm - (size ?? 0);
      return weigh('narrow', (deficitCm / 5) * (1 + lengthM / 20));
    }
    case 'kerb':
      return weigh('kerb', (size ?? 0) / 2);
    case 'slope':
    case 'estimated_slope': {
      const excessPercent =
        size === null
          ? UNKNOWN_SLOPE_EXCESS_PERCENT
          : size - limits.maxSlopePercent;
      // A slope at a node counts as 1 m long.
      return weigh('slope', ((lengthM || 1) * excessPercent) / 10);
    }
    case 'rough':
      return weigh('rough', lengthM / 2);
    default:
      return 0;
  }
}

/** Returns how bad `hazards` are for a wheelchair; 0 if none of them bars the way. */
export function getTotalSeverity(
  hazards: Hazard[],
  limits: WheelchairLimits,
): number {
  let total = 0;
  for (const hazard of hazards) {
    total += getSeverity(hazard, limits);
  }
  return total;
}

export function getSpanSeverity(rules: TripRules, span: Span): number {
  return rules.traveller === 'wheelchair'
    ? getTotalSeverity(findHazards(rules, span), rules.limits)
    : 0;
}
