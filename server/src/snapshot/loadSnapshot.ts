import {isInsideBounds} from '@evenway/contract';
import {setImmediate} from 'node:timers/promises';

import {
  type Catalogue,
  createCatalogue,
  loadStoredCity,
  type StoredCity,
} from '../catalogue';
import type {Database} from '../db';
import {loadRevisions, type Revisions} from '../db/imports';
import {type ConsistentReader, readConsistently} from '../db/readConsistently';
import {
  createPanoramaIndex,
  loadPanoramaRows,
  type PanoramaIndex,
} from '../panorama/panoramaIndex';
import {createRouter, type Graph, loadGraph, type Router} from '../routing';
import {
  createEntranceFinder,
  loadSurveyedEntrances,
} from '../survey/surveyedEntrances';
import {applySurveyEntries, loadSurveyEntries} from '../survey/surveyEntries';

/** What only a city import changes. */
interface MapData {
  storedCity: StoredCity;
  graph: Graph;
}

/** An immutable in-memory copy of the database, which answers every request. */
export interface Snapshot extends MapData {
  revisions: Revisions;
  catalogue: Catalogue;
  panoramas: PanoramaIndex;
  router: Router;
}

async function loadMapData(reader: ConsistentReader): Promise<MapData | null> {
  const [buffers, storedCity] = await Promise.all([
    reader.loadBuffers('graph'),
    loadStoredCity(reader),
  ]);
  return storedCity && {storedCity, graph: loadGraph(buffers)};
}

function loadDatasets(database: Database, previous: Snapshot | null) {
  return readConsistently(database, async reader => {
    const {transaction} = reader;
    const revisions = await loadRevisions(transaction);
    const isSameMap = revisions.city === previous?.revisions.city;
    const surveyEntries = await loadSurveyEntries(transaction);
    return {
      revisions,
      mapData: isSameMap ? previous : await loadMapData(reader),
      surveyEntries,
      surveyedEntrances: await loadSurveyedEntrances(
        transaction,
        surveyEntries,
      ),
      panoramaRows: await loadPanoramaRows(transaction),
    };
  });
}

/**
 * Returns null if no city is stored. Reuses the map data of `previous` when
 * only surveys or panoramas have changed.
 */
export async function loadSnapshot(
  database: Database,
  previous: Snapshot | null = null,
): Promise<Snapshot | null> {
  const {revisions, mapData, surveyEntries, surveyedEntrances, panoramaRows} =
    await loadDatasets(database, previous);
  if (!mapData) {
    return null;
  }
  const {storedCity, graph} = mapData;
  // Surveys and panoramas of a previously imported city stay stored but hidden.
  const {bounds} = storedCity.city;
  const facilities = applySurveyEntries(
    storedCity.facilities,
    surveyEntries,
  ).filter(facility => isInsideBounds(facility, bounds));
  const panoramas = createPanoramaIndex(
    panoramaRows.filter(row => isInsideBounds(row, bounds)),
  );

  // Yielding between the stages lets the previous snapshot answer requests.
  await setImmediate();
  const catalogue = createCatalogue(storedCity, facilities);
  await setImmediate();
  const router = createRouter(graph, {
    facilities,
    findEntrances: createEntranceFinder(catalogue, surveyedEntrances),
    hasPanorama: panoramas.hasNearby,
  });
  return {storedCity, graph, revisions, catalogue, panoramas, router};
}
