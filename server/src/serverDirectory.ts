import {fileURLToPath} from 'node:url';

/** The parent of both src/ and dist/, so it is the same in source and in a bundle. */
export const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
