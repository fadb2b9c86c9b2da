import {existsSync, realpathSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import {mapImages, type MediaImportOptions} from '../../media/mapImages';
import {storeImage} from '../../media/storeImage';
import {mapRows, RowError, type SurveyRow} from './surveyRows';

const MAX_SIDE_PX = 1600;
const SEPARATOR_PATTERN = /[|;,\n；，、]/;

function resolvePhotoPath(fileName: string, surveyDirectory: string): string {
  const filePath = path.resolve(
    surveyDirectory,
    fileName.replaceAll('\\', '/'),
  );
  if (!existsSync(filePath)) {
    throw new RowError(
      `the file "${fileName}" does not exist in ${surveyDirectory}`,
    );
  }
  // A survey from a third party must not publish other images on this machine.
  const directoryPrefix = path.join(realpathSync(surveyDirectory), path.sep);
  if (!realpathSync(filePath).startsWith(directoryPrefix)) {
    throw new RowError(
      `"${fileName}" is outside the survey's directory; move it into ${surveyDirectory}`,
    );
  }
  return filePath;
}

/** Returns the absolute path of each photo that the cell `text` names. */
export function parsePhotoPaths(
  text: string,
  surveyDirectory: string,
): string[] {
  return text
    .split(SEPARATOR_PATTERN)
    .map(fileName => fileName.trim())
    .filter(fileName => fileName !== '')
    .map(fileName => resolvePhotoPath(fileName, surveyDirectory));
}

/** Returns the media path of a copy without metadata, or null for an unreadable image. */
async function storePhoto(
  filePath: string,
  mediaDirectory: string,
): Promise<string | null> {
  const jpeg = await sharp(filePath, {autoOrient: true})
    .resize(MAX_SIDE_PX, MAX_SIDE_PX, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .jpeg()
    .toBuffer()
    .catch(() => null);
  return jpeg && storeImage(mediaDirectory, 'photos', jpeg);
}

/** Stores the photos of `rows`, and returns the rows with `photoPaths` set. */
export async function storePhotos(
  rows: SurveyRow[],
  {mediaDirectory, onProgress}: MediaImportOptions,
): Promise<SurveyRow[]> {
  const filePaths = [...new Set(rows.flatMap(row => row.photoFilePaths ?? []))];
  const mediaPaths = new Map(
    await mapImages(
      filePaths,
      async filePath =>
        [filePath, await storePhoto(filePath, mediaDirectory)] as const,
      onProgress,
    ),
  );

  function getMediaPath(filePath: string): string {
    const mediaPath = mediaPaths.get(filePath);
    if (!mediaPath) {
      throw new RowError(
        `"${path.basename(filePath)}" is not a complete JPEG, PNG or WebP image`,
        'photos',
      );
    }
    return mediaPath;
  }

  return mapRows(rows, row => {
    const photoPaths = row.photoFilePaths?.map(getMediaPath);
    return photoPaths ? {...row, fields: {...row.fields, photoPaths}} : row;
  });
}
