import type {GeolocationResponse} from '@react-native-community/geolocation';
import {Platform} from 'react-native';

import type {LocationFix} from '@/services/location';

const MAX_FIX_AGE_MS = 10_000;
const MIN_HEADING_SPEED_MPS = 0.5;

/** An unknown heading or speed is 0 on Android and -1 on iOS. */
function getHeading({heading, speed}: GeolocationResponse['coords']) {
  const isMoving = speed !== null && speed >= MIN_HEADING_SPEED_MPS;
  return isMoving && heading !== null && heading > 0 ? heading : null;
}

/** Returns null for the cached and invalid positions that iOS emits. */
export function toLocationFix(
  position: GeolocationResponse,
): LocationFix | null {
  const {coords} = position;
  // Android's fixes are fresh, but carry satellite time, not the device's.
  const timestamp = Platform.OS === 'android' ? Date.now() : position.timestamp;
  if (coords.accuracy < 0 || Date.now() - timestamp > MAX_FIX_AGE_MS) {
    return null;
  }
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    heading: getHeading(coords),
    timestamp,
  };
}
