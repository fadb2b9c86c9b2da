/** The entry point that hands the app the fixed-JSON backend. */
export const FIXED_BACKEND_PAGE =
  'test/journeys/support/fixedBackendEntry/index.html';
