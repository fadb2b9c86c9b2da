import type {OsmTags} from '../../importing/osm/elements';

/** `rough` is a wheelchair hazard; `uneven` only costs a little. */
export type Surface = 'smooth' | 'uneven' | 'rough' | 'unknown';

type TagValues = ReadonlySet<string | undefined>;

const ROUGH_SURFACES: TagValues = new Set([
  'dirt',
  'earth',
  'grass',
  'gravel',
  'ground',
  'mud',
  'pebblestone',
  'rock',
  'sand',
  'stepping_stones',
  'unpaved',
  'woodchips',
]);

const UNEVEN_SURFACES: TagValues = new Set([
  'cobblestone',
  'compacted',
  'fine_gravel',
  'grass_paver',
  'metal_grid',
  'sett',
  'stone',
  'unhewn_cobblestone',
]);

const ROUGH_SMOOTHNESS: TagValues = new Set([
  'very_bad',
  'horrible',
  'very_horrible',
  'impassable',
]);

const SOFT_TRACK_TYPES: TagValues = new Set(['grade4', 'grade5']);

/** Reads a property of the pavement that is tagged on its street. */
export function readPavementTag(
  tags: OsmTags,
  keys: readonly string[],
): string | undefined {
  const key = keys.find(candidate => tags[candidate] !== undefined);
  return key && tags[key];
}

export function getPavementKeys(property: string): string[] {
  return ['', ':both', ':right', ':left'].map(
    side => `sidewalk${side}:${property}`,
  );
}

const PAVEMENT_SURFACE_KEYS = getPavementKeys('surface');
const PAVEMENT_SMOOTHNESS_KEYS = getPavementKeys('smoothness');

export function readSurface(tags: OsmTags): Surface {
  const value = readPavementTag(tags, PAVEMENT_SURFACE_KEYS) ?? tags.surface;
  const smoothness =
    readPavementTag(tags, PAVEMENT_SMOOTHNESS_KEYS) ?? tags.smoothness;
  // A value may be a list (`dirt;sand`) or have a subtype (`cobblestone:flattened`).
  const materials = value?.toLowerCase().split(/\s*[;:/,]\s*/) ?? [];
  if (
    materials.some(material => ROUGH_SURFACES.has(material)) ||
    ROUGH_SMOOTHNESS.has(smoothness) ||
    tags.sac_scale?.endsWith('_hiking') ||
    (!value && SOFT_TRACK_TYPES.has(tags.tracktype))
  ) {
    return 'rough';
  }
  if (!value || value === 'unknown') {
    return 'unknown';
  }
  return smoothness === 'bad' ||
    materials.some(material => UNEVEN_SURFACES.has(material))
    ? 'uneven'
    : 'smooth';
}
