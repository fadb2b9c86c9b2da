import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {Sharp} from 'sharp';

import {PROJECT_ROOT} from '../projectRoot';

/** Writes text, or an image as PNG, to `relativePath` under the project root. */
export async function writeAsset(
  relativePath: string,
  content: string | Sharp,
) {
  const filePath = path.join(PROJECT_ROOT, relativePath);
  await mkdir(path.dirname(filePath), {recursive: true});
  await writeFile(
    filePath,
    typeof content === 'string'
      ? content
      : await content.png({compressionLevel: 9}).toBuffer(),
  );
}
