import {offsetPoint} from '@evenway/contract';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterAll, beforeAll} from 'vitest';

import {createCatalogue, loadStoredCity} from '../../../catalogue';
import {createTestDatabase} from '../../../db/__tests__/testDatabase';
import {readConsistently} from '../../../db/readConsistently';
import {importCity} from '../importCity';

/** In Macau. */
export const ORIGIN = {lat: 22.19, lon: 113.54};

export function getPosition([eastM, northM], origin = ORIGIN) {
  return offsetPoint(origin, eastM, northM);
}

function formatTags(tags) {
  return Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v="${value}"/>`)
    .join('');
}

/** `offset` is `[eastM, northM]` from `origin`. */
export function createNode(id, offset, tags = {}, origin = ORIGIN) {
  const {lat, lon} = getPosition(offset, origin);
  return `<node id="${id}" lat="${lat}" lon="${lon}">${formatTags(tags)}</node>`;
}

/** Each of `points` is an offset, or the id of a node created separately. */
export function createWay(id, points, tags = {}, origin = ORIGIN) {
  const getNodeId = point =>
    Array.isArray(point) ? id * 1000 + points.indexOf(point) : point;
  const references = points.map(point => `<nd ref="${getNodeId(point)}"/>`);
  const nodes = [...new Set(points)]
    .filter(Array.isArray)
    .map(point => createNode(getNodeId(point), point, {}, origin));
  return `<way id="${id}">${references.join('')}${formatTags(tags)}</way>${nodes.join('')}`;
}

/** Draws a square from its south-west corner, with `nodeIds` along its south side. */
export function createSquare(id, [x, y], sizeM, tags = {}, nodeIds = []) {
  const corner = [x, y];
  return createWay(
    id,
    [
      corner,
      ...nodeIds,
      [x + sizeM, y],
      [x + sizeM, y + sizeM],
      [x, y + sizeM],
      corner,
    ],
    tags,
  );
}

/** Each of `members` is `[type, id]`. */
export function createRelation(id, members, tags) {
  const children = members.map(
    ([type, ref]) => `<member type="${type}" ref="${ref}" role=""/>`,
  );
  return `<relation id="${id}">${children.join('')}${formatTags(tags)}</relation>`;
}

export const BASE_STREET = createWay(
  900,
  [
    [-2000, -2000],
    [2000, -2000],
    [2000, 2000],
  ],
  {highway: 'residential'},
);

export function formatOsmXml(elements) {
  return `<?xml version="1.0" encoding="UTF-8"?><osm version="0.6">${elements.join('\n')}</osm>`;
}

/** Registers hooks for a throw-away database and directory, and returns functions that use them. */
export function setUpCityImports() {
  let testDatabase;
  let directory;
  beforeAll(async () => {
    testDatabase = await createTestDatabase();
    directory = await mkdtemp(join(tmpdir(), 'evenway-city-'));
  });
  afterAll(async () => {
    await testDatabase.drop();
    await rm(directory, {recursive: true});
  });

  async function loadCity() {
    const stored = await readConsistently(
      testDatabase.database,
      loadStoredCity,
    );
    return {
      ...stored,
      places: [...stored.placesById.values()].sort((a, b) =>
        a.id.localeCompare(b.id),
      ),
      catalogue: createCatalogue(stored, stored.facilities),
      database: testDatabase.database,
    };
  }

  async function importPath(filePath, options?) {
    const summary = await importCity(testDatabase.database, filePath, options);
    return {summary, ...(await loadCity())};
  }

  async function importFile(fileName, content, options?) {
    const filePath = join(directory, fileName);
    await writeFile(filePath, content);
    return importPath(filePath, options);
  }

  function importElements(elements, options?) {
    return importFile(
      'test-town.osm',
      formatOsmXml([BASE_STREET, ...elements]),
      options,
    );
  }

  return {loadCity, importPath, importFile, importElements};
}
