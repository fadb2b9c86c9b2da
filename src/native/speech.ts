import type {Language} from '@evenway/contract';
import {Platform} from 'react-native';
import Tts, {type TtsEvent, type TtsEvents} from 'react-native-tts';

import type {SpeechOptions, SpeechService} from '@/services/speech';

import {SPEECH_LOCALES} from './speechLocales';
import {withTimeout} from './withTimeout';

const ENGINE_TIMEOUT_MS = 5000;

/** Upper bounds at normal speed. A Chinese character is a whole syllable. */
const MS_PER_CHARACTER: Record<Language, number> = {zh: 400, en: 120};

interface Utterance {
  /** Assigned once the engine has accepted the text. */
  id?: string | number;
  hasStarted: boolean;
  timer: number;
  resolve(): void;
  reject(error: unknown): void;
}

/** Android takes a multiplier. iOS takes (0, 1), where 0.5 is normal speed. */
function toEngineRate(rate: number): number {
  if (Platform.OS === 'android') {
    return rate;
  }
  return rate <= 1 ? rate / 2 : 0.5 + (rate - 1) / 6;
}

function getTimeoutMs(text: string, {language, rate}: SpeechOptions): number {
  return ENGINE_TIMEOUT_MS + (text.length * MS_PER_CHARACTER[language]) / rate;
}

/** Rejects if there is no engine, or no voice for `language`. */
async function selectVoice(language: Language): Promise<void> {
  await withTimeout(Tts.getInitStatus(), ENGINE_TIMEOUT_MS);
  await Tts.setDefaultLanguage(SPEECH_LOCALES[language]);
}

async function configureEngine({language, rate}: SpeechOptions) {
  await selectVoice(language);
  await Promise.all([
    Tts.setIgnoreSilentSwitch('ignore'),
    Tts.setDucking(true),
    // Without `skipTransform`, a rate of 1 is triple speed on Android.
    Tts.setDefaultRate(toEngineRate(rate), true),
  ]);
}

export function createSpeechService(): SpeechService {
  let current: Utterance | null = null;

  function settleUtterance(utterance: Utterance, error?: unknown) {
    clearTimeout(utterance.timer);
    if (current === utterance) {
      current = null;
    }
    if (error) {
      utterance.reject(error);
    } else {
      utterance.resolve();
    }
  }

  async function stopUtterance(error?: Error) {
    if (current) {
      settleUtterance(current, error);
      // Rejects only if the engine is not ready, and then nothing is playing.
      await Tts.stop(false).catch(() => {});
    }
  }

  async function startUtterance(
    utterance: Utterance,
    text: string,
    options: SpeechOptions,
  ) {
    // The engine appends to its queue, so replacing needs an explicit stop.
    const stopping = stopUtterance();
    current = utterance;
    await stopping;
    await configureEngine(options);
    if (current !== utterance) {
      return;
    }
    utterance.timer = setTimeout(
      () =>
        stopUtterance(
          utterance.hasStarted ? undefined : new Error('TTS did not start'),
        ),
      getTimeoutMs(text, options),
    );
    // `speak` returns a promise, although its type says otherwise.
    utterance.id = await Tts.speak(text);
  }

  function handleEvent(name: TtsEvents, handler: (target: Utterance) => void) {
    Tts.addListener(name, ({utteranceId}: TtsEvent) => {
      if (current?.id === utteranceId) {
        handler(current);
      }
    });
  }

  handleEvent('tts-start', utterance => {
    utterance.hasStarted = true;
  });
  handleEvent('tts-finish', settleUtterance);
  handleEvent('tts-cancel', utterance => {
    // Android's ids hash the text, so an event before `tts-start` belongs to a
    // replaced utterance with the same text.
    if (utterance.hasStarted) {
      settleUtterance(utterance);
    }
  });
  // iOS has no such event, and logs an error on subscription.
  if (Platform.OS === 'android') {
    handleEvent('tts-error', utterance =>
      settleUtterance(utterance, new Error('TTS synthesis failed')),
    );
  }

  return {
    isAvailable: language =>
      selectVoice(language).then(
        () => true,
        () => false,
      ),
    speak: (text, options) =>
      new Promise((resolve, reject) => {
        const utterance = {hasStarted: false, timer: 0, resolve, reject};
        startUtterance(utterance, text, options).catch(error =>
          settleUtterance(utterance, error),
        );
      }),
    stop: () => stopUtterance(),
  };
}
