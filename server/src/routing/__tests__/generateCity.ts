import {offsetPoint} from '@evenway/contract';
import fc from 'fast-check';

import {FOOTWAY, MAP_ORIGIN, STEPS, STREET} from './drawMap';

const GRID_SIZE = 9;
const BLOCK_M = 60;
export const CITY_SIZE_M = GRID_SIZE * BLOCK_M;

function pickMostly(common, ...others) {
  return fc.oneof(fc.constant(common), fc.constantFrom(...others));
}

const wayTags = pickMostly(
  STREET,
  {...STREET, name: 'High Street'},
  {...STREET, oneway: 'yes'},
  {...STREET, oneway: '-1'},
  {...STREET, access: 'private'},
  {...STREET, incline: '6%'},
  {...STREET, incline: '11%'},
  {highway: 'primary'},
  {...FOOTWAY, tactile_paving: 'yes'},
  {...FOOTWAY, footway: 'crossing'},
  {...FOOTWAY, width: '0.7'},
  {highway: 'path', surface: 'sand'},
  {highway: 'construction'},
  STEPS,
  {...STEPS, conveying: 'forward'},
);

const nodeTags = pickMostly(
  {},
  {highway: 'traffic_signals'},
  {highway: 'crossing'},
  {highway: 'elevator'},
  {kerb: 'lowered'},
  {kerb: 'raised'},
  {barrier: 'bollard'},
  {barrier: 'gate', locked: 'yes'},
);

const junction = fc.record({
  eastM: fc.integer({min: 0, max: 25}),
  northM: fc.integer({min: 0, max: 25}),
  tags: nodeTags,
  eastTags: wayTags,
  northTags: wayTags,
  restriction: fc.constantFrom(
    null,
    null,
    null,
    'no_left_turn',
    'only_left_turn',
  ),
});

/** Generates the OSM elements and the facilities of an irregular grid with every kind of way. */
export function generateCity(seed) {
  const city = {nodes: [], ways: [], relations: [], facilities: []};
  const junctions = fc.sample(junction, {
    seed,
    numRuns: GRID_SIZE ** 2,
    unbiased: true,
  });
  junctions.forEach(
    ({eastM, northM, tags, eastTags, northTags, restriction}, index) => {
      const id = index + 1;
      const [column, row] = [index % GRID_SIZE, Math.floor(index / GRID_SIZE)];
      const position = offsetPoint(
        MAP_ORIGIN,
        column * BLOCK_M + eastM,
        row * BLOCK_M + northM,
      );
      city.nodes.push({id, ...position, tags});
      if (column + 1 < GRID_SIZE) {
        city.ways.push({id: 2 * id, nodeIds: [id, id + 1], tags: eastTags});
      }
      city.ways.push({
        id: 2 * id + 1,
        nodeIds: [id, id + GRID_SIZE],
        tags: northTags,
      });
      if (restriction) {
        const members = [
          {type: 'way', id: 2 * (id - 1), role: 'from'},
          {type: 'node', id, role: 'via'},
          {type: 'way', id: 2 * id + 1, role: 'to'},
        ];
        city.relations.push({
          id,
          members,
          tags: {type: 'restriction', restriction},
        });
      }
    },
  );
  for (const {id} of city.ways.filter(way => way.tags.tactile_paving)) {
    city.facilities.push({
      id: `w${id}`,
      category: 'tactile_paving',
      status: 'open',
      attributes: {},
      elementKeys: [`w${id}`],
      ...MAP_ORIGIN,
    });
  }
  return city;
}
