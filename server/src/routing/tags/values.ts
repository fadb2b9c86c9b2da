import type {OsmTags} from '../../importing/osm/elements';
import {parseLengthCm} from '../../importing/osm/measurements';

const RAISED_KERB_CM = 15;

const KERB_HEIGHTS_CM = new Map<string | undefined, number>([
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

/** Returns whether a tag such as `tunnel` is present with any value but `no`. */
export function isSet(value: string | undefined): boolean {
  return value !== undefined && value !== 'no';
}

/** Returns the height that the tags state, by measurement or by type. */
export function readStatedKerbCm(tags: OsmTags): number | null {
  return (
    parseLengthCm(tags['kerb:height']) ??
    (tags.barrier === 'kerb' ? parseLengthCm(tags.height) : null) ??
    KERB_HEIGHTS_CM.get(tags.kerb) ??
    null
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
    parseLengthCm(tags.width ?? tags.est_width) || Infinity,
    parseLengthCm(tags['maxwidth:physical']) || Infinity,
    parseLengthCm(tags['door:width']) || Infinity,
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
