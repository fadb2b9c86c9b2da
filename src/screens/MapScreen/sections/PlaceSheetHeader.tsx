import {mdiChevronRight, mdiClose} from '@mdi/js';
import {memo, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {type Text as NativeText, View} from 'react-native';

import AccessSummary from '@/components/AccessSummary';
import FavoriteButton from '@/components/FavoriteButton';
import Icon from '@/components/Icon';
import IconButton from '@/components/IconButton';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import {useBackendQuery} from '@/hooks/useBackendQuery';
import {useLanguage} from '@/hooks/useLanguage';
import {useOpenDetail} from '@/hooks/useOpenDetail';
import type {SearchedPlace} from '@/models/anchor';
import {describeAccess, getPlaceFacts} from '@/models/placeText';
import {joinClauses, joinFacts} from '@/utils/format';

export interface PlaceSheetHeaderProps {
  place: SearchedPlace;
  titleRef: Ref<NativeText>;
  onClose: () => void;
}

function PlaceSheetHeader({place, titleRef, onClose}: PlaceSheetHeaderProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const openDetail = useOpenDetail();
  const details =
    useBackendQuery('getPlace', {id: place.id}).data ?? place.snapshot;

  return (
    <>
      <View className="flex-row items-start pl-5 pr-2 pt-2">
        <View className="flex-1 pt-2">
          <Text ref={titleRef} role="heading" variant="heading">
            {details?.name ?? place.name}
          </Text>
          {details ? (
            <Text variant="caption" color="content-muted">
              {joinFacts(getPlaceFacts(details, language))}
            </Text>
          ) : null}
        </View>
        {details ? <FavoriteButton item={details} /> : null}
        <IconButton
          label={t('map.closePlace')}
          icon={mdiClose}
          onPress={onClose}
        />
      </View>
      {details ? (
        <Touchable
          aria-label={joinClauses(
            [
              t('map.placeDetails'),
              ...describeAccess(details.access, language),
            ],
            language,
          )}
          className="flex-row items-center px-5 py-2"
          onPress={() => openDetail(details)}>
          <View className="flex-1">
            <AccessSummary {...details.access} />
          </View>
          <Icon path={mdiChevronRight} color="content-muted" />
        </Touchable>
      ) : null}
    </>
  );
}

export default memo(PlaceSheetHeader);
