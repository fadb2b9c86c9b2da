import {getBoundsOfPoints, type LatLon, toLatLon} from '@evenway/contract';
import {sql} from 'kysely';

import type {Catalogue} from '../catalogue';
import {isInsideRings, type Ring} from '../catalogue/polygons';
import type {Entrance} from '../catalogue/records';
import {createSpatialIndex} from '../catalogue/spatialIndex';
import type {Database} from '../db';
import {applySurveyEntries, type SurveyEntry} from './surveyEntries';

/** Allows for the error of a phone's GPS. */
const MAX_BUILDING_DISTANCE_M = 5;
/** Exceeds `MAX_BUILDING_DISTANCE_M` at any inhabited latitude, and lets PostGIS use its index. */
const SEARCH_BOX_DEGREES = 0.0003;
const TENANT_RADIUS_M = 200;

/** An accessible entrance from a survey, with the outline of its building. */
interface SurveyedEntrance {
  entrance: Entrance;
  rings: Ring[];
}

/** Returns the entrances of `entries` that lie on or in a mapped building. */
export async function loadSurveyedEntrances(
  database: Database,
  entries: readonly SurveyEntry[],
): Promise<SurveyedEntrance[]> {
  const entrances = applySurveyEntries([], entries)
    .filter(({category}) => category === 'accessible_entrance')
    .map(({id, lat, lon}): Entrance => ({
      lat,
      lon,
      access: 'yes',
      facilityId: id,
    }));
  if (entrances.length === 0) {
    return [];
  }
  const {rows} = await sql<{
    entrance: Entrance;
    polygons: [number, number][][][];
  }>`
    SELECT entrance, polygons
    FROM json_array_elements(${JSON.stringify(entrances)}::json) AS entrance,
      ST_SetSRID(ST_Point((entrance->>'lon')::float, (entrance->>'lat')::float), 4326) AS door,
      LATERAL (
        SELECT ST_AsGeoJSON(ST_Multi(geometry))::json->'coordinates' AS polygons
        FROM outlines
        WHERE kind = 'building'
          AND geometry && ST_Expand(door, ${SEARCH_BOX_DEGREES})
          AND ST_DistanceSphere(geometry, door) <= ${MAX_BUILDING_DISTANCE_M}
        ORDER BY ST_DistanceSphere(ST_Boundary(geometry), door)
        LIMIT 1
      ) AS building
  `.execute(database);
  return rows.map(({entrance, polygons}) => ({
    entrance,
    rings: polygons.flat().map(ring => ring.map(toLatLon)),
  }));
}

/** A point among several in one building usually has a door of its own. */
function isOneOfSeveralTenants(
  catalogue: Catalogue,
  placeId: string,
  position: LatLon,
  rings: Ring[],
): boolean {
  return (
    placeId.startsWith('n') &&
    catalogue
      .findNearbyPlaces({...position, radius: TENANT_RADIUS_M})
      .some(({record}) => record.id !== placeId && isInsideRings(record, rings))
  );
}

/** Extends `catalogue.findEntrances` with the surveyed entrances of the destination's building. */
export function createEntranceFinder(
  catalogue: Catalogue,
  surveyedEntrances: readonly SurveyedEntrance[],
): Catalogue['findEntrances'] {
  const findInBounds = createSpatialIndex(
    surveyedEntrances.filter(
      ({entrance}) =>
        catalogue.getFacility(entrance.facilityId ?? '')?.elementKeys.length ===
        0,
    ),
    ({rings}) => getBoundsOfPoints(rings.flat()),
  );
  return (destination, destinationId) => {
    const usesBuildingDoors = (rings: Ring[]) =>
      destinationId === undefined ||
      !(
        catalogue.getFacility(destinationId) ||
        isOneOfSeveralTenants(catalogue, destinationId, destination, rings)
      );
    const entrances = findInBounds(getBoundsOfPoints([destination]))
      .filter(
        ({rings}) =>
          isInsideRings(destination, rings) && usesBuildingDoors(rings),
      )
      .map(({entrance}) => entrance);
    return [
      ...catalogue.findEntrances(destination, destinationId),
      ...entrances,
    ];
  };
}
