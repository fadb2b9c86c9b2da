import {
  createNameTags,
  createNode,
  createWay,
  IN_SERVICE,
  type Feature,
  type Tags,
} from '../features';
import {mixPoints, type Point} from '../plane';

/** Harbour Avenue runs along x = 0, from the station square to the promenade. */
const SQUARE_Y = 300;
const PROMENADE_Y = -382;
const JUNCTION_YS = [280, 120, -40, -200, -360];
const MARKET_JUNCTION_Y = JUNCTION_YS[1];
const PAVEMENT_X = 11;
const CROSSING_HALF_LENGTH_M = 8;
/** Crossings of the avenue itself lie just south of its junctions. */
const CROSSING_YS = JUNCTION_YS.slice(0, -1).map(y => y - 14);

const PAVED = {highway: 'footway', surface: 'paving_stones', incline: '1%'};
const TACTILE = {tactile_paving: 'yes', ...IN_SERVICE};
const LOWERED_KERB = {kerb: 'lowered'};
const RAISED_KERB = {kerb: 'raised', 'kerb:height': '14 cm'};
const ZEBRA = {crossing: 'uncontrolled', 'crossing:markings': 'zebra'};
const AUDIBLE_SIGNAL = {
  crossing: 'traffic_signals',
  'traffic_signals:sound': 'yes',
  ...IN_SERVICE,
};

function createCrossing(
  start: Point,
  end: Point,
  crossingTags: Tags,
  kerbTags: Tags,
): Feature[] {
  const points = [0, 0.2, 0.5, 0.8, 1].map(fraction =>
    mixPoints(start, end, fraction),
  );
  const [, firstKerb, centre, secondKerb] = points;
  return [
    createWay(points, {...PAVED, footway: 'crossing', surface: 'asphalt'}),
    createNode(centre, {highway: 'crossing', ...crossingTags}),
    createNode(firstKerb, {barrier: 'kerb', ...kerbTags}),
    createNode(secondKerb, {barrier: 'kerb', ...kerbTags}),
  ];
}

/** Returns the stretches of pavement between the side streets. */
function createPavement(x: number, tags: Tags): Feature[] {
  const startYs = [
    SQUARE_Y,
    ...JUNCTION_YS.map(y => y - CROSSING_HALF_LENGTH_M),
  ];
  const endYs = [
    ...JUNCTION_YS.map(y => y + CROSSING_HALF_LENGTH_M),
    PROMENADE_Y,
  ];
  return startYs.map((startY, index) => {
    const crossingYs = CROSSING_YS.filter(y => y < startY && y > endYs[index]);
    return createWay(
      [startY, ...crossingYs, endYs[index]].map(y => [x, y]),
      {...PAVED, footway: 'sidewalk', width: '3', ...tags},
    );
  });
}

function createSideStreetCrossings(y: number): Feature[] {
  const northY = y + CROSSING_HALF_LENGTH_M;
  const southY = y - CROSSING_HALF_LENGTH_M;
  const westKerb = y === MARKET_JUNCTION_Y ? RAISED_KERB : LOWERED_KERB;
  return [
    ...createCrossing(
      [-PAVEMENT_X, northY],
      [-PAVEMENT_X, southY],
      ZEBRA,
      westKerb,
    ),
    ...createCrossing(
      [PAVEMENT_X, northY],
      [PAVEMENT_X, southY],
      AUDIBLE_SIGNAL,
      LOWERED_KERB,
    ),
  ];
}

/**
 * The one street with mapped pavements. The east side has tactile paving and
 * audible signals; the west side has zebra crossings and a raised kerb.
 */
export const AVENUE: Feature[] = [
  createWay(
    [...JUNCTION_YS, ...CROSSING_YS].sort((a, b) => b - a).map(y => [0, y]),
    {
      highway: 'secondary',
      surface: 'asphalt',
      sidewalk: 'separate',
      ...createNameTags('海港大道 Harbour Avenue'),
    },
  ),
  ...createPavement(-PAVEMENT_X, {}),
  ...createPavement(PAVEMENT_X, TACTILE),
  ...JUNCTION_YS.flatMap(createSideStreetCrossings),
  ...CROSSING_YS.flatMap(y =>
    createCrossing([-PAVEMENT_X, y], [PAVEMENT_X, y], ZEBRA, LOWERED_KERB),
  ),
];
