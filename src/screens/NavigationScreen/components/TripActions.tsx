import {mdiClose, mdiFormatListBulleted, mdiMinusCircleOutline} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useIsCompactHeight} from '@/hooks/useIsCompactHeight';
import ConfirmSheet from '@/modals/ConfirmSheet';
import DirectionsSheet from '@/modals/DirectionsSheet';
import type {TripController} from '@/trip/TripController';

import {isOffRouteAtom, routeAtom, stepIndexAtom} from '../atoms';
import ActionTile from './ActionTile';

export default function TripActions({
  controller,
}: {
  controller: TripController;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactHeight();
  const route = useAtomValue(routeAtom);
  const stepIndex = useAtomValue(stepIndexAtom);
  const isOffRoute = useAtomValue(isOffRouteAtom);
  const [openSheet, setOpenSheet] = useState<'directions' | 'blockage' | null>(
    null,
  );
  const closeSheet = () => setOpenSheet(null);

  function confirmBlockage() {
    closeSheet();
    controller.reportBlockage();
  }

  return (
    <View>
      <View className="flex-row gap-2">
        <ActionTile
          label={t('route.directions')}
          icon={mdiFormatListBulleted}
          isIconOnly={isCompact}
          onPress={() => setOpenSheet('directions')}
        />
        <ActionTile
          label={t('guidance.blockage.action')}
          icon={mdiMinusCircleOutline}
          disabled={isOffRoute}
          onPress={() => setOpenSheet('blockage')}
        />
        <ActionTile
          label={t('guidance.end.action')}
          icon={mdiClose}
          isIconOnly={isCompact}
          color="negative"
          onPress={navigation.goBack}
        />
      </View>
      <DirectionsSheet
        isVisible={openSheet === 'directions'}
        route={route}
        firstStepIndex={Math.max(0, stepIndex - 1)}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={openSheet === 'blockage'}
        title={t('guidance.blockage.title')}
        message={t('guidance.blockage.message')}
        confirmLabel={t('guidance.blockage.confirm')}
        onConfirm={confirmBlockage}
        onClose={closeSheet}
      />
    </View>
  );
}
