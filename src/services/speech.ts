import type {Language} from '@evenway/contract';

export interface SpeechOptions {
  language: Language;
  /** Multiple of the normal speed, from 0.5 to 2. */
  rate: number;
}

/** Text-to-speech, one utterance at a time. The caller does the queueing. */
export interface SpeechService {
  isAvailable(language: Language): Promise<boolean>;
  /**
   * Replaces any current utterance. Resolves when `text` has finished, has been
   * stopped or has timed out; rejects if it could not be spoken.
   */
  speak(text: string, options: SpeechOptions): Promise<void>;
  stop(): Promise<void>;
}

export type DictationFailure =
  'permission' | 'no_speech' | 'network' | 'unavailable';

export type DictationResult =
  | {status: 'recognized'; text: string}
  | {status: 'cancelled'}
  | {status: 'failed'; reason: DictationFailure};

export interface DictationOptions {
  language: Language;
  onPartialText: (text: string) => void;
  /** Aborting ends the session with `cancelled`. */
  signal: AbortSignal;
}

/** Speech-to-text. */
export interface DictationService {
  /** Never shows a permission prompt. */
  isAvailable(): Promise<boolean>;
  /** Asks for permission, then listens until the speaker pauses. Never rejects. */
  recognizeSpeech(options: DictationOptions): Promise<DictationResult>;
}
