// @ts-check
const path = require('node:path');

/** The entry point of each bundle, relative to the repository. */
const ENTRY_PATHS = {
  main: 'server/src/main.ts',
  importCity: 'server/src/cli/importCity.ts',
  importFacilities: 'server/src/cli/importFacilities.ts',
  importPanoramas: 'server/src/cli/importPanoramas.ts',
  graphWorker: 'server/src/importing/city/graphThread.ts',
  downloadWorker: 'server/src/db/download/downloadThread.ts',
};

const ROOT_DIRECTORY = path.join(__dirname, '../..');

/** @param {string} name */
function getBundlePath(name) {
  return path.join(ROOT_DIRECTORY, 'server/dist', `${name}.cjs`);
}

module.exports = {ENTRY_PATHS, getBundlePath, ROOT_DIRECTORY};
