import {useTranslation} from 'react-i18next';

import Text from '@/components/Text';
import {countCharacters} from '@/models/reportValidation';

export default function CharacterCount({
  text,
  max,
}: {
  text: string;
  max: number;
}) {
  const {t} = useTranslation();
  const length = countCharacters(text);

  return (
    <Text variant="caption" color={length > max ? 'negative' : 'content-muted'}>
      {t('report.characterCount', {length, max})}
    </Text>
  );
}
