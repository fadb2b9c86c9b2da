import {errorResponseSchema} from '@evenway/contract';
import axios, {type AxiosRequestConfig} from 'axios';

import {
  type Backend,
  ConnectionError,
  type OperationName,
  type OperationResult,
  type RequestOptions,
  RequestRejectedError,
} from './backend';
import {RESULT_SCHEMAS} from './resultSchemas';

const TIMEOUT_MS = 10_000;

/** Only a 4xx with our error body is a rejection; a Wi-Fi portal's 403 is not. */
function toBackendError(error: unknown): Error {
  const response = axios.isAxiosError(error) ? error.response : undefined;
  const body = errorResponseSchema.safeParse(response?.data);
  if (response && response.status < 500 && body.success) {
    return new RequestRejectedError(response.status, body.data.message);
  }
  return new ConnectionError(String(error));
}

export function createHttpBackend(serverUrl: string): Backend {
  const baseUrl = serverUrl.replace(/\/+$/, '');
  const client = axios.create({baseURL: baseUrl, timeout: TIMEOUT_MS});

  async function sendRequest<Name extends OperationName>(
    name: Name,
    config: AxiosRequestConfig,
    {language, signal}: RequestOptions,
  ): Promise<OperationResult<Name>> {
    try {
      const headers = {'Accept-Language': language};
      const response = await client.request({...config, headers, signal});
      return RESULT_SCHEMAS[name].parse(response.data);
    } catch (error) {
      throw toBackendError(error);
    }
  }

  return {
    baseUrl,
    getCity: (_params, options) =>
      sendRequest('getCity', {url: '/city'}, options),
    searchPlaces: (params, options) =>
      sendRequest('searchPlaces', {url: '/search', params}, options),
    getFacilities(query, options) {
      const params = {...query, categories: query.categories?.join(',')};
      return sendRequest(
        'getFacilities',
        {url: '/facilities', params},
        options,
      );
    },
    getFacility({id}, options) {
      const url = `/facilities/${encodeURIComponent(id)}`;
      return sendRequest('getFacility', {url}, options);
    },
    getNearbyPlaces(query, options) {
      const params = {...query, types: query.types?.join(',')};
      return sendRequest('getNearbyPlaces', {url: '/nearby', params}, options);
    },
    getPlace({id}, options) {
      const url = `/places/${encodeURIComponent(id)}`;
      return sendRequest('getPlace', {url}, options);
    },
    findRoutes: (data, options) =>
      sendRequest('findRoutes', {url: '/route', method: 'POST', data}, options),
    async getPanorama({lat, lon}, options) {
      try {
        const config = {url: '/panorama', params: {lat, lon}};
        return await sendRequest('getPanorama', config, options);
      } catch (error) {
        if (error instanceof RequestRejectedError && error.status === 404) {
          return null;
        }
        throw error;
      }
    },
  };
}
