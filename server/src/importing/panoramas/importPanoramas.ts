import type {Bounds} from '@evenway/contract';
import {readdir} from 'node:fs/promises';
import path from 'node:path';

import {type Database, runImport} from '../../db';
import {createFileError, getErrorMessage, OperatorError} from '../../errors';
import {mapImages, type MediaImportOptions} from '../../media/mapImages';
import {storeImage} from '../../media/storeImage';
import type {PanoramaRow} from '../../panorama/panoramaIndex';
import {requireCity} from '../requireCity';
import {convertPanorama} from './convertPanorama';

interface PanoramaImportOptions extends MediaImportOptions {
  /** Discards all previously imported panoramas. */
  replace?: boolean;
}

interface SkippedFile {
  /** Relative to the imported directory. */
  fileName: string;
  reason: string;
}

interface PanoramaImportSummary {
  importedCount: number;
  skippedFiles: SkippedFile[];
}

export function formatSkippedFile({fileName, reason}: SkippedFile): string {
  return `Skipped ${fileName}: ${reason}.`;
}

/** Returns the sorted relative paths of all files that are not hidden. */
async function listFiles(directoryPath: string): Promise<string[]> {
  const entries = await readdir(directoryPath, {
    recursive: true,
    withFileTypes: true,
  }).catch(error => {
    throw createFileError(directoryPath, error);
  });
  return entries
    .filter(entry => !entry.isDirectory())
    .map(entry =>
      path.relative(directoryPath, path.join(entry.parentPath, entry.name)),
    )
    .filter(name => !name.split(path.sep).some(part => part.startsWith('.')))
    .sort();
}

function getSkipReason(error: unknown): string {
  const [firstLine] = getErrorMessage(error).split('\n');
  return error instanceof OperatorError
    ? firstLine
    : `it is not a readable image (${firstLine})`;
}

async function storePanorama(
  filePath: string,
  cityBounds: Bounds,
  mediaDirectory: string,
): Promise<{row?: PanoramaRow; reason?: string}> {
  let panorama;
  try {
    panorama = await convertPanorama(filePath, cityBounds);
  } catch (error) {
    return {reason: getSkipReason(error)};
  }
  const {tags, jpeg} = panorama;
  const imagePath = await storeImage(mediaDirectory, 'panoramas', jpeg);
  return {row: {...tags, image_path: imagePath}};
}

function savePanoramas(
  database: Database,
  rows: PanoramaRow[],
  replace = false,
): Promise<void> {
  return runImport(database, 'panoramas', async transaction => {
    if (replace) {
      await transaction.deleteFrom('panoramas').execute();
    }
    for (const row of rows) {
      await transaction
        .insertInto('panoramas')
        .values(row)
        .onConflict(conflict =>
          conflict.constraint('panoramas_pkey').doUpdateSet(row),
        )
        .execute();
    }
  });
}

/** Imports every usable 360° photo under `directoryPath` in one transaction. */
export async function importPanoramas(
  database: Database,
  directoryPath: string,
  {mediaDirectory, replace, onProgress}: PanoramaImportOptions,
): Promise<PanoramaImportSummary> {
  const fileNames = await listFiles(directoryPath);
  const {bounds} = await requireCity(database);
  const results = await mapImages(
    fileNames.map(fileName => path.join(directoryPath, fileName)),
    filePath => storePanorama(filePath, bounds, mediaDirectory),
    onProgress,
  );
  const rows = results.flatMap(({row}) => row ?? []);
  const skippedFiles = results.flatMap(({reason}, index) =>
    reason ? {fileName: fileNames[index], reason} : [],
  );
  if (rows.length === 0) {
    throw new OperatorError(
      [
        ...skippedFiles.map(formatSkippedFile),
        `Nothing was imported: ${directoryPath} contains no usable 360° photo.`,
      ].join('\n'),
    );
  }
  await savePanoramas(database, rows, replace);
  return {importedCount: rows.length, skippedFiles};
}
