import {View} from 'react-native';

import {createFixedBackend} from './fixedBackend';

export function createMemoryStorage(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  return {
    getString: key => values.get(key),
    setString: jest.fn((key, value) => void values.set(key, value)),
    removeKey: key => void values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}

/** Replays its latest value, if it has one, to each new listener. */
function createEmitter(initialValue?) {
  const listeners = new Set();
  let latestValue = initialValue;
  return {
    getValue: () => latestValue,
    getListenerCount: () => listeners.size,
    emit(value) {
      latestValue = value;
      [...listeners].forEach(listener => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      if (latestValue !== undefined) {
        listener(latestValue);
      }
      return () => void listeners.delete(listener);
    },
  };
}

export function createFakeLocation(initialPermission = 'granted') {
  const permission = createEmitter(initialPermission);
  const fixes = createEmitter();
  return {
    requestPermission: jest.fn(async () => permission.getValue()),
    watchPermission: permission.subscribe,
    watchPosition: jest.fn(fixes.subscribe),
    openSettings: jest.fn(async () => {}),
    setPermission: permission.emit,
    getWatchCount: fixes.getListenerCount,
    emitFix: fix =>
      fixes.emit({accuracyM: 5, heading: null, timestamp: Date.now(), ...fix}),
  };
}

function createFakeConnectivity() {
  const isOnline = createEmitter(true);
  return {watchOnline: isOnline.subscribe, setOnline: isOnline.emit};
}

/** Services for Jest. The map and the web view expose their props by test id. */
export function createFakeServices(overrides = {}) {
  return {
    backend: createFixedBackend(),
    storage: createMemoryStorage(),
    cacheStorage: createMemoryStorage(),
    location: createFakeLocation(),
    connectivity: createFakeConnectivity(),
    speech: {
      isAvailable: jest.fn(async () => true),
      speak: jest.fn(async () => {}),
      stop: jest.fn(async () => {}),
    },
    dictation: {
      isAvailable: jest.fn(async () => true),
      recognizeSpeech: jest.fn(async () => ({status: 'cancelled'})),
    },
    photos: {
      pickPhotos: jest.fn(async () => ({status: 'cancelled'})),
      storePhoto: jest.fn(async ({uri}) => `photos/${uri}`),
      getPhotoUri: path => `file:///${path}`,
      listPhotoPaths: jest.fn(async () => []),
      deletePhoto: jest.fn(async () => {}),
    },
    vibration: {vibrate: jest.fn()},
    sharing: {shareText: jest.fn(async () => {})},
    locale: {getDeviceLanguage: () => 'en'},
    keepAwake: {setKeepAwake: jest.fn()},
    background: {start: jest.fn(async () => {}), stop: jest.fn(async () => {})},
    screenReader: {announce: jest.fn(), moveFocus: jest.fn()},
    MapView: props => <View testID="map" {...props} />,
    WebView: props => <View testID="web-view" {...props} />,
    ...overrides,
  };
}
