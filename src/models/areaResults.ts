import type {BackendQuery} from '@/hooks/useBackendQuery';

import type {Anchor} from './anchor';
import type {CatalogueItem, Match} from './distance';

/** `unavailable`: the request failed, and the cache cannot answer it. */
export type LoadState = 'loading' | 'loaded' | 'unavailable';

/** The places or facilities around an anchor, for a map and its list. */
export interface AreaResults<Item = CatalogueItem> {
  anchor: Anchor | undefined;
  radiusM: number;
  /** Filtered, nearest first. */
  matches: Match<Item>[];
  loadState: LoadState;
  /** One sentence on `matches`, or on why they are missing. */
  summary: string;
  /** A caveat on `summary`. */
  note?: string;
  /** The values of the selected filters. */
  filters: string[];
  setRadiusM: (radiusM: number) => void;
  clearFilters: () => void;
}

/** Only an answer to the current request can show that there are no results. */
export function getLoadState({
  data,
  isPreviousData,
  error,
}: BackendQuery<unknown>): LoadState {
  if (data !== undefined && !isPreviousData) {
    return 'loaded';
  }
  return error ? 'unavailable' : 'loading';
}

/** Returns the message that replaces a count which is zero or not yet known. */
export function getStatusMessageKey(loadState: LoadState, matchCount: number) {
  if (loadState === 'loaded') {
    return matchCount === 0 ? 'map.empty' : undefined;
  }
  return loadState === 'loading' ? 'map.loading' : 'map.unavailable.title';
}
