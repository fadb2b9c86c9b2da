import type {OsmTags} from '../../importing/osm/elements';
import {
  parseInclinePercent,
  parseLengthCm,
  splitValues,
} from '../../importing/osm/measurements';

const RAISED_KERB_CM = 15;

const KERB_HEIGHTS_CM = new Map([
  ['flush', 0],
  ['no', 0],
  ['none', 0],
  ['lowered', 3],
  ['rolled', 8],
  ['raised', RAISED_KERB_CM],
  ['regular', RAISED_KERB_CM],
  ['normal', RAISED_KERB_CM],
  ['yes', RAISED_KERB_CM],
]);

const WIDTH_LIMIT_KEYS = [
  'maxwidth',
  'maxwidth:physical',
  'opening',
  'door:width',
  'width:door',
  'entrance:width',
];

/** Returns whether a tag such as `tunnel` is present with any value but `no`. */
export function isSet(value: string | undefined): boolean {
  return value !== undefined && value !== 'no';
}

/** Returns the value of greatest magnitude in a list or range, or null if none is valid. */
function parseLargest(
  text: string | undefined,
  parseValue: (value: string) => number | null | undefined,
): number | null {
  let largest: number | null = null;
  for (const item of splitValues(text)) {
    const value = parseValue(item) ?? null;
    if (value !== null && Math.abs(value) >= Math.abs(largest ?? 0)) {
      largest = value;
    }
  }
  return largest;
}

/** A height with no upper bound, such as `>3 cm`, counts as raised. */
function parseKerbHeightCm(text: string): number | null {
  return text.startsWith('>') ? RAISED_KERB_CM : parseLengthCm(text);
}

/** Returns the signed slope, or Infinity for one with no upper bound, such as `steep` or `>10%`. */
export function parseSteepestPercent(
  incline: string | undefined,
): number | null {
  if (incline?.includes('steep') || incline?.startsWith('>')) {
    return Infinity;
  }
  return incline === 'no' ? 0 : parseLargest(incline, parseInclinePercent);
}

/** Returns the height that the tags state, by measurement or by type. */
export function readStatedKerbCm(tags: OsmTags): number | null {
  return (
    parseLargest(tags['kerb:height'], parseKerbHeightCm) ??
    (tags.barrier === 'kerb' ? parseLengthCm(tags.height) : null) ??
    parseLargest(tags.kerb, type => KERB_HEIGHTS_CM.get(type))
  );
}

export function readKerbCm(tags: OsmTags): number | null {
  return (
    readStatedKerbCm(tags) ?? (tags.barrier === 'kerb' ? RAISED_KERB_CM : null)
  );
}

/** Returns the narrowest stated width. A width of zero is invalid. */
export function readWidthCm(tags: OsmTags): number | null {
  const widthCm = Math.min(
    ...[tags.width ?? tags.est_width, ...WIDTH_LIMIT_KEYS.map(key => tags[key])]
      .filter(text => text !== undefined)
      .flatMap(splitValues)
      .map(value => parseLengthCm(value) || Infinity),
  );
  return Number.isFinite(widthCm) ? widthCm : null;
}

export function readStepCount(tags: OsmTags): number | null {
  const stepCount = Number(tags.step_count);
  return Number.isInteger(stepCount) && stepCount > 0 ? stepCount : null;
}

/** Returns the level if `text` names exactly one. */
export function parseLevel(text: string | undefined): number | null {
  const level = text ? Number(text) : NaN;
  return Number.isFinite(level) ? level : null;
}
