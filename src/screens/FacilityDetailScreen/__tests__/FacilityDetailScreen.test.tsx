import {screen} from '@testing-library/react-native';

import {chooseSearchResult} from '../../../../test/support/browsing';
import {createFixedBackend} from '../../../../test/support/fixedBackend';
import {pressControl} from '../../../../test/support/interactions';
import {renderApp} from '../../../../test/support/renderApp';
import {STATION_LIFT} from '../../../../test/support/userData';

const PHOTOS = ['/media/door.jpg', '/media/cabin.jpg'];

/** `changes` are what the server has learnt since it listed the lift. */
async function openLift(changes = {}) {
  const services = await renderApp({
    backend: {
      ...createFixedBackend(),
      getFacility: async () => ({...STATION_LIFT, ...changes}),
    },
  });
  await chooseSearchResult('Station lift');
  return services;
}

test('shows the status, attributes, date and source', async () => {
  await openLift();

  for (const text of ['Open', '90 cm', '0–1', '4 May 2026', 'Catalogue']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('says what is unknown', async () => {
  await openLift({status: 'unknown', attributes: {}, lastVerified: null});

  expect(screen.getByText('Status unknown')).toBeOnTheScreen();
  expect(screen.getAllByText('Unknown')).toHaveLength(3);
  expect(screen.getByText('Not verified')).toBeOnTheScreen();
});

test('shares a summary that needs no app', async () => {
  const {sharing} = await openLift();

  await pressControl('button', 'Share');

  expect(sharing.shareText.mock.lastCall[0].message.split('\n')).toEqual([
    'Station lift',
    'Lift',
    'Open',
    'Door width: 90 cm',
    'Floor: 0–1',
    'Address: 1 Station Road',
    'Last verified: 4 May 2026',
    'Source: Catalogue',
    'Map: https://www.openstreetmap.org/?mlat=22.100090&mlon=113.600194#map=19/22.100090/113.600194',
    'Shared from Evenway, the accessibility map',
  ]);
});

test('opens the pressed photo full screen', async () => {
  await openLift({photos: PHOTOS});

  await pressControl('button', 'Photo 2 of 2');

  expect(screen.getByRole('heading', {name: 'Photo 2 of 2'})).toBeOnTheScreen();
});

test('pages through photos without a swipe', async () => {
  await openLift({photos: PHOTOS});
  await pressControl('button', 'Photo 1 of 2');

  await pressControl('button', 'Next photo');

  expect(screen.getByRole('heading', {name: 'Photo 2 of 2'})).toBeOnTheScreen();
});

test('offers a way back after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await openLift({attributes: null});
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();

  await pressControl('button', 'Back');

  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
  consoleError.mockRestore();
});
