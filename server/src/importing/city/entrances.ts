import {getFacilityId} from '../../catalogue/facilityId';
import type {Entrance} from '../../catalogue/records';
import {getElementKey, type OsmGeometry, type OsmNode} from '../osm/elements';
import {createWayShape, type Shape} from '../osm/shapes';
import {groupBy} from './collections';
import type {Collector} from './collector';
import type {FacilityCluster} from './facilityClusters';
import type {Feature} from './features';
import {ShapeIndex} from './shapeIndex';
import {isStation, type Site} from './sites';
import {getEntranceAccess, isStationEntrance} from './tags/access';

const MAX_STATION_ENTRANCE_DISTANCE_M = 300;
/** The tenants of these buildings are reached from inside. */
const SHARED_BUILDING_TYPES = [
  'retail',
  'mall',
  'hotel',
  'hospital',
  'university',
  'train_station',
  'transportation',
];

interface Building {
  subkind: string;
  shape: Shape;
  entrances: Entrance[];
}

function createEntrances(
  nodes: readonly OsmNode[],
  clusters: readonly FacilityCluster[],
): Map<string, Entrance> {
  const facilityIds = new Map<string, string>();
  for (const {category, features} of clusters) {
    if (category === 'accessible_entrance') {
      const id = getFacilityId(features[0].key, category);
      features.forEach(feature => facilityIds.set(feature.key, id));
    }
  }
  return new Map(
    nodes.map(({id, lat, lon, tags}) => {
      const key = getElementKey('node', id);
      const facilityId = facilityIds.get(key) ?? null;
      return [key, {lat, lon, access: getEntranceAccess(tags), facilityId}];
    }),
  );
}

function addEntrance(
  entrances: Entrance[],
  entrance: Entrance | undefined,
): void {
  if (entrance && !entrances.includes(entrance)) {
    entrances.push(entrance);
  }
}

/** Maps the key of each station entrance to its station: by stop area, or else the nearest. */
export function assignStationEntrances(
  {entranceNodes, stopAreas}: Collector,
  sites: readonly Site[],
): Map<string, Site> {
  const stations = sites.filter(isStation);
  const stationIndex = new ShapeIndex(stations);
  const stationsByEntranceKey = new Map<string, Site>();
  for (const node of entranceNodes) {
    const station =
      isStationEntrance(node.tags) &&
      stationIndex.findNearest(node, MAX_STATION_ENTRANCE_DISTANCE_M);
    if (station) {
      stationsByEntranceKey.set(getElementKey('node', node.id), station);
    }
  }
  const stationsByKey = new Map(stations.map(site => [site.key, site]));
  const entranceKeys = new Set(
    entranceNodes.map(node => getElementKey('node', node.id)),
  );
  for (const memberKeys of stopAreas) {
    const station = memberKeys.map(key => stationsByKey.get(key)).find(Boolean);
    for (const key of memberKeys) {
      if (station && entranceKeys.has(key)) {
        stationsByEntranceKey.set(key, station);
      }
    }
  }
  return stationsByEntranceKey;
}

/** Links the public doors and gates of an extract to buildings and places. */
export class EntranceIndex {
  /** The buildings that have an entrance, by key. An Overpass export can repeat one. */
  readonly buildings = new Map<string, Building>();
  private readonly entrancesByKey: Map<string, Entrance>;
  private readonly entrancesByNodeIndex = new Map<
    number,
    Entrance | undefined
  >();
  private readonly buildingIndex: ShapeIndex<Building>;
  private readonly tenantIndex: ShapeIndex<Site>;
  private readonly entranceKeysByStationKey: Map<string | undefined, string[]>;

  constructor(
    collector: Collector,
    private readonly geometry: OsmGeometry,
    sites: readonly Site[],
    facilityClusters: readonly FacilityCluster[],
    stationsByEntranceKey: ReadonlyMap<string, Site>,
  ) {
    this.entrancesByKey = createEntrances(
      collector.entranceNodes,
      facilityClusters,
    );
    for (const {id} of collector.entranceNodes) {
      this.entrancesByNodeIndex.set(
        geometry.getNodeIndex(id),
        this.entrancesByKey.get(getElementKey('node', id)),
      );
    }
    for (const {key, kind, subkind, wayIds} of collector.outlines) {
      const entrances = kind === 'building' ? this.findOnWays(wayIds) : [];
      const shape =
        entrances.length > 0 && createWayShape(wayIds, true, geometry);
      if (shape && shape.type === 'area') {
        this.buildings.set(key, {subkind, shape, entrances});
      }
    }
    this.buildingIndex = new ShapeIndex([...this.buildings.values()]);
    this.tenantIndex = new ShapeIndex(
      sites.filter(site => site.shape.type === 'point'),
    );
    this.entranceKeysByStationKey = groupBy(
      stationsByEntranceKey.keys(),
      key => stationsByEntranceKey.get(key)?.key,
    );
  }

  /** Returns the doors on the outlines of `features`, any that is itself a door, and a station's entrances. */
  findOwnEntrances(features: readonly Feature[]): Entrance[] {
    const entrances: Entrance[] = [];
    for (const {key, wayIds} of features) {
      addEntrance(entrances, this.entrancesByKey.get(key));
      this.entranceKeysByStationKey
        .get(key)
        ?.forEach(entranceKey =>
          addEntrance(entrances, this.entrancesByKey.get(entranceKey)),
        );
      for (const entrance of this.findOnWays(wayIds)) {
        addEntrance(entrances, entrance);
      }
    }
    return entrances;
  }

  /**
   * Returns the doors of the building around `feature`. A street-level shop
   * among several usually has its own door, so it gets none of them.
   */
  findBuildingEntrances({shape, tags}: Feature): Entrance[] {
    const isIndoors = shape.type === 'point' || tags.indoor !== undefined;
    const building =
      isIndoors && this.buildingIndex.findContainer(shape.position);
    if (!building) {
      return [];
    }
    const usesBuildingDoors =
      SHARED_BUILDING_TYPES.includes(building.subkind) ||
      (tags.level ?? '0') !== '0' ||
      this.tenantIndex.findInside(building.shape).length <= 1;
    return usesBuildingDoors ? building.entrances : [];
  }

  private findOnWays(wayIds: readonly number[]): Entrance[] {
    const entrances: Entrance[] = [];
    for (const wayId of wayIds) {
      for (const nodeIndex of this.geometry.getWayNodeIndexes(wayId) ?? []) {
        addEntrance(entrances, this.entrancesByNodeIndex.get(nodeIndex));
      }
    }
    return entrances;
  }
}
