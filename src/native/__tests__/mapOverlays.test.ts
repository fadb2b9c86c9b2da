import {getDistanceM, toCoordinate} from '@evenway/contract';

import {MARKER_SOURCES} from '@/assets/markers';

import {describeOn, PLATFORMS} from './platforms';
import {
  emitMapEvent,
  getAllProps,
  MACAU,
  renderMap,
  SHANGHAI,
  toPoint,
} from './renderMap';

const createMarker = (id, point = MACAU) => ({
  id,
  ...point,
  image: 'lift',
  title: 'Lift',
});
const createLine = (id, isSelected, point = MACAU) => ({
  id,
  isSelected,
  geometry: [toCoordinate(point)],
});
const COORDINATE = {latitude: MACAU.lat, longitude: MACAU.lon};

describeOn(PLATFORMS, os => {
  test("passes a marker's PNG in the platform's own prop", () => {
    renderMap({markers: [createMarker('a')]});
    const [{image, icon}] = getAllProps('Marker');
    const propName = os === 'android' ? 'image' : 'icon';
    expect({image, icon}).toEqual({[propName]: MARKER_SOURCES.lift});
  });

  test('stacks markers in order, then the user, then the draggable pin', () => {
    renderMap({
      markers: [createMarker('a'), createMarker('b')],
      userPosition: MACAU,
      draggablePin: MACAU,
    });
    expect(getAllProps('Marker').map(({zIndex}) => zIndex)).toEqual([
      0, 1, 2, 3,
    ]);
  });

  test('does not shift a pin in Macau', () => {
    renderMap({markers: [createMarker('a')]});
    expect(getAllProps('Marker')[0].coordinate).toEqual(COORDINATE);
  });

  test('shifts a pin in Shanghai about 470 m to the south-east', () => {
    renderMap({datum: 'gcj02', markers: [createMarker('a', SHANGHAI)]});
    const drawn = toPoint(getAllProps('Marker')[0].coordinate);
    expect(drawn.lat - SHANGHAI.lat).toBeCloseTo(-0.002, 3);
    expect(drawn.lon - SHANGHAI.lon).toBeCloseTo(0.0044, 3);
  });

  test('shifts the ring, routes, user and camera as it shifts pins', () => {
    renderMap({
      datum: 'gcj02',
      camera: {centre: SHANGHAI, zoom: 16},
      markers: [createMarker('a', SHANGHAI)],
      userPosition: SHANGHAI,
      ring: {centre: SHANGHAI, radiusM: 500},
      routeLines: [createLine('r', true, SHANGHAI)],
    });
    const [pin, user] = getAllProps('Marker');
    expect(user.coordinate).toEqual(pin.coordinate);
    expect(getAllProps('Circle')[0].center).toEqual(pin.coordinate);
    expect(getAllProps('Polyline')[0].coordinates).toEqual([pin.coordinate]);
    expect(getAllProps('MapView')[0].initialCamera.center).toEqual(
      pin.coordinate,
    );
  });

  test('converts a pin dragged in Shanghai back to within 1 m', () => {
    const {onPinDragEnd} = renderMap({datum: 'gcj02', draggablePin: SHANGHAI});
    const [{coordinate, onDragEnd}] = getAllProps('Marker');
    onDragEnd({nativeEvent: {coordinate}});
    expect(getDistanceM(onPinDragEnd.mock.lastCall[0], SHANGHAI)).toBeLessThan(
      1,
    );
  });

  test('draws the selected route above a later alternative', () => {
    renderMap({routeLines: [createLine('a', true), createLine('b', false)]});
    expect(getAllProps('Polyline').map(({zIndex}) => zIndex)).toEqual([
      3, 4, 1, 2,
    ]);
  });

  test('reports a pressed route', () => {
    const {onRouteLinePress} = renderMap({
      routeLines: [createLine('b', false)],
    });
    getAllProps('Polyline')
      .find(({tappable}) => tappable)
      .onPress();
    expect(onRouteLinePress).toHaveBeenCalledWith('b');
  });

  test('reports a pressed marker', async () => {
    const {onMarkerPress} = renderMap({markers: [createMarker('a')]});
    await emitMapEvent('onMarkerPress', {nativeEvent: {id: 'a'}});
    expect(onMarkerPress).toHaveBeenCalledWith('a');
  });

  test("ignores a press on the user's position", async () => {
    const {onMarkerPress} = renderMap({userPosition: MACAU});
    const id = os === 'android' ? null : 'unknown';
    await emitMapEvent('onMarkerPress', {nativeEvent: {id}});
    expect(onMarkerPress).not.toHaveBeenCalled();
  });

  test.each(['onPress', 'onPoiClick'])(
    'reports %s as a press on the map',
    async handlerName => {
      const {onPress} = renderMap();
      await emitMapEvent(handlerName, {
        nativeEvent: {action: 'press', coordinate: COORDINATE},
      });
      expect(onPress).toHaveBeenCalledWith(MACAU);
    },
  );

  test.each(['marker-press', 'polyline-press'])(
    'does not report %s as a press on the map',
    async action => {
      const {onPress} = renderMap();
      await emitMapEvent('onPress', {
        nativeEvent: {action, coordinate: COORDINATE},
      });
      expect(onPress).not.toHaveBeenCalled();
    },
  );
});
