import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import ScreenFrame from '@/components/ScreenFrame';

import AdjustSection from './sections/AdjustSection';
import PresetSection from './sections/PresetSection';

export default function WheelchairLimitsScreen() {
  const {t} = useTranslation();

  return (
    <ScreenFrame title={t('me.limits.title')}>
      <ScrollView>
        <PresetSection />
        <AdjustSection />
      </ScrollView>
    </ScreenFrame>
  );
}
