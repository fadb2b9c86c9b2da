import {type Coordinate, toCoordinate} from '@evenway/contract';

import type {LocalizedText} from '../../catalogue/records';
import {
  getCoordinate,
  getPositionOnArc,
  locateOnArc,
} from '../graph/edgeGeometry';
import {
  getArcName,
  getArcWay,
  getSpanLengthM,
  type Span,
  type StreetGraph,
} from '../graph/streetGraph';
import type {WayAttributes} from '../tags/wayAttributes';

/** A span of a route, with its place in the whole. */
export interface Leg {
  span: Span;
  arc: number;
  /** The node at which the arc starts. The first leg may start after it. */
  node: number;
  way: WayAttributes;
  name: LocalizedText | null;
  /** The distance from the start of the route. */
  startM: number;
  lengthM: number;
  geometryIndex: number;
}

export interface RouteLine {
  legs: Leg[];
  geometry: Coordinate[];
  lengthM: number;
}

/** Appends the points of `span` after its start. */
function appendPoints(
  geometry: Coordinate[],
  streets: StreetGraph,
  {arc, startM, endM}: Span,
): void {
  const start = locateOnArc(streets, arc, startM);
  const end = locateOnArc(streets, arc, endM);
  for (let index = Math.floor(start) + 1; index < end; index++) {
    geometry.push(getCoordinate(streets, index));
  }
  for (let index = Math.ceil(start) - 1; index > end; index--) {
    geometry.push(getCoordinate(streets, index));
  }
  geometry.push(
    Number.isInteger(end)
      ? getCoordinate(streets, end)
      : toCoordinate(getPositionOnArc(streets, arc, endM)),
  );
}

export function createRouteLine(
  streets: StreetGraph,
  spans: Span[],
): RouteLine {
  const geometry = [
    toCoordinate(getPositionOnArc(streets, spans[0].arc, spans[0].startM)),
  ];
  const legs: Leg[] = [];
  let startM = 0;
  for (const span of spans) {
    const {arc} = span;
    const lengthM = getSpanLengthM(span);
    legs.push({
      span,
      arc,
      node: streets.arcStartNodes[arc],
      way: getArcWay(streets, arc),
      name: getArcName(streets, arc),
      startM,
      lengthM,
      geometryIndex: geometry.length - 1,
    });
    appendPoints(geometry, streets, span);
    startM += lengthM;
  }
  return {legs, geometry, lengthM: startM};
}

/** Returns the index after the run of accepted legs that starts at `startIndex`. */
export function findRunEnd(
  legs: Leg[],
  startIndex: number,
  acceptLeg: (leg: Leg) => boolean,
): number {
  let index = startIndex;
  while (index < legs.length && acceptLeg(legs[index])) {
    index++;
  }
  return index;
}

/** Returns the length of the legs from `startIndex` up to, but without, `endIndex`. */
export function getRunLengthM(
  legs: Leg[],
  startIndex: number,
  endIndex: number,
): number {
  const last = legs[endIndex - 1];
  return last.startM + last.lengthM - legs[startIndex].startM;
}
