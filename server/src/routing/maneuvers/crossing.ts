import type {LocalizedText} from '../../catalogue/records';
import {getNodeAttributes, type StreetGraph} from '../graph/streetGraph';
import type {Side} from './branches';
import type {Leg} from './routeLine';

export interface Crossing {
  type: 'crossing';
  /** The crossing covers the legs from `legIndex` up to, but without, `endLegIndex`. */
  legIndex: number;
  endLegIndex: number;
  /** `junction` is a side street met along a street's centre line. */
  obstacle: 'road' | 'railway' | 'junction';
  name: LocalizedText | null;
  /** The side on which a side street joins; null if the route crosses it either way. */
  side: Side | null;
  isMapped: boolean;
  /** The node on the road first, then the kerbs. */
  nodes: number[];
}

/** Returns the legs from `startIndex` up to, but without, `endIndex` that are drawn as a crossing. */
export function getCrossingLegs(
  legs: Leg[],
  startIndex: number,
  endIndex: number,
): Leg[] {
  const crossingLegs: Leg[] = [];
  for (let index = startIndex; index < endIndex; index++) {
    if (legs[index].way.kind === 'crossing') {
      crossingLegs.push(legs[index]);
    }
  }
  return crossingLegs;
}

/** Returns whether both kerbs are mapped, on their own nodes or on the crossing itself. */
export function hasKnownKerbs(
  streets: StreetGraph,
  crossing: Crossing,
  legs: Leg[],
): boolean {
  let kerbCount = 0;
  for (const node of crossing.nodes) {
    if (getNodeAttributes(streets, node).kerbCm !== null) {
      kerbCount += node === crossing.nodes[0] ? 2 : 1;
    }
  }
  return (
    kerbCount >= 2 ||
    (crossing.obstacle !== 'junction' &&
      getCrossingLegs(legs, crossing.legIndex, crossing.endLegIndex).some(
        leg => leg.way.kerbCm !== null,
      ))
  );
}
