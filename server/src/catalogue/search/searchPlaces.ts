import type {LatLon} from '@evenway/contract';

import {type Match, mergeMatches} from '../matches';
import {PLACE_KINDS} from '../placeKinds';
import type {PlaceRecord} from '../records';
import {normalizeText} from './normalizeText';
import {removeStationSuffix} from './searchText';
import {MAX_RESULT_COUNT, type TextIndex} from './TextIndex';
import {
  createAnyFieldQuery,
  createExactQuery,
  createInfixQuery,
  createKindQuery,
  createNameQuery,
  createTypoQuery,
  intersectQueries,
  type TextQuery,
} from './textQueries';

const HOUSE_NUMBER = /\d+(?:[a-z]\b)?号?/g;

const KIND_BY_KEYWORD = new Map(
  PLACE_KINDS.flatMap(({id, keywords}) =>
    keywords.map(keyword => [normalizeText(keyword), id]),
  ),
);

const wordSegmenter = new Intl.Segmenter('zh', {granularity: 'word'});

function segmentWords(text: string): string[] {
  return Array.from(wordSegmenter.segment(text), part => part.segment).filter(
    word => word !== ' ',
  );
}

function isTransport(place: PlaceRecord): boolean {
  return place.serviceType === 'transport';
}

/** Yields ever looser readings of `text`, for when the stricter ones match nothing. */
function* createFallbackQueries(text: string): Generator<TextQuery> {
  yield createAnyFieldQuery(text.split(' '));
  const segments = segmentWords(text);
  if (segments.join(' ') !== text) {
    yield createAnyFieldQuery(segments);
  }
  // House number 12 must not match 112.
  if (!/\D\d|\d\D/.test(text)) {
    yield createInfixQuery(text);
  }
  yield createTypoQuery(text);
}

function findDirectMatches(
  index: TextIndex<PlaceRecord>,
  text: string,
  anchor: LatLon,
): Match<PlaceRecord>[] {
  const queries = [createNameQuery(text)];
  const kind = KIND_BY_KEYWORD.get(text);
  if (kind) {
    queries.push(createKindQuery(kind));
  } else if (/\d/.test(text)) {
    // Without a house number, every address of a street would match its name.
    queries.push(createAnyFieldQuery(text.split(' ')));
  }
  const limit = MAX_RESULT_COUNT / queries.length;
  return [
    ...index.findNearest(createExactQuery(text), anchor, Infinity),
    ...queries.flatMap(query => index.findNearest(query, anchor, limit)),
  ];
}

/** Finds the stations called `name`, of the kind that `suffix` names if there are any. */
function findStations(
  index: TextIndex<PlaceRecord>,
  name: string,
  suffix: string,
  anchor: LatLon,
): Match<PlaceRecord>[] {
  const kind = KIND_BY_KEYWORD.get(suffix);
  const exactQuery = createExactQuery(name);
  const exactQueries = kind
    ? [intersectQueries(exactQuery, createKindQuery(kind)), exactQuery]
    : [exactQuery];
  for (const query of exactQueries) {
    const matches = index.findNearest(query, anchor, Infinity, isTransport);
    if (matches.length > 0) {
      return matches;
    }
  }
  return index.findNearest(
    createNameQuery(name),
    anchor,
    MAX_RESULT_COUNT,
    isTransport,
  );
}

function findPlaces(
  index: TextIndex<PlaceRecord>,
  text: string,
  anchor: LatLon,
): Match<PlaceRecord>[] {
  if (text === '') {
    return [];
  }
  const matches = findDirectMatches(index, text, anchor);
  const stationName = removeStationSuffix(text);
  if (stationName !== text && !KIND_BY_KEYWORD.has(text)) {
    const suffix = text.slice(stationName.length).trim();
    matches.push(...findStations(index, stationName, suffix, anchor));
  } else if (
    matches.length > 0 &&
    matches.every(({record}) => isTransport(record))
  ) {
    // A stop often has the short form of a landmark's name: 澳門機場 for 澳門國際機場.
    const query = createNameQuery(segmentWords(text).join(' '));
    matches.push(...index.findNearest(query, anchor, MAX_RESULT_COUNT));
  }
  if (matches.length > 0) {
    return mergeMatches(matches);
  }
  for (const query of createFallbackQueries(text)) {
    const fallbackMatches = index.findNearest(query, anchor, MAX_RESULT_COUNT);
    if (fallbackMatches.length > 0) {
      return fallbackMatches;
    }
  }
  return [];
}

/** Returns the places that `input` names, nearest to `anchor` first. */
export function searchPlaces(
  index: TextIndex<PlaceRecord>,
  input: string,
  anchor: LatLon,
): Match<PlaceRecord>[] {
  const text = normalizeText(input);
  const matches = findPlaces(index, text, anchor);
  if (matches.length > 0) {
    return matches;
  }
  // An unmapped house number still finds its street, and a missing station its namesake.
  const shorterText = normalizeText(
    removeStationSuffix(text).replace(HOUSE_NUMBER, ''),
  );
  return shorterText === text ? [] : findPlaces(index, shorterText, anchor);
}
