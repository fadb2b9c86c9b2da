import {useTranslation} from 'react-i18next';

import Section from '@/components/Section';
import {useCity} from '@/hooks/useCity';

import Paragraph from '../components/Paragraph';

export default function CreditsSection() {
  const {t} = useTranslation();
  const attribution = useCity().data?.attribution;

  return (
    <Section title={t('me.about.credits.title')}>
      {attribution ? (
        <Paragraph title={t('me.about.credits.data')} text={attribution} />
      ) : null}
      <Paragraph
        title={t('me.about.credits.font')}
        text={t('me.about.credits.fontCredit')}
      />
      <Paragraph
        title={t('me.about.credits.icons')}
        text={t('me.about.credits.iconsCredit')}
      />
    </Section>
  );
}
