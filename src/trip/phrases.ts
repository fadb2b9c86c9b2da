import {
  getBearing,
  getDistanceM,
  type Language,
  languageSchema,
  type LatLon,
  normalizeBearing,
  type Warning,
} from '@evenway/contract';

import {i18n} from '@/i18n';
import {isHazard} from '@/models/routeWarnings';
import {formatSpokenDistance} from '@/utils/format';
import {getItemAt} from '@/utils/getItemAt';

/** A shorter distance is within the error of any fix, and is not spoken. */
const MIN_SPOKEN_DISTANCE_M = 3;

const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;
const SIDES = [
  'ahead',
  'aheadRight',
  'right',
  'behindRight',
  'behind',
  'behindLeft',
  'left',
  'aheadLeft',
] as const;

function getSpeechLanguage(): Language {
  return languageSchema.parse(i18n.language);
}

/** Rounds to a precision that a fix can support and a listener can take in. */
export function roundDistance(distanceM: number): number {
  if (distanceM < 8) {
    return Math.max(0, Math.round(distanceM));
  }
  const unitM = distanceM < 100 ? 5 : 10;
  return Math.round(distanceM / unitM) * unitM;
}

export function describeDistance(distanceM: number): string {
  return formatSpokenDistance(roundDistance(distanceM), getSpeechLanguage());
}

export function joinSentences(sentences: (string | false | null)[]): string {
  return sentences
    .flatMap(sentence => (sentence ? sentence.replace(/[.。]$/, '') : []))
    .join(i18n.t('guidance.speech.sentenceSeparator'));
}

function toClause(sentence: string): string {
  return sentence.charAt(0).toLowerCase() + sentence.slice(1);
}

/** Returns "In 50 metres, turn left". */
export function describeAhead(sentence: string, distanceM: number): string {
  return distanceM < MIN_SPOKEN_DISTANCE_M
    ? sentence
    : i18n.t('guidance.speech.ahead', {
        distance: describeDistance(distanceM),
        clause: toClause(sentence),
      });
}

/** Returns "Then, after 5 metres, turn left". */
export function describeFollowUp(sentence: string, distanceM: number): string {
  const clause = toClause(sentence);
  return distanceM < MIN_SPOKEN_DISTANCE_M
    ? i18n.t('guidance.speech.then', {clause})
    : i18n.t('guidance.speech.thenAfter', {
        distance: describeDistance(distanceM),
        clause,
      });
}

/** Returns "Caution in 30 metres: 12 steps up". */
export function describeWarning(warning: Warning, distanceM: number): string {
  const {detail} = warning;
  if (distanceM < MIN_SPOKEN_DISTANCE_M) {
    return i18n.t('guidance.speech.warningHere', {detail});
  }
  const values = {detail, distance: describeDistance(distanceM)};
  return isHazard(warning)
    ? i18n.t('guidance.speech.hazardAhead', values)
    : i18n.t('guidance.speech.warningAhead', values);
}

function getOctantIndex(bearing: number): number {
  return Math.round(normalizeBearing(bearing) / 45) % 8;
}

/**
 * Returns "The entrance is 20 metres to your left". Without `heading`, the
 * direction is a compass point.
 */
export function describeGap(
  name: string,
  from: LatLon,
  to: LatLon,
  heading?: number,
): string {
  const index = getOctantIndex(getBearing(from, to) - (heading ?? 0));
  const direction =
    heading === undefined
      ? i18n.t(`guidance.compass.${getItemAt(COMPASS_POINTS, index)}`)
      : i18n.t(`guidance.side.${getItemAt(SIDES, index)}`);
  const distance = describeDistance(getDistanceM(from, to));
  return i18n.t('guidance.speech.gap', {name, distance, direction});
}
