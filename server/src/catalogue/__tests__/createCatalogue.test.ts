import {getDistanceM} from '@evenway/contract';
import {beforeAll, describe, expect, test} from 'vitest';

import {createCatalogue} from '..';
import {
  createNode,
  getPosition,
  ORIGIN,
  setUpCityImports,
} from '../../importing/city/__tests__/testCity';

const {importElements} = setUpCityImports();

let stored;
beforeAll(async () => {
  stored = await importElements([
    createNode(1, [400, 0], {highway: 'elevator'}),
    createNode(2, [100, 0], {tactile_paving: 'yes'}),
    createNode(3, [-1900, 1900], {amenity: 'toilets', wheelchair: 'yes'}),
    createNode(4, [420, 0], {railway: 'station', name: '排角 Pai Kok'}),
    createNode(6, [0, 200], {amenity: 'cafe', name: 'Sol'}),
    createNode(5, [0, 200], {shop: 'books', name: 'Lua'}),
    createNode(7, [0, 50], {tourism: 'hotel', name: 'Lisboa'}),
    createNode(8, [0, 700], {tourism: 'museum', name: 'Maritime Museum'}),
  ]);
});

describe('findNearbyPlaces', () => {
  function findIds(query) {
    return stored.catalogue
      .findNearbyPlaces({...ORIGIN, ...query})
      .map(match => match.record.id);
  }

  test('lists services within 500 m by distance, then by id', () => {
    expect(findIds({})).toEqual(['n5', 'n6', 'n4']);
  });

  test('filters by type', () => {
    expect(findIds({radius: 1000, types: ['culture', 'food']})).toEqual([
      'n6',
      'n8',
    ]);
  });

  test('includes a place at exactly the radius', () => {
    expect(
      findIds({radius: getDistanceM(ORIGIN, getPosition([0, 700]))}),
    ).toContain('n8');
  });
});

describe('findFacilities', () => {
  function findIds(query, catalogue = stored.catalogue) {
    return catalogue
      .findFacilities({...ORIGIN, ...query})
      .map(facility => facility.id);
  }

  test('lists facilities within 500 m by distance', () => {
    expect(findIds({})).toEqual(['n2-tactile_paving', 'n1-lift']);
  });

  test('filters by category', () => {
    expect(findIds({categories: ['lift']})).toEqual(['n1-lift']);
  });

  test.each(['toilet', 'Disabled toilets', '厕所', '洗手間', '無障礙廁所'])(
    '"%s" finds toilets in the whole city',
    q => {
      expect(findIds({q})).toEqual(['n3-accessible_toilet']);
    },
  );

  test.each(['pai kok', '排角', 'elevator pai kok', '排角站升降機'])(
    '"%s" finds a lift by name',
    q => {
      expect(findIds({q, radius: 500})).toEqual(['n1-lift']);
    },
  );

  test.each([
    {q: 'toilet', radius: 2000},
    {q: 'toilet', categories: ['lift']},
    {q: 'pai kok toilet'},
    {q: '%'},
  ])('%o finds nothing', query => {
    expect(findIds(query)).toEqual([]);
  });

  test('searches the name that a survey gave', () => {
    const renamed = {
      ...stored.facilities[0],
      name: {zh: '北塔', en: 'North tower'},
    };
    expect(findIds({q: 'north'}, createCatalogue(stored, [renamed]))).toEqual([
      'n1-lift',
    ]);
  });
});
