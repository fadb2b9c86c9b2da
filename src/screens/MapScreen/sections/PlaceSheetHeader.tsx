import type {Place} from '@evenway/contract';
import {mdiClose} from '@mdi/js';
import {memo, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {type Text as NativeText, View} from 'react-native';

import FavoriteButton from '@/components/FavoriteButton';
import IconButton from '@/components/IconButton';
import Text from '@/components/Text';
import {joinFacts} from '@/utils/format';

export interface PlaceSheetHeaderProps {
  name: string;
  /** Undefined while a place from the search history loads. */
  details: Place | undefined;
  titleRef: Ref<NativeText>;
  onClose: () => void;
}

function PlaceSheetHeader({
  name,
  details,
  titleRef,
  onClose,
}: PlaceSheetHeaderProps) {
  const {t} = useTranslation();

  return (
    <>
      <View className="flex-row items-start pl-5 pr-2 pt-1">
        <Text
          ref={titleRef}
          role="heading"
          variant="heading"
          className="mt-2.5 flex-1">
          {name}
        </Text>
        {details ? <FavoriteButton item={details} /> : null}
        <IconButton
          label={t('map.closePlace')}
          icon={mdiClose}
          onPress={onClose}
        />
      </View>
      {details ? (
        <Text variant="caption" color="content-muted" className="px-5 pb-1">
          {joinFacts([
            t(`common.placeType.${details.serviceType}`),
            details.address || t('map.addressUnknown'),
          ])}
        </Text>
      ) : null}
    </>
  );
}

export default memo(PlaceSheetHeader);
