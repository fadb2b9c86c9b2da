import type {Route} from '@evenway/contract';
import {mdiAlert} from '@mdi/js';
import {useAtomValue} from 'jotai';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Banner from '@/components/Banner';
import {getWheelchairHazards} from '@/models/routeWarnings';
import {joinFacts} from '@/utils/format';

import {isReroutedAtom, routeAtom} from '../atoms';

/** Lists the wheelchair hazards of a new route until the user acknowledges them. */
export default function NewHazardsBanner() {
  const {t} = useTranslation();
  const route = useAtomValue(routeAtom);
  const isRerouted = useAtomValue(isReroutedAtom);
  const [acknowledgedRoute, setAcknowledgedRoute] = useState<Route>();
  const hazards = getWheelchairHazards(route);
  if (!isRerouted || hazards.length === 0 || route === acknowledgedRoute) {
    return null;
  }

  return (
    <Banner
      tone="negative"
      icon={mdiAlert}
      message={t('route.acknowledgement.title')}
      detail={joinFacts(hazards.map(({detail}) => detail))}
      isAnnounced={false}
      action={{
        label: t('guidance.acknowledge'),
        onPress: () => setAcknowledgedRoute(route),
      }}
    />
  );
}
