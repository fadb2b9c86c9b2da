import {servicesAtom} from '@/atoms/services';
import {languageAtom, voiceRateAtom} from '@/atoms/settings';
import type {AppStore} from '@/atoms/store';
import type {VibrationPattern} from '@/services/device';

import {createSpeechQueue, type SpeechPriority} from './speechQueue';
import {type TripState, tripStateAtom, updateTripState} from './tripState';

export interface Announcement {
  priority: SpeechPriority;
  /** Receives the state at the time of speaking. Returns null if it is out of date. */
  getText: (state: TripState) => string | null;
  vibration?: VibrationPattern;
}

/** Patterns cannot overlap, so one with a meaning goes before a plain alert. */
function selectVibration(announcements: Announcement[]) {
  const patterns = announcements.flatMap(({vibration}) => vibration ?? []);
  return patterns.find(pattern => pattern !== 'alert') ?? patterns[0];
}

/**
 * The trip's only output. Each text goes either to speech or to the screen reader,
 * so that the two never talk over each other.
 */
export function createAnnouncer(store: AppStore) {
  const {speech, screenReader, vibration} = store.get(servicesAtom);
  const language = store.get(languageAtom);
  const getState = () => store.get(tripStateAtom);

  // A failure can be brief, as during a call, so every utterance is attempted.
  const queue = createSpeechQueue(async text => {
    try {
      await speech.speak(text, {language, rate: store.get(voiceRateAtom)});
      updateTripState(store, {isSpeechAvailable: true});
    } catch {
      updateTripState(store, {isSpeechAvailable: false});
      screenReader.announce(text);
    }
  });

  /** Speaks even while the voice is paused. */
  function speak({priority, getText}: Announcement) {
    queue.enqueue({priority, getText: () => getText(getState())});
  }

  function sendToScreenReader({getText}: Announcement) {
    const text = getText(getState());
    if (text !== null) {
      screenReader.announce(text);
    }
  }

  return {
    speak,
    announce(announcements: Announcement[]) {
      const pattern = selectVibration(announcements);
      if (pattern) {
        vibration.vibrate(pattern);
      }
      announcements.forEach(getState().isVoiceOn ? speak : sendToScreenReader);
    },
    async checkSpeech() {
      const isSpeechAvailable = await speech.isAvailable(language);
      updateTripState(store, {isSpeechAvailable});
    },
    stopSpeech() {
      queue.clear();
      speech.stop();
    },
    waitUntilIdle: queue.waitUntilIdle,
  };
}
