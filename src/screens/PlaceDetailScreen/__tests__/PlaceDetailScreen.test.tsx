import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  getMapProps,
  getRowNames,
} from '../../../../test/support/browsing';
import {pressControl} from '../../../../test/support/interactions';
import {renderApp} from '../../../../test/support/renderApp';

let services;

beforeEach(async () => {
  services = await renderApp();
  await pressControl('tab', 'Nearby');
  await pressControl('button', /^City Museum, /);
  await advanceTime(10);
});

test('distinguishes limited, no and unknown access', () => {
  const [entrance, toilet, parking] = screen.getAllByText(
    /^(Yes|Limited|No|Unknown)$/,
  );

  expect(entrance).toHaveTextContent('Limited');
  expect(toilet).toHaveTextContent('No');
  expect(parking).toHaveTextContent('Unknown');
});

test('lists the nearest facility of each category', () => {
  expect(getRowNames()).toEqual([
    'Museum ramp',
    'Station lift',
    'Station toilet',
  ]);
});

test('shares all three access values', async () => {
  await pressControl('button', 'Share');

  expect(services.sharing.shareText.mock.lastCall[0].message).toContain(
    'Accessible entrance: Limited\nAccessible toilet: No\nAccessible parking: Unknown',
  );
});

test('centres the Map tab on the place', async () => {
  await pressControl('button', 'Show facilities on the map');

  expect(screen.getByRole('tab', {name: 'Map'})).toBeSelected();
  expect(getMapProps().ring.centre.name).toBe('City Museum');
});
