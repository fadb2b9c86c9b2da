import type {Feature} from '../features';
import {
  getAngle,
  getLength,
  mixPoints,
  type Point,
  subdivideLine,
  translatePoint,
} from '../plane';

/** A point of the plan at a height in metres. */
type Vertex = readonly [point: Point, heightM: number];
type Segment = readonly [start: Point, end: Point];

const WIDTH = 3072;
const HEIGHT = WIDTH / 2;
const CAMERA_HEIGHT_M = 2.2;
const VIEW_DISTANCE_M = 220;
const WINDOW_DISTANCE_M = 90;
const STOREY_HEIGHT_M = 3.2;
const WINDOW_SPACING_M = 3.6;
/** Straight edges curve in this projection, so each is drawn in short steps. */
const EDGE_STEP_RADIANS = 0.04;
const WALL_COLORS = [
  '#EBD9BC',
  '#E3B9A0',
  '#C9DAD2',
  '#F1E8D8',
  '#D7C4B0',
  '#BFD0DE',
];

function listSegments(points: Point[]): Segment[] {
  return points.slice(1).map((end, index) => [points[index], end]);
}

function getRange(camera: Point, [start, end]: Segment): number {
  return getLength(camera, mixPoints(start, end, 0.5));
}

/** Returns pixel coordinates. The plan's y axis is at the image's centre. */
function projectVertex(camera: Point, [point, heightM]: Vertex): Point {
  const azimuth = Math.atan2(point[0] - camera[0], point[1] - camera[1]);
  const elevation = Math.atan2(
    heightM - CAMERA_HEIGHT_M,
    getLength(camera, point),
  );
  return [
    WIDTH * (0.5 + azimuth / (2 * Math.PI)),
    HEIGHT * (0.5 - elevation / Math.PI),
  ];
}

function projectEdge(camera: Point, start: Vertex, end: Vertex): Point[] {
  const rangeM = Math.max(
    CAMERA_HEIGHT_M,
    getRange(camera, [start[0], end[0]]),
  );
  const stepCount =
    1 + Math.floor(getLength(start[0], end[0]) / rangeM / EDGE_STEP_RADIANS);
  return Array.from({length: stepCount + 1}, (_, step) => {
    const fraction = step / stepCount;
    const heightM = start[1] + (end[1] - start[1]) * fraction;
    return projectVertex(camera, [
      mixPoints(start[0], end[0], fraction),
      heightM,
    ]);
  });
}

function drawPolygon(camera: Point, vertices: Vertex[], fill: string): string {
  const outline = vertices.flatMap((vertex, index) =>
    projectEdge(camera, vertex, vertices[(index + 1) % vertices.length]),
  );
  // Unwrapping keeps the outline continuous across the image's seam.
  for (let index = 1; index < outline.length; index++) {
    const [x, y] = outline[index];
    const wrapCount = Math.round((x - outline[index - 1][0]) / WIDTH);
    outline[index] = [x - wrapCount * WIDTH, y];
  }
  // An outline around the camera spans the full width, and closes along the bottom.
  outline.push(
    [outline[outline.length - 1][0], HEIGHT],
    [outline[0][0], HEIGHT],
  );

  const crossesSeam = outline.some(([x]) => x < 0 || x > WIDTH);
  const subpaths = (crossesSeam ? [-WIDTH, 0, WIDTH] : [0]).map(
    shift =>
      `M${outline.map(([x, y]) => `${(x + shift).toFixed(1)} ${y.toFixed(1)}`)}Z`,
  );
  return `<path d="${subpaths.join('')}" fill="${fill}"/>`;
}

function drawStrip(
  camera: Point,
  [start, end]: Segment,
  widthM: number,
  fill: string,
): string {
  const angle = getAngle(start, end);
  // The overlap hides the wedge between two strips on a bend.
  const overlapM = widthM / 25;
  const corners = [
    translatePoint(start, [-overlapM, widthM / 2], angle),
    translatePoint(end, [overlapM, widthM / 2], angle),
    translatePoint(end, [overlapM, -widthM / 2], angle),
    translatePoint(start, [-overlapM, -widthM / 2], angle),
  ];
  return drawPolygon(
    camera,
    corners.map(corner => [corner, 0]),
    fill,
  );
}

/** What is painted on the ground, bottom first. A dashed line skips every other step. */
const GROUND_LAYERS = [
  {
    matches: (tags: Feature['tags']) => 'sidewalk' in tags,
    widthM: 10,
    stepM: 8,
    fill: '#6B7078',
    isDashed: false,
  },
  {
    matches: (tags: Feature['tags']) => 'sidewalk' in tags,
    widthM: 0.15,
    stepM: 3,
    fill: '#E9E6DC',
    isDashed: true,
  },
  {
    matches: (tags: Feature['tags']) => tags.footway === 'crossing',
    widthM: 3,
    stepM: 0.7,
    fill: '#F4F2EC',
    isDashed: true,
  },
  {
    matches: (tags: Feature['tags']) => tags.tactile_paving === 'yes',
    widthM: 0.5,
    stepM: 8,
    fill: '#E8BE3A',
    isDashed: false,
  },
];

function drawGround(camera: Point, features: Feature[]): string[] {
  return GROUND_LAYERS.flatMap(({matches, widthM, stepM, fill, isDashed}) =>
    features
      .filter(({tags}) => matches(tags))
      // A crossing is painted only between its kerbs.
      .map(({points, tags}) =>
        tags.footway === 'crossing' ? [points[1], points[3]] : points,
      )
      .flatMap(points => listSegments(subdivideLine(points, stepM)))
      .filter((_, index) => !isDashed || index % 2 === 0)
      .filter(segment => getRange(camera, segment) < VIEW_DISTANCE_M)
      .map(segment => drawStrip(camera, segment, widthM, fill)),
  );
}

function drawPanel(
  camera: Point,
  [start, end]: Segment,
  [bottomM, topM]: [number, number],
  fill: string,
): string {
  return drawPolygon(
    camera,
    [
      [start, bottomM],
      [end, bottomM],
      [end, topM],
      [start, topM],
    ],
    fill,
  );
}

function drawWindows(
  camera: Point,
  wall: Segment,
  storeyCount: number,
): string[] {
  return listSegments(subdivideLine([...wall], WINDOW_SPACING_M)).flatMap(
    bay => {
      const frame: Segment = [mixPoints(...bay, 0.25), mixPoints(...bay, 0.75)];
      return Array.from({length: storeyCount}, (_, storey) => {
        const floorM = storey * STOREY_HEIGHT_M;
        return drawPanel(
          camera,
          frame,
          [floorM + 0.9, floorM + 2.5],
          '#5E7A8C',
        );
      });
    },
  );
}

function drawWall(
  camera: Point,
  wall: Segment,
  buildingIndex: number,
): string[] {
  const storeyCount = 2 + (buildingIndex % 4);
  const heightM = storeyCount * STOREY_HEIGHT_M;
  const color = WALL_COLORS[buildingIndex % WALL_COLORS.length];
  const shade = 0.14 * Math.abs(Math.sin(getAngle(...wall)));
  const isNear = getRange(camera, wall) < WINDOW_DISTANCE_M;
  return [
    drawPanel(camera, wall, [0, heightM], color),
    drawPanel(camera, wall, [0, heightM], `rgba(0,0,0,${shade.toFixed(2)})`),
    drawPanel(camera, wall, [heightM, heightM + 0.5], '#8C6A5A'),
    ...(isNear ? drawWindows(camera, wall, storeyCount) : []),
  ];
}

/** Outlines run anticlockwise, so a wall faces whatever lies to its right. */
function isFacingCamera(camera: Point, [start, end]: Segment): boolean {
  return Math.sin(getAngle(start, camera) - getAngle(start, end)) < 0;
}

function drawBuildings(camera: Point, features: Feature[]): string[] {
  return features
    .filter(({tags}) => 'building' in tags)
    .flatMap(({points}, buildingIndex) =>
      listSegments(points).map(wall => ({
        wall,
        buildingIndex,
        rangeM: getRange(camera, wall),
      })),
    )
    .filter(
      ({wall, rangeM}) =>
        rangeM < VIEW_DISTANCE_M && isFacingCamera(camera, wall),
    )
    .sort((first, second) => second.rangeM - first.rangeM)
    .flatMap(({wall, buildingIndex}) => drawWall(camera, wall, buildingIndex));
}

/** Returns an equirectangular SVG view of `features` from `camera`. */
export function drawPanorama(camera: Point, features: Feature[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="1">
      <stop offset="0.3" stop-color="#6FB1E4"/><stop offset="1" stop-color="#E3F0F7"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="#CFCABF"/>
    <rect width="100%" height="50%" fill="url(#sky)"/>
    ${drawGround(camera, features).join('')}
    ${drawBuildings(camera, features).join('')}
  </svg>`;
}
