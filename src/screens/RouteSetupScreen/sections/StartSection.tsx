import {mdiFormatListBulleted, mdiNavigation} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Button from '@/components/Button';
import WarningRow from '@/components/routes/WarningRow';
import ConfirmSheet from '@/modals/ConfirmSheet';
import DirectionsSheet from '@/modals/DirectionsSheet';
import {getWheelchairHazards} from '@/models/routeWarnings';
import {createTrip, type Trip} from '@/models/trip';
import {useStackNavigation} from '@/navigation/useStackNavigation';

import type {RouteOptions} from '../useRouteOptions';

export default function StartSection({options}: {options: RouteOptions}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const [showsDirections, setShowsDirections] = useState(false);
  // Holds the route whose hazards are on show, even if the routes reload meanwhile.
  const [unconfirmedTrip, setUnconfirmedTrip] = useState<Trip | null>(null);
  const route = options.query.isPreviousData
    ? undefined
    : options.selectedRoute;

  function startTrip(trip: Trip) {
    setUnconfirmedTrip(null);
    navigation.replace('Navigation', {trip});
  }

  function handleStart() {
    if (!route || !options.destination) {
      return;
    }
    const trip = createTrip(route, options.destination);
    if (getWheelchairHazards(route).length > 0) {
      setUnconfirmedTrip(trip);
    } else {
      startTrip(trip);
    }
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          icon={mdiFormatListBulleted}
          label={t('route.directions')}
          disabled={!route}
          className="grow px-3"
          onPress={() => setShowsDirections(true)}
        />
        <Button
          icon={mdiNavigation}
          label={t('route.start')}
          disabled={!route}
          className="grow-[5] px-3"
          onPress={handleStart}
        />
      </View>
      {route ? (
        <DirectionsSheet
          isVisible={showsDirections}
          route={route}
          onClose={() => setShowsDirections(false)}
        />
      ) : null}
      {unconfirmedTrip ? (
        <ConfirmSheet
          isVisible
          isDestructive
          title={t('route.acknowledgement.title')}
          message={t('route.acknowledgement.message')}
          confirmLabel={t('route.acknowledgement.confirm')}
          onConfirm={() => startTrip(unconfirmedTrip)}
          onClose={() => setUnconfirmedTrip(null)}>
          <View className="pt-2">
            {getWheelchairHazards(unconfirmedTrip.route).map(
              (warning, index) => (
                <WarningRow key={index} warning={warning} />
              ),
            )}
          </View>
        </ConfirmSheet>
      ) : null}
    </>
  );
}
