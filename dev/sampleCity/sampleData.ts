import {getBoundsAround, isInsideBounds, type LatLon} from '@evenway/contract';
import {rm} from 'node:fs/promises';
import path from 'node:path';

import {type Database, runImport} from '../../server/src/db';
import {loadPanoramaRows} from '../../server/src/panorama/panoramaIndex';
import {loadSurveyEntries} from '../../server/src/survey/surveyEntries';
import {SAMPLE_ORIGIN} from './plane';

const SAMPLE_BOUNDS = getBoundsAround(SAMPLE_ORIGIN, 3000);

function isInsideSample(point: LatLon): boolean {
  return isInsideBounds(point, SAMPLE_BOUNDS);
}

export async function hasSamplePanoramas(database: Database): Promise<boolean> {
  return (await loadPanoramaRows(database)).some(isInsideSample);
}

async function deleteSamplePanoramas(database: Database): Promise<void> {
  if (!(await hasSamplePanoramas(database))) {
    return;
  }
  const {west, south, east, north} = SAMPLE_BOUNDS;
  await runImport(database, 'panoramas', transaction =>
    transaction
      .deleteFrom('panoramas')
      .where(row => row.between('lat', south, north))
      .where(row => row.between('lon', west, east))
      .execute(),
  );
}

async function deleteSampleSurvey(database: Database): Promise<void> {
  const ids = (await loadSurveyEntries(database))
    .filter(entry => isInsideSample(entry.fallback))
    .map(entry => entry.id);
  if (ids.length > 0) {
    await runImport(database, 'survey', transaction =>
      transaction.deleteFrom('survey_entries').where('id', 'in', ids).execute(),
    );
  }
}

async function listReferencedMedia(database: Database): Promise<Set<string>> {
  const entries = await loadSurveyEntries(database);
  const panoramas = await loadPanoramaRows(database);
  return new Set([
    ...entries.flatMap(entry => entry.fields.photoPaths ?? []),
    ...panoramas.map(panorama => panorama.image_path),
  ]);
}

/**
 * Deletes the sample's survey and panoramas, which outlive a city import, and
 * the images that only they referred to.
 */
export async function removeSampleData(
  database: Database,
  mediaDirectory: string,
): Promise<void> {
  const previousPaths = await listReferencedMedia(database);
  await deleteSampleSurvey(database);
  await deleteSamplePanoramas(database);
  const remainingPaths = await listReferencedMedia(database);
  for (const mediaPath of previousPaths) {
    if (!remainingPaths.has(mediaPath)) {
      await rm(path.join(mediaDirectory, mediaPath), {force: true});
    }
  }
}
