import {getDistanceM} from '@evenway/contract';
import {sql} from 'kysely';
import {gzipSync} from 'node:zlib';
import {describe, expect, test} from 'vitest';

import {readConsistently} from '../../../db/readConsistently';
import {OperatorError} from '../../../errors';
import {loadGraph} from '../../../routing';
import {MIN_THREADED_BYTE_COUNT} from '../graphJob';
import {formatCitySummary} from '../summary';
import {
  BASE_STREET,
  createNode,
  createRelation,
  createSquare,
  createWay,
  formatOsmXml,
  getPosition,
  setUpCityImports,
} from './testCity';

const {importElements, importFile, importPath, loadCity} = setUpCityImports();
const CAFE = createNode(1, [0, 0], {amenity: 'cafe', name: 'Lotus'});
const XML = formatOsmXml([BASE_STREET, CAFE]);

function getCornerErrorM({north, east}, expectedOffset) {
  return getDistanceM({lat: north, lon: east}, getPosition(expectedOffset));
}

describe('the city', () => {
  test('extends 500 m beyond its streets', async () => {
    const {city} = await importElements([]);
    expect(getCornerErrorM(city.bounds, [2500, 2500])).toBeLessThan(1);
  });

  test('is cut to the header box before it is padded', async () => {
    const {lat, lon} = getPosition([1000, 1000]);
    const {city} = await importElements([
      `<bounds minlat="22" minlon="113" maxlat="${lat}" maxlon="${lon}"/>`,
    ]);
    expect(getCornerErrorM(city.bounds, [1500, 1500])).toBeLessThan(1);
  });

  test('excludes a place outside its bounds', async () => {
    const {places} = await importElements([
      createNode(1, [2600, 0], {amenity: 'cafe'}),
    ]);
    expect(places).toEqual([]);
  });

  test('is centred where its places are densest', async () => {
    const {city} = await importElements(
      [-1500, 1480, 1500, 1520].map((eastM, index) =>
        createNode(index + 1, [eastM, 0], {
          shop: 'books',
          name: `Shop ${index}`,
        }),
      ),
    );
    expect(getDistanceM(city.centre, getPosition([1500, 0]))).toBeLessThan(1);
  });

  test.each([
    ['Shanghai', 'gcj02', {lat: 31.3, lon: 121.5}],
    ['Zhuhai', 'gcj02', {lat: 22.27, lon: 113.57}],
    ['Macau', 'wgs84', {lat: 22.197, lon: 113.541}],
    ['Hong Kong', 'wgs84', {lat: 22.3, lon: 114.17}],
    ['Taipei', 'wgs84', {lat: 25.04, lon: 121.55}],
  ])('of %s has the map datum %s', async (_name, expected, origin) => {
    const street = createWay(
      1,
      [
        [0, 0],
        [100, 100],
      ],
      {highway: 'residential'},
      origin,
    );
    const {city} = await importFile('city.osm', formatOsmXml([street]));
    expect(city.mapDatum).toBe(expected);
  });

  test.each([
    [
      {place: 'city', name: '澳門 Macau'},
      {zh: '澳門', en: 'Macau'},
    ],
    [
      {shop: 'books', 'addr:city': 'Zürich'},
      {zh: 'Zürich', en: 'Zürich'},
    ],
    [{}, {zh: 'Test Town', en: 'Test Town'}],
  ])('with a node tagged %o is named %o', async (tags, expected) => {
    const {city} = await importElements([createNode(1, [0, 0], tags)]);
    expect(city.name).toEqual(expected);
  });

  test.each([
    ['2023-12-02T17:35:51Z', '2023-12-02'],
    ['1970-01-01T00:00:01Z', null],
  ])(
    'with the newest timestamp %s has the data date %s',
    async (timestamp, expected) => {
      const {city} = await importElements([
        `<node id="1" lat="22" lon="113" timestamp="${timestamp}"/>`,
      ]);
      expect(city.dataDate).toBe(expected);
    },
  );

  test('takes its name, bounds and datum from the options', async () => {
    const bounds = {west: 113, south: 22, east: 114, north: 23};
    const {city} = await importElements([], {
      name: '柳湾 Willow Bay',
      bounds,
      mapDatum: 'gcj02',
    });
    expect(city).toMatchObject({
      name: {zh: '柳湾', en: 'Willow Bay'},
      bounds,
      mapDatum: 'gcj02',
    });
  });
});

test.each([
  ['gzipped XML', 'city.osm.gz', gzipSync(XML)],
  ['XML with a byte-order mark', 'CITY.OSM', `\uFEFF${XML}`],
])('reads %s', async (_description, fileName, content) => {
  const {places} = await importFile(fileName, content);
  expect(places).toMatchObject([{id: 'n1'}]);
});

test('imports an element that the file repeats once', async () => {
  const building = [
    createNode(2, [5, 0], {entrance: 'yes', wheelchair: 'yes'}),
    createSquare(3, [0, 0], 20, {building: 'yes', name: 'Hall'}, [2]),
  ];
  const {places} = await importElements([...building, ...building]);
  expect(places).toMatchObject([{id: 'w3'}]);
});

test('a second import replaces the first', async () => {
  await importElements([CAFE]);
  const {places} = await importElements([
    createNode(2, [0, 0], {shop: 'books'}),
  ]);
  expect(places).toMatchObject([{id: 'n2'}]);
});

test('stores a multipolygon outline with its hole', async () => {
  const {database} = await importElements([
    createSquare(1, [0, 0], 30),
    createSquare(2, [10, 10], 10),
    createRelation(
      3,
      [
        ['way', 2],
        ['way', 1],
      ],
      {type: 'multipolygon', building: 'yes'},
    ),
  ]);
  const {rows} =
    await sql`SELECT round(ST_Area(geometry::geography, false)) AS area FROM outlines WHERE kind = 'building'`.execute(
      database,
    );
  expect(rows).toEqual([{area: 800}]);
});

test('the summary counts what was found and skipped', async () => {
  const {summary} = await importElements([
    CAFE,
    createNode(2, [0, 0], {shop: 'vacant'}),
  ]);
  expect(formatCitySummary(summary)).toMatch(
    /1 {2}food[^]*1 {2}vacant, disused/,
  );
});

describe.each([
  ['an empty file', 'city.osm.pbf', '', /is empty/],
  ['truncated XML', 'city.osm', XML.slice(0, -6), /truncated/],
  [
    'a truncated gzip file',
    'city.osm.gz',
    gzipSync(XML).subarray(0, -4),
    /truncated/,
  ],
  [
    'a web page saved as PBF',
    'city.osm.pbf',
    '<html>Not found</html>',
    /not an OpenStreetMap/,
  ],
  ['another file type', 'survey.csv', 'a,b', /\.osm\.pbf, \.osm or \.osm\.gz/],
  [
    'an extract without streets',
    'city.osm',
    formatOsmXml([CAFE]),
    /no streets/,
  ],
])('%s', (_description, fileName, content, expectedMessage) => {
  test('is refused with its cause', async () => {
    const error = await importFile(fileName, content).catch(reason => reason);
    expect(error).toBeInstanceOf(OperatorError);
    expect(error.message).toMatch(expectedMessage);
  });

  test('leaves the stored city unchanged', async () => {
    const {places} = await importElements([
      createNode(7, [0, 0], {shop: 'books'}),
    ]);
    await expect(importFile(fileName, content)).rejects.toThrow();
    expect((await loadCity()).places).toEqual(places);
  });
});

describe('an extract large enough for the graph thread', () => {
  const largeXml = XML + ' '.repeat(MIN_THREADED_BYTE_COUNT);

  async function importGraph(xml) {
    const {database} = await importFile('city.osm', xml);
    return loadGraph(
      await readConsistently(database, reader => reader.loadBuffers('graph')),
    );
  }

  test('gives the same graph as a small one', async () => {
    expect(await importGraph(largeXml)).toEqual(await importGraph(XML));
  });

  test('reports a missing elevation file to the operator', async () => {
    await expect(
      importFile('city.osm', largeXml, {elevationPath: 'missing.tif'}),
    ).rejects.toThrow(/^Cannot read missing.tif/);
  });

  test('leaves the stored city unchanged if the thread fails', async () => {
    const {places} = await importElements([]);
    await expect(
      importFile('city.osm', largeXml, {elevationPath: 'missing.tif'}),
    ).rejects.toThrow();
    expect((await loadCity()).places).toEqual(places);
  });
});

test('refuses a missing file', async () => {
  await expect(importPath('missing.osm.pbf')).rejects.toThrow(/does not exist/);
});

test('refuses bounds that contain no street', async () => {
  const bounds = {west: 0, south: 0, east: 1, north: 1};
  await expect(importElements([], {bounds})).rejects.toThrow(/inside --bounds/);
});
