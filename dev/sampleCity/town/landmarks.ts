import {
  createNameTags,
  createNode,
  createWay,
  IN_SERVICE,
  type Feature,
  type Tags,
} from '../features';
import {closeRing, parsePoints, type Point} from '../plane';
import {
  createFootway,
  createLevelEntrance,
  createRamp,
  createSteps,
} from './paths';

const FULLY_ACCESSIBLE = {wheelchair: 'yes', 'toilets:wheelchair': 'yes'};
const DRIVEWAY = {highway: 'service', surface: 'asphalt'};
const STEPPED_ENTRANCE = {entrance: 'yes', wheelchair: 'no'};

function createLandmark(name: string, outline: string, tags: Tags): Feature {
  return createWay(closeRing(parsePoints(outline)), {
    building: 'yes',
    ...createNameTags(name),
    ...tags,
  });
}

function createCarPark(name: string, street: Point, bay: Point): Feature[] {
  return [
    createWay([street, bay], DRIVEWAY),
    createNode(bay, {
      amenity: 'parking',
      ...IN_SERVICE,
      'capacity:disabled': '4',
      ...createNameTags(name),
    }),
  ];
}

/** The near door has steps, the far door a ramp. The car park is 200 m away. */
const MUSEUM = [
  createLandmark(
    '海事博物馆 Maritime Museum',
    '45,-125 125,-125 125,-105 125,-65 45,-65 45,-95',
    {
      tourism: 'museum',
      ...FULLY_ACCESSIBLE,
      check_date: '2026-10-02',
      'addr:street': '博物馆路 Museum Road',
      'addr:housenumber': '8',
    },
  ),
  createFootway('11,-54 32,-95'),
  createSteps('32,-95 45,-95', 12),
  createNode([45, -95], STEPPED_ENTRANCE),
  createFootway('160,-105 145,-105'),
  createRamp('145,-105 125,-105', '5%'),
  createLevelEntrance([125, -105], 120),
  ...createCarPark(
    '灯笼街停车场 Lantern Street car park',
    [278, -172],
    [278, -147],
  ),
];

/** Steps are the only way up. */
const TEMPLE = [
  createLandmark(
    '听涛寺 Hilltop Temple',
    '-590,105 -550,105 -550,120 -550,135 -590,135',
    {
      amenity: 'place_of_worship',
      tourism: 'attraction',
      wheelchair: 'no',
    },
  ),
  createFootway('-390,90 -440,96 -470,108'),
  createSteps('-470,108 -520,118', 88),
  createFootway('-520,118 -550,120'),
  createNode([-550, 120], STEPPED_ENTRANCE),
];

const HOSPITAL = [
  createLandmark(
    '东岸医院 East Bank Hospital',
    '575,-30 660,-10 660,80 625,80 625,45 575,45 575,10',
    {
      amenity: 'hospital',
      ...FULLY_ACCESSIBLE,
      'capacity:disabled': '4',
    },
  ),
  createFootway('555,10 575,10'),
  createLevelEntrance([575, 10], 200),
  createWay(parsePoints('535,10 555,10'), DRIVEWAY),
];

const LIBRARY = [
  createLandmark(
    '中央图书馆 Central Library',
    '40,25 120,25 120,50 120,85 70,85 70,62 40,62',
    {
      amenity: 'library',
      ...FULLY_ACCESSIBLE,
      'addr:street': '茶香街 Tea Street',
      'addr:housenumber': '21',
    },
  ),
  createFootway('158,50 120,50'),
  createLevelEntrance([120, 50], 110),
];

/** North of the railway, so the way from the centre is over a footbridge. */
const SPORTS_CENTRE = [
  createLandmark(
    '北园体育中心 North Sports Centre',
    '45,520 90,520 145,520 145,590 45,590',
    {
      leisure: 'sports_centre',
      ...FULLY_ACCESSIBLE,
    },
  ),
  createFootway('90,486 90,520'),
  createLevelEntrance([90, 520], 160),
];

export const LANDMARKS: Feature[] = [
  ...MUSEUM,
  ...TEMPLE,
  ...HOSPITAL,
  ...LIBRARY,
  ...SPORTS_CENTRE,
  ...createCarPark('广场停车场 Square car park', [205, 286], [205, 325]),
  createLandmark(
    '老街市场 Old Market Hall',
    '-135,145 -40,145 -40,215 -135,215',
    {
      amenity: 'marketplace',
      wheelchair: 'limited',
      'toilets:wheelchair': 'no',
    },
  ),
  createLandmark(
    '明月剧院 Moonlight Theatre',
    '35,-290 110,-282 110,-218 35,-226',
    {
      amenity: 'theatre',
      wheelchair: 'limited',
    },
  ),
  createLandmark(
    '白鹭小学 Egret Primary School',
    '570,-230 660,-230 660,-150 630,-150 630,-200 570,-200',
    {amenity: 'school'},
  ),
  createLandmark(
    '渡轮码头 Ferry Pier',
    '58,-450 94,-450 94,-398 76,-398 58,-398',
    {
      amenity: 'ferry_terminal',
      wheelchair: 'yes',
    },
  ),
  createRamp('70,-373 76,-398', '-6%'),
  createLevelEntrance([76, -398], 150),
];
