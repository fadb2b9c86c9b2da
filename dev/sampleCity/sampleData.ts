import {getBoundsAround, isInsideBounds} from '@evenway/contract';
import {rm} from 'node:fs/promises';
import path from 'node:path';

import {type Database, runImport} from '../../server/src/db';
import {SAMPLE_ORIGIN} from './plane';

const SAMPLE_BOUNDS = getBoundsAround(SAMPLE_ORIGIN, 3000);

export async function findSamplePanoramas(database: Database) {
  const panoramas = await database
    .selectFrom('panoramas')
    .selectAll()
    .execute();
  return panoramas.filter(panorama => isInsideBounds(panorama, SAMPLE_BOUNDS));
}

/** Returns the media paths that the deleted rows referred to. */
async function deleteSamplePanoramas(database: Database): Promise<string[]> {
  const panoramas = await findSamplePanoramas(database);
  const imagePaths = panoramas.map(panorama => panorama.image_path);
  if (imagePaths.length > 0) {
    await runImport(database, 'panoramas', transaction =>
      transaction
        .deleteFrom('panoramas')
        .where('image_path', 'in', imagePaths)
        .execute(),
    );
  }
  return imagePaths;
}

/** Returns the media paths that the deleted rows referred to. */
async function deleteSampleSurvey(database: Database): Promise<string[]> {
  const allEntries = await database
    .selectFrom('survey_entries')
    .selectAll()
    .execute();
  const entries = allEntries.filter(entry =>
    isInsideBounds(entry.fallback, SAMPLE_BOUNDS),
  );
  const ids = entries.map(entry => entry.id);
  if (ids.length > 0) {
    await runImport(database, 'survey', transaction =>
      transaction.deleteFrom('survey_entries').where('id', 'in', ids).execute(),
    );
  }
  return entries.flatMap(entry => entry.fields.photoPaths ?? []);
}

/** Deletes the sample's survey and panoramas, which outlive a city import. */
export async function removeSampleData(
  database: Database,
  mediaDirectory: string,
): Promise<void> {
  const mediaPaths = [
    ...(await deleteSampleSurvey(database)),
    ...(await deleteSamplePanoramas(database)),
  ];
  for (const mediaPath of mediaPaths) {
    await rm(path.join(mediaDirectory, mediaPath), {force: true});
  }
}
