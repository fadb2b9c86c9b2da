import type {Language} from '@evenway/contract';

import type {SpeechOptions, SpeechService} from '@/services/speech';

import {getSettings, recordOutput} from '../simulator/state';
import {waitForDelay} from '../simulator/waitForDelay';

const MS_PER_CHARACTER: Record<Language, number> = {en: 65, zh: 220};

let currentUtterance = new AbortController();

/** Remote voices are left out, because they send the text to another host. */
function findLocalVoice(language: Language): SpeechSynthesisVoice | undefined {
  return speechSynthesis
    .getVoices()
    .find(voice => voice.localService && voice.lang.startsWith(language));
}

/** Speaks aloud at normal speed if it can. Otherwise it only takes the time. */
function playUtterance(
  text: string,
  {language, rate}: SpeechOptions,
  signal: AbortSignal,
): Promise<void> {
  const {speedFactor} = getSettings();
  const voice = speedFactor === 1 ? findLocalVoice(language) : undefined;
  if (!voice) {
    const durationMs = (text.length * MS_PER_CHARACTER[language]) / rate;
    return waitForDelay(durationMs / speedFactor, signal);
  }
  return new Promise(resolve => {
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.voice = voice;
    utterance.rate = rate;
    utterance.onend = () => resolve();
    utterance.onerror = () => resolve();
    signal.addEventListener('abort', () => speechSynthesis.cancel());
    speechSynthesis.speak(utterance);
  });
}

export const speech: SpeechService = {
  isAvailable: async () => getSettings().hasSpeech,

  async speak(text, options) {
    if (!getSettings().hasSpeech) {
      throw new Error('Speech is switched off in the simulator.');
    }
    currentUtterance.abort();
    currentUtterance = new AbortController();
    recordOutput('speech', text);
    await playUtterance(text, options, currentUtterance.signal);
  },

  stop: async () => currentUtterance.abort(),
};
