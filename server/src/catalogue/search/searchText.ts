import type {LocalizedText} from '../records';
import {normalizeText, removeSpaces} from './normalizeText';

/** A shorter Latin term must start a word: `mage` does not match `image`. */
const MIN_INFIX_LENGTH = 5;

const STATION_SUFFIX =
  / ?(?:地铁|轻轨|火车|高铁|巴士|公交|电车)?车?站$| (?:(?:metro|subway|underground|tube|lrt|light rail|railway|train|bus|tram) )?(?:station|stop)$/;

/** Normalised text, by the role that it has in a search. */
interface SearchFields {
  names: readonly string[];
  romanizations?: readonly string[];
  addresses?: readonly string[];
  kind?: string;
}

export function formatWholeName(name: string): string {
  return `|${name}|`;
}

export function formatKind(kind: string): string {
  return `#${kind}#`;
}

/** Returns three lines: `|name|name|`, `|pin yin|py|` and `address,address#kind#`. */
export function buildSearchText({
  names,
  romanizations = [],
  addresses = [],
  kind = '',
}: SearchFields): string {
  return [
    formatWholeName(names.join('|')),
    formatWholeName(romanizations.join('|')),
    addresses.join(',') + formatKind(kind),
  ].join('\n');
}

export function getNames(searchText: string): string {
  return searchText.slice(0, searchText.indexOf('\n'));
}

export function getNamesAndRomanizations(searchText: string): string {
  return searchText.slice(0, searchText.lastIndexOf('\n'));
}

export function buildFacilitySearchText(name: LocalizedText): string {
  return buildSearchText({names: [name.zh, name.en].map(normalizeText)});
}

/** Removes a trailing word for a station or stop from normalised text. */
export function removeStationSuffix(text: string): string {
  return text.replace(STATION_SUFFIX, '') || text;
}

/** Matches normalised `term` whatever its spacing. A number matches only as a whole. */
function createTermPattern(term: string): RegExp {
  const characters = [...removeSpaces(term)];
  let prefix = '';
  if (/^\d/.test(term)) {
    prefix = '(?<!\\d)';
  } else if (/^[a-z]/.test(term)) {
    prefix = '(?<![a-z])';
  }
  const suffix = /\d$/.test(term) ? '(?!\\d)' : '';
  const spaced = prefix + characters.join(' ?') + suffix;
  const canBeInfix = term.length >= MIN_INFIX_LENGTH && /^[a-z]+$/.test(term);
  return new RegExp(canBeInfix ? `${spaced}|${term}` : spaced);
}

/** Returns a test for a text containing every one of the normalised `terms`. */
export function createTermMatcher(
  terms: readonly string[],
): (text: string) => boolean {
  const patterns = terms.map(createTermPattern);
  return text => patterns.every(pattern => pattern.test(text));
}
