import {skipToken, useQuery} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import {useState} from 'react';

import {isOnlineAtom} from '@/atoms/connectivity';
import {responseCacheAtom} from '@/atoms/services';
import {
  ConnectionError,
  type OperationName,
  type OperationParams,
  type OperationResult,
  type BackendMethods,
  RequestRejectedError,
} from '@/services/backend';
import type {CachedResult} from '@/storage/responseCache';

import {useLanguage} from './useLanguage';
import {useServices} from './useServices';

const STALE_TIME_MS = 60_000;
const OFFLINE_ERROR = new ConnectionError('The device is offline');

export interface BackendQuery<Result> {
  /** The server's result or, without a connection, the cached one. */
  data: Result | undefined;
  /** When the server sent `data`, in milliseconds since the epoch. */
  savedAt: number | undefined;
  /** True when `data` answers an earlier request; see `keepsPreviousData`. */
  isPreviousData: boolean;
  isFetching: boolean;
  error: Error | null;
  retry: () => void;
}

interface BackendQueryOptions {
  /** Keeps returning the last result while new `params` load or fail. */
  keepsPreviousData?: boolean;
}

/** Runs one backend operation. Undefined `params` disable it. */
export function useBackendQuery<Name extends OperationName>(
  name: Name,
  params: OperationParams<Name> | undefined,
  {keepsPreviousData = false}: BackendQueryOptions = {},
): BackendQuery<OperationResult<Name>> {
  type Response = CachedResult<OperationResult<Name>>;
  const backend: BackendMethods = useServices().backend;
  const cache = useAtomValue(responseCacheAtom);
  const isOnline = useAtomValue(isOnlineAtom);
  const language = useLanguage();
  const request = params === undefined ? undefined : {name, params, language};

  const networkQuery = useQuery<Response>({
    queryKey: [name, 'network', request],
    queryFn: request
      ? async ({signal}) => {
          const result = await backend[name](request.params, {
            language,
            signal,
          });
          cache.writeResult(request, result);
          return {result, savedAt: Date.now()};
        }
      : skipToken,
    staleTime: STALE_TIME_MS,
    retry: false,
    // The reported connectivity can be wrong, so a request is always attempted.
    networkMode: 'always',
    refetchOnReconnect: 'always',
  });

  const error = request && !isOnline ? OFFLINE_ERROR : networkQuery.error;
  const needsCache =
    error !== null &&
    !(error instanceof RequestRejectedError) &&
    !networkQuery.data;

  const cacheQuery = useQuery<Response | null>({
    queryKey: [name, 'cache', request],
    queryFn:
      request && needsCache
        ? () => cache.readResult(request) ?? null
        : skipToken,
    networkMode: 'always',
    gcTime: 0,
  });

  const current = networkQuery.data ?? cacheQuery.data ?? undefined;
  const [previous, setPrevious] = useState(current);
  if (keepsPreviousData && current && current !== previous) {
    setPrevious(current);
  }
  const shown =
    current ?? (keepsPreviousData && request ? previous : undefined);

  return {
    data: shown?.result,
    savedAt: shown?.savedAt,
    isPreviousData: shown !== current,
    isFetching: networkQuery.isFetching || cacheQuery.isFetching,
    error,
    retry: () => networkQuery.refetch(),
  };
}
