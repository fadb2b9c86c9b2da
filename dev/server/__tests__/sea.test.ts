import {toLatLon} from '@evenway/contract';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {isInsideRings} from '../../../server/src/catalogue/polygons';
import {insertRows} from '../../../server/src/db';
import {createTestDatabase} from '../../../server/src/db/__tests__/testDatabase';
import {getSea} from '../sea';

let testDatabase;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
});

afterAll(() => testDatabase.drop());

/** Stores `coastlines`, and returns a predicate for "this position is sea". */
async function createSeaPredicate(...coastlines) {
  const {database} = testDatabase;
  await database.deleteFrom('outlines').execute();
  await insertRows(
    database,
    'outlines',
    coastlines.map(line => ({
      kind: 'coastline',
      subkind: 'coastline',
      geometry: `SRID=4326;MULTILINESTRING((${line}))`,
    })),
  );
  const {geometries} = await getSea(database);
  return (lon, lat) =>
    geometries.some(({coordinates}) =>
      isInsideRings(
        {lat, lon},
        coordinates.map(ring => ring.map(toLatLon)),
      ),
    );
}

describe('getSea', () => {
  it('lies to the right of a coastline that the extract cuts short', async () => {
    const isSea = await createSeaPredicate(
      '0 0, 0.05 0.01',
      '0.05 0.01, 0.1 0',
    );

    expect(isSea(0.05, -0.02)).toBe(true);
    expect(isSea(0.05, 0.02)).toBe(false);
  });

  it('surrounds an island', async () => {
    const isSea = await createSeaPredicate('0 0, 0.1 0, 0.1 0.1, 0 0.1, 0 0');

    expect(isSea(0.15, 0.05)).toBe(true);
    expect(isSea(0.05, 0.05)).toBe(false);
  });

  it('is empty for an inland city', async () => {
    const isSea = await createSeaPredicate();

    expect(isSea(0, 0)).toBe(false);
  });
});
