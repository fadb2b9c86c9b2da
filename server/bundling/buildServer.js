// @ts-check
import {buildBundle} from './buildBundle.js';
import {ENTRY_PATHS} from './bundles.cjs';

await Promise.all(
  Object.entries(ENTRY_PATHS).map(([name, entryPath]) =>
    buildBundle(name, entryPath),
  ),
);
