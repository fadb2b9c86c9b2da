import Config from 'react-native-config';

export function getApiUrl(): string {
  const apiUrl = Config.API_URL ?? '';
  if (!/^https?:\/\/./.test(apiUrl)) {
    throw new Error(
      `API_URL must be an http(s) URL, but is "${apiUrl}". Set it in .env and rebuild the native app.`,
    );
  }
  return apiUrl;
}

export function hasMapsApiKey(): boolean {
  return Boolean(Config.GOOGLE_MAPS_API_KEY);
}
