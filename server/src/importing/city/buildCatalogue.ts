import {type Bounds, isOutOfService} from '@evenway/contract';

import type {BuildingRow, FacilityRow} from '../../catalogue/tables';
import type {OsmGeometry} from '../osm/elements';
import {createAddressFormatter} from './addresses';
import type {Collector} from './collector';
import {assignStationEntrances, EntranceIndex} from './entrances';
import {clusterFacilities, type FacilityCluster} from './facilityClusters';
import {FacilityNamer} from './facilityNames';
import {createFacilityRow} from './facilityRows';
import type {Feature} from './features';
import type {PlaceDraft} from './placeDrafts';
import {buildAddressPlaces, createSitePlace} from './places';
import {ShapeIndex} from './shapeIndex';
import {clusterSites, selectSites} from './sites';
import {buildStreetPlaces, resolveNamedWays} from './streets';
import type {SkippedCounts} from './summary';
import {isParking} from './tags/access';
import {getStatus} from './tags/lifecycle';

interface CatalogueSource {
  collector: Collector;
  geometry: OsmGeometry;
  features: Feature[];
  bounds: Bounds;
  territoryCode: string | null;
}

export interface CatalogueContent {
  places: PlaceDraft[];
  facilities: FacilityRow[];
  buildings: BuildingRow[];
}

/** Indexes the toilets and parking that serve the place around them, unlike a tenant's. */
function indexSharedFacilities(clusters: readonly FacilityCluster[]) {
  return new ShapeIndex(
    clusters.flatMap(({category, features: [{tags, shape}]}) => {
      const isShared = tags.amenity === 'toilets' || isParking(tags);
      return isShared && !isOutOfService(getStatus(tags))
        ? {category, shape}
        : [];
    }),
  );
}

export function buildCatalogue(
  {collector, geometry, features, bounds, territoryCode}: CatalogueSource,
  skipped: SkippedCounts,
): CatalogueContent {
  const namedWays = resolveNamedWays(collector.outlines, geometry, bounds);
  const formatAddress = createAddressFormatter(namedWays, territoryCode);
  const sites = selectSites(features, skipped);

  const siteClusters = clusterSites(sites);
  const facilityClusters = clusterFacilities(features, skipped);
  skipped.duplicate += sites.length - siteClusters.length;
  for (const cluster of facilityClusters) {
    skipped.duplicate += cluster.features.length - 1;
  }

  const stationsByEntranceKey = assignStationEntrances(collector, sites);
  const namer = new FacilityNamer(sites, namedWays, stationsByEntranceKey);
  const entranceIndex = new EntranceIndex(
    collector,
    geometry,
    sites,
    facilityClusters,
    stationsByEntranceKey,
  );
  const facilityIndex = indexSharedFacilities(facilityClusters);
  const context = {formatAddress, entranceIndex, facilityIndex};
  return {
    places: [
      ...siteClusters.map(cluster => createSitePlace(cluster, context)),
      ...buildAddressPlaces(features, sites, context),
      ...buildStreetPlaces(namedWays, sites),
    ],
    facilities: facilityClusters.map(cluster =>
      createFacilityRow(cluster, namer, formatAddress),
    ),
    buildings: Array.from(
      entranceIndex.buildings,
      ([key, {shape, entrances}]) => ({
        id: key,
        rings: shape.lines,
        entrances,
      }),
    ),
  };
}
