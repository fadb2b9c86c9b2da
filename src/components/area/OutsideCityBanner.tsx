import {mdiMapMarkerOffOutline} from '@mdi/js';
import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import {coarsePositionAtom} from '@/atoms/location';
import Banner from '@/components/Banner';
import {useCity} from '@/hooks/useCity';
import type {Anchor} from '@/models/anchor';

/** Explains why results surround the city centre although the user is located. */
export default function OutsideCityBanner({anchor}: {anchor?: Anchor}) {
  const {t} = useTranslation();
  const city = useCity().data;
  const position = useAtomValue(coarsePositionAtom);
  if (anchor?.kind !== 'city' || !city || !position) {
    return null;
  }

  return (
    <Banner
      className="mx-5 mb-2"
      tone="brand"
      icon={mdiMapMarkerOffOutline}
      message={t('map.outsideCity', {city: city.name})}
    />
  );
}
