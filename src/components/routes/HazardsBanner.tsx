import type {Route} from '@evenway/contract';
import {mdiAlert} from '@mdi/js';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';

import Banner from '@/components/Banner';
import {getWheelchairHazards} from '@/models/routeWarnings';
import {joinFacts} from '@/utils/format';

interface HazardsBannerProps extends Pick<
  ComponentProps<typeof Banner>,
  'action' | 'isAnnounced'
> {
  route: Route;
}

/** Lists the wheelchair hazards of `route`. Renders nothing if it has none. */
export default function HazardsBanner({route, ...props}: HazardsBannerProps) {
  const {t} = useTranslation();
  const hazards = getWheelchairHazards(route);

  return hazards.length === 0 ? null : (
    <Banner
      tone="negative"
      icon={mdiAlert}
      message={t('route.hazardCount', {count: hazards.length})}
      detail={joinFacts([...new Set(hazards.map(({detail}) => detail))])}
      {...props}
    />
  );
}
