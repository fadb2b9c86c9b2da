import {screen} from '@testing-library/react-native';

import {version} from '../../../../package.json';
import fixture from '../../../../test/fixtures/backend.json';
import {createFixedBackend} from '../../../../test/support/fixedBackend';
import {pressControl} from '../../../../test/support/interactions';
import {renderApp} from '../../../../test/support/renderApp';

async function renderAbout(backend = createFixedBackend()) {
  await renderApp({backend});
  await pressControl('tab', 'Me');
  await pressControl('button', /^About Evenway/);
}

test.each([
  ['version', `Version ${version}`],
  ['data date', 'Data from 1 Jun 2026'],
  ["data's credit", fixture.city.attribution],
])('shows the %s', async (_, text) => {
  await renderAbout();

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('says when the data has no date', async () => {
  await renderAbout({
    ...createFixedBackend(),
    getCity: async () => ({...fixture.city, dataDate: null}),
  });

  expect(await screen.findByText('Data date unknown')).toBeOnTheScreen();
});

test('says what leaves the phone even without a connection', async () => {
  await renderAbout(createFixedBackend({failure: 'connection'}));

  expect(
    screen.getByText(/never gets a report’s text or photos/),
  ).toBeOnTheScreen();
});
