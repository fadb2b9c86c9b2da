import Tts from 'react-native-tts';

import {createSpeechService} from '../speech';
import {advanceTime, describeOn, PLATFORMS} from './platforms';

jest.mock('react-native-tts', () => ({__esModule: true, default: {}}));

const ENGLISH = {language: 'en', rate: 1};
let speech;
let listeners;
let utteranceId;

function setUpEngine(os) {
  beforeEach(() => {
    listeners = {};
    utteranceId = os === 'android' ? '-1204607085' : 105553116266496;
    Object.assign(Tts, {
      addListener: (name, listener) => (listeners[name] = listener),
      getInitStatus: jest.fn().mockResolvedValue('success'),
      setDefaultLanguage: jest.fn().mockResolvedValue('success'),
      setDefaultRate: jest.fn().mockResolvedValue('success'),
      setDucking: jest.fn().mockResolvedValue('success'),
      setIgnoreSilentSwitch: jest.fn().mockResolvedValue(true),
      speak: jest.fn().mockResolvedValue(utteranceId),
      stop: jest.fn().mockResolvedValue(true),
    });
    speech = createSpeechService();
  });
}

async function emitEvents(...names) {
  names.forEach(name => listeners[name]({utteranceId}));
  await advanceTime();
}

/** Returns an object whose `state` follows the promise that `speak` returns. */
async function startSpeaking(text = 'Turn left', options = ENGLISH) {
  const call = {state: 'pending'};
  speech.speak(text, options).then(
    () => (call.state = 'resolved'),
    () => (call.state = 'rejected'),
  );
  await advanceTime();
  return call;
}

describeOn(PLATFORMS, os => {
  setUpEngine(os);

  test('selects Chinese by language and region', async () => {
    await startSpeaking('左转', {language: 'zh', rate: 1});
    expect(Tts.setDefaultLanguage).toHaveBeenCalledWith('zh-CN');
  });

  test('ducks other audio', async () => {
    await startSpeaking();
    expect(Tts.setDucking).toHaveBeenCalledWith(true);
  });

  test('is available when the engine has the voice', async () => {
    expect(await speech.isAvailable('zh')).toBe(true);
  });

  test('is unavailable when the voice is missing', async () => {
    const code = os === 'android' ? 'lang_missing_data' : 'not_found';
    Tts.setDefaultLanguage.mockRejectedValue({code});
    expect(await speech.isAvailable('zh')).toBe(false);
  });

  test('rejects instead of speaking in the wrong voice', async () => {
    Tts.setDefaultLanguage.mockRejectedValue({code: 'not_found'});
    expect((await startSpeaking()).state).toBe('rejected');
    expect(Tts.speak).not.toHaveBeenCalled();
  });

  test('resolves only when the utterance finishes', async () => {
    const call = await startSpeaking();
    await emitEvents('tts-start');
    expect(call.state).toBe('pending');
    await emitEvents('tts-finish');
    expect(call.state).toBe('resolved');
  });

  test('resolves when the system interrupts the utterance', async () => {
    const call = await startSpeaking();
    await emitEvents('tts-start', 'tts-cancel');
    expect(call.state).toBe('resolved');
  });

  test('resolves after a timeout if the finish event is lost', async () => {
    const call = await startSpeaking();
    await emitEvents('tts-start');
    await advanceTime(10_000);
    expect(call.state).toBe('resolved');
  });

  test('rejects after a timeout if the utterance never starts', async () => {
    const call = await startSpeaking();
    await advanceTime(10_000);
    expect(call.state).toBe('rejected');
  });

  test('stops the current utterance when given a new one', async () => {
    const first = await startSpeaking('Continue');
    await startSpeaking('Turn left');
    expect(Tts.stop.mock.calls).toEqual([[false]]);
    expect(first.state).toBe('resolved');
  });

  test('says nothing if stopped while the engine is being configured', async () => {
    const speaking = speech.speak('Turn left', ENGLISH);
    await Promise.all([speech.stop(), speaking, advanceTime()]);
    expect(Tts.speak).not.toHaveBeenCalled();
  });
});

describeOn(['android'], os => {
  setUpEngine(os);

  test.each([0.5, 1, 2])('passes rate %d untransformed', async rate => {
    await startSpeaking('Turn left', {language: 'en', rate});
    expect(Tts.setDefaultRate).toHaveBeenCalledWith(rate, true);
  });

  test('is unavailable without an engine', async () => {
    Tts.getInitStatus.mockRejectedValue({code: 'no_engine'});
    expect(await speech.isAvailable('en')).toBe(false);
  });

  test('is unavailable if the engine never initialises', async () => {
    Tts.getInitStatus.mockReturnValue(new Promise(() => {}));
    const availability = speech.isAvailable('en');
    await advanceTime(5000);
    expect(await availability).toBe(false);
  });

  test('rejects when audio focus is refused', async () => {
    Tts.speak.mockRejectedValue(new Error('failed to request audio focus'));
    expect((await startSpeaking()).state).toBe('rejected');
  });

  test('rejects on a synthesis error', async () => {
    const call = await startSpeaking();
    await emitEvents('tts-error');
    expect(call.state).toBe('rejected');
  });

  test('ignores the cancellation of a replaced utterance with the same id', async () => {
    await startSpeaking('Turn left');
    const repeat = await startSpeaking('Turn left');
    await emitEvents('tts-cancel');
    expect(repeat.state).toBe('pending');
  });
});

describeOn(['ios'], os => {
  setUpEngine(os);

  test.each([
    [0.5, 0.25],
    [1, 0.5],
    [2, 0.667],
  ])('maps rate %d to %d', async (rate, expected) => {
    await startSpeaking('Turn left', {language: 'en', rate});
    expect(Tts.setDefaultRate.mock.calls[0][0]).toBeCloseTo(expected);
  });

  test('ignores the silent switch', async () => {
    await startSpeaking();
    expect(Tts.setIgnoreSilentSwitch).toHaveBeenCalledWith('ignore');
  });

  test('does not subscribe to the error event that iOS lacks', () => {
    expect(Object.keys(listeners)).toEqual([
      'tts-start',
      'tts-finish',
      'tts-cancel',
    ]);
  });
});
