import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {beforeAll, describe, expect, test} from 'vitest';

import {setUpCityImports} from './testCity';

const {REAL_DATA_DIR} = process.env;
/** A block starts with a 4-byte length, then the tag and length of its type field. */
const BLOCK_TYPE_OFFSET = 6;

function getCityPath(fileName) {
  return join(REAL_DATA_DIR, 'cities', fileName);
}

describe.skipIf(!REAL_DATA_DIR)('real extracts', () => {
  const {importPath, importFile} = setUpCityImports();

  describe('Macau', () => {
    let macau;
    beforeAll(async () => {
      macau = await importPath(getCityPath('macau.osm.pbf'));
    });

    function searchPlaces(text) {
      return macau.catalogue
        .searchPlaces(text, macau.city.centre)
        .map(match => match.record);
    }

    test.each([
      ['Pai Kok', '排角'],
      ['排角', '排角'],
      ['妈阁站', '媽閣'],
      ['dsbpf', '大三巴牌坊'],
    ])('%s finds one place named %s', (text, name) => {
      expect(
        searchPlaces(text).filter(place => place.name.zh === name),
      ).toHaveLength(1);
    });

    test('Pai Kok station has its two lifts', () => {
      const [{lat, lon}] = searchPlaces('Pai Kok station');
      const lifts = macau.catalogue.findFacilities({
        lat,
        lon,
        radius: 100,
        categories: ['lift'],
      });
      expect(lifts.map(lift => lift.name.en)).toEqual([
        'Lift, Pai Kok station',
        'Lift, Pai Kok station',
      ]);
    });

    test('every highway=elevator element belongs to a lift', () => {
      const lifts = macau.facilities.filter(
        ({category}) => category === 'lift',
      );
      expect(lifts.flatMap(lift => lift.elementKeys)).toHaveLength(181);
    });
  });

  test.each([
    [
      'shanghai-wujiaochang.osm.gz',
      {mapDatum: 'gcj02', dataDate: '2023-12-02'},
    ],
    ['zurich-station.osm.pbf', {name: {en: 'Zürich'}, dataDate: '2025-11-12'}],
    [
      'monaco.osm.pbf',
      {bounds: {south: expect.closeTo(43.72)}, dataDate: '2025-01-01'},
    ],
  ])('%s is described without options', async (fileName, expected) => {
    const {city} = await importPath(getCityPath(fileName));
    expect(city).toMatchObject(expected);
  });

  test('refuses a PBF file truncated inside a block', async () => {
    const bytes = await readFile(getCityPath('monaco.osm.pbf'));
    await expect(
      importFile('city.osm.pbf', bytes.subarray(0, -100)),
    ).rejects.toThrow(/truncated/);
  });

  test('refuses a PBF file with a corrupt block', async () => {
    const bytes = await readFile(getCityPath('monaco.osm.pbf'));
    await expect(
      importFile('city.osm.pbf', bytes.fill(0, 300_000, 300_100)),
    ).rejects.toThrow(/damaged/);
  });

  test('refuses a PBF file truncated between two blocks of ways', async () => {
    const bytes = await readFile(getCityPath('macau.osm.pbf'));
    const relationsOffset = bytes.lastIndexOf('OSMData');
    const waysOffset = bytes.lastIndexOf('OSMData', relationsOffset - 1);
    await expect(
      importFile(
        'city.osm.pbf',
        bytes.subarray(0, waysOffset - BLOCK_TYPE_OFFSET),
      ),
    ).rejects.toThrow(/ways of \d+ nodes are missing/);
  });
});
