import {fireEvent, screen} from '@testing-library/react-native';

import {typeSearchText} from '../../../../test/support/browsing';
import {createMemoryStorage} from '../../../../test/support/fakeServices';
import {pressControl} from '../../../../test/support/interactions';
import {renderApp} from '../../../../test/support/renderApp';
import {
  CENTRAL_STATION,
  createFavorite,
  encodeCollections,
} from '../../../../test/support/userData';

const findDestination = name =>
  screen.findByRole('button', {
    name: `Services around ${name}. Change the destination`,
  });

async function pressMap(point) {
  await pressControl('button', 'Choose on the map');
  fireEvent(screen.getByTestId('map'), 'press', point);
}

beforeEach(async () => {
  const favorites = [createFavorite(CENTRAL_STATION)];
  await renderApp({
    storage: createMemoryStorage(encodeCollections({favorites})),
  });
  await pressControl('tab', 'Nearby');
  await pressControl('button', /Change the destination/);
});

test('picks a search result', async () => {
  await typeSearchText('old');

  await pressControl('button', /^Old Market, /);

  expect(await findDestination('Old Market')).toBeOnTheScreen();
});

test('picks a favourite', async () => {
  await pressControl('button', /^Central Station, /);

  expect(await findDestination('Central Station')).toBeOnTheScreen();
});

test('picks a point on the map', async () => {
  await pressMap({lat: 22.103, lon: 113.607});

  await pressControl('button', 'Use this point');

  expect(await findDestination('Point on the map')).toBeOnTheScreen();
});

test('refuses a point outside the city', async () => {
  await pressMap({lat: 23, lon: 113.6});

  expect(
    screen.getByText('This point is outside Fixture City.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Use this point'})).toBeDisabled();
});

test('changes nothing when the user goes back', async () => {
  await pressControl('button', 'Back');

  expect(await findDestination('City centre')).toBeOnTheScreen();
});
