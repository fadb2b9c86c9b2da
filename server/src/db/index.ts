export {runImport} from './imports';
export {insertRows} from './insertRows';
export {openDatabase} from './openDatabase';
export type {Database} from './schema';
