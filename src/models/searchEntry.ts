import {
  latitudeSchema,
  longitudeSchema,
  searchQuerySchema,
} from '@evenway/contract';
import {v4 as createUuid} from 'uuid';
import {z} from 'zod';

import type {SearchedPlace} from './anchor';

const MAX_HISTORY_ENTRIES = 50;

export const searchEntrySchema = z.object({
  id: z.uuid(),
  query: z.string().min(1),
  chosenPlaceId: z.string().nullable(),
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  at: z.iso.datetime(),
});
export type SearchEntry = z.infer<typeof searchEntrySchema>;

/** Trims `text` and collapses its white space. An empty result is no query. */
export function normalizeQuery(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

export function isValidQuery(query: string): boolean {
  return searchQuerySchema.safeParse({q: query}).success;
}

export function createSearchEntry(
  query: string,
  chosenPlace?: SearchedPlace,
): SearchEntry {
  return {
    id: createUuid(),
    query,
    chosenPlaceId: chosenPlace?.id ?? null,
    lat: chosenPlace?.lat ?? null,
    lon: chosenPlace?.lon ?? null,
    at: new Date().toISOString(),
  };
}

/** Puts `entry` first, replacing a repeat of its query and dropping the oldest. */
export function addSearchEntry(
  history: readonly SearchEntry[],
  entry: SearchEntry,
): SearchEntry[] {
  const otherEntries = history.filter(
    ({query}) => query.toLowerCase() !== entry.query.toLowerCase(),
  );
  return [entry, ...otherEntries].slice(0, MAX_HISTORY_ENTRIES);
}

export function getChosenPlace(entry: SearchEntry): SearchedPlace | undefined {
  const {chosenPlaceId: id, query: name, lat, lon} = entry;
  return id !== null && lat !== null && lon !== null
    ? {kind: 'place', id, name, lat, lon}
    : undefined;
}
