import {describeOn, PLATFORMS} from './platforms';
import {emitMapEvent, MACAU, MAP_SIZE, renderMap} from './renderMap';

const DEGREES_PER_PX_AT_ZOOM_16 = 360 / (256 * 2 ** 16);
const SHEET_PADDING = {top: 0, bottom: 300};

const createRegion = spanPx => ({
  latitude: MACAU.lat,
  longitude: MACAU.lon,
  longitudeDelta: spanPx * DEGREES_PER_PX_AT_ZOOM_16,
});

async function renderReadyMap(props) {
  const map = renderMap(props);
  await emitMapEvent('onMapReady');
  jest.clearAllMocks();
  return map;
}

describeOn(PLATFORMS, () => {
  test('holds a camera change until the map is ready', async () => {
    const {nativeMap, updateProps} = renderMap();
    await updateProps({camera: {centre: MACAU, zoom: 18, bearing: 90}});
    expect(nativeMap.animateCamera).not.toHaveBeenCalled();
    await emitMapEvent('onMapReady');
    expect(nativeMap.animateCamera.mock.lastCall[0]).toMatchObject({
      zoom: expect.closeTo(18),
      heading: 90,
    });
  });

  test('moves without animation when motion is reduced', async () => {
    const {nativeMap, updateProps} = await renderReadyMap({isAnimated: false});
    await updateProps({camera: {centre: MACAU, zoom: 18}});
    expect(nativeMap.setCamera).toHaveBeenCalledTimes(1);
    expect(nativeMap.animateCamera).not.toHaveBeenCalled();
  });

  test('fits bounds inside a 24 px margin', async () => {
    const {nativeMap, updateProps} = await renderReadyMap();
    const east = MACAU.lon + (MAP_SIZE.width - 48) * DEGREES_PER_PX_AT_ZOOM_16;
    await updateProps({
      camera: {
        bounds: {west: MACAU.lon, east, south: MACAU.lat, north: MACAU.lat},
      },
    });
    expect(nativeMap.animateCamera.mock.lastCall[0].zoom).toBeCloseTo(16);
  });

  test('does not move when only the overlays change', async () => {
    const {nativeMap, updateProps} = await renderReadyMap();
    await updateProps({userPosition: MACAU, padding: {top: 0, bottom: 0}});
    expect(nativeMap.animateCamera).not.toHaveBeenCalled();
  });

  test('repeats the move when the padding changes', async () => {
    const {nativeMap, updateProps} = await renderReadyMap();
    await updateProps({padding: SHEET_PADDING});
    expect(nativeMap.animateCamera).toHaveBeenCalledTimes(1);
  });

  test("keeps the user's pan when the padding changes", async () => {
    const {nativeMap, updateProps} = await renderReadyMap();
    await emitMapEvent('onRegionChangeStart', {}, {isGesture: true});
    await updateProps({padding: SHEET_PADDING});
    expect(nativeMap.animateCamera).not.toHaveBeenCalled();
  });

  test('returns from a pan for a new camera with equal values', async () => {
    const {nativeMap, updateProps, camera} = await renderReadyMap();
    await emitMapEvent('onRegionChangeStart', {}, {isGesture: true});
    await updateProps({camera: {...camera}});
    expect(nativeMap.animateCamera).toHaveBeenCalledTimes(1);
  });

  test('reports the first viewport when the map is ready', async () => {
    const {onViewportChange} = renderMap();
    await emitMapEvent('onMapReady');
    expect(onViewportChange.mock.lastCall[0]).toMatchObject({
      centre: MACAU,
      zoom: 16,
      isUserGesture: false,
    });
  });

  test('reports the viewport after a gesture', async () => {
    const {onViewportChange} = await renderReadyMap();
    await emitMapEvent(
      'onRegionChangeComplete',
      createRegion(MAP_SIZE.width / 2),
      {isGesture: true},
    );
    expect(onViewportChange.mock.lastCall[0]).toMatchObject({
      centre: MACAU,
      zoom: 17,
      isUserGesture: true,
    });
  });

  test('does not report an empty region', async () => {
    const {onViewportChange} = await renderReadyMap();
    await emitMapEvent('onRegionChangeComplete', createRegion(0), {});
    expect(onViewportChange).not.toHaveBeenCalled();
  });

  test('reports the zoom of a rotated map', async () => {
    const camera = {centre: MACAU, zoom: 16, bearing: 90};
    const {onViewportChange} = await renderReadyMap({camera});
    await emitMapEvent(
      'onRegionChangeComplete',
      createRegion(MAP_SIZE.height),
      {isGesture: false},
    );
    expect(onViewportChange.mock.lastCall[0].zoom).toBe(16);
  });
});

describeOn(['android'], () => {
  test('repeats the move when the map is recreated after a tab switch', async () => {
    const {nativeMap} = await renderReadyMap();
    await emitMapEvent('onMapReady');
    expect(nativeMap.animateCamera).toHaveBeenCalledTimes(1);
  });
});
