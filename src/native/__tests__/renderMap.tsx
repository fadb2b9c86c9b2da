import {NavigationContext} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import Config from 'react-native-config';

import GoogleMapView from '../map/GoogleMapView';
import {advanceTime} from './platforms';

jest.mock('react-native-config', () => ({}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

export const MACAU = {lat: 22.1935, lon: 113.5399};
export const SHANGHAI = {lat: 31.3015, lon: 121.51};
export const MAP_SIZE = {width: 400, height: 800};

export const toPoint = ({latitude, longitude}) => ({
  lat: latitude,
  lon: longitude,
});

/** Returns the props of every rendered react-native-maps element of `type`. */
export function getAllProps(type) {
  return screen.UNSAFE_queryAllByType(type).map(element => element.props);
}

export function advanceMapTime(durationMs) {
  return act(() => advanceTime(durationMs));
}

export async function emitMapEvent(handlerName, ...args) {
  act(() => getAllProps('MapView')[0][handlerName](...args));
  await advanceMapTime(20);
}

export function renderMap({
  apiKey = 'key',
  isFocused = true,
  ...overrides
} = {}) {
  Config.GOOGLE_MAPS_API_KEY = apiKey;
  const nativeMap = {animateCamera: jest.fn(), setCamera: jest.fn()};
  const navigation = {isFocused: () => isFocused, addListener: () => jest.fn()};
  const props = {
    datum: 'wgs84',
    language: 'en',
    colorScheme: 'light',
    camera: {centre: MACAU, zoom: 16},
    isAnimated: true,
    padding: {top: 0, bottom: 0},
    markers: [],
    onPress: jest.fn(),
    onMarkerPress: jest.fn(),
    onRouteLinePress: jest.fn(),
    onPinDragEnd: jest.fn(),
    onViewportChange: jest.fn(),
    onLoadError: jest.fn(),
    ...overrides,
  };
  const createMapElement = changes => (
    <NavigationContext value={navigation}>
      <GoogleMapView {...props} {...changes} />
    </NavigationContext>
  );
  render(createMapElement(), {createNodeMock: () => nativeMap});
  fireEvent(screen.root, 'layout', {nativeEvent: {layout: MAP_SIZE}});

  async function updateProps(changes) {
    screen.rerender(createMapElement(changes));
    await advanceMapTime(20);
  }
  return {...props, nativeMap, updateProps};
}
