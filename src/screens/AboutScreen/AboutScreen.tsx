import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import ScreenFrame from '@/components/ScreenFrame';

import CreditsSection from './sections/CreditsSection';
import DataSection from './sections/DataSection';
import PrivacySection from './sections/PrivacySection';
import VersionSection from './sections/VersionSection';

export default function AboutScreen() {
  const {t} = useTranslation();

  return (
    <ScreenFrame title={t('me.about.title')}>
      {/* It contains no control, so a keyboard needs it focusable to scroll. */}
      <ScrollView tabIndex={0}>
        <VersionSection />
        <DataSection />
        <PrivacySection />
        <CreditsSection />
      </ScrollView>
    </ScreenFrame>
  );
}
