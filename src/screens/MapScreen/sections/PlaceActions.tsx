import {mdiNavigationVariant} from '@mdi/js';
import {useSetAtom} from 'jotai';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {nearbyDestinationAtom} from '@/atoms/anchor';
import Button from '@/components/Button';
import type {SearchedPlace} from '@/models/anchor';
import {toWaypoint} from '@/models/waypoint';
import {useStackNavigation} from '@/navigation/useStackNavigation';

function PlaceActions({place}: {place: SearchedPlace}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const setNearbyDestination = useSetAtom(nearbyDestinationAtom);

  function openNearby() {
    setNearbyDestination(null);
    navigation.navigate('Tabs', {screen: 'Nearby'});
  }

  return (
    <View className="flex-row gap-2 px-5 pb-3 pt-2">
      <Button
        variant="secondary"
        className="min-h-12 flex-1 px-2 py-1"
        label={t('map.nearbyServices')}
        onPress={openNearby}
      />
      <Button
        className="min-h-12 flex-1 px-2 py-1"
        icon={mdiNavigationVariant}
        label={t('common.navigate')}
        onPress={() =>
          navigation.navigate('RouteSetup', {destination: toWaypoint(place)})
        }
      />
    </View>
  );
}

export default memo(PlaceActions);
