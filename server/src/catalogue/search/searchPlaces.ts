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
  yield createAnyFieldQuery(segmentWords(text));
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

function findStations(
  index: TextIndex<PlaceRecord>,
  name: string,
  anchor: LatLon,
): Match<PlaceRecord>[] {
  const findMatches = (query: TextQuery, limit: number) =>
    index.findNearest(query, anchor, limit, isTransport);
  const exactMatches = findMatches(createExactQuery(name), Infinity);
  return exactMatches.length > 0
    ? exactMatches
    : findMatches(createNameQuery(name), MAX_RESULT_COUNT);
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
    matches.push(...findStations(index, stationName, anchor));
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
