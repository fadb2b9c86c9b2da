import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useLanguage} from '@/hooks/useLanguage';
import {useServices} from '@/hooks/useServices';

export function useVoiceSample() {
  const {t} = useTranslation();
  const {speech} = useServices();
  const language = useLanguage();
  const [hasFailed, setHasFailed] = useState(false);

  async function playSample(rate: number) {
    setHasFailed(false);
    try {
      await speech.speak(t('me.voice.sample', {rate}), {language, rate});
    } catch {
      setHasFailed(true);
    }
  }

  return {hasFailed, playSample};
}
