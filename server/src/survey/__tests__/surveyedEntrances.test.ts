import {beforeAll, expect, test} from 'vitest';

import {createCatalogue} from '../../catalogue';
import {
  createNode,
  createSquare,
  getPosition,
  setUpCityImports,
} from '../../importing/city/__tests__/testCity';
import {
  createEntranceFinder,
  loadSurveyedEntrances,
} from '../surveyedEntrances';
import {applySurveyEntries} from '../surveyEntries';

const {importElements} = setUpCityImports();

function createEntry(id, offset) {
  const text = {zh: '', en: ''};
  return {
    id,
    fields: {},
    fallback: {
      id,
      category: 'accessible_entrance',
      ...getPosition(offset),
      name: text,
      address: text,
      attributes: {},
      elementKeys: [],
    },
  };
}

let findEntrances;
beforeAll(async () => {
  const city = await importElements([
    createSquare(1, [0, 0], 40, {
      building: 'yes',
      tourism: 'museum',
      name: 'Museum',
    }),
    createSquare(2, [43, 0], 40, {building: 'yes'}),
    createNode(3, [50, 20], {amenity: 'cafe', name: 'Cafe'}),
    createNode(4, [70, 20], {shop: 'books', name: 'Bookshop'}),
    createSquare(5, [200, 0], 40, {building: 'yes'}),
  ]);
  const entries = [
    createEntry('museum-door', [41, 20]),
    createEntry('shared-door', [60, 0]),
    createEntry('park-gate', [220, -20]),
  ];
  findEntrances = createEntranceFinder(
    createCatalogue(city, applySurveyEntries(city.facilities, entries)),
    await loadSurveyedEntrances(city.database, entries),
  );
});

test.each([
  [
    'a building has the door nearest its outline',
    [20, 20],
    'w1',
    ['museum-door'],
  ],
  [
    'a position has the door of its building',
    [60, 20],
    undefined,
    ['shared-door'],
  ],
  ['one of several tenants has no door', [50, 20], 'n3', []],
  ['a building has no door that lies 20 m off', [220, 20], undefined, []],
  ['a facility is its own destination', [60, 1], 'shared-door', []],
])('%s', (_title, offset, destinationId, expectedIds) => {
  const entrances = findEntrances(getPosition(offset), destinationId);

  expect(entrances.map(entrance => entrance.facilityId)).toEqual(expectedIds);
});
