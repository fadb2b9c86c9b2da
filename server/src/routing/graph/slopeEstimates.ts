import {getBoundsOfPoints, type LatLon} from '@evenway/contract';

import {
  isOnGround,
  isStairway,
  type WayAttributes,
} from '../tags/wayAttributes';
import {getPoint, getPositionOnArc} from './edgeGeometry';
import {type ElevationRaster, readElevationRaster} from './elevationRaster';
import {
  getEdge,
  getEdgeWay,
  getForwardArc,
  getTotalLengthM,
  getWayEdges,
  isForwardArc,
  orientOffsetM,
  type SlopeEstimates,
  type Span,
  type StreetGraph,
} from './streetGraph';

/** Larger cells cannot resolve a single pavement. */
const MAX_FINE_CELL_SIZE_M = 10;
/** Over a shorter distance, a kerb or a parked car in the raster would read as a slope. */
const MIN_BASELINE_M = 5;
const PREFERRED_BASELINE_M = 10;

/** A part of a span, in metres along its arc, with one estimated slope. */
interface SlopeSection {
  startM: number;
  endM: number;
  percent: number;
}

function takesEstimate(way: WayAttributes): boolean {
  return (
    way.foot !== 'no' &&
    way.slopePercent === null &&
    way.kind !== 'lift' &&
    !isStairway(way) &&
    isOnGround(way)
  );
}

function getPositionOnEdges(
  streets: StreetGraph,
  edges: number[],
  offsetM: number,
): LatLon {
  let index = 0;
  let remainingM = offsetM;
  while (
    index < edges.length - 1 &&
    remainingM > streets.edgeLengthsM[edges[index]]
  ) {
    remainingM -= streets.edgeLengthsM[edges[index++]];
  }
  return getPositionOnArc(streets, getForwardArc(edges[index]), remainingM);
}

/** Returns the slope of each equal interval of a way. No interval is shorter than a cell. */
function measureIntervals(
  streets: StreetGraph,
  edges: number[],
  raster: ElevationRaster,
): number[] {
  const lengthM = getTotalLengthM(streets, edges);
  if (
    !takesEstimate(getEdgeWay(streets, edges[0])) ||
    lengthM < Math.max(raster.cellSizeM, MIN_BASELINE_M)
  ) {
    return [];
  }
  const baselineM = Math.max(raster.cellSizeM, PREFERRED_BASELINE_M);
  const count = Math.max(1, Math.floor(lengthM / baselineM));
  const intervalM = lengthM / count;
  const elevationsM = Array.from({length: count + 1}, (_, index) =>
    raster.getElevationM(getPositionOnEdges(streets, edges, index * intervalM)),
  );
  return elevationsM
    .slice(1)
    .map((elevationM, index) =>
      Math.round((100 * Math.abs(elevationM - elevationsM[index])) / intervalM),
    );
}

function* iteratePoints(streets: StreetGraph): Iterable<LatLon> {
  for (let index = 0; index < streets.pointLats.length; index++) {
    yield getPoint(streets, index);
  }
}

export async function estimateSlopes(
  streets: StreetGraph,
  elevationPath: string,
): Promise<SlopeEstimates> {
  const bounds = getBoundsOfPoints(iteratePoints(streets));
  const raster = await readElevationRaster(elevationPath, bounds);
  const edgeCount = streets.edgeLengthsM.length;
  const edgeSectionOffsets = new Uint32Array(edgeCount + 1);
  const sectionEndsM: number[] = [];
  const sectionPercents: number[] = [];
  for (let firstEdge = 0; firstEdge < edgeCount;) {
    const edges = getWayEdges(streets, firstEdge);
    const percents = measureIntervals(streets, edges, raster);
    const intervalM = getTotalLengthM(streets, edges) / percents.length;
    let startM = 0;
    for (const edge of edges) {
      const endM = startM + streets.edgeLengthsM[edge];
      const endIndex = Math.min(percents.length, Math.ceil(endM / intervalM));
      for (let i = Math.floor(startM / intervalM); i < endIndex; i++) {
        sectionEndsM.push(Math.min(endM, (i + 1) * intervalM) - startM);
        sectionPercents.push(percents[i]);
      }
      edgeSectionOffsets[edge + 1] = sectionEndsM.length;
      startM = endM;
    }
    firstEdge += edges.length;
  }
  return {
    isCoarse: Math.round(raster.cellSizeM) > MAX_FINE_CELL_SIZE_M,
    edgeSectionOffsets,
    sectionEndsM: Float32Array.from(sectionEndsM),
    sectionPercents: Float32Array.from(sectionPercents),
  };
}

/** Returns the parts of `span` that have an estimate, in the order of travel. */
export function getSlopeSections(
  streets: StreetGraph,
  {edgeSectionOffsets, sectionEndsM, sectionPercents}: SlopeEstimates,
  span: Span,
): SlopeSection[] {
  const edge = getEdge(span.arc);
  const sections: SlopeSection[] = [];
  let previousM = orientOffsetM(streets, span.arc, 0);
  for (
    let i = edgeSectionOffsets[edge];
    i < edgeSectionOffsets[edge + 1];
    i++
  ) {
    const boundaryM = orientOffsetM(streets, span.arc, sectionEndsM[i]);
    const startM = Math.max(span.startM, Math.min(previousM, boundaryM));
    const endM = Math.min(span.endM, Math.max(previousM, boundaryM));
    if (startM < endM && !Number.isNaN(sectionPercents[i])) {
      sections.push({startM, endM, percent: sectionPercents[i]});
    }
    previousM = boundaryM;
  }
  return isForwardArc(span.arc) ? sections : sections.reverse();
}
