import type {Language} from '@evenway/contract';
import {useAtomValue} from 'jotai';

import {languageAtom} from '@/atoms/settings';

export function useLanguage(): Language {
  return useAtomValue(languageAtom);
}
