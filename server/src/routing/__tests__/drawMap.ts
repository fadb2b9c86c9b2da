import {
  getDistanceM,
  offsetPoint,
  PANORAMA_RADIUS_M,
  toLatLon,
} from '@evenway/contract';

import {createGraphBuilder, createRouter, loadGraph} from '..';
import {getElementKey} from '../../importing/osm/elements';
import {createGeometryStore} from '../../importing/osm/geometryStore';

export const MAP_ORIGIN = {lat: 22.2, lon: 113.55};

export const FOOTWAY = {highway: 'footway'};
export const PAVEMENT = {highway: 'footway', footway: 'sidewalk'};
export const CROSSING = {highway: 'footway', footway: 'crossing'};
export const STEPS = {highway: 'steps'};
export const STREET = {highway: 'residential'};

function readPositions(drawing, cellM) {
  const positions = {};
  drawing.split('\n').forEach((line, row) => {
    for (const {0: label, index} of line.matchAll(/[A-Za-z0-9]/g)) {
      positions[label] = offsetPoint(MAP_ORIGIN, index * cellM, -row * cellM);
    }
  });
  return positions;
}

/** Builds and loads the graph of OSM elements, as an import and a server would. */
export async function buildGraph({nodes, ways, relations = []}, options = {}) {
  const builder = createGraphBuilder();
  const store = createGeometryStore();
  for (const node of nodes) {
    store.addNode(node.id, node.lat, node.lon);
    builder.handleNode(node);
  }
  for (const way of ways) {
    store.addWay(way.id, way.nodeIds);
    builder.handleWay(way);
  }
  relations.forEach(relation => builder.handleRelation(relation));
  return loadGraph((await builder.buildGraph(store.build(), options)).buffers);
}

/**
 * Builds a router from a drawing in which each letter or digit is a node, and
 * each character is `cellM` wide and high. Other characters are decoration.
 *
 * A key of `ways` lists the way's nodes. A facility is either `on` a node or a
 * way, as from the map, or `at` a position, as from a survey.
 */
export async function drawMap(
  drawing,
  {
    ways,
    nodes = {},
    relations = [],
    facilities = [],
    entrances = {},
    panoramas = '',
    cellM = 10,
    elevationPath,
  },
) {
  const positions = readPositions(drawing, cellM);
  const getElement = key =>
    key.length === 1
      ? {type: 'node', id: key.charCodeAt(0)}
      : {type: 'way', id: Object.keys(ways).indexOf(key) + 1};
  const getId = key => getElement(key).id;

  const graph = await buildGraph(
    {
      nodes: Object.keys(positions).map(label => ({
        id: getId(label),
        ...positions[label],
        tags: nodes[label] ?? {},
      })),
      ways: Object.keys(ways).map(key => ({
        id: getId(key),
        nodeIds: [...key].map(getId),
        tags: ways[key],
      })),
      relations: relations.map(({tags, ...keysByRole}, index) => ({
        id: index + 1,
        tags,
        members: Object.entries(keysByRole).flatMap(([role, keys]) =>
          keys.split(' ').map(key => ({...getElement(key), role})),
        ),
      })),
    },
    {elevationPath},
  );
  const router = createRouter(graph, {
    facilities: facilities.map(({on, at, ...fields}) => ({
      id: on ?? at,
      status: 'open',
      attributes: {},
      ...positions[at ?? on[0]],
      elementKeys: on ? [getElementKey(getElement(on).type, getId(on))] : [],
      ...fields,
    })),
    findEntrances: () =>
      Object.keys(entrances).map(label => ({
        ...positions[label],
        access: entrances[label],
        facilityId: label,
      })),
    hasPanorama: point =>
      [...panoramas].some(
        label => getDistanceM(point, positions[label]) <= PANORAMA_RADIUS_M,
      ),
  });

  const getLabel = point =>
    Object.keys(positions).find(
      label => getDistanceM(point, positions[label]) < 0.1,
    ) ?? '';

  /** Adds to each route the labels that it passes, and its texts. */
  function findRoutes(
    [from, to],
    {mode = 'wheelchair', language = 'en', heading, avoid = '', ...fields} = {},
  ) {
    const request = {
      origin: {...positions[from], heading},
      destination: positions[to],
      mode,
      avoid: [...avoid].map(label => positions[label]),
      ...fields,
    };
    return router.findRoutes(request, language).map(route => ({
      ...route,
      path: route.geometry.map(toLatLon).map(getLabel).join(''),
      instructions: route.steps.map(step => step.instruction),
      maneuvers: route.steps.map(step =>
        `${step.maneuver} ${getLabel(step)}`.trim(),
      ),
      warningTexts: route.warnings.map(
        ({type, detail}) => `${type}: ${detail}`,
      ),
    }));
  }

  return {
    positions,
    findRoutes,
    findRoute: (...args) => findRoutes(...args)[0],
  };
}

/** Draws a direct way from A to E whose middle has `wayTags` and `nodeTags`, and a clean detour. */
export function drawDetour(wayTags, nodeTags = {}, options = {}) {
  return drawMap(
    `
    A-B-C-D-E
      |   |
      F---G`,
    {
      ways: {AB: FOOTWAY, BCD: wayTags, DE: FOOTWAY, BFGD: FOOTWAY},
      nodes: {C: nodeTags},
      ...options,
    },
  );
}
export const DIRECT_PATH = 'ABCDE';
export const DETOUR_PATH = 'ABFGDE';

/** Draws the direct way of `drawDetour` alone. Its tagged middle is 40 m long. */
export function drawOnlyPath(wayTags, nodeTags = {}, options = {}) {
  return drawMap('A-B-C-D-E', {
    ways: {AB: FOOTWAY, BCD: wayTags, DE: FOOTWAY},
    nodes: {C: nodeTags},
    ...options,
  });
}
