import type {DictationService} from '@/services/speech';

import {getSettings, simulatorStore} from '../simulator/state';
import {waitForDelay} from '../simulator/waitForDelay';
import {isOnlineAtom} from './network';

const CHARACTER_INTERVAL_MS = 60;
/** The silence after which the recogniser stops listening. */
const FINAL_PAUSE_MS = 1000;

export const dictation: DictationService = {
  isAvailable: async () => getSettings().hasDictation,

  async recognizeSpeech({onPartialText, signal}) {
    const {hasDictation, dictationText} = getSettings();
    if (!hasDictation) {
      return {status: 'failed', reason: 'unavailable'};
    }
    if (!simulatorStore.get(isOnlineAtom)) {
      return {status: 'failed', reason: 'network'};
    }

    let text = '';
    for (const character of dictationText.trim()) {
      await waitForDelay(CHARACTER_INTERVAL_MS, signal);
      if (signal.aborted) {
        return {status: 'cancelled'};
      }
      text += character;
      onPartialText(text);
    }

    await waitForDelay(FINAL_PAUSE_MS, signal);
    if (signal.aborted) {
      return {status: 'cancelled'};
    }
    return text === ''
      ? {status: 'failed', reason: 'no_speech'}
      : {status: 'recognized', text};
  },
};
