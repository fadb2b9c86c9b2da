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

/** The factories below take normalised text. */
export interface TextQuery {
  /** Conditions that every match meets, by which the index selects candidates. */
  clauses: Clause[];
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
  return {clauses: [[words]], isMatch: createTermMatcher(words)};
}

/** Matches inside words and numbers. */
export function createInfixQuery(text: string): TextQuery {
  const words = text.split(' ');
  return {
    clauses: [[words]],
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

/** An edit changes at most two adjacent letters, and leaves the rest intact. */
function createTypoClauses(word: string): Clause[] {
  if (!TYPO_CANDIDATE.test(word)) {
    return [[[word]]];
  }
  const middle = Math.floor(word.length / 2);
  // One side of the middle letter is intact, which is much quicker to test first.
  return [
    [[word.slice(0, middle)], [word.slice(middle + 1)]],
    Array.from({length: word.length - 1}, (_, index) => [
      word.slice(0, index),
      word.slice(index + 2),
    ]),
  ];
}

/** Matches words of the names, allowing one edit in each Latin word. */
export function createTypoQuery(text: string): TextQuery {
  const words = [...new Set(text.split(' '))];
  const wordMatchers = words.map(word => createTermMatcher([word]));
  return {
    clauses: words.flatMap(createTypoClauses),
    isMatch(searchText) {
      const names = getNames(searchText);
      return words.every(
        (word, index) =>
          wordMatchers[index](names) ||
          (TYPO_CANDIDATE.test(word) &&
            names.split(/[ |]/).some(token => isWithinOneEdit(token, word))),
      );
    },
  };
}
