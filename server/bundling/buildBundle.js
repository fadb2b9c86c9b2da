// @ts-check
import {mkdir, rename, utimes, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {build} from 'rolldown';

import {getBundlePath, ROOT_DIRECTORY} from './bundles.cjs';

/**
 * Compiles an entry point and its dependencies into one file, and returns that
 * file's path. It starts about a second sooner than the source does.
 *
 * @param {string} name
 * @param {string} entryPath Relative to the repository.
 */
export async function buildBundle(name, entryPath) {
  const startTime = new Date();
  const {output} = await build({
    input: path.join(ROOT_DIRECTORY, entryPath),
    platform: 'node',
    // The app's tsconfig.json extends a package that a deployment omits.
    tsconfig: path.join(ROOT_DIRECTORY, 'server/tsconfig.json'),
    // These load native code or workers from their own directories.
    external: ['geotiff', 'pg-native', 'sharp'],
    // V8 inlines a CommonJS module's functions with fewer checks than an ES module's.
    output: {format: 'cjs', strict: true, codeSplitting: false},
    write: false,
  });
  // Several processes may build at once, so a bundle is replaced atomically.
  const bundlePath = getBundlePath(name);
  const temporaryPath = `${bundlePath}.${process.pid}`;
  await mkdir(path.dirname(bundlePath), {recursive: true});
  await writeFile(temporaryPath, output[0].code);
  // A source file that changed during the build must count as newer.
  await utimes(temporaryPath, startTime, startTime);
  await rename(temporaryPath, bundlePath);
  return bundlePath;
}
