import type {
  City,
  FacilitiesQuery,
  Facility,
  Language,
  LatLon,
  NearbyQuery,
  Panorama,
  Place,
  Route,
  RouteRequest,
  SearchQuery,
} from '@evenway/contract';

export interface RequestOptions {
  language: Language;
  signal?: AbortSignal;
}

/** The parameters and the result of each backend operation. */
export interface BackendOperations {
  getCity: {params: null; result: City};
  searchPlaces: {params: SearchQuery; result: Place[]};
  getFacilities: {params: FacilitiesQuery; result: Facility[]};
  getFacility: {params: {id: string}; result: Facility};
  getNearbyPlaces: {params: NearbyQuery; result: Place[]};
  getPlace: {params: {id: string}; result: Place};
  findRoutes: {params: RouteRequest; result: Route[]};
  /** The result is null where there is no imagery. */
  getPanorama: {params: LatLon; result: Panorama | null};
}

export type OperationName = keyof BackendOperations;
export type OperationParams<Name extends OperationName> =
  BackendOperations[Name]['params'];
export type OperationResult<Name extends OperationName> =
  BackendOperations[Name]['result'];

/** Each method rejects with `ConnectionError` or `RequestRejectedError`. */
export type BackendMethods = {
  [Name in OperationName]: (
    params: OperationParams<Name>,
    options: RequestOptions,
  ) => Promise<OperationResult<Name>>;
};

export interface Backend extends BackendMethods {
  /** The server's address, without a trailing slash. */
  readonly baseUrl: string;
}

/** A timeout, a network error, a 5xx status or a body that violates the contract. */
export class ConnectionError extends Error {
  override name = 'ConnectionError';
}

/** A 4xx status. `message` is the server's sentence, in the user's language. */
export class RequestRejectedError extends Error {
  override name = 'RequestRejectedError';
  readonly status: number;

  constructor(status: number, message: string) {
    super(message);
    this.status = status;
  }
}
