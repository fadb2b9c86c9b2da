import {getDistanceM} from '@evenway/contract';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import MatchRow from '@/components/MatchRow';
import Text from '@/components/Text';
import {useAnchor} from '@/hooks/useAnchor';
import {useFavorites} from '@/hooks/useFavorites';
import type {Waypoint} from '@/models/waypoint';

function SavedChoices({onPick}: {onPick: (waypoint: Waypoint) => void}) {
  const {t} = useTranslation();
  const favorites = useFavorites();
  const anchor = useAnchor();
  if (favorites.length === 0) {
    return null;
  }

  return (
    <View className="pt-4">
      <Text role="heading" variant="heading" className="px-5">
        {t('search.picker.saved')}
      </Text>
      {favorites.map(({id, snapshot}) => (
        <MatchRow
          key={id}
          item={snapshot}
          distanceM={anchor && getDistanceM(anchor, snapshot)}
          onPress={onPick}
        />
      ))}
    </View>
  );
}

export default memo(SavedChoices);
