/** What the preview's map and its tile routes agree on. */

export const MAP_DATA_PATH = '/map-data';
export const TILES_PATH = `${MAP_DATA_PATH}/tiles`;
export const SEA_PATH = `${MAP_DATA_PATH}/sea`;

/** The map enlarges these tiles for closer views. */
export const MAX_TILE_ZOOM = 16;

/** The `class` property of a tile's features. */
export type MapClass =
  | 'main_street'
  | 'street'
  | 'lane'
  | 'path'
  | 'steps'
  | 'plaza'
  | 'railway'
  | 'building'
  | 'park'
  | 'water';
