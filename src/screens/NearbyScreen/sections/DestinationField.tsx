import {mdiChevronDown} from '@mdi/js';
import {useSetAtom} from 'jotai';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {nearbyDestinationAtom} from '@/atoms/anchor';
import Icon from '@/components/Icon';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import {FLOATING_SHADOW} from '@/constant/theme';
import {useLocateUser} from '@/hooks/useLocateUser';
import {usePlacePicker} from '@/hooks/usePlacePicker';

function DestinationField({name}: {name: string | undefined}) {
  const {t} = useTranslation();
  const pickPlace = usePlacePicker();
  const locateUser = useLocateUser();
  const setDestination = useSetAtom(nearbyDestinationAtom);
  const title = t('nearby.chooseDestination');

  async function changeDestination() {
    const picked = await pickPlace({title, allowsMyLocation: true});
    if (picked && (picked !== 'my_location' || (await locateUser()))) {
      setDestination(picked);
    }
  }

  return (
    <Touchable
      aria-label={name ? t('nearby.destinationLabel', {name}) : title}
      className="min-h-14 flex-1 flex-row items-center gap-1 rounded-card border border-divider bg-surface py-1 pl-4 pr-3"
      style={FLOATING_SHADOW}
      onPress={changeDestination}>
      <View className="flex-1">
        <Text variant="caption" color="content-muted">
          {t('nearby.around')}
        </Text>
        <Text variant="label" numberOfLines={2}>
          {name ?? title}
        </Text>
      </View>
      <Icon path={mdiChevronDown} color="content-muted" />
    </Touchable>
  );
}

export default memo(DestinationField);
