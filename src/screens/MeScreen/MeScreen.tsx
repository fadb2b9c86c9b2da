import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import ScreenFrame from '@/components/ScreenFrame';

import DisplaySection from './sections/DisplaySection';
import PrivacySection from './sections/PrivacySection';
import RouteSection from './sections/RouteSection';
import VoiceSection from './sections/VoiceSection';

export default function MeScreen() {
  const {t} = useTranslation();

  return (
    <ScreenFrame title={t('common.tab.Me')}>
      <ScrollView>
        <RouteSection />
        <VoiceSection />
        <DisplaySection />
        <PrivacySection />
      </ScrollView>
    </ScreenFrame>
  );
}
