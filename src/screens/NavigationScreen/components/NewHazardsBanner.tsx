import type {Route} from '@evenway/contract';
import {mdiCheck} from '@mdi/js';
import {useAtomValue} from 'jotai';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import HazardsBanner from '@/components/routes/HazardsBanner';

import {routeAtom} from '../atoms';

/** Lists the hazards of a reroute until the user acknowledges them. */
export default function NewHazardsBanner() {
  const {t} = useTranslation();
  const route = useAtomValue(routeAtom);
  // The first route's hazards were acknowledged before Start.
  const [acknowledgedRoute, setAcknowledgedRoute] = useState<Route>(route);

  return route === acknowledgedRoute ? null : (
    <HazardsBanner
      route={route}
      isAnnounced={false}
      action={{
        label: t('guidance.acknowledge'),
        compactIcon: mdiCheck,
        onPress: () => setAcknowledgedRoute(route),
      }}
    />
  );
}
