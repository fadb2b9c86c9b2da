// @ts-check
// The npm scripts preload this file, so they never run a missing or stale bundle.
const {execFileSync} = require('node:child_process');
const {readdirSync, statSync} = require('node:fs');
const path = require('node:path');

const {ENTRY_PATHS, getBundlePath, ROOT_DIRECTORY} = require('./bundles.cjs');

const SOURCE_DIRECTORIES = ['contract/src', 'server/src', 'server/bundling'];

/** @param {string} relativeDirectory */
function listPaths(relativeDirectory) {
  const directory = path.join(ROOT_DIRECTORY, relativeDirectory);
  return readdirSync(directory, {recursive: true, encoding: 'utf8'}).map(name =>
    path.join(directory, name),
  );
}

/**
 * Returns 0 for a missing file. Unlike the modification time, the change time is
 * not carried over by a copy or an archive.
 *
 * @param {string} filePath
 */
function getChangeTimeMs(filePath) {
  return statSync(filePath, {throwIfNoEntry: false})?.ctimeMs ?? 0;
}

const sourceTimesMs = SOURCE_DIRECTORIES.flatMap(listPaths)
  .concat(path.join(ROOT_DIRECTORY, 'package-lock.json'))
  .map(getChangeTimeMs);
const bundleTimesMs = Object.keys(ENTRY_PATHS)
  .map(getBundlePath)
  .map(getChangeTimeMs);

if (Math.max(...sourceTimesMs) >= Math.min(...bundleTimesMs)) {
  execFileSync(process.execPath, [path.join(__dirname, 'buildServer.js')], {
    stdio: 'inherit',
  });
}
