import {getBearing, getDistanceM} from '@evenway/contract';

import {appendToGroup} from '../appendToGroup';
import {getNodePosition} from '../graph/edgeGeometry';
import {sortByDistance} from '../graph/EdgeIndex';
import {getEndNode, type StreetGraph} from '../graph/streetGraph';
import {isMainComponent} from '../network/components';
import type {PreparedNetwork} from '../network/prepareNetwork';

const MAX_SAMPLE_SIZE = 2000;
/** The very outskirts hold the stubs of clipped roads, which make poor landmarks. */
const DISTANCE_QUANTILE = 0.97;

/** Returns a sample of the core states of each main component. */
function sampleMainComponents({
  components,
  graph,
}: PreparedNetwork): number[][] {
  const {stateComponents, sizes} = components;
  const samples = new Map<number, number[]>();
  const counts = new Uint32Array(sizes.length);
  for (let state = 0; state < stateComponents.length; state++) {
    const component = stateComponents[state];
    const stride = Math.ceil(sizes[component] / MAX_SAMPLE_SIZE);
    if (
      graph.stateVertices[state] < graph.coreVertexCount &&
      counts[component]++ % stride === 0 &&
      isMainComponent(components, component)
    ) {
      appendToGroup(samples, component, state);
    }
  }
  return [...samples.values()];
}

function getQuantile<Item>(sortedItems: Item[], quantile: number): Item {
  return sortedItems[Math.floor((sortedItems.length - 1) * quantile)];
}

function getMedian(values: number[]): number {
  return getQuantile(
    values.sort((first, second) => first - second),
    0.5,
  );
}

/**
 * Returns `count` core vertices for each main component. The component is cut into
 * sectors with equal numbers of states, and each gives one near its outer edge.
 */
export function chooseLandmarks(
  streets: StreetGraph,
  prepared: PreparedNetwork,
  count: number,
): number[][] {
  const {stateArcs} = prepared.network;
  return sampleMainComponents(prepared).map(states => {
    const points = states.map(state =>
      getNodePosition(streets, getEndNode(streets, stateArcs[state])),
    );
    const centre = {
      lat: getMedian(points.map(({lat}) => lat)),
      lon: getMedian(points.map(({lon}) => lon)),
    };
    const candidates = points
      .map((point, index) => ({
        vertex: prepared.graph.stateVertices[states[index]],
        bearing: getBearing(centre, point),
        distanceM: getDistanceM(centre, point),
      }))
      .sort((first, second) => first.bearing - second.bearing);
    const sectorSize = candidates.length / count;
    return Array.from({length: count}, (_, sector) => {
      const members = candidates.slice(
        Math.floor(sector * sectorSize),
        Math.ceil((sector + 1) * sectorSize),
      );
      return getQuantile(sortByDistance(members), DISTANCE_QUANTILE).vertex;
    });
  });
}
