import {act, fireEvent, screen} from '@testing-library/react-native';

import {
  createFakeLocation,
  createFakeServices,
} from '../../../../test/support/fakeServices';
import {createFixedBackend} from '../../../../test/support/fixedBackend';
import {pressControl} from '../../../../test/support/interactions';
import {renderApp} from '../../../../test/support/renderApp';
import {createStorageWithTrip, resumeTrip} from './resumeTrip';

const FIRST_TURN = 'Turn right onto Harbour Street';

const getMapProps = () => screen.getByTestId('map').props;

test('shows the next instruction, its distance and what remains', async () => {
  const {moveUser} = await resumeTrip();

  await moveUser([0, 70]);

  expect(screen.getByRole('heading', {name: FIRST_TURN})).toBeOnTheScreen();
  expect(screen.getByText('50 m')).toBeOnTheScreen();
  expect(screen.getByText('5 min · 300 m')).toBeOnTheScreen();
});

test('a fix within a step re-renders neither the instruction nor the route line', async () => {
  const {moveUser} = await resumeTrip();
  await moveUser([0, 40]);
  const instructionProps = screen.getByText(FIRST_TURN).props;
  const {routeLines, markers} = getMapProps();

  await moveUser([0, 55]);

  expect(screen.getByText('65 m')).toBeOnTheScreen();
  expect(screen.getByText(FIRST_TURN).props).toBe(instructionProps);
  expect(getMapProps().routeLines).toBe(routeLines);
  expect(getMapProps().markers).toBe(markers);
});

test('the map stops following once the user has moved it', async () => {
  const {moveUser} = await resumeTrip();
  fireEvent(screen.getByTestId('map'), 'viewportChange', {isUserGesture: true});
  const {camera} = getMapProps();

  await moveUser([0, 70]);

  expect(getMapProps().camera).toBe(camera);
});

test('a banner says that speech is unavailable', async () => {
  const {speech} = createFakeServices();
  speech.isAvailable.mockResolvedValue(false);

  await resumeTrip({speech});

  expect(await screen.findByText('Speech is unavailable')).toBeOnTheScreen();
});

test('a banner says that location is lost', async () => {
  await resumeTrip();

  await act(() => jest.advanceTimersByTimeAsync(12_000));

  expect(screen.getByText('Location lost')).toBeOnTheScreen();
});

test('without location, paging speaks the next step', async () => {
  const {speech} = await resumeTrip({
    trip: {mode: 'visually_impaired'},
    location: createFakeLocation('denied'),
  });

  await pressControl('button', 'Next');

  expect(speech.speak.mock.lastCall[0]).toBe(
    `${FIRST_TURN}. Continue for 150 metres`,
  );
});

test("a reroute's hazards stay on show until they are acknowledged", async () => {
  const {moveUser} = await resumeTrip({
    backend: createFixedBackend({hasStepsWarning: true}),
  });

  await moveUser([-60, 0]);
  expect(screen.getByText('12 steps up')).toBeOnTheScreen();
  await pressControl('button', 'Got it');

  expect(screen.queryByText('12 steps up')).toBeNull();
});

test('cancelling End keeps the trip running', async () => {
  const {background} = await resumeTrip();

  await pressControl('button', 'End');
  await pressControl('button', 'Cancel');

  expect(background.stop).not.toHaveBeenCalled();
});

test('confirming End leaves the screen', async () => {
  await resumeTrip();

  await pressControl('button', 'End');
  await pressControl('button', 'End trip');

  expect(screen.getByRole('tab', {name: 'Map'})).toBeSelected();
});

describe('a stored trip', () => {
  test('resumes at its step without a connection', async () => {
    await resumeTrip({
      trip: {alongM: 130},
      backend: createFixedBackend({failure: 'connection'}),
    });

    expect(
      screen.getByRole('heading', {name: 'Turn left onto Museum Lane'}),
    ).toBeOnTheScreen();
  });

  test('is not offered again once discarded', async () => {
    const storage = createStorageWithTrip();
    await renderApp({storage});
    await pressControl('button', 'Discard trip');
    screen.unmount();

    await renderApp({storage});

    expect(screen.queryByText('Resume your trip?')).toBeNull();
  });

  test('is not offered after a day', async () => {
    const updatedAt = new Date(Date.now() - 25 * 60 * 60 * 1000).toISOString();

    await renderApp({storage: createStorageWithTrip({updatedAt})});

    expect(screen.queryByText('Resume your trip?')).toBeNull();
  });
});
