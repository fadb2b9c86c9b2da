import {AppState, Platform} from 'react-native';

export const PLATFORMS = ['android', 'ios'];

const appStateSubscriptions = new Set();

/** Runs each test of the enclosing block on `os`, with fake timers. */
function setUpPlatform(os) {
  beforeEach(() => {
    jest.clearAllMocks();
    jest.useFakeTimers();
    jest.replaceProperty(Platform, 'OS', os);
    appStateSubscriptions.clear();
    AppState.currentState = 'active';
    AppState.addEventListener.mockImplementation((eventName, listener) => {
      const subscription = {eventName, listener};
      appStateSubscriptions.add(subscription);
      return {remove: () => appStateSubscriptions.delete(subscription)};
    });
  });
  afterEach(() => jest.useRealTimers());
}

/** Declares the tests of `declareTests` once for each of `platforms`. */
export function describeOn(platforms, declareTests) {
  describe.each(platforms)('on %s', os => {
    setUpPlatform(os);
    declareTests(os);
  });
}

export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export async function setAppState(state) {
  AppState.currentState = state;
  for (const {eventName, listener} of appStateSubscriptions) {
    if (eventName === 'change' || state === 'active') {
      listener(state);
    }
  }
  await advanceTime();
}
