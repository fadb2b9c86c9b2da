import {describe, expect, test} from 'vitest';

import {
  createNode,
  createRelation,
  createSquare,
  createWay,
  getPosition,
  setUpCityImports,
} from './testCity';

const {importElements} = setUpCityImports();
const LIFT = {highway: 'elevator'};
const TOILET = {amenity: 'toilets', wheelchair: 'yes'};
const STATION = {railway: 'station', name: '排角 Pai Kok'};

async function importFacilities(...elements) {
  return (await importElements(elements)).facilities;
}

test.each([
  ['accessible_toilet', TOILET],
  ['accessible_toilet', {amenity: 'cafe', 'toilets:wheelchair': 'yes'}],
  ['lift', LIFT],
  ['ramp', {highway: 'steps', 'ramp:wheelchair': 'yes'}],
  ['ramp', {highway: 'footway', incline: 'up', wheelchair: 'yes'}],
  ['accessible_entrance', {entrance: 'main', wheelchair: 'yes'}],
  ['accessible_parking', {amenity: 'parking', 'capacity:disabled': '2'}],
  [
    'accessible_parking',
    {amenity: 'parking_space', access: 'no', 'access:disabled': 'designated'},
  ],
  ['tactile_paving', {tactile_paving: 'yes', wheelchair: 'no'}],
  ['audible_signal', {'traffic_signals:sound': 'yes'}],
  ['barrier_free_seat', {amenity: 'bench', backrest: 'yes', armrest: 'yes'}],
  ['barrier_free_seat', {amenity: 'theatre', 'capacity:disabled': '4'}],
])('imports a %s from %o', async (category, tags) => {
  expect(await importFacilities(createNode(1, [0, 0], tags))).toMatchObject([
    {id: `n1-${category}`, category},
  ]);
});

test.each([
  {amenity: 'toilets'},
  {...TOILET, wheelchair: 'limited'},
  {...TOILET, access: 'private'},
  {...LIFT, wheelchair: 'no'},
  {...LIFT, disused: 'yes'},
  {amenity: 'cafe', wheelchair: 'no', 'toilets:wheelchair': 'yes'},
  {'disused:shop': 'wine', 'toilets:wheelchair': 'yes'},
  {highway: 'steps', ramp: 'yes'},
  {entrance: 'emergency', wheelchair: 'yes'},
  {amenity: 'parking', wheelchair: 'yes'},
  {amenity: 'parking', 'capacity:disabled': '0'},
  {tactile_paving: 'incorrect'},
  {'traffic_signals:sound': 'locate'},
])('imports no facility from %o', async tags => {
  expect(await importFacilities(createNode(1, [0, 0], tags))).toEqual([]);
});

test('locates a site relation at its entrance', async () => {
  const facilities = await importFacilities(
    createNode(1, [30, 40], {amenity: 'parking_entrance'}),
    createRelation(2, [['node', 1]], {
      type: 'site',
      amenity: 'parking',
      'capacity:disabled': '3',
    }),
  );
  expect(facilities).toMatchObject([getPosition([30, 40])]);
});

describe('details', () => {
  test('are unknown when untagged', async () => {
    const [{status, lastVerified, attributes}] = await importFacilities(
      createNode(1, [0, 0], LIFT),
    );
    expect([status, lastVerified, attributes]).toEqual(['unknown', null, {}]);
  });

  test.each([
    [
      {...LIFT, 'door:width': '0.9', level: '0;1', opening_hours: '24/7'},
      {doorWidthCm: 90, floor: '0, 1', hours: '24/7'},
    ],
    [{...LIFT, width: '1.4'}, {}],
    [{highway: 'footway', ramp: 'yes', incline: '-6%'}, {slopePercent: 6}],
    [{highway: 'steps', 'ramp:wheelchair': 'yes', incline: '50%'}, {}],
  ])('of %o are %o', async (tags, expected) => {
    const [facility] = await importFacilities(createNode(1, [0, 0], tags));
    expect(facility.attributes).toEqual(expected);
  });

  test.each([
    [
      {check_date: '2021-03-01', 'check_date:wheelchair': '2022-04-02'},
      '2022-04-02',
    ],
    [{'check_date:opening_hours': '2022-04-02'}, null],
    [{check_date: '2021-02-30'}, null],
    [{check_date: '2999-01-01'}, null],
  ])('date %o as %s', async (tags, expected) => {
    const [facility] = await importFacilities(
      createNode(1, [0, 0], {...LIFT, ...tags}),
    );
    expect(facility.lastVerified).toBe(expected);
  });
});

describe('an unnamed facility', () => {
  test('is named after its station', async () => {
    const [lift] = await importFacilities(
      createNode(1, [0, 0], LIFT),
      createNode(2, [40, 0], STATION),
    );
    expect(lift.name).toEqual({
      en: 'Lift, Pai Kok station',
      zh: '电梯（排角站）',
    });
  });

  test('is named after the building around it', async () => {
    const [toilet] = await importFacilities(
      createNode(1, [5, 5], TOILET),
      createSquare(2, [0, 0], 20, {building: 'yes', name: 'Town Hall'}),
    );
    expect(toilet.name.en).toBe('Accessible toilet, Town Hall');
  });

  test('is otherwise near a street', async () => {
    const [lift] = await importFacilities(
      createNode(1, [50, 40], LIFT),
      createWay(
        2,
        [
          [0, 0],
          [100, 0],
        ],
        {highway: 'residential', name: 'Mill Lane'},
      ),
    );
    expect(lift.name.en).toBe('Lift near Mill Lane');
  });
});

describe('duplicates', () => {
  const LIFT_IN_SHAFT = [
    createNode(1, [1, 1], LIFT),
    createSquare(2, [0, 0], 3, LIFT),
  ];

  test('a lift drawn as a node and an area is one lift', async () => {
    expect(await importFacilities(...LIFT_IN_SHAFT)).toMatchObject([
      {elementKeys: ['n1', 'w2']},
    ]);
  });

  test('the id of a merged element still resolves', async () => {
    const {catalogue} = await importElements(LIFT_IN_SHAFT);
    expect(catalogue.getFacility('w2-lift').id).toBe('n1-lift');
  });

  test('two lifts side by side stay separate', async () => {
    expect(
      await importFacilities(
        createNode(1, [0, 0], LIFT),
        createNode(2, [2.5, 0], LIFT),
      ),
    ).toHaveLength(2);
  });

  test('toilets on different levels stay separate', async () => {
    expect(
      await importFacilities(
        createNode(1, [0, 0], {...TOILET, level: '0'}),
        createNode(2, [0, 0], {...TOILET, level: '1'}),
      ),
    ).toHaveLength(2);
  });

  test('a crossing and its kerbs are one tactile paving', async () => {
    const kerb = {barrier: 'kerb', tactile_paving: 'yes'};
    const facilities = await importFacilities(
      createNode(1, [-5, 0], kerb),
      createNode(2, [5, 0], kerb),
      createNode(3, [0, 0], {highway: 'crossing', tactile_paving: 'yes'}),
    );
    expect(facilities).toMatchObject([{id: 'n3-tactile_paving'}]);
  });
});
