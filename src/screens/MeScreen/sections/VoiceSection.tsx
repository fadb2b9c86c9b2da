import {
  mdiPlayCircle,
  mdiSpeedometer,
  mdiVolumeHigh,
  mdiVolumeOff,
} from '@mdi/js';
import {useAtom} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {MAX_VOICE_RATE, MIN_VOICE_RATE, voiceRateAtom} from '@/atoms/settings';
import Banner from '@/components/Banner';
import Icon from '@/components/Icon';
import Section from '@/components/Section';
import Stepper from '@/components/Stepper';

import SettingRow from '../components/SettingRow';
import {useVoiceSample} from '../useVoiceSample';

const RATE_RANGE = {min: MIN_VOICE_RATE, max: MAX_VOICE_RATE, step: 0.25};

export default function VoiceSection() {
  const {t} = useTranslation();
  const [voiceRate, setVoiceRate] = useAtom(voiceRateAtom);
  const {hasFailed, playSample} = useVoiceSample();

  function changeRate(rate: number): boolean {
    const isStored = setVoiceRate(rate);
    if (isStored) {
      playSample(rate);
    }
    return isStored;
  }

  return (
    <Section title={t('me.section.voice')}>
      <View className="px-5 py-2">
        <Stepper
          icon={mdiSpeedometer}
          label={t('me.voice.rate')}
          value={voiceRate}
          range={RATE_RANGE}
          formatValue={rate => t('me.voice.rateValue', {rate})}
          onChange={changeRate}
          isAnnounced={false}
        />
      </View>
      <SettingRow
        icon={mdiVolumeHigh}
        label={t('me.voice.playSample')}
        accessory={<Icon path={mdiPlayCircle} size={32} color="brand" />}
        onPress={() => playSample(voiceRate)}
      />
      {hasFailed ? (
        <Banner
          tone="caution"
          icon={mdiVolumeOff}
          message={t('me.voice.unavailable')}
          className="mx-5 mb-2"
        />
      ) : null}
    </Section>
  );
}
