import {
  normalizeText,
  removeSpaces,
} from '../../catalogue/search/normalizeText';
import {memoize} from '../osm/memoize';

const normalizeTerm = memoize(text =>
  // Symbols are dropped, but `Slope (°)` must not match `Slope (%)`.
  removeSpaces(normalizeText(text.replace('°', 'degrees'))),
);

/**
 * Returns a function that finds a key by its own name or a synonym, ignoring
 * letter case, spacing, punctuation and Chinese script.
 */
export function createTermLookup<Key extends string>(
  keys: readonly Key[],
  getSynonyms: (key: Key) => readonly string[],
): (text: string) => Key | undefined {
  const keysByTerm = new Map<string, Key>();
  for (const key of keys) {
    for (const term of [key, ...getSynonyms(key)]) {
      keysByTerm.set(normalizeTerm(term), key);
    }
  }
  return text => keysByTerm.get(normalizeTerm(text));
}
