import {describe, expect, test} from 'vitest';

import {
  deserializePage,
  deserializePlacePages,
  MIN_STORED_SIGNATURE_COUNT,
  serializePlacePages,
} from '../placePages';
import {buildSearchText} from '../search/searchText';
import {TextIndex} from '../search/TextIndex';
import {createExactQuery} from '../search/textQueries';

function createEntry(index) {
  const isEven = index % 2 === 0;
  const position = {lat: 22 + index / 1e6, lon: 113};
  return {
    place: {
      id: `n${index}`,
      name: {zh: `𠮷店 ${index}`, en: `Shop ${index}`},
      ...position,
      address: {zh: '', en: isEven ? '' : 'Rua "Nova"'},
      serviceType: isEven ? 'food' : 'other',
      access: {
        entrance: index % 3 ? 'yes' : 'no',
        toilet: 'unknown',
        parking: 'limited',
      },
      lastVerified: index % 5 ? null : '2025-01-02',
      entrances: isEven
        ? null
        : [{...position, access: 'yes', facilityId: null}],
      elementKeys: isEven ? `n${index}` : `n${index} w7`,
    },
    searchText: buildSearchText({names: [`shop ${index}`]}),
  };
}

function listIndexes(count) {
  return [...Array(count).keys()];
}

function roundTripPlaces(placeCount) {
  const stored = deserializePlacePages(
    serializePlacePages(listIndexes(placeCount), createEntry),
  );
  return {...stored, entries: stored.pages.flatMap(deserializePage)};
}

test.each([0, 1, 1000, 2001])(
  '%d places load as they were stored',
  placeCount => {
    expect(roundTripPlaces(placeCount).entries).toEqual(
      listIndexes(placeCount).map(createEntry),
    );
  },
);

describe('in a large city', () => {
  const {placeCount, entries, signatureBits} = roundTripPlaces(
    MIN_STORED_SIGNATURE_COUNT,
  );

  test('the signatures are stored', () => {
    expect(signatureBits).toBeInstanceOf(Int32Array);
  });

  test.each([0, 12_345, placeCount - 1])(
    'the stored signatures find place %d',
    index => {
      const textIndex = new TextIndex(placeCount, signatureBits);
      entries.forEach(({place, searchText}) =>
        textIndex.addRecord(place, searchText),
      );

      const matches = textIndex.findNearest(
        createExactQuery(`shop ${index}`),
        {lat: 22, lon: 113},
        Infinity,
      );

      expect(matches.map(match => match.record.id)).toEqual([`n${index}`]);
    },
  );
});
