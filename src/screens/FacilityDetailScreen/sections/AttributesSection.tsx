import type {Facility} from '@evenway/contract';
import {useTranslation} from 'react-i18next';

import {TextDetailRow} from '@/components/detail/DetailRow';
import Section from '@/components/Section';
import {useLanguage} from '@/hooks/useLanguage';
import {ATTRIBUTE_NAMES, formatAttribute} from '@/models/facilityText';
import {CATEGORY_ATTRIBUTES} from '@/models/report';

/** Lists each known attribute, and each unknown one that applies to the category. */
export default function AttributesSection({facility}: {facility: Facility}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {attributes, category} = facility;
  const names = ATTRIBUTE_NAMES.filter(
    name =>
      attributes[name] !== undefined ||
      CATEGORY_ATTRIBUTES[category].includes(name),
  );

  return (
    <Section title={t('detail.section.attributes')}>
      {names.map(name => (
        <TextDetailRow
          key={name}
          label={t(`detail.attribute.${name}`)}
          value={formatAttribute(attributes, name, language)}
        />
      ))}
    </Section>
  );
}
