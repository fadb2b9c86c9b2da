import {
  type LatLon,
  normalizeBearing,
  offsetPoint,
  RADIANS_PER_DEGREE,
} from '@evenway/contract';

/** Metres from the town's centre, along the axes of its plan. */
export type Point = readonly [x: number, y: number];

/** Open ocean, so that the sample lies inside no real city's bounds. */
export const SAMPLE_ORIGIN: LatLon = {lat: 22.3, lon: 160};

/** The bearing of the plan's y axis. */
export const PLAN_BEARING = normalizeBearing(-16);

const CURVE_STEP_M = 14;
const ELLIPSE_POINT_COUNT = 24;

/** Returns the point at `offset` from `origin`, turned anticlockwise by `angle` radians. */
export function translatePoint(origin: Point, [x, y]: Point, angle = 0): Point {
  return [
    origin[0] + x * Math.cos(angle) - y * Math.sin(angle),
    origin[1] + x * Math.sin(angle) + y * Math.cos(angle),
  ];
}

export function projectPoint(point: Point): LatLon {
  const angle = -PLAN_BEARING * RADIANS_PER_DEGREE;
  return offsetPoint(SAMPLE_ORIGIN, ...translatePoint([0, 0], point, angle));
}

export function getLength(start: Point, end: Point): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

/** Returns radians anticlockwise from the x axis. */
export function getAngle(start: Point, end: Point): number {
  return Math.atan2(end[1] - start[1], end[0] - start[0]);
}

export function mixPoints(start: Point, end: Point, fraction: number): Point {
  return [
    start[0] + (end[0] - start[0]) * fraction,
    start[1] + (end[1] - start[1]) * fraction,
  ];
}

/** Divides each segment of `line` into steps of at most `stepM`. */
export function subdivideLine(
  line: Point[],
  stepM: number,
  getPoint = (index: number, fraction: number) =>
    mixPoints(line[index], line[index + 1], fraction),
): Point[] {
  const points = line.slice(1).flatMap((end, index) => {
    const stepCount = Math.ceil(getLength(line[index], end) / stepM);
    return Array.from({length: stepCount}, (_, step) =>
      getPoint(index, step / stepCount),
    );
  });
  return [...points, line[line.length - 1]];
}

function evaluateBezier(controlPoints: Point[], fraction: number): Point {
  const points = controlPoints
    .slice(1)
    .map((end, index) => mixPoints(controlPoints[index], end, fraction));
  return points.length === 1 ? points[0] : evaluateBezier(points, fraction);
}

/** Returns a curve through every point of `line`, so that junctions stay shared. */
export function smoothLine(line: Point[]): Point[] {
  const tangents = line.map((point, index) =>
    getAngle(line[index - 1] ?? point, line[index + 1] ?? point),
  );
  return subdivideLine(line, CURVE_STEP_M, (index, fraction) => {
    const [start, end] = line.slice(index, index + 2);
    const handleM = getLength(start, end) / 3;
    const startHandle = translatePoint(start, [handleM, 0], tangents[index]);
    const endHandle = translatePoint(end, [-handleM, 0], tangents[index + 1]);
    return evaluateBezier([start, startHandle, endHandle, end], fraction);
  });
}

export function closeRing(points: Point[]): Point[] {
  return [...points, points[0]];
}

export function createRectangle(
  centre: Point,
  [width, depth]: Point,
  angle = 0,
): Point[] {
  return closeRing(
    parsePoints('-1,-1 1,-1 1,1 -1,1').map(([x, y]) =>
      translatePoint(centre, [(x * width) / 2, (y * depth) / 2], angle),
    ),
  );
}

/** Returns an ellipse with a slightly uneven edge, as of a pond or a wood. */
export function createOval(centre: Point, [radiusX, radiusY]: Point): Point[] {
  return closeRing(
    Array.from({length: ELLIPSE_POINT_COUNT}, (_, index) => {
      const angle = (2 * Math.PI * index) / ELLIPSE_POINT_COUNT;
      const scale = 1 + 0.1 * Math.sin(3 * angle + centre[0]);
      return translatePoint(centre, [
        scale * radiusX * Math.cos(angle),
        scale * radiusY * Math.sin(angle),
      ]);
    }),
  );
}

/** Parses `'x,y x,y …'`, the notation of an SVG polyline. */
export function parsePoints(text: string): Point[] {
  return text
    .trim()
    .split(/\s+/)
    .map(pair => {
      const [x, y] = pair.split(',').map(Number);
      return [x, y];
    });
}
