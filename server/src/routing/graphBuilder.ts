import {setImmediate} from 'node:timers/promises';

import type {FacilityRecord} from '../catalogue/records';
import type {OsmGeometry, OsmHandler} from '../importing/osm/elements';
import {applyFacilities, computeCostTables} from './costs/costTables';
import {getTransport, mapTravellers} from './costs/tripRules';
import {findFacilitySites} from './facilities/facilitySites';
import {buildStreetGraph} from './graph/buildStreetGraph';
import {EdgeIndex} from './graph/EdgeIndex';
import {ElementCollector} from './graph/ElementCollector';
import {collectLines} from './graph/lines';
import {namePavements} from './graph/pavementNames';
import {estimateSlopes} from './graph/slopeEstimates';
import type {StreetGraph} from './graph/streetGraph';
import {resolveTurnBans} from './graph/turnBans';
import {prepareNetwork} from './network/prepareNetwork';
import {createDefaultRules} from './profile';
import {buildLandmarks} from './search/landmarks';
import {type Graph, serializeGraph} from './storedGraph';
import {mapTransports} from './tags/access';

interface BuildOptions {
  /** A GeoTIFF of elevations, from which slopes are estimated. */
  elevationPath?: string;
  /** The city's facilities, which are awaited last. They spare each server from recomputing landmarks. */
  facilities?: readonly FacilityRecord[] | Promise<FacilityRecord[]>;
}

export interface BuiltGraph {
  /** The argument of `loadGraph`. Empty if there is no street. */
  buffers: ArrayBuffer[];
  streetCount: number;
}

interface GraphBuilder extends OsmHandler {
  /** Consumes the elements handled so far. */
  buildGraph(geometry: OsmGeometry, options: BuildOptions): Promise<BuiltGraph>;
}

async function prepareGraph(
  streets: StreetGraph,
  {elevationPath, facilities = []}: BuildOptions,
): Promise<Graph> {
  if (elevationPath !== undefined) {
    streets.slopeEstimates = await estimateSlopes(streets, elevationPath);
  }
  const edgeIndex = new EdgeIndex(streets);
  namePavements(edgeIndex);
  const networks = mapTransports(transport =>
    prepareNetwork(streets, transport),
  );
  const noSites = findFacilitySites(edgeIndex, []);
  const baseTables = mapTravellers(traveller =>
    computeCostTables(
      createDefaultRules(streets, traveller, noSites),
      networks[getTransport(traveller)],
    ),
  );
  const sites = findFacilitySites(edgeIndex, await facilities);
  const landmarks = mapTravellers(traveller => {
    const rules = createDefaultRules(streets, traveller, sites);
    return buildLandmarks(
      streets,
      applyFacilities(baseTables[traveller], rules),
    );
  });
  return {edgeIndex, networks, baseTables, landmarks};
}

/** Returns null for an extract without streets. */
function buildStreets(elements: ElementCollector, geometry: OsmGeometry) {
  const lines = collectLines(elements, geometry);
  if (lines.length === 0) {
    return null;
  }
  const streets = buildStreetGraph(elements, lines, geometry);
  streets.turnBans = resolveTurnBans(streets, elements.restrictions, geometry);
  return {streets, streetCount: new Set(lines.map(line => line.way)).size};
}

async function finishGraph(
  result: ReturnType<typeof buildStreets>,
  options: BuildOptions,
): Promise<BuiltGraph> {
  if (!result) {
    return {buffers: [], streetCount: 0};
  }
  // Unwinding the stack frees the geometry before the larger arrays are allocated.
  await setImmediate();
  const graph = await prepareGraph(result.streets, options);
  return {buffers: serializeGraph(graph), streetCount: result.streetCount};
}

export function createGraphBuilder(): GraphBuilder {
  let elements = new ElementCollector();
  return {
    handleNode: node => elements.handleNode(node),
    handleWay: way => elements.handleWay(way),
    handleRelation: relation => elements.handleRelation(relation),
    buildGraph(geometry, options) {
      const result = buildStreets(elements, geometry);
      elements = new ElementCollector();
      return finishGraph(result, options);
    },
  };
}
