import {randomUUID} from 'node:crypto';
import {mkdir, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';

import {getErrorMessage, OperatorError} from '../errors';
import {getMediaPath, type MediaKind} from './mediaPaths';

/** Writes `jpeg` atomically, and returns its path relative to `mediaDirectory`. */
export async function storeImage(
  mediaDirectory: string,
  kind: MediaKind,
  jpeg: Uint8Array,
): Promise<string> {
  const mediaPath = getMediaPath(kind, jpeg);
  const outputPath = path.join(mediaDirectory, mediaPath);
  const temporaryPath = `${outputPath}.${randomUUID()}.tmp`;
  try {
    await mkdir(path.dirname(outputPath), {recursive: true});
    await writeFile(temporaryPath, jpeg, {flush: true});
    await rename(temporaryPath, outputPath);
  } catch (error) {
    throw new OperatorError(
      `Cannot store images (${getErrorMessage(error)}): set MEDIA_DIR to a writable directory with free space.`,
      {cause: error},
    );
  }
  return mediaPath;
}
