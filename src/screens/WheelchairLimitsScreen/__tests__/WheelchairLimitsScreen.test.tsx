import {screen} from '@testing-library/react-native';

import {pressControl} from '../../../../test/support/interactions';
import {renderApp} from '../../../../test/support/renderApp';

async function renderLimits() {
  const services = await renderApp();
  await pressControl('tab', 'Me');
  await pressControl('button', /^Wheelchair limits/);
  return services;
}

test('starts with the standard preset', async () => {
  await renderLimits();

  expect(screen.getByRole('radio', {name: /^Standard/})).toBeChecked();
});

test('sets all three limits from a preset', async () => {
  await renderLimits();

  await pressControl('radio', /^Powered wheelchair/);
  await pressControl('button', 'Back');

  expect(
    screen.getByText('Slope 10%, kerb 5 cm, width 85 cm'),
  ).toBeOnTheScreen();
});

test('selects no preset once a limit is adjusted', async () => {
  await renderLimits();

  await pressControl('button', 'Highest kerb: increase');

  expect(screen.queryByRole('radio', {checked: true})).toBeNull();
});

test('announces an adjusted limit', async () => {
  const {screenReader} = await renderLimits();

  await pressControl('button', 'Narrowest path: decrease');

  expect(screenReader.announce).toHaveBeenLastCalledWith('75 cm');
});
