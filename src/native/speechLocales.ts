import type {Language} from '@evenway/contract';

/** Language and region only: Android's TTS module reads a script as a region. */
export const SPEECH_LOCALES: Record<Language, string> = {
  zh: 'zh-CN',
  en: 'en-US',
};
