import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import Button from '@/components/Button';
import {MODE_ICONS} from '@/constant/symbols';
import {getPointAt} from '@/guidance';
import {isNotableGap} from '@/models/routeWarnings';
import {useStackNavigation} from '@/navigation/useStackNavigation';
import type {TripController} from '@/trip/TripController';

import {destinationAtom, isHighContrastAtom, routeAtom} from '../atoms';
import RepeatButton from '../components/RepeatButton';

export default function ArrivalActionsSection({
  controller,
}: {
  controller: TripController;
}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const route = useAtomValue(routeAtom);
  const destination = useAtomValue(destinationAtom);
  const isHighContrast = useAtomValue(isHighContrastAtom);
  const isParked = route.endsAt === 'parking';
  const hasOnwardRoute =
    isParked ||
    (route.mode === 'driving' && isNotableGap(route.destinationGapM));

  function openOnwardRoute() {
    const origin = isParked
      ? {...route.target, name: t('common.category.accessible_parking')}
      : {
          ...getPointAt(route, route.distanceM),
          name: t('guidance.arrival.dropOff'),
        };
    navigation.replace('RouteSetup', {origin, destination, mode: 'wheelchair'});
  }

  return (
    <>
      {isHighContrast ? (
        <RepeatButton controller={controller} variant="secondary" />
      ) : null}
      {hasOnwardRoute ? (
        <Button
          icon={MODE_ICONS.wheelchair}
          label={t('guidance.arrival.continueByWheelchair')}
          onPress={openOnwardRoute}
        />
      ) : null}
      <Button
        variant={hasOnwardRoute ? 'neutral' : 'primary'}
        label={t('guidance.arrival.done')}
        onPress={navigation.goBack}
      />
    </>
  );
}
