import {voiceRateAtom} from '@/atoms/settings';

import {createRoute, toPoint} from '../../../test/support/createRoute';
import {SHAPES} from '../../guidance/__tests__/shapes';
import {startTestTrip} from './startTestTrip';

const STEPS_WARNING = {
  type: 'steps',
  ...toPoint([0, 40]),
  distanceAlongM: 40,
  detail: '12 steps up',
};
const PAUSED = {tripOptions: {isVoiceOn: false}};

test('speaks a trip from door to door', async () => {
  const trip = await startTestTrip({routeOptions: {warnings: [STEPS_WARNING]}});

  await trip.walkToEnd();

  expect(trip.getSpokenTexts()).toEqual([
    'Head north',
    'Caution in 30 metres: 12 steps up',
    'In 50 metres, turn right',
    'In 10 metres, turn right',
    'In 50 metres, arrive at your destination',
    'You have arrived. Your destination is 10 metres straight ahead',
  ]);
});

test('speaks in the chosen language and at the chosen rate', async () => {
  const trip = await startTestTrip({
    locale: {getDeviceLanguage: () => 'zh'},
    routeOptions: {maneuvers: {1: {maneuver: 'right', instruction: '右转'}}},
  });
  trip.store.set(voiceRateAtom, 1.5);

  await trip.standAt([0, 50]);

  expect(trip.services.speech.speak).toHaveBeenLastCalledWith('50米后，右转', {
    language: 'zh',
    rate: 1.5,
  });
});

test('speaks the gap to the destination with its direction', async () => {
  const trip = await startTestTrip({
    routeOptions: {target: toPoint([90, 140]), endsAt: 'entrance'},
  });

  await trip.walkToEnd();

  expect(trip.getSpokenTexts().at(-1)).toBe(
    'You have arrived at the end of the route. The entrance is 40 metres to your left',
  );
});

test('Repeat says the instruction, the street and the distance left', async () => {
  const trip = await startTestTrip();
  await trip.standAt([0, 60]);

  trip.controller.repeatInstruction();

  expect(trip.getSpokenTexts().at(-1)).toBe(
    'In 40 metres, turn right. You are on Station Road. 140 metres to go',
  );
});

test('words a close second turn as following the first', async () => {
  const trip = await startTestTrip({
    tripOptions: {route: createRoute(SHAPES.shortDogleg)},
  });
  await trip.standAt([0, 90]);

  await trip.standAt([0, 97]);

  expect(trip.getSpokenTexts().slice(-2)).toEqual([
    'In 10 metres, turn right',
    'Then, after 10 metres, turn left',
  ]);
});

test('play speaks a turn that was cued while the voice was paused', async () => {
  const trip = await startTestTrip({
    tripOptions: {route: createRoute(SHAPES.shortDogleg), isVoiceOn: false},
  });
  await trip.standAt([0, 99]);

  trip.controller.toggleVoice();
  await trip.standAt([0, 99]);

  expect(trip.getSpokenTexts()).toEqual([
    'Turn right',
    'Then, after 10 metres, turn left',
  ]);
});

test('play speaks a hazard that was cued while the voice was paused', async () => {
  const trip = await startTestTrip({
    ...PAUSED,
    routeOptions: {warnings: [STEPS_WARNING]},
  });
  await trip.standAt([0, 31]);

  trip.controller.toggleVoice();
  await trip.standAt([0, 31]);

  expect(trip.getSpokenTexts().at(-1)).toBe(
    'Caution in 10 metres: 12 steps up',
  );
});

test('Repeat includes a second turn that follows at once', async () => {
  const trip = await startTestTrip({
    tripOptions: {route: createRoute(SHAPES.shortDogleg)},
  });
  await trip.standAt([0, 99]);

  trip.controller.repeatInstruction();

  expect(trip.getSpokenTexts().at(-1)).toMatch(
    /^Turn right. Then, after 10 metres, turn left/,
  );
});

test('pausing stops the current speech', async () => {
  const trip = await startTestTrip();

  trip.controller.toggleVoice();

  expect(trip.services.speech.stop).toHaveBeenCalled();
});

test('sends nothing to the screen reader while it speaks', async () => {
  const trip = await startTestTrip();

  await trip.walkToEnd();

  expect(trip.services.screenReader.announce).not.toHaveBeenCalled();
});

test('sends cues only to the screen reader while the voice is paused', async () => {
  const trip = await startTestTrip(PAUSED);

  await trip.standAt([0, 50]);

  expect(trip.services.screenReader.announce).toHaveBeenLastCalledWith(
    'In 50 metres, turn right',
  );
  expect(trip.getSpokenTexts()).toEqual([]);
});

test('vibrates for the turn and the arrival when speech fails', async () => {
  const trip = await startTestTrip();
  trip.services.speech.speak.mockRejectedValue(new Error('No engine'));

  await trip.walkToEnd();

  expect(trip.getVibrations()).toEqual(['right', 'arrival']);
});

test('tries speech again after a failure', async () => {
  const trip = await startTestTrip();
  trip.services.speech.speak.mockRejectedValueOnce(new Error('No audio focus'));
  await trip.standAt([0, 50]);
  expect(trip.getState().isSpeechAvailable).toBe(false);

  await trip.standAt([0, 90]);

  expect(trip.getState().isSpeechAvailable).toBe(true);
});

test('speaks a lost location and its recovery once each', async () => {
  const trip = await startTestTrip();

  await jest.advanceTimersByTimeAsync(60_000);
  await trip.standAt([0, 0]);

  expect(trip.getSpokenTexts()).toEqual([
    'Head north',
    'Location lost',
    'Location restored',
  ]);
});

test('vibrates for a lost location while the voice is paused', async () => {
  const trip = await startTestTrip(PAUSED);

  await jest.advanceTimersByTimeAsync(11_000);

  expect(trip.getVibrations()).toEqual(['alert']);
});
