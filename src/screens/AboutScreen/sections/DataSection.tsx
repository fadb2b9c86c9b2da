import {useTranslation} from 'react-i18next';

import QueryErrorBanner from '@/components/QueryErrorBanner';
import Section from '@/components/Section';
import SkeletonList from '@/components/SkeletonList';
import Text from '@/components/Text';
import {useCity} from '@/hooks/useCity';
import {useLanguage} from '@/hooks/useLanguage';
import {formatDate} from '@/utils/format';

import Paragraph from '../components/Paragraph';

export default function DataSection() {
  const {t} = useTranslation();
  const language = useLanguage();
  const cityQuery = useCity();
  const city = cityQuery.data;

  return (
    <Section title={t('me.about.data.title')}>
      <QueryErrorBanner query={cityQuery} className="mx-5 my-1" />
      {city ? (
        <Paragraph
          title={city.name}
          text={
            city.dataDate
              ? t('me.about.data.date', {
                  date: formatDate(city.dataDate, language),
                })
              : t('me.about.data.unknownDate')
          }
        />
      ) : null}
      {city || cityQuery.error ? null : <SkeletonList rowCount={1} />}
      <Text color="content-muted" className="px-5 pb-2.5">
        {t('me.about.data.caution')}
      </Text>
    </Section>
  );
}
