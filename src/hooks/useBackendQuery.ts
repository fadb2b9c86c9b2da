import {skipToken, useQuery} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import {useEffect, useState} from 'react';

import {isOnlineAtom} from '@/atoms/connectivity';
import {responseCacheAtom} from '@/atoms/services';
import {
  type BackendMethods,
  ConnectionError,
  type OperationName,
  type OperationParams,
  type OperationResult,
} from '@/services/backend';
import {readFallbackResult} from '@/storage/fallbackResults';
import type {BackendRequest, CachedResult} from '@/storage/responseCache';

import {useLanguage} from './useLanguage';
import {useLastDefined} from './useLastDefined';
import {useServices} from './useServices';

const STALE_TIME_MS = 60_000;
const SLOW_RESPONSE_MS = 1500;
const RETRY_INTERVAL_STEP_MS = 3000;
const MAX_RETRY_INTERVAL_MS = 12_000;
const OFFLINE_ERROR = new ConnectionError('The device is offline');

/** Their cached results are shown while a slow request is still pending. */
const LIST_OPERATIONS: OperationName[] = [
  'searchPlaces',
  'getFacilities',
  'getNearbyPlaces',
];

export interface BackendQuery<Result> {
  /** The server's result or, without a connection, the cached one. */
  data: Result | undefined;
  /** When the server sent `data`, in milliseconds since the epoch. */
  savedAt: number | undefined;
  /** True when `data` answers an earlier request; see `keepsPreviousData`. */
  isPreviousData: boolean;
  isFetching: boolean;
  /** True when the first response has been pending for `SLOW_RESPONSE_MS`. */
  isSlow: boolean;
  /** Stays set during a retry. */
  error: Error | null;
  retry: () => void;
}

interface BackendQueryOptions {
  /** Keeps returning the last result while new `params` load or fail. */
  keepsPreviousData?: boolean;
}

type Response<Name extends OperationName> = CachedResult<OperationResult<Name>>;

function useIsSlow(isLoading: boolean): boolean {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    if (!isLoading) {
      return;
    }
    const timer = setTimeout(() => setHasTimedOut(true), SLOW_RESPONSE_MS);
    return () => {
      clearTimeout(timer);
      setHasTimedOut(false);
    };
  }, [isLoading]);
  return isLoading && hasTimedOut;
}

function useNetworkResponse<Name extends OperationName>(
  name: Name,
  request: BackendRequest<Name> | undefined,
) {
  const backend: BackendMethods = useServices().backend;
  const cache = useAtomValue(responseCacheAtom);

  const query = useQuery<Response<Name>>({
    queryKey: [name, 'network', request],
    queryFn: request
      ? async ({signal}) => {
          const {params, language} = request;
          const result = await backend[name](params, {language, signal});
          cache.writeResult(request, result);
          return {result, savedAt: Date.now()};
        }
      : skipToken,
    staleTime: STALE_TIME_MS,
    retry: false,
    // The reported connectivity can be wrong, so a request is always attempted.
    networkMode: 'always',
    refetchOnReconnect: 'always',
    // No event reports that a server or a captive portal has recovered.
    refetchInterval: ({state}) =>
      state.error instanceof ConnectionError &&
      Math.min(
        state.errorUpdateCount * RETRY_INTERVAL_STEP_MS,
        MAX_RETRY_INTERVAL_MS,
      ),
  });

  // React Query clears the error while it refetches a query that has no data.
  const lastError = useLastDefined(query.error ?? undefined);
  const isRetrying = query.isPending && query.errorUpdateCount > 0;
  const isSlow = useIsSlow(query.isLoading);

  return {
    response: query.data,
    error: isRetrying ? (lastError ?? null) : query.error,
    isFetching: query.isFetching,
    isSlow,
    refetch: query.refetch,
  };
}

function useCachedResponse<Name extends OperationName>(
  name: Name,
  request: BackendRequest<Name> | undefined,
  isEnabled: boolean,
) {
  const cache = useAtomValue(responseCacheAtom);

  const {data, isFetching} = useQuery<Response<Name> | null>({
    queryKey: [name, 'cache', request],
    queryFn: request
      ? () => readFallbackResult(cache, request) ?? null
      : skipToken,
    enabled: isEnabled,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
  return {response: data ?? undefined, isFetching};
}

/** Runs one backend operation. Undefined `params` disable it. */
export function useBackendQuery<Name extends OperationName>(
  name: Name,
  params: OperationParams<Name> | undefined,
  {keepsPreviousData = false}: BackendQueryOptions = {},
): BackendQuery<OperationResult<Name>> {
  const isOnline = useAtomValue(isOnlineAtom);
  const language = useLanguage();
  const request = params === undefined ? undefined : {name, params, language};

  const network = useNetworkResponse(name, request);
  const error = request && !isOnline ? OFFLINE_ERROR : network.error;
  const allowsCache =
    // No map can be drawn before the city is known, and it rarely changes.
    name === 'getCity' ||
    error instanceof ConnectionError ||
    (network.isSlow && LIST_OPERATIONS.includes(name));
  const cached = useCachedResponse(
    name,
    request,
    allowsCache && !network.response,
  );

  const current = network.response ?? cached.response;
  const previous = useLastDefined(keepsPreviousData ? current : undefined);
  const shown = current ?? (request && previous);

  return {
    data: shown?.result,
    savedAt: shown?.savedAt,
    isPreviousData: shown !== current,
    isFetching: network.isFetching || cached.isFetching,
    isSlow: network.isSlow,
    error,
    retry: () => request && network.refetch(),
  };
}
