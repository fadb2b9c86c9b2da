import {type Language, languageSchema} from '@evenway/contract';
import {hashKey} from '@tanstack/react-query';
import {z} from 'zod';

import type {
  OperationName,
  OperationParams,
  OperationResult,
} from '@/services/backend';
import {RESULT_SCHEMAS} from '@/services/resultSchemas';
import type {KeyValueStorage} from '@/services/storage';
import {parseJson} from '@/utils/parseJson';

export const MAX_CACHE_CHARACTERS = 3_000_000;
export const MAX_CACHE_ENTRIES = 300;

const INDEX_KEY = 'index';

const indexSchema = z.array(
  z.object({
    key: z.string(),
    name: z.string(),
    params: z.unknown(),
    language: languageSchema,
    savedAt: z.number(),
    characterCount: z.number(),
  }),
);
type IndexEntry = z.infer<typeof indexSchema>[number];

export interface BackendRequest<Name extends OperationName> {
  name: Name;
  params: OperationParams<Name>;
  language: Language;
}

export interface CachedResult<Result> {
  result: Result;
  /** Milliseconds since the epoch. */
  savedAt: number;
}

export type ResponseCache = ReturnType<typeof createResponseCache>;

/** Returns the newest entries that fit the limits. The city is never evicted. */
function selectEntriesToKeep(entries: IndexEntry[]): IndexEntry[] {
  let totalCharacters = 0;
  return entries.filter((entry, index) => {
    totalCharacters += entry.characterCount;
    const fits =
      totalCharacters <= MAX_CACHE_CHARACTERS && index < MAX_CACHE_ENTRIES;
    return fits || entry.name === 'getCity';
  });
}

/**
 * Successful responses, keyed by request. Only the small index is held in
 * memory, so a full cache does not slow start-up.
 */
export function createResponseCache(storage: KeyValueStorage) {
  /** Newest first. */
  let entries = parseJson(storage.getString(INDEX_KEY), indexSchema) ?? [];
  /** An offline search reads every cached list again after each keystroke. */
  const parsedResults = new WeakMap<IndexEntry, unknown>();

  function replaceIndex(nextEntries: IndexEntry[]): void {
    entries = nextEntries;
    const keysToKeep = new Set([INDEX_KEY, ...entries.map(({key}) => key)]);
    storage
      .getAllKeys()
      .filter(key => !keysToKeep.has(key))
      .forEach(key => storage.removeKey(key));
    storage.setString(INDEX_KEY, JSON.stringify(entries));
  }

  return {
    readResult<Name extends OperationName>(
      request: BackendRequest<Name>,
    ): CachedResult<OperationResult<Name>> | undefined {
      const key = hashKey([request]);
      const entry = entries.find(candidate => candidate.key === key);
      if (!entry) {
        return undefined;
      }
      if (!parsedResults.has(entry)) {
        const schema = RESULT_SCHEMAS[request.name];
        parsedResults.set(entry, parseJson(storage.getString(key), schema));
      }
      const result = parsedResults.get(entry) as
        OperationResult<Name> | undefined;
      return result === undefined
        ? undefined
        : {result, savedAt: entry.savedAt};
    },

    writeResult<Name extends OperationName>(
      request: BackendRequest<Name>,
      result: OperationResult<Name>,
    ): void {
      const key = hashKey([request]);
      const text = JSON.stringify(result);
      if (text.length > MAX_CACHE_CHARACTERS) {
        return;
      }
      const entry = {
        ...request,
        key,
        savedAt: Date.now(),
        characterCount: text.length,
      };
      const olderEntries = entries.filter(candidate => candidate.key !== key);
      try {
        replaceIndex(selectEntriesToKeep([entry, ...olderEntries]));
        storage.setString(key, text);
      } catch {
        // A full disk must not fail the request, nor leave old data under a new date.
        storage.removeKey(key);
      }
    },

    /** Returns the cached requests of one operation, newest first. */
    listRequests<Name extends OperationName>(
      name: Name,
    ): BackendRequest<Name>[] {
      return entries
        .filter(entry => entry.name === name)
        .map(({params, language}) => ({
          name,
          params: params as OperationParams<Name>,
          language,
        }));
    },

    removeRequests(requests: BackendRequest<OperationName>[]): void {
      const keys = new Set(requests.map(request => hashKey([request])));
      replaceIndex(entries.filter(entry => !keys.has(entry.key)));
    },
  };
}
