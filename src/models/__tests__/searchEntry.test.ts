import {
  addSearchEntry,
  createSearchEntry,
  isValidQuery,
  normalizeQuery,
} from '../searchEntry';

function recordQueries(queries) {
  return queries
    .reduce(
      (history, query) => addSearchEntry(history, createSearchEntry(query)),
      [],
    )
    .map(({query}) => query);
}

test('drops the oldest entry beyond 50', () => {
  const queries = Array.from({length: 51}, (_, index) => `query ${index}`);

  expect(recordQueries(queries)).toEqual(queries.slice(1).reverse());
});

test('moves a repeated query to the top, ignoring case', () => {
  expect(recordQueries(['museum', 'park', 'Museum'])).toEqual([
    'Museum',
    'park',
  ]);
});

test.each([
  ['spaces', ' \u3000 ', false],
  ['one character', ' 站 ', true],
  ['101 characters', 'x'.repeat(101), false],
])('validates a query of %s', (_name, text, expected) => {
  expect(isValidQuery(normalizeQuery(text))).toBe(expected);
});
