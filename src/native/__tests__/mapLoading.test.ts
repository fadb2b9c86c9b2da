import {act} from '@testing-library/react-native';

import {describeOn, PLATFORMS, setAppState} from './platforms';
import {
  advanceMapTime,
  emitMapEvent,
  getAllProps,
  renderMap,
} from './renderMap';

describeOn(PLATFORMS, () => {
  test("uses Google's map without its link to Google's directions", () => {
    renderMap();
    expect(getAllProps('MapView')[0]).toMatchObject({
      provider: 'google',
      toolbarEnabled: false,
    });
  });

  test('fails without mounting the native map when there is no API key', () => {
    const {onLoadError} = renderMap({apiKey: ''});
    expect(getAllProps('MapView')).toEqual([]);
    expect(onLoadError).toHaveBeenCalledTimes(1);
  });

  test('fails if no tiles load within 10 s', async () => {
    const {onLoadError} = renderMap();
    await advanceMapTime(10_000);
    expect(onLoadError).toHaveBeenCalledTimes(1);
  });

  test('does not fail once tiles have loaded', async () => {
    const {onLoadError} = renderMap();
    await emitMapEvent('onMapLoaded');
    await advanceMapTime(60_000);
    expect(onLoadError).not.toHaveBeenCalled();
  });

  test('does not time out on a hidden screen', async () => {
    const {onLoadError} = renderMap({isFocused: false});
    await advanceMapTime(60_000);
    expect(onLoadError).not.toHaveBeenCalled();
  });

  test('does not time out while the app is in the background', async () => {
    const {onLoadError} = renderMap();
    await act(() => setAppState('background'));
    await advanceMapTime(60_000);
    expect(onLoadError).not.toHaveBeenCalled();
  });
});
