import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';

import Section from '@/components/Section';
import {useLanguage} from '@/hooks/useLanguage';
import type {CatalogueItem} from '@/models/distance';
import {describeSource} from '@/models/shareText';
import {formatDate} from '@/utils/format';

import {TextDetailRow} from './DetailRow';

export default function SourceSection({
  item,
  children,
}: PropsWithChildren<{item: CatalogueItem}>) {
  const {t} = useTranslation();
  const language = useLanguage();

  return (
    <Section title={t('detail.section.source')}>
      <TextDetailRow
        label={t('detail.lastVerified')}
        value={item.lastVerified && formatDate(item.lastVerified, language)}
        placeholder={t('detail.neverVerified')}
      />
      <TextDetailRow
        label={t('detail.source')}
        value={describeSource(item, language)}
      />
      {children}
    </Section>
  );
}
