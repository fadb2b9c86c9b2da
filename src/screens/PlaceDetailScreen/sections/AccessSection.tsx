import type {PlaceAccess} from '@evenway/contract';
import {useTranslation} from 'react-i18next';

import Badge from '@/components/Badge';
import DetailRow from '@/components/detail/DetailRow';
import Section from '@/components/Section';
import Text from '@/components/Text';
import {ACCESS_INDICATORS} from '@/constant/indicators';
import {ACCESS_FEATURES} from '@/models/placeText';

export default function AccessSection({access}: {access: PlaceAccess}) {
  const {t} = useTranslation();

  return (
    <Section title={t('detail.section.access')}>
      {ACCESS_FEATURES.map(feature => (
        <DetailRow
          key={feature}
          label={t(`detail.accessibleFeature.${feature}`)}>
          <Badge
            label={t(`detail.accessValue.${access[feature]}`)}
            {...ACCESS_INDICATORS[access[feature]]}
          />
        </DetailRow>
      ))}
      {Object.values(access).includes('unknown') ? (
        <Text variant="caption" color="content-muted" className="px-5 py-2">
          {t('detail.unknownHint')}
        </Text>
      ) : null}
    </Section>
  );
}
