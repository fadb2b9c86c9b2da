// @ts-check
// The npm scripts preload this file, so they never run a missing or stale bundle.
const {spawnSync} = require('node:child_process');
const {readdirSync, statSync} = require('node:fs');
const path = require('node:path');

const {ENTRY_PATHS, getBundlePath, ROOT_DIRECTORY} = require('./bundles.cjs');

const SOURCE_DIRECTORIES = ['contract/src', 'server/src', 'server/bundling'];
const SOURCE_FILES = [
  'package-lock.json',
  'server/package.json',
  'server/tsconfig.json',
];

/** @param {string} relativeDirectory */
function listPaths(relativeDirectory) {
  const directory = path.join(ROOT_DIRECTORY, relativeDirectory);
  return readdirSync(directory, {recursive: true, encoding: 'utf8'}).map(name =>
    path.join(directory, name),
  );
}

// Unlike the modification time, the change time is not preserved by a copy or an archive.
const sourceTimesMs = SOURCE_DIRECTORIES.flatMap(listPaths)
  .concat(SOURCE_FILES.map(file => path.join(ROOT_DIRECTORY, file)))
  .map(
    sourcePath => statSync(sourcePath, {throwIfNoEntry: false})?.ctimeMs ?? 0,
  );
const bundleTimesMs = Object.keys(ENTRY_PATHS).map(
  name => statSync(getBundlePath(name), {throwIfNoEntry: false})?.mtimeMs ?? 0,
);

if (Math.max(...sourceTimesMs) >= Math.min(...bundleTimesMs)) {
  const {status} = spawnSync(process.execPath, [
    path.join(__dirname, 'buildServer.js'),
  ]);
  if (status !== 0) {
    console.error(
      'server/dist is out of date and could not be rebuilt: run "npm run build:server" as the owner of the files.',
    );
    process.exit(1);
  }
}
