import {LANGUAGES} from '@evenway/contract';
import {findBestLanguageTag} from 'react-native-localize';

import type {LocaleService} from '@/services/device';

export const locale: LocaleService = {
  getDeviceLanguage: () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
};
