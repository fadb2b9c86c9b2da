import type {Place} from '@evenway/contract';
import {mdiChevronRight} from '@mdi/js';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AccessSummary from '@/components/AccessSummary';
import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import {useLanguage} from '@/hooks/useLanguage';
import {useOpenDetail} from '@/hooks/useOpenDetail';
import {describeAccess} from '@/models/placeText';
import {joinClauses} from '@/utils/format';

/** The place's own accessibility. Pressing it opens the place's details. */
function PlaceAccessRow({place}: {place: Place}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const openDetail = useOpenDetail();

  return (
    <Touchable
      aria-label={joinClauses(
        [t('map.placeDetails'), ...describeAccess(place.access, language)],
        language,
      )}
      className="flex-row items-center px-5 py-2"
      onPress={() => openDetail(place)}>
      <View className="flex-1">
        <AccessSummary {...place.access} />
      </View>
      <Icon path={mdiChevronRight} color="content-muted" />
    </Touchable>
  );
}

export default memo(PlaceAccessRow);
