import type {FacilityRecord} from '../catalogue/records';
import type {OsmGeometry, OsmHandler} from '../importing/osm/elements';
import {computeLinkCosts} from './costs/linkCosts';
import {getTransport, mapTravellers} from './costs/tripRules';
import {findFacilitySites} from './facilities/facilitySites';
import {buildStreetGraph} from './graph/buildStreetGraph';
import {EdgeIndex} from './graph/EdgeIndex';
import {ElementCollector} from './graph/ElementCollector';
import {collectLines} from './graph/lines';
import {namePavements} from './graph/pavementNames';
import {estimateSlopes} from './graph/slopeEstimates';
import {resolveTurnBans} from './graph/turnBans';
import {findComponents} from './network/components';
import {buildNetwork} from './network/network';
import {findPrivateZones} from './network/privateZones';
import {createDefaultRules} from './profile';
import {buildLandmarks} from './search/landmarks';
import {type Graph, serializeGraph} from './storedGraph';
import {mapTransports} from './tags/access';

interface BuildOptions {
  /** A GeoTIFF of elevations, from which slopes are estimated. */
  elevationPath?: string;
  /** The city's facilities. Passing them spares each server from recomputing landmarks. */
  facilities?: readonly FacilityRecord[];
}

interface GraphBuilder extends OsmHandler {
  /** Consumes the elements handled so far. Without any street, `bytes` is empty and cannot be loaded. */
  buildGraph(
    geometry: OsmGeometry,
    options: BuildOptions,
  ): Promise<{bytes: Uint8Array; streetCount: number}>;
}

function prepareGraph(
  edgeIndex: EdgeIndex,
  facilities: readonly FacilityRecord[],
): Graph {
  const {streets} = edgeIndex;
  const networks = mapTransports(transport => {
    const network = buildNetwork(
      streets,
      transport,
      findPrivateZones(streets, transport),
    );
    return {network, components: findComponents(network, () => true)};
  });
  const sites = findFacilitySites(edgeIndex, facilities);
  const landmarks = mapTravellers(traveller => {
    const {network, components} = networks[getTransport(traveller)];
    const rules = createDefaultRules(streets, traveller, sites);
    const linkCosts = computeLinkCosts(rules, network);
    return buildLandmarks({streets, network, components, linkCosts});
  });
  return {edgeIndex, networks, landmarks};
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

export function createGraphBuilder(): GraphBuilder {
  let elements = new ElementCollector();
  return {
    handleNode: node => elements.handleNode(node),
    handleWay: way => elements.handleWay(way),
    handleRelation: relation => elements.handleRelation(relation),
    async buildGraph(geometry, {elevationPath, facilities = []}) {
      const result = buildStreets(elements, geometry);
      // Frees the collected elements before the larger arrays are allocated.
      elements = new ElementCollector();
      if (!result) {
        return {bytes: new Uint8Array(), streetCount: 0};
      }
      const {streets, streetCount} = result;
      if (elevationPath !== undefined) {
        streets.slopeEstimates = await estimateSlopes(streets, elevationPath);
      }
      const edgeIndex = new EdgeIndex(streets);
      namePavements(edgeIndex);
      return {
        bytes: serializeGraph(prepareGraph(edgeIndex, facilities)),
        streetCount,
      };
    },
  };
}
