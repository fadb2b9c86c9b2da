import {act, fireEvent, screen} from '@testing-library/react-native';
import {useImperativeHandle} from 'react';
import {View} from 'react-native';

import fixture from '../../../../test/fixtures/backend.json';
import {createFixedBackend} from '../../../../test/support/fixedBackend';
import {pressControl} from '../../../../test/support/interactions';
import {resumeTrip} from './resumeTrip';

const NOTICE = 'No panorama here';
const [DEPARTURE, FIRST_TURN] = fixture.route.steps;

const getImageUrl = ({lat}) => `/media/panoramas/${lat}.jpg`;

function sendViewerEvent(type, step = DEPARTURE) {
  const data = JSON.stringify({type, imageUrl: getImageUrl(step)});
  fireEvent(
    screen.getByTestId('web-view', {includeHiddenElements: true}),
    'message',
    data,
  );
}

/** Returns the commands that the viewer page has received. */
async function openPanorama() {
  const commands = [];
  function WebView({ref, ...props}) {
    useImperativeHandle(ref, () => ({
      postMessage: data => commands.push(JSON.parse(data)),
    }));
    return <View testID="web-view" {...props} />;
  }
  const backend = {
    ...createFixedBackend(),
    getPanorama: async point => ({
      ...fixture.panorama,
      ...point,
      imageUrl: getImageUrl(point),
    }),
  };

  const {moveUser} = await resumeTrip({
    trip: {mode: 'panorama'},
    backend,
    WebView,
  });
  await screen.findByRole('button', {name: 'Look left'});
  sendViewerEvent('ready');
  return {commands, moveUser};
}

test('shows the date and the credit', async () => {
  await openPanorama();

  expect(
    screen.getByText('15 Mar 2026 · Fixture photographer'),
  ).toBeOnTheScreen();
});

test('faces the way ahead at the next decision point', async () => {
  const {commands, moveUser} = await openPanorama();

  await moveUser([0, 70]);

  expect(commands.findLast(({type}) => type === 'show')).toMatchObject({
    imageUrl: getImageUrl(FIRST_TURN),
    arrow: {yaw: 90, rotation: 0},
  });
});

test('loads the next image once the current one is on show', async () => {
  const {commands} = await openPanorama();

  sendViewerEvent('loaded');

  expect(commands.at(-1)).toEqual({
    type: 'preload',
    imageUrl: getImageUrl(FIRST_TURN),
  });
});

test('turns by button', async () => {
  const {commands} = await openPanorama();

  await pressControl('button', 'Look left');

  expect(commands.at(-1)).toEqual({type: 'turn', degrees: -45});
});

test('falls back on the map when the image fails', async () => {
  await openPanorama();

  sendViewerEvent('failed');

  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  expect(screen.getByTestId('map')).toBeOnTheScreen();
});

test('shows the map until a slow image has loaded', async () => {
  await openPanorama();

  await act(() => jest.advanceTimersByTimeAsync(9000));
  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  sendViewerEvent('loaded');

  expect(screen.queryByText(NOTICE)).toBeNull();
});

test('reloads a failed page at the next decision point', async () => {
  const {moveUser} = await openPanorama();
  fireEvent(screen.getByTestId('web-view'), 'error');
  expect(screen.getByText(NOTICE)).toBeOnTheScreen();

  await moveUser([0, 70]);

  expect(screen.getByTestId('web-view')).toBeOnTheScreen();
});
