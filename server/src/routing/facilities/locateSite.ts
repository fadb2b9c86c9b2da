import {
  type FacilityCategory,
  getDistanceM,
  type LatLon,
} from '@evenway/contract';

import type {FacilityRecord} from '../../catalogue/records';
import {getNodePosition} from '../graph/edgeGeometry';
import {type EdgeIndex, sortByDistance} from '../graph/EdgeIndex';
import {
  getEdgeNodes,
  getEdgeWay,
  getNodeAttributes,
  getNodeEdges,
  isCrossingPoint,
  type StreetGraph,
} from '../graph/streetGraph';
import {isOnGround, isRoad, type WayAttributes} from '../tags/wayAttributes';
import {getFloorLevel} from './floorLevels';

/** The edges and nodes that one facility belongs to. */
export interface Site {
  edges: number[];
  nodes: number[];
}

/** `elements` holds those OSM elements of the facility that are in the graph. */
type SiteLocator = (
  edgeIndex: EdgeIndex,
  facility: FacilityRecord,
  elements: Site,
) => Site;

const MAX_FACILITY_DISTANCE_M = 15;
/** A ramp this close to a path lies on it; one further off leads from it to a door. */
const MAX_RAMP_OFFSET_M = 2;

export function isSurveyOnly(facility: FacilityRecord): boolean {
  return facility.elementKeys.length === 0;
}

function isEmpty({edges, nodes}: Site): boolean {
  return edges.length === 0 && nodes.length === 0;
}

/** A facility without a floor is at street level. */
function isOnFacilityLevel(
  way: WayAttributes,
  facility: FacilityRecord,
): boolean {
  const floor = getFloorLevel(facility.attributes.floor);
  if (way.level !== null) {
    return way.level === floor;
  }
  return floor === 0
    ? isOnGround(way)
    : way.structure === (floor > 0 ? 'bridge' : 'tunnel');
}

/** Returns the nearest accepted walkable edge, in a list of at most one. */
function findNearestEdge(
  edgeIndex: EdgeIndex,
  point: LatLon,
  radiusM: number,
  acceptWay: (way: WayAttributes) => boolean,
): number[] {
  const nearest = edgeIndex.findNearest(point, radiusM, edge => {
    const way = getEdgeWay(edgeIndex.streets, edge);
    return way.foot !== 'no' && acceptWay(way);
  });
  return nearest ? [nearest.edge] : [];
}

/** Returns the nearest accepted node, in a list of at most one. */
function findNearestNode(
  edgeIndex: EdgeIndex,
  point: LatLon,
  acceptNode: (node: number) => boolean,
): number[] {
  const {streets} = edgeIndex;
  const candidates = edgeIndex
    .findWithin(point, MAX_FACILITY_DISTANCE_M, () => true)
    .flatMap(({edge}) => getEdgeNodes(streets, edge))
    .filter(acceptNode)
    .map(node => ({
      node,
      distanceM: getDistanceM(point, getNodePosition(streets, node)),
    }))
    .filter(({distanceM}) => distanceM <= MAX_FACILITY_DISTANCE_M);
  return sortByDistance(candidates)
    .slice(0, 1)
    .map(({node}) => node);
}

const locateLift: SiteLocator = (edgeIndex, facility, elements) => {
  if (!isSurveyOnly(facility)) {
    return elements;
  }
  const {streets} = edgeIndex;
  const nodes = findNearestNode(
    edgeIndex,
    facility,
    node => getNodeAttributes(streets, node).kind === 'lift',
  );
  const liftEdges = sortByDistance(
    edgeIndex.findWithin(
      facility,
      MAX_FACILITY_DISTANCE_M,
      edge => nodes.length === 0 && getEdgeWay(streets, edge).kind === 'lift',
    ),
  ).map(({edge}) => edge);
  const nearestOsmId = streets.edgeOsmIds[liftEdges[0]];
  return {
    nodes,
    edges: liftEdges.filter(edge => streets.edgeOsmIds[edge] === nearestOsmId),
  };
};

const locateRamp: SiteLocator = (edgeIndex, facility, elements) => {
  if (!isSurveyOnly(facility)) {
    return elements;
  }
  const edges = findNearestEdge(
    edgeIndex,
    facility,
    MAX_RAMP_OFFSET_M,
    way => !isRoad(way) && isOnFacilityLevel(way, facility),
  );
  return {edges, nodes: []};
};

/** Paving at a node belongs to the crossing there, if there is one, and otherwise to its paths. */
function getPavedEdges(streets: StreetGraph, node: number): number[] {
  const paths = getNodeEdges(streets, node).filter(
    edge => !isRoad(getEdgeWay(streets, edge)),
  );
  const crossings = paths.filter(
    edge => getEdgeWay(streets, edge).kind === 'crossing',
  );
  return crossings.length > 0 || isCrossingPoint(streets, node)
    ? crossings
    : paths;
}

const locateTactilePaving: SiteLocator = (edgeIndex, facility, elements) => {
  const nearbyEdges = isEmpty(elements)
    ? findNearestEdge(edgeIndex, facility, MAX_FACILITY_DISTANCE_M, way =>
        isOnFacilityLevel(way, facility),
      )
    : elements.nodes.flatMap(node => getPavedEdges(edgeIndex.streets, node));
  return {edges: [...elements.edges, ...nearbyEdges], nodes: elements.nodes};
};

/** A signal is often mapped at its pole or kerb, and belongs to the nearest crossing point. */
const locateAudibleSignal: SiteLocator = (edgeIndex, facility, elements) => {
  const {streets} = edgeIndex;
  const positions = isEmpty(elements)
    ? [facility]
    : elements.nodes.map(node => getNodePosition(streets, node));
  const nearbyNodes = positions.flatMap(position =>
    findNearestNode(
      edgeIndex,
      position,
      node =>
        isCrossingPoint(streets, node) &&
        getNodeEdges(streets, node).some(edge =>
          isOnFacilityLevel(getEdgeWay(streets, edge), facility),
        ),
    ),
  );
  const wayNodes = elements.edges
    .flatMap(edge => getEdgeNodes(streets, edge))
    .filter(node => isCrossingPoint(streets, node));
  const nodes = [...elements.nodes, ...nearbyNodes, ...wayNodes].filter(
    node =>
      isSurveyOnly(facility) ||
      getNodeAttributes(streets, node).hasSound !== false,
  );
  return {edges: [], nodes};
};

export const SITE_LOCATORS: Partial<Record<FacilityCategory, SiteLocator>> = {
  lift: locateLift,
  ramp: locateRamp,
  tactile_paving: locateTactilePaving,
  audible_signal: locateAudibleSignal,
  accessible_entrance: (_edgeIndex, _facility, {nodes}) => ({edges: [], nodes}),
};
