import {type Coordinate, toCoordinate} from '@evenway/contract';

import type {LocalizedText} from '../../catalogue/records';
import {
  getCoordinate,
  getPositionOnArc,
  getStartPointIndex,
  locateOnArc,
} from '../graph/edgeGeometry';
import {
  getArcName,
  getArcTurnAngle,
  getArcWay,
  getNodeAttributes,
  getNodeDegree,
  getSpanLengthM,
  reverseArc,
  type Span,
  type StreetGraph,
} from '../graph/streetGraph';
import type {NodeAttributes} from '../tags/nodeAttributes';
import type {WayAttributes} from '../tags/wayAttributes';

/** A span of a route, with its position along the whole. */
export interface Leg {
  span: Span;
  arc: number;
  /** The node at which the arc starts. The first leg may start after it. */
  node: number;
  nodeAttributes: NodeAttributes;
  nodeDegree: number;
  /** The turn from the previous leg: negative is left, positive is right. */
  turnAngle: number;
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

/** Appends the points of `arc` after its start. */
function appendArcPoints(
  geometry: Coordinate[],
  streets: StreetGraph,
  arc: number,
): void {
  const start = getStartPointIndex(streets, arc);
  const end = getStartPointIndex(streets, reverseArc(arc));
  const step = start < end ? 1 : -1;
  for (let index = start; index !== end; index += step) {
    geometry.push(getCoordinate(streets, index + step));
  }
}

/** Appends the points of `span` after its start. Either end may lie between two points. */
function appendSpanPoints(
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
  for (let index = 0; index < spans.length; index++) {
    const span = spans[index];
    const {arc} = span;
    const node = streets.arcStartNodes[arc];
    const lengthM = getSpanLengthM(span);
    legs.push({
      span,
      arc,
      node,
      nodeAttributes: getNodeAttributes(streets, node),
      nodeDegree: getNodeDegree(streets, node),
      turnAngle:
        index > 0 ? getArcTurnAngle(streets, spans[index - 1].arc, arc) : 0,
      way: getArcWay(streets, arc),
      name: getArcName(streets, arc),
      startM,
      lengthM,
      geometryIndex: geometry.length - 1,
    });
    // Only the first and the last span can be partial.
    if (index === 0 || index === spans.length - 1) {
      appendSpanPoints(geometry, streets, span);
    } else {
      appendArcPoints(geometry, streets, arc);
    }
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
