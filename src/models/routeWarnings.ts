import type {Route, TravelMode, Warning} from '@evenway/contract';

import type {Tone} from '@/constant/tones';

const MIN_NOTABLE_GAP_M = 5;

/** An unknown surface is a gap in the data; every other warning is a hazard. */
export function isHazard({type}: Pick<Warning, 'type'>): boolean {
  return type !== 'unknown_surface';
}

export function getWarningTone(warning: Pick<Warning, 'type'>): Tone {
  return isHazard(warning) ? 'negative' : 'caution';
}

export function followsWheelchairRules(mode: TravelMode): boolean {
  return mode === 'wheelchair' || mode === 'panorama';
}

/** Returns the hazards that the user must acknowledge before taking `route`. */
export function getWheelchairHazards(route: Route): Warning[] {
  return followsWheelchairRules(route.mode)
    ? route.warnings.filter(isHazard)
    : [];
}

/** A shorter gap at an end of a route is within the error of the map and of a fix. */
export function isNotableGap(gapM: number): boolean {
  return gapM >= MIN_NOTABLE_GAP_M;
}
