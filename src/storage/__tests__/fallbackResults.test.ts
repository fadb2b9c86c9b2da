import {offsetPoint} from '@evenway/contract';

import fixture from '../../../test/fixtures/backend.json';
import {createMemoryStorage} from '../../../test/support/fakeServices';
import {readFallbackResult} from '../fallbackResults';
import {createResponseCache} from '../responseCache';

jest.useFakeTimers();

const getPoint = eastM => offsetPoint(fixture.city.centre, eastM, 0);
const createArea = (eastM, radius = 500) => ({...getPoint(eastM), radius});
const createFacility = (id, eastM, overrides = {}) => ({
  ...fixture.facilities[0],
  id,
  ...getPoint(eastM),
  ...overrides,
});
const createPlace = (name, eastM) => ({
  ...fixture.places[1],
  id: name,
  name,
  ...getPoint(eastM),
});

let cache;

beforeEach(() => {
  cache = createResponseCache(createMemoryStorage());
});

/** Returns the timestamp of the entry. */
function writeResult(name, params, result, language = 'en') {
  jest.advanceTimersByTime(1000);
  cache.writeResult({name, params, language}, result);
  return Date.now();
}

const readResult = (name, params) =>
  readFallbackResult(cache, {name, params, language: 'en'});
const readIds = (name, params) =>
  readResult(name, params).result.map(({id}) => id);

describe('an area', () => {
  test('is filtered and sorted from its new centre', () => {
    writeResult('getFacilities', createArea(0), [
      createFacility('centre', 0),
      createFacility('east', 300),
      createFacility('west', -400),
    ]);

    expect(readIds('getFacilities', createArea(200))).toEqual([
      'east',
      'centre',
    ]);
  });

  test('gets new distances', () => {
    writeResult('getNearbyPlaces', createArea(0), [createPlace('Museum', 300)]);

    const [place] = readResult('getNearbyPlaces', createArea(200)).result;

    expect(place.distanceM).toBeCloseTo(100, 0);
  });

  test('is as old as the oldest response that contributes to it', () => {
    const olderSavedAt = writeResult('getFacilities', createArea(-500), [
      createFacility('west', -200),
    ]);
    writeResult('getFacilities', createArea(500), [
      createFacility('east', 100),
    ]);

    expect(readResult('getFacilities', createArea(0))).toMatchObject({
      result: [{id: 'east'}, {id: 'west'}],
      savedAt: olderSavedAt,
    });
  });

  test('has the newest status of a facility', () => {
    writeResult('getFacilities', createArea(0), [createFacility('lift', 0)]);
    writeResult('getFacilities', createArea(100), [
      createFacility('lift', 0, {status: 'closed'}),
    ]);

    expect(readResult('getFacilities', createArea(0)).result).toMatchObject([
      {status: 'closed'},
    ]);
  });

  test('omits a facility that a newer response no longer has', () => {
    writeResult('getFacilities', createArea(0), [createFacility('removed', 0)]);
    writeResult('getFacilities', createArea(100), []);

    expect(readIds('getFacilities', createArea(0))).toEqual([]);
  });

  test('is unknown, not empty, if no response covers all of it', () => {
    writeResult('getFacilities', createArea(0), []);

    expect(readResult('getFacilities', createArea(800))).toBeUndefined();
  });

  test('uses a response in the other language', () => {
    writeResult(
      'getFacilities',
      createArea(0),
      [createFacility('lift', 0)],
      'zh',
    );

    expect(readIds('getFacilities', createArea(0))).toEqual(['lift']);
  });
});

describe('a text search', () => {
  test('finds places from other responses, ignoring case and accents', () => {
    writeResult('getNearbyPlaces', createArea(0), [
      createPlace('Café Luz', 10),
      createPlace('Museum', 20),
    ]);

    expect(readIds('searchPlaces', {q: 'CAFE', ...getPoint(0)})).toEqual([
      'Café Luz',
    ]);
  });

  test("repeats the server's pinyin match from a new position", () => {
    writeResult('searchPlaces', {q: 'mage', ...getPoint(0)}, [
      createPlace('媽閣', 10),
    ]);

    expect(readIds('searchPlaces', {q: 'mage', ...getPoint(90)})).toEqual([
      '媽閣',
    ]);
  });

  test('finds facilities by a word for their category', () => {
    writeResult('getFacilities', createArea(0), fixture.facilities);

    expect(readIds('getFacilities', {q: '厕所', ...getPoint(0)})).toEqual([
      'station-toilet',
    ]);
  });
});

test('finds one facility in a cached list', () => {
  const facility = createFacility('lift', 0);
  writeResult('getFacilities', createArea(0), [facility]);

  expect(readResult('getFacility', {id: 'lift'}).result).toEqual(facility);
});

test('gives no route from a different origin', () => {
  const request = {
    origin: getPoint(0),
    destination: getPoint(300),
    mode: 'wheelchair',
  };
  writeResult('findRoutes', request, [
    {...fixture.route, mode: 'wheelchair', warnings: []},
  ]);

  expect(readResult('findRoutes', request)).toBeDefined();
  expect(
    readResult('findRoutes', {...request, origin: getPoint(5)}),
  ).toBeUndefined();
});
