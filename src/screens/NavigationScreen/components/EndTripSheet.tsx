import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import ConfirmSheet from '@/modals/ConfirmSheet';
import type {TripController} from '@/trip/TripController';

import {destinationAtom, hasArrivedAtom} from '../atoms';

/** Asks before the End button, the back button or a back swipe ends the trip. */
export default function EndTripSheet({
  controller,
}: {
  controller: TripController;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {name} = useAtomValue(destinationAtom);
  const hasArrived = useAtomValue(hasArrivedAtom);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(!hasArrived, ({data}) => setPendingAction(data.action));
  if (!pendingAction) {
    return null;
  }

  const endTrip = () => {
    setPendingAction(null);
    controller.end();
    navigation.dispatch(pendingAction);
  };
  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('guidance.end.title')}
      message={t('guidance.end.message', {name})}
      confirmLabel={t('guidance.end.confirm')}
      onConfirm={endTrip}
      onClose={() => setPendingAction(null)}
    />
  );
}
