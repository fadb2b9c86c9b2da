import {
  createNameTags,
  createNode,
  createWay,
  IN_SERVICE,
  type Feature,
} from '../features';
import {closeRing, parsePoints, type Point, smoothLine} from '../plane';
import {createFootway, createLevelEntrance, createSteps} from './paths';

/** The survey reports this lift as under repair. */
export const WEST_LIFT: Point = [-90, 372];
export const EAST_LIFT: Point = [90, 372];

const LIFT = {
  highway: 'elevator',
  wheelchair: 'yes',
  level: '0;1',
  ...IN_SERVICE,
};
const DECK = {bridge: 'yes', layer: '1', level: '1'};

/** A bridge over the railway, with a lift and a flight of steps at each end. */
function createFootbridge(
  southLift: Point,
  liftName: string,
  northRoadY: number,
): Feature[] {
  const [x] = southLift;
  const stepsX = x + 10;
  return [
    createFootway(`${x},342 ${x},350 ${southLift}`, {level: '0'}),
    createNode(southLift, {...LIFT, ...createNameTags(liftName)}),
    createFootway(`${southLift} ${x},380 ${x},424 ${x},432`, DECK),
    createNode([x, 432], LIFT),
    createFootway(`${x},432 ${x},454 ${x},${northRoadY}`, {level: '0'}),
    createSteps(`${x},350 ${stepsX},356 ${stepsX},374 ${x},380`, 36),
    createSteps(`${x},454 ${stepsX},448 ${stepsX},430 ${x},424`, 36),
  ];
}

export const STATION: Feature[] = [
  createWay(
    smoothLine(parsePoints('-2500,300 -700,375 0,402 420,430 2500,800')),
    {railway: 'rail'},
  ),
  createWay(closeRing(parsePoints('-60,342 0,342 60,342 60,386 -60,386')), {
    building: 'train_station',
    railway: 'station',
    public_transport: 'station',
    wheelchair: 'yes',
    'toilets:wheelchair': 'yes',
    check_date: '2026-09-14',
    ...createNameTags('柳湾站 Willow Bay Station'),
  }),
  createLevelEntrance([0, 342], 180),
  createWay(
    closeRing(
      parsePoints(
        '-104,300 -11,300 11,300 104,300 104,342 90,342 0,342 -90,342 -104,342',
      ),
    ),
    {
      highway: 'pedestrian',
      area: 'yes',
      surface: 'paving_stones',
      ...createNameTags('人民广场 People’s Square'),
    },
  ),
  createFootway('11,300 0,342', {tactile_paving: 'yes'}),
  createNode([44, 352], {
    amenity: 'toilets',
    wheelchair: 'yes',
    level: '0',
    opening_hours: '05:30-23:30',
    ...IN_SERVICE,
  }),
  ...createFootbridge(WEST_LIFT, '西天桥电梯 West footbridge lift', 480),
  ...createFootbridge(EAST_LIFT, '东天桥电梯 East footbridge lift', 486),
];
