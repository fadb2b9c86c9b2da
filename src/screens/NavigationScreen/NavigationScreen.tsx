import {useAtomValue} from 'jotai';

import type {StackScreenProps} from '@/navigation/params';
import type {TripController} from '@/trip/TripController';

import {hasArrivedAtom, routeAtom} from './atoms';
import EndTripSheet from './components/EndTripSheet';
import TripLayout from './components/TripLayout';
import PanoramaSection from './panorama/PanoramaSection';
import ArrivalActionsSection from './sections/ArrivalActionsSection';
import ArrivalSection from './sections/ArrivalSection';
import ControlsSection from './sections/ControlsSection';
import InstructionSection from './sections/InstructionSection';
import StatusSection from './sections/StatusSection';
import TripMapSection from './sections/TripMapSection';
import {useTripController} from './useTripController';

function ActiveTrip({controller}: {controller: TripController}) {
  const hasArrived = useAtomValue(hasArrivedAtom);
  const isPanorama = useAtomValue(routeAtom).mode === 'panorama';

  return (
    <TripLayout
      header={hasArrived ? <ArrivalSection /> : <InstructionSection />}
      banners={hasArrived ? null : <StatusSection />}
      Backdrop={isPanorama && !hasArrived ? PanoramaSection : TripMapSection}>
      {hasArrived ? (
        <ArrivalActionsSection controller={controller} />
      ) : (
        <ControlsSection controller={controller} />
      )}
      <EndTripSheet controller={controller} />
    </TripLayout>
  );
}

export default function NavigationScreen({
  route,
}: StackScreenProps<'Navigation'>) {
  const controller = useTripController(route.params.trip);
  return controller ? <ActiveTrip controller={controller} /> : null;
}
