import {removeSpaces} from './normalizeText';
import {
  createTermMatcher,
  formatKind,
  formatWholeName,
  getNames,
  getNamesAndRomanizations,
} from './searchText';

/** A word long enough that one edit rarely turns it into another. */
const TYPO_CANDIDATE = /^[a-z]{4,30}$/;

/** Holds if a text contains, ignoring spaces, all substrings of at least one list. */
type Clause = string[][];

/** Orders first the clauses that are quickest to test and reject the most. */
export function compareClauses(a: Clause, b: Clause): number {
  return a.length - b.length || b[0].join('').length - a[0].join('').length;
}

/** The factories below take normalised text. */
export interface TextQuery {
  /** Conditions that every match meets, by which the index selects candidates. */
  clauses: Clause[];
  /** Whether a clause may hold in the address and kind instead of the names. */
  includesAddress?: boolean;
  isMatch(searchText: string): boolean;
}

/** Matches a whole name, or its whole pinyin or initials. */
export function createExactQuery(text: string): TextQuery {
  const wholeName = formatWholeName(removeSpaces(text));
  return {
    clauses: [[[wholeName]]],
    isMatch: searchText => removeSpaces(searchText).includes(wholeName),
  };
}

/** Matches words of the names in any order, or a run of pinyin syllables. */
export function createNameQuery(text: string): TextQuery {
  const words = text.split(' ');
  const hasWords = createTermMatcher(words);
  const hasPhrase = createTermMatcher([text]);
  return {
    clauses: [[words]],
    isMatch: searchText =>
      (words.length > 1 && hasWords(getNames(searchText))) ||
      hasPhrase(getNamesAndRomanizations(searchText)),
  };
}

/** Matches words spread over the names, pinyin, address and kind. */
export function createAnyFieldQuery(words: string[]): TextQuery {
  return {
    clauses: words.map(word => [[word]]),
    includesAddress: true,
    isMatch: createTermMatcher(words),
  };
}

/** Matches inside words and numbers. */
export function createInfixQuery(text: string): TextQuery {
  const words = text.split(' ');
  return {
    ...createAnyFieldQuery(words),
    isMatch: searchText => words.every(word => searchText.includes(word)),
  };
}

export function createKindQuery(kind: string): TextQuery {
  return createInfixQuery(formatKind(kind));
}

export function intersectQueries(
  first: TextQuery,
  second: TextQuery,
): TextQuery {
  return {
    clauses: [...first.clauses, ...second.clauses],
    includesAddress: first.includesAddress || second.includesAddress,
    isMatch: searchText =>
      first.isMatch(searchText) && second.isMatch(searchText),
  };
}

/** An edit is an insertion, a deletion, a substitution or a transposition. */
function isWithinOneEdit(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1) {
    return false;
  }
  let index = 0;
  while (index < first.length && first[index] === second[index]) {
    index++;
  }
  const [a, b] = [first.slice(index), second.slice(index)];
  return (
    a.slice(1) === b.slice(1) ||
    a.slice(1) === b ||
    a === b.slice(1) ||
    a === b[1] + b[0] + b.slice(2)
  );
}

/** Matches a word of the names that is within one edit of `word`. */
function createTypoWordQuery(word: string): TextQuery {
  const hasWord = createTermMatcher([word]);
  if (!TYPO_CANDIDATE.test(word)) {
    return {clauses: [[[word]]], isMatch: text => hasWord(getNames(text))};
  }
  // An edit changes at most two adjacent letters, and leaves the rest intact.
  const intactParts = Array.from({length: word.length - 1}, (_, index) => [
    word.slice(0, index),
    word.slice(index + 2),
  ]);
  // So one side of the middle letter is intact, which is much quicker to test.
  const middle = Math.floor(word.length / 2);
  const sides = [word.slice(0, middle), word.slice(middle + 1)];
  return {
    clauses: [sides.map(side => [side]), intactParts],
    isMatch(searchText) {
      const names = getNames(searchText);
      return (
        hasWord(names) ||
        (sides.some(side => names.includes(side)) &&
          names.split(/[ |]/).some(token => isWithinOneEdit(token, word)))
      );
    },
  };
}

/** Matches words of the names, allowing one edit in each Latin word. */
export function createTypoQuery(text: string): TextQuery {
  // A longer word rejects more candidates, so it is tested first.
  return [...new Set(text.split(' '))]
    .sort((a, b) => b.length - a.length)
    .map(createTypoWordQuery)
    .reduce(intersectQueries);
}
