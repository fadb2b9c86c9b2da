import {
  mdiLockOutline,
  mdiMagnify,
  mdiMapMarkerPath,
  mdiMapOutline,
  mdiMicrophoneOutline,
} from '@mdi/js';
import {useTranslation} from 'react-i18next';

import Section from '@/components/Section';

import Paragraph from '../components/Paragraph';

const TOPICS = [
  {name: 'searches', icon: mdiMagnify},
  {name: 'routes', icon: mdiMapMarkerPath},
  {name: 'map', icon: mdiMapOutline},
  {name: 'speech', icon: mdiMicrophoneOutline},
  {name: 'local', icon: mdiLockOutline},
] as const;

export default function PrivacySection() {
  const {t} = useTranslation();

  return (
    <Section title={t('me.about.privacy.title')}>
      {TOPICS.map(({name, icon}) => (
        <Paragraph
          key={name}
          icon={icon}
          title={t(`me.about.privacy.${name}.title`)}
          text={t(`me.about.privacy.${name}.text`)}
        />
      ))}
    </Section>
  );
}
