import {screen, userEvent} from '@testing-library/react-native';

import {renderApp} from '../../test/support/renderApp';

test('opens on the Map tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', {name: 'Map'})).toBeSelected();
});

test('switches tabs', async () => {
  await renderApp();

  await userEvent.press(screen.getByRole('tab', {name: 'Me'}));

  expect(screen.getByRole('tab', {name: 'Me'})).toBeSelected();
});

test("starts in the device's language", async () => {
  await renderApp({locale: {getDeviceLanguage: () => 'zh'}});

  expect(screen.getByRole('tab', {name: '地图'})).toBeOnTheScreen();
});
