import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  chooseSearchResult,
  getMarkerTitles,
  getRowNames,
  moveMap,
} from '../../../../test/support/browsing';
import {pressControl} from '../../../../test/support/interactions';
import {renderApp} from '../../../../test/support/renderApp';

async function openNearby(radiusLabel) {
  await renderApp();
  await pressControl('tab', 'Nearby');
  await pressControl('radio', radiusLabel);
  await advanceTime(10);
}

test.each([
  ['500 m', ['Central Station', 'City Museum']],
  ['1 km', ['Central Station', 'City Museum', 'Old Market']],
])('lists the places within %s', async (radiusLabel, expectedNames) => {
  await openNearby(radiusLabel);

  expect(getRowNames()).toEqual(expectedNames);
});

test('lists the other places by distance from the searched place', async () => {
  await renderApp();
  await chooseSearchResult('Old Market');

  await pressControl('button', 'Nearby services');
  await pressControl('radio', '1 km');
  await advanceTime(10);

  expect(getRowNames()).toEqual(['City Museum', 'Central Station']);
});

test('filters the map by service type', async () => {
  await openNearby('1 km');
  await pressControl('button', 'Show map');
  await moveMap();

  await pressControl('checkbox', 'Culture');

  expect(getMarkerTitles()).toEqual(['City Museum']);
});

test('accepts neither limited nor unknown as an accessible entrance', async () => {
  await openNearby('1 km');

  await pressControl('checkbox', 'Accessible entrance');

  expect(getRowNames()).toEqual(['Central Station']);
});

test('counts the places that a filter hides for lack of data', async () => {
  await openNearby('1 km');

  await pressControl('checkbox', 'Accessible parking');

  expect(
    screen.getByText('2 more may qualify, but their access is unknown.'),
  ).toBeOnTheScreen();
});
