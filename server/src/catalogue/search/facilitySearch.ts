import {
  DEFAULT_RADIUS_M,
  type FacilitiesQuery,
  FACILITY_CATEGORIES,
  type FacilityCategory,
} from '@evenway/contract';

import {FACILITY_LABELS, FACILITY_SYNONYMS} from '../facilityLabels';
import {createRadiusSearch, type Match, mergeMatches} from '../matches';
import type {FacilityRecord} from '../records';
import {normalizeText} from './normalizeText';
import {compareSpatially, MAX_RESULT_COUNT, TextIndex} from './TextIndex';
import {createExactQuery, createNameQuery} from './textQueries';

/** Every facility is accessible, so these words narrow nothing. */
const QUALIFIERS =
  /\b(?:accessible|disabled|wheelchair|public|barrier free|step free)\b|无障碍|残疾人|伤残|轮椅|公共|的/g;

const CATEGORY_PATTERNS = FACILITY_CATEGORIES.map(category => {
  const alternatives = Object.values(FACILITY_LABELS[category])
    .concat(FACILITY_SYNONYMS[category])
    .map(normalizeText)
    .sort((a, b) => b.length - a.length)
    .map(word => (/^[a-z]/.test(word) ? `\\b${word}s?\\b` : word));
  return {category, pattern: new RegExp(alternatives.join('|'))};
});

/** One reading of a query. A null `category` allows all, as does an empty `name`. */
interface Interpretation {
  category: FacilityCategory | null;
  name: string;
}

/** Reads `pai kok lift` both as a lift named `pai kok` and as a whole name. */
function interpretText(text: string): Interpretation[] {
  const interpretations = CATEGORY_PATTERNS.filter(({pattern}) =>
    pattern.test(text),
  ).map(({category, pattern}) => ({
    category,
    name: normalizeText(text.replace(pattern, ' ').replace(QUALIFIERS, ' ')),
  }));
  const isCategoryOnly = interpretations.some(({name}) => name === '');
  return isCategoryOnly
    ? interpretations
    : [...interpretations, {category: null, name: text}];
}

export function createFacilitySearch(
  facilities: readonly FacilityRecord[],
  getSearchText: (facility: FacilityRecord) => string,
): (query: FacilitiesQuery) => Match<FacilityRecord>[] {
  const findInRadius = createRadiusSearch(facilities);
  const index = new TextIndex<FacilityRecord>(facilities.length);
  const searchTexts = new Map(
    facilities
      .toSorted(compareSpatially)
      .map(facility => [facility, getSearchText(facility)]),
  );
  searchTexts.forEach((text, facility) => index.addRecord(facility, text));

  return ({lat, lon, radius, categories = [], q}) => {
    const anchor = {lat, lon};
    const isSelected = ({category}: FacilityRecord) =>
      categories.length === 0 || categories.includes(category);
    if (q === undefined) {
      return findInRadius(anchor, radius ?? DEFAULT_RADIUS_M, isSelected);
    }
    const text = normalizeText(q);
    if (text === '') {
      return [];
    }
    const matches = interpretText(text).flatMap(({category, name}) => {
      const query = createNameQuery(name);
      const isIncluded = (facility: FacilityRecord) =>
        isSelected(facility) && (!category || facility.category === category);
      if (radius !== undefined) {
        return findInRadius(anchor, radius, isIncluded).filter(({record}) =>
          query.isMatch(searchTexts.get(record) ?? ''),
        );
      }
      const exactQuery = createExactQuery(text);
      return [
        ...index.findNearest(query, anchor, MAX_RESULT_COUNT, isIncluded),
        ...(category
          ? []
          : index.findNearest(exactQuery, anchor, Infinity, isIncluded)),
      ];
    });
    return mergeMatches(matches);
  };
}
