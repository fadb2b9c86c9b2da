import {isOutOfService} from '@evenway/contract';

import {indexFacilitiesById} from '../../catalogue/facilityId';
import type {FacilityRecord} from '../../catalogue/records';
import type {EdgeIndex} from '../graph/EdgeIndex';
import {findIndexesByOsmId} from '../graph/osmIds';
import {getNodeEdges, type StreetGraph} from '../graph/streetGraph';
import {type Site, SITE_LOCATORS} from './locateSite';
import {SparseGroups} from './SparseGroups';

/** The facilities that affect routes, by the edges and nodes that they belong to. */
export interface FacilitySites {
  facilitiesById: Map<string, FacilityRecord>;
  facilitiesByEdge: SparseGroups<FacilityRecord>;
  facilitiesByNode: SparseGroups<FacilityRecord>;
  /** The edges whose cost changes if the facility closes. */
  edgesByFacilityId: Map<string, number[]>;
  /** Those edges, of the facilities that the catalogue has as out of service. */
  closedEdges: number[];
}

function getOsmIds({elementKeys}: FacilityRecord, prefix: string): number[] {
  return elementKeys
    .filter(key => key.startsWith(prefix))
    .map(key => Number(key.slice(prefix.length)));
}

function getEdgeOsmIds(facility: FacilityRecord): number[] {
  return [
    ...getOsmIds(facility, 'w'),
    ...getOsmIds(facility, 'r').map(id => -id),
  ];
}

/** Returns a function from a facility to those of its OSM elements that are in the graph. */
function createElementLookup(
  streets: StreetGraph,
  facilities: FacilityRecord[],
): (facility: FacilityRecord) => Site {
  const edgesById = findIndexesByOsmId(
    streets.edgeOsmIds,
    facilities.flatMap(getEdgeOsmIds),
  );
  const nodesById = findIndexesByOsmId(
    streets.nodeOsmIds,
    facilities.flatMap(facility => getOsmIds(facility, 'n')),
  );
  return facility => ({
    edges: getEdgeOsmIds(facility).flatMap(id => edgesById.get(id) ?? []),
    nodes: getOsmIds(facility, 'n').flatMap(id => nodesById.get(id) ?? []),
  });
}

export function findFacilitySites(
  edgeIndex: EdgeIndex,
  allFacilities: readonly FacilityRecord[],
): FacilitySites {
  const {streets} = edgeIndex;
  const facilities = allFacilities.filter(
    ({category}) => SITE_LOCATORS[category],
  );
  const getElements = createElementLookup(streets, facilities);
  const sites: FacilitySites = {
    facilitiesById: indexFacilitiesById(allFacilities),
    facilitiesByEdge: new SparseGroups(streets.edgeOsmIds.length),
    facilitiesByNode: new SparseGroups(streets.nodeOsmIds.length),
    edgesByFacilityId: new Map(),
    closedEdges: [],
  };
  for (const facility of facilities) {
    const elements = getElements(facility);
    const {edges, nodes} =
      SITE_LOCATORS[facility.category]?.(edgeIndex, facility, elements) ??
      elements;
    edges.forEach(edge => sites.facilitiesByEdge.add(edge, facility));
    nodes.forEach(node => sites.facilitiesByNode.add(node, facility));
    const affectedEdges = [
      ...edges,
      ...nodes.flatMap(node => getNodeEdges(streets, node)),
    ];
    sites.edgesByFacilityId.set(facility.id, affectedEdges);
    if (isOutOfService(facility.status)) {
      sites.closedEdges.push(...affectedEdges);
    }
  }
  return sites;
}
