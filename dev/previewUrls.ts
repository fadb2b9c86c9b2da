/** The preview proxies this path to the server's root. */
export const API_PATH = '/api';

/** Shows the app without the simulator's panel. Its stand-ins still work. */
export const APP_ONLY_QUERY = '?app-only';
