import Voice from '@react-native-voice/voice';
import {requestMultiple} from 'react-native-permissions';

import {createDictationService} from '../dictation';
import {advanceTime, describeOn, PLATFORMS} from './platforms';

jest.mock('@react-native-voice/voice', () => ({__esModule: true, default: {}}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const speech = {stop: jest.fn()};
const dictation = createDictationService(speech);

beforeEach(() => {
  Object.assign(Voice, {
    start: jest.fn().mockResolvedValue(),
    destroy: jest.fn().mockResolvedValue(),
    isAvailable: jest.fn().mockResolvedValue(true),
  });
});

function createSession(language = 'en') {
  const controller = new AbortController();
  const session = {controller, onPartialText: jest.fn(), result: null};
  dictation
    .recognizeSpeech({
      language,
      onPartialText: session.onPartialText,
      signal: controller.signal,
    })
    .then(result => (session.result = result));
  return session;
}

async function startSession(language) {
  const session = createSession(language);
  await advanceTime();
  return session;
}

async function emitEvent(handlerName, event) {
  Voice[handlerName](event);
  await advanceTime();
}

describeOn(PLATFORMS, () => {
  test('listens in the chosen language', async () => {
    await startSession('zh');
    expect(Voice.start).toHaveBeenCalledWith('zh-CN');
  });

  test('stops text-to-speech first', async () => {
    await startSession();
    expect(speech.stop).toHaveBeenCalled();
  });

  test('does not listen without permission', async () => {
    requestMultiple.mockImplementationOnce(async ([name]) => ({
      [name]: 'blocked',
    }));
    const session = await startSession();
    expect(session.result).toEqual({status: 'failed', reason: 'permission'});
    expect(Voice.start).not.toHaveBeenCalled();
  });

  test('releases the recogniser when aborted', async () => {
    const session = await startSession();
    Voice.destroy.mockClear();
    session.controller.abort();
    await advanceTime();
    expect(session.result).toEqual({status: 'cancelled'});
    expect(Voice.destroy).toHaveBeenCalledTimes(1);
  });

  test('does not listen if aborted during the permission prompt', async () => {
    const session = createSession();
    session.controller.abort();
    await advanceTime();
    expect(session.result).toEqual({status: 'cancelled'});
    expect(Voice.start).not.toHaveBeenCalled();
  });

  test('times out if the recogniser sends no event', async () => {
    const session = await startSession();
    await advanceTime(12_000);
    expect(session.result).toEqual({status: 'failed', reason: 'no_speech'});
  });

  test.each(['start', 'destroy'])(
    'fails as unavailable if %s rejects',
    async method => {
      Voice[method].mockRejectedValue(new Error('Not allowed to bind'));
      const session = await startSession();
      expect(session.result).toEqual({status: 'failed', reason: 'unavailable'});
    },
  );
});

describeOn(['android'], () => {
  test('requests only the microphone', async () => {
    await startSession();
    expect(requestMultiple).toHaveBeenCalledWith([
      'android.permission.RECORD_AUDIO',
    ]);
  });

  test('is unavailable without a recognition service', async () => {
    Voice.isAvailable.mockResolvedValue(false);
    expect(await dictation.isAvailable()).toBe(false);
  });

  test('reports partial text, but not the empty partials', async () => {
    const session = await startSession();
    await emitEvent('onSpeechPartialResults', {value: ['']});
    await emitEvent('onSpeechPartialResults', {value: ['central']});
    expect(session.onPartialText.mock.calls).toEqual([['central']]);
  });

  test('ends with the best match of the final result', async () => {
    const session = await startSession();
    await emitEvent('onSpeechPartialResults', {value: ['central']});
    await advanceTime(3000);
    await emitEvent('onSpeechResults', {
      value: ['central station', 'central nation'],
    });
    expect(session.result).toEqual({
      status: 'recognized',
      text: 'central station',
    });
  });

  test.each([
    ['2', 'Network error', 'network'],
    ['6', 'No speech input', 'no_speech'],
    ['7', 'No match', 'no_speech'],
    ['8', 'RecognitionService busy', 'unavailable'],
    ['9', 'Insufficient permissions', 'permission'],
  ])('maps error %s (%s) to %s', async (code, description, reason) => {
    const session = await startSession();
    await emitEvent('onSpeechError', {
      error: {code, message: `${code}/${description}`},
    });
    expect(session.result).toEqual({status: 'failed', reason});
  });
});

describeOn(['ios'], () => {
  test('requests the microphone and speech recognition', async () => {
    await startSession();
    expect(requestMultiple).toHaveBeenCalledWith([
      'ios.permission.MICROPHONE',
      'ios.permission.SPEECH_RECOGNITION',
    ]);
  });

  test('reports availability without the call that prompts', async () => {
    expect(await dictation.isAvailable()).toBe(true);
    expect(Voice.isAvailable).not.toHaveBeenCalled();
  });

  test('ends 1.5 s after the last result', async () => {
    const session = await startSession();
    await emitEvent('onSpeechResults', {value: ['Central']});
    await advanceTime(1400);
    await emitEvent('onSpeechResults', {value: ['Central station']});
    await advanceTime(1400);
    expect(session.result).toBeNull();
    await advanceTime(100);
    expect(session.result).toEqual({
      status: 'recognized',
      text: 'Central station',
    });
  });

  test('ends as soon as the recogniser does', async () => {
    const session = await startSession();
    await emitEvent('onSpeechResults', {value: ['Central']});
    await emitEvent('onSpeechEnd');
    expect(session.result).toEqual({status: 'recognized', text: 'Central'});
  });

  test.each([
    [
      {code: 'recognition_fail', message: '1110/No speech detected'},
      'no_speech',
    ],
    [{code: 'input'}, 'unavailable'],
    [{message: 'Speech recognition is not available now'}, 'unavailable'],
  ])('maps error %j to %s', async (error, reason) => {
    const session = await startSession();
    await emitEvent('onSpeechError', {error});
    expect(session.result).toEqual({status: 'failed', reason});
  });
});
