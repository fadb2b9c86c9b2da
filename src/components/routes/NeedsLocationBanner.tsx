import {mdiCrosshairsOff} from '@mdi/js';
import {useTranslation} from 'react-i18next';

import Banner from '@/components/Banner';
import {useRequestLocation} from '@/hooks/useRequestLocation';

export default function NeedsLocationBanner({
  isAnnounced,
}: {
  isAnnounced?: boolean;
}) {
  const {t} = useTranslation();
  const requestLocation = useRequestLocation();

  return (
    <Banner
      tone="caution"
      icon={mdiCrosshairsOff}
      message={t('route.needsLocation')}
      isAnnounced={isAnnounced}
      action={{
        label: t('route.allow'),
        'aria-label': t('route.allowLocation'),
        onPress: requestLocation,
      }}
    />
  );
}
