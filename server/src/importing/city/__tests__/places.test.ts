import {getDistanceM} from '@evenway/contract';
import {describe, expect, test} from 'vitest';

import {
  createNode,
  createRelation,
  createSquare,
  createWay,
  getPosition,
  ORIGIN,
  setUpCityImports,
} from './testCity';

const {importElements} = setUpCityImports();
const CAFE = {amenity: 'cafe', name: 'Lotus'};
const MUSEUM = {tourism: 'museum', building: 'yes', name: 'Maritime Museum'};
const STOP = {highway: 'bus_stop', name: 'Barra'};

async function importPlaces(...elements) {
  return (await importElements(elements)).places;
}

test.each([
  ['food', {amenity: 'restaurant'}],
  ['shopping', {shop: 'books'}],
  ['medical', {amenity: 'pharmacy'}],
  ['culture', {tourism: 'museum'}],
  ['leisure', {leisure: 'park'}],
  ['transport', {railway: 'station'}],
  ['other', {tourism: 'hotel'}],
])('imports a %s place from %o', async (serviceType, tags) => {
  expect(
    await importPlaces(createNode(1, [0, 0], {name: 'A', ...tags})),
  ).toMatchObject([{id: 'n1', serviceType}]);
});

test.each([
  {shop: 'vacant'},
  {shop: 'books', disused: 'yes'},
  {'disused:shop': 'books', building: 'yes'},
  {public_transport: 'station', railway: 'construction'},
  {leisure: 'garden', access: 'private'},
  {public_transport: 'stop_position', railway: 'stop'},
  {historic: 'memorial', memorial: 'plaque'},
])('imports no place from %o', async tags => {
  expect(
    await importPlaces(createNode(1, [0, 0], {name: 'A', ...tags})),
  ).toEqual([]);
});

test('locates a multipolygon outside its courtyard', async () => {
  const [place] = await importPlaces(
    createNode(1, [-50, -50]),
    createNode(2, [50, 50]),
    createWay(3, [1, [50, -50], 2]),
    createWay(4, [1, [-50, 50], 2]),
    createSquare(5, [-30, -30], 60),
    createRelation(
      6,
      [
        ['way', 3],
        ['way', 4],
        ['way', 5],
      ],
      {type: 'multipolygon', ...MUSEUM},
    ),
  );
  expect(getDistanceM(place, ORIGIN)).toBeCloseTo(40, 0);
});

test('formats an address in each language', async () => {
  const [place] = await importPlaces(
    createNode(1, [0, 0], {
      ...CAFE,
      'addr:street': '媽閣街 Rua da Barra',
      'addr:housenumber': '18',
    }),
  );
  expect(place.address).toEqual({zh: '媽閣街18号', en: 'Rua da Barra 18'});
});

describe('access', () => {
  test('of the entrance implies nothing about toilet or parking', async () => {
    const [place] = await importPlaces(
      createNode(1, [0, 0], {...CAFE, wheelchair: 'yes'}),
    );
    expect(place.access).toEqual({
      entrance: 'yes',
      toilet: 'unknown',
      parking: 'unknown',
    });
  });

  test.each([
    ['no', 'yes', 'yes'],
    ['no', 'unknown', 'unknown'],
    ['no', 'no', 'no'],
  ])(
    'through doors tagged %s and %s is %s',
    async (first, second, expected) => {
      const [place] = await importPlaces(
        createNode(1, [5, 0], {entrance: 'main', wheelchair: first}),
        createNode(2, [15, 0], {entrance: 'yes', wheelchair: second}),
        createSquare(3, [0, 0], 20, MUSEUM, [1, 2]),
      );
      expect(place.access.entrance).toBe(expected);
    },
  );

  test('includes an accessible toilet inside the outline', async () => {
    const [place] = await importPlaces(
      createNode(1, [5, 5], {amenity: 'toilets', wheelchair: 'yes'}),
      createSquare(2, [0, 0], 20, MUSEUM),
    );
    expect(place.access.toilet).toBe('yes');
  });

  test.each([
    ['unknown', 'unknown'],
    ['no', 'limited'],
  ])(
    'of a stop with platforms tagged yes and %s is %s',
    async (wheelchair, expected) => {
      const places = await importPlaces(
        createNode(1, [0, 0], {...STOP, wheelchair: 'yes'}),
        createNode(2, [60, 10], {...STOP, wheelchair}),
      );
      expect(places).toMatchObject([{access: {entrance: expected}}]);
    },
  );
});

describe('duplicates', () => {
  const STATION_PARTS = [
    createNode(1, [10, 10], {railway: 'station', name: '排角 Pai Kok'}),
    createSquare(2, [0, 0], 40, {
      building: 'train_station',
      name: '排角站 Estação de Pai Kok',
    }),
  ];

  test('a station and its building are one place', async () => {
    expect(await importPlaces(...STATION_PARTS)).toMatchObject([
      {id: 'n1', name: {zh: '排角', en: 'Pai Kok'}},
    ]);
  });

  test('the id of a merged element still resolves', async () => {
    const {catalogue} = await importElements(STATION_PARTS);
    expect(catalogue.getPlace('w2').id).toBe('n1');
  });

  test('a stop is distinguished from the station that it is named after', async () => {
    const places = await importPlaces(
      createNode(1, [0, 0], {railway: 'station', name: 'Barra'}),
      createNode(2, [20, 0], STOP),
    );
    expect(places.map(place => place.name.en)).toEqual([
      'Barra',
      'Barra (bus stop)',
    ]);
  });

  test('two branches of a chain stay separate', async () => {
    expect(
      await importPlaces(
        createNode(1, [0, 0], CAFE),
        createNode(2, [80, 0], CAFE),
      ),
    ).toHaveLength(2);
  });

  test('a café does not absorb the monument that it is named after', async () => {
    expect(
      await importPlaces(
        createNode(1, [0, 0], CAFE),
        createNode(2, [10, 0], {historic: 'monument', name: CAFE.name}),
      ),
    ).toHaveLength(2);
  });

  test('the ways of a street are one place, apart from a distant namesake', async () => {
    const ways = [0, 400, 800, -1900].map((eastM, index) =>
      createWay(
        index + 1,
        [
          [eastM, 0],
          [eastM + 400, 0],
        ],
        {highway: 'residential', name: 'Mill Lane'},
      ),
    );
    expect(await importPlaces(...ways)).toMatchObject([{id: 'w1'}, {id: 'w4'}]);
  });
});

describe('entrances', () => {
  const DOORS = [
    createNode(1, [5, 0], {entrance: 'main', step_count: '3'}),
    createNode(2, [10, 0], {entrance: 'yes', wheelchair: 'yes'}),
    createNode(3, [15, 0], {entrance: 'emergency', wheelchair: 'yes'}),
  ];
  const BUILDING = [
    ...DOORS,
    createSquare(4, [0, 0], 20, {building: 'yes'}, [1, 2, 3]),
  ];
  const PUBLIC_DOORS = [
    {access: 'no', facilityId: null},
    {access: 'yes', facilityId: 'n2-accessible_entrance'},
  ];

  test('of a place are the public doors on its outline', async () => {
    const {catalogue} = await importElements([
      ...DOORS,
      createSquare(4, [0, 0], 20, MUSEUM, [1, 2, 3]),
    ]);
    expect(catalogue.findEntrances(ORIGIN, 'w4')).toMatchObject(PUBLIC_DOORS);
  });

  test('of a position are those of the building around it', async () => {
    const {catalogue} = await importElements(BUILDING);
    expect(catalogue.findEntrances(getPosition([10, 10]))).toMatchObject(
      PUBLIC_DOORS,
    );
  });

  test('of a sole tenant are those of its building', async () => {
    const {catalogue} = await importElements([
      ...BUILDING,
      createNode(5, [5, 5], CAFE),
    ]);
    expect(catalogue.findEntrances(getPosition([5, 5]), 'n5')).toMatchObject(
      PUBLIC_DOORS,
    );
  });

  test('of one street-level shop among several are unknown', async () => {
    const {catalogue} = await importElements([
      ...BUILDING,
      createNode(5, [5, 5], CAFE),
      createNode(6, [15, 5], {shop: 'books'}),
    ]);
    expect(catalogue.findEntrances(getPosition([5, 5]), 'n5')).toEqual([]);
  });

  test('of a station follow its stop area before distance', async () => {
    const {catalogue} = await importElements([
      createNode(1, [0, 0], {railway: 'station', name: 'West'}),
      createNode(2, [200, 0], {railway: 'station', name: 'East'}),
      createNode(3, [20, 0], {railway: 'subway_entrance'}),
      createNode(4, [150, 0], {railway: 'subway_entrance'}),
      createRelation(
        5,
        [
          ['node', 1],
          ['node', 4],
        ],
        {public_transport: 'stop_area'},
      ),
    ]);
    expect(catalogue.findEntrances(ORIGIN, 'n1')).toMatchObject([
      getPosition([20, 0]),
      getPosition([150, 0]),
    ]);
  });
});
