import Voice, {type SpeechResultsEvent} from '@react-native-voice/voice';
import {Platform} from 'react-native';
import {PERMISSIONS, requestMultiple} from 'react-native-permissions';

import type {
  DictationFailure,
  DictationOptions,
  DictationResult,
  DictationService,
  SpeechService,
} from '@/services/speech';

import {SPEECH_LOCALES} from './speechLocales';

const SILENCE_TIMEOUT_MS = 1500;
const SESSION_TIMEOUT_MS = 12_000;

/**
 * Keyed by the number that starts an error's message: Android's SpeechRecognizer
 * codes, and 203 and 1110, which iOS reports for silence.
 */
const FAILURES_BY_CODE: Record<number, DictationFailure> = {
  1: 'network',
  2: 'network',
  6: 'no_speech',
  7: 'no_speech',
  9: 'permission',
  203: 'no_speech',
  1110: 'no_speech',
};

function parseFailure(message = ''): DictationFailure {
  return FAILURES_BY_CODE[parseInt(message, 10)] ?? 'unavailable';
}

async function requestPermissions(): Promise<boolean> {
  const statuses = await requestMultiple(
    Platform.OS === 'android'
      ? [PERMISSIONS.ANDROID.RECORD_AUDIO]
      : [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION],
  );
  return Object.values(statuses).every(status => status === 'granted');
}

/** The caller must `destroy` the recogniser afterwards, to release the handlers. */
function runSession({
  language,
  onPartialText,
  signal,
}: DictationOptions): Promise<DictationResult> {
  return new Promise(resolve => {
    let text = '';
    let silenceTimer = 0;
    const sessionTimer = setTimeout(() => endSession(), SESSION_TIMEOUT_MS);

    /** `reason` applies only if no text has been recognised. */
    function endSession(reason: DictationFailure = 'no_speech') {
      clearTimeout(sessionTimer);
      clearTimeout(silenceTimer);
      if (signal.aborted) {
        resolve({status: 'cancelled'});
      } else if (text) {
        resolve({status: 'recognized', text});
      } else {
        resolve({status: 'failed', reason});
      }
    }

    function updateText({value}: SpeechResultsEvent) {
      const bestMatch = value?.[0]?.trim();
      if (bestMatch && bestMatch !== text) {
        text = bestMatch;
        onPartialText(text);
      }
    }

    if (Platform.OS === 'android') {
      // `onSpeechEnd` precedes the final result, so it cannot end the session.
      Voice.onSpeechPartialResults = updateText;
      Voice.onSpeechResults = event => {
        updateText(event);
        endSession();
      };
    } else {
      // iOS sends every partial text as a result, and does not detect silence.
      Voice.onSpeechResults = event => {
        updateText(event);
        clearTimeout(silenceTimer);
        silenceTimer = setTimeout(() => endSession(), SILENCE_TIMEOUT_MS);
      };
      Voice.onSpeechEnd = () => endSession();
    }
    Voice.onSpeechError = ({error}) => endSession(parseFailure(error?.message));
    signal.addEventListener('abort', () => endSession());

    Voice.start(SPEECH_LOCALES[language]).catch(() =>
      endSession('unavailable'),
    );
  });
}

export function createDictationService(
  speech: Pick<SpeechService, 'stop'>,
): DictationService {
  async function recognizeSpeech(
    options: DictationOptions,
  ): Promise<DictationResult> {
    await speech.stop();
    if (!(await requestPermissions())) {
      return {status: 'failed', reason: 'permission'};
    }
    // On iOS, `start` never settles while an earlier session is running.
    await Voice.destroy();
    if (options.signal.aborted) {
      return {status: 'cancelled'};
    }
    const result = await runSession(options);
    await Voice.destroy();
    return result;
  }

  return {
    async isAvailable() {
      // Every iPhone has a recogniser, and the library's check would prompt.
      if (Platform.OS === 'ios') {
        return true;
      }
      return Voice.isAvailable().then(Boolean, () => false);
    },
    recognizeSpeech: options =>
      recognizeSpeech(options).catch(() => ({
        status: 'failed',
        reason: 'unavailable',
      })),
  };
}
