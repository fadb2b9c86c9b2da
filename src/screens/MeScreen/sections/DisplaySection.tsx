import type {Language} from '@evenway/contract';
import {mdiFormatSize, mdiTranslate} from '@mdi/js';
import {useAtom} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {languageAtom, largeTextAtom} from '@/atoms/settings';
import Section from '@/components/Section';
import SegmentedControl from '@/components/SegmentedControl';
import SettingLabel from '@/components/SettingLabel';

import SwitchRow from '../components/SwitchRow';

/** Each language is named in itself, so that its readers can always find it. */
const LANGUAGE_OPTIONS: {value: Language; label: string}[] = [
  {value: 'zh', label: '中文'},
  {value: 'en', label: 'English'},
];

export default function DisplaySection() {
  const {t} = useTranslation();
  const [isLargeText, setIsLargeText] = useAtom(largeTextAtom);
  const [language, setLanguage] = useAtom(languageAtom);

  return (
    <Section title={t('me.section.display')}>
      <SwitchRow
        icon={mdiFormatSize}
        label={t('me.largeText')}
        value={isLargeText}
        onChange={setIsLargeText}
      />
      <View className="flex-row flex-wrap items-center gap-2 px-5 py-2">
        <SettingLabel icon={mdiTranslate} label={t('me.language')} />
        <View className="ml-auto min-w-40">
          <SegmentedControl
            label={t('me.language')}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={setLanguage}
          />
        </View>
      </View>
    </Section>
  );
}
