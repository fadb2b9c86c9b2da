import {
  createNameTags,
  createNode,
  createWay,
  IN_SERVICE,
  type Feature,
} from '../features';
import {
  closeRing,
  createOval,
  createRectangle,
  parsePoints,
  smoothLine,
  translatePoint,
} from '../plane';
import {createFootway} from './paths';

/** From west to east, since OpenStreetMap keeps the sea on the right. */
export const COASTLINE = smoothLine(
  parsePoints(`-2500,-900 -1200,-770 -700,-600 -400,-500 -200,-440 0,-402
    200,-372 420,-375 650,-460 900,-640 2500,-700`),
);

const RIVER_LINE = smoothLine(
  parsePoints(
    '700,2500 520,1400 440,900 470,600 410,330 430,100 400,-100 412,-280 430,-400',
  ),
);
const RIVER_BANKS = closeRing([
  ...RIVER_LINE.map(point => translatePoint(point, [-19, 0])),
  ...RIVER_LINE.map(point => translatePoint(point, [19, 0])).reverse(),
]);

const POND_PATH = createOval([-250, -146], [58, 44]);
const [EAST_GATE, NORTH_GATE, SOUTH_GATE] = [0, 6, 18].map(
  index => POND_PATH[index],
);
const BENCH = {amenity: 'bench', wheelchair: 'yes', backrest: 'yes'};

export const LANDSCAPE: Feature[] = [
  createWay(COASTLINE, {natural: 'coastline'}),
  createWay(RIVER_BANKS, {natural: 'water', water: 'river'}),
  createWay(RIVER_LINE, {
    waterway: 'river',
    ...createNameTags('柳河 Willow River'),
  }),

  createWay(
    closeRing(
      parsePoints(
        '-356,-90 -262,-74 -162,-67 -167,-140 -177,-206 -238,-221 -303,-228 -335,-160',
      ),
    ),
    {
      leisure: 'park',
      wheelchair: 'yes',
      'toilets:wheelchair': 'yes',
      ...createNameTags('荷花公园 Lotus Park'),
    },
  ),
  createWay(createOval([-250, -146], [42, 29]), {
    natural: 'water',
    water: 'pond',
  }),
  createWay(POND_PATH, {highway: 'footway', surface: 'asphalt'}),
  createFootway(`-262,-62 ${NORTH_GATE}`),
  createFootway(`-238,-232 ${SOUTH_GATE}`),
  // This path has no surface tag, so routes warn that its surface is unknown.
  createWay([[-150, -55], EAST_GATE], {highway: 'path'}),
  createNode([-290, -98], {
    amenity: 'toilets',
    wheelchair: 'yes',
    opening_hours: '06:00-22:00',
    ...IN_SERVICE,
  }),
  createNode([-200, -186], BENCH),
  createNode([-130, -411], BENCH),
  createNode([170, -362], BENCH),

  createWay(createOval([-570, 105], [150, 135]), {
    natural: 'wood',
    ...createNameTags('松山 Pine Hill'),
  }),
  createWay(createOval([-880, -160], [210, 260]), {natural: 'wood'}),
  createWay(createOval([820, 900], [280, 320]), {natural: 'wood'}),
  createWay(createOval([-1150, 900], [480, 420]), {natural: 'wood'}),
  createWay(createOval([200, 2100], [1100, 880]), {
    natural: 'wood',
    ...createNameTags('北山森林 North Forest'),
  }),
  createWay(createOval([680, 2560], [260, 150]), {natural: 'water'}),
  createWay(createOval([361, -30], [22, 95]), {landuse: 'grass'}),
  createWay(createRectangle([225, 562], [100, 64], 0.08), {leisure: 'pitch'}),
];
