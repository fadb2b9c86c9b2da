import {type Maneuver, type Step, toLatLon} from '@evenway/contract';

import type {RoutingContext} from '../context';
import type {Target} from '../facilities/targets';
import {getBearingOnArc} from '../graph/edgeGeometry';
import {
  getArcLengthM,
  reverseArc,
  type StreetGraph,
} from '../graph/streetGraph';
import type {Cue} from '../maneuvers/cues';
import type {Leg, RouteLine} from '../maneuvers/routeLine';
import {
  getArrivalInstruction,
  getDepartureInstruction,
  getInstruction,
  isJunctionTurn,
  type Narration,
} from './instructions';

interface StepOptions {
  target: Target;
  heading: number | undefined;
  context: RoutingContext;
}

function getManeuver(cue: Cue): Maneuver {
  const {feature, tactileChange, turns} = cue;
  if (feature && !isJunctionTurn(cue)) {
    return feature.type;
  }
  const maneuver = tactileChange ?? turns.at(0) ?? 'continue';
  switch (maneuver) {
    case 'keep_left':
      return 'slight_left';
    case 'keep_right':
      return 'slight_right';
    default:
      return maneuver;
  }
}

function getTurnSide({turns, feature}: Cue): Step['turnSide'] {
  if (
    turns.length === 0 ||
    turns[0] === 'u_turn' ||
    feature?.type === 'roundabout'
  ) {
    return undefined;
  }
  return turns[0].endsWith('left') ? 'left' : 'right';
}

function getStartBearing(streets: StreetGraph, {span}: Leg): number {
  return span.startM === 0
    ? streets.arcBearings[span.arc]
    : getBearingOnArc(streets, span.arc, span.startM);
}

function getEndBearing(streets: StreetGraph, {arc, span}: Leg): number {
  const offsetM = getArcLengthM(streets, arc) - span.endM;
  return (getBearingOnArc(streets, reverseArc(arc), offsetM) + 180) % 360;
}

/** Each distance is a difference of rounded positions, so that they add up to the route's. */
export function createSteps(
  narration: Narration,
  {legs, geometry, lengthM}: RouteLine,
  cues: Cue[],
  {target, heading, context}: StepOptions,
): Step[] {
  const {streets} = narration.rules;
  const steps = cues.map((cue, index): Step => {
    const leg = legs[cue.legIndex];
    const endM =
      index + 1 < cues.length ? legs[cues[index + 1].legIndex].startM : lengthM;
    const position = toLatLon(geometry[leg.geometryIndex]);
    const bearing = getStartBearing(streets, index === 0 ? cue.onto : leg);
    return {
      instruction:
        index === 0
          ? getDepartureInstruction(narration, cue, bearing, heading)
          : getInstruction(narration, cue, cues[index - 1]),
      distanceM: Math.round(endM) - Math.round(leg.startM),
      lat: position.lat,
      lon: position.lon,
      maneuver: index === 0 ? 'depart' : getManeuver(cue),
      panoramaAvailable: context.hasPanorama(position),
      geometryIndex: leg.geometryIndex,
      bearing,
      street: cue.onto.name?.[narration.language] ?? null,
      turnSide: getTurnSide(cue),
    };
  });
  const end = toLatLon(geometry[geometry.length - 1]);
  const bearing = getEndBearing(streets, legs[legs.length - 1]);
  steps.push({
    instruction: getArrivalInstruction(narration, target, end, bearing),
    distanceM: 0,
    lat: end.lat,
    lon: end.lon,
    maneuver: 'arrive',
    panoramaAvailable: context.hasPanorama(end),
    geometryIndex: geometry.length - 1,
    bearing,
    street: null,
    turnSide: undefined,
  });
  return steps;
}
