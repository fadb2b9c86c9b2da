import {ATTRIBUTE_RANGES} from '@evenway/contract';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import PrivacyNote from '@/components/reports/PrivacyNote';
import Text from '@/components/Text';
import {CATEGORY_ATTRIBUTES} from '@/models/report';
import type {ReportFormValues} from '@/models/reportDraft';
import {MAX_TEXT_LENGTHS} from '@/models/reportValidation';

import FormSection from '../components/FormSection';
import PhotosField from '../components/PhotosField';
import TextField from '../components/TextField';

export default function DetailsSection() {
  const {t} = useTranslation();
  const category = useWatch<ReportFormValues, 'category'>({name: 'category'});
  const attributeNames = category ? CATEGORY_ATTRIBUTES[category] : [];

  return (
    <FormSection>
      <Text role="heading" variant="heading">
        {t('report.details')}
      </Text>
      {attributeNames.map(name => (
        <TextField
          key={name}
          name={name}
          inputMode={name in ATTRIBUTE_RANGES ? 'decimal' : 'text'}
        />
      ))}
      <PhotosField />
      <TextField name="note" maxCharacters={MAX_TEXT_LENGTHS.note} multiline />
      <PrivacyNote />
    </FormSection>
  );
}
