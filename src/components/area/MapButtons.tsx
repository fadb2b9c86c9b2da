import {
  mdiCrosshairsGps,
  mdiFitToScreenOutline,
  mdiMapMarkerPlusOutline,
} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import IconButton from '@/components/IconButton';

interface MapButtonsProps {
  isFollowingUser: boolean;
  onReport: () => void;
  /** Absent while the whole range is in view. */
  onFitRange?: () => void;
  onLocate: () => void;
}

export default function MapButtons({
  isFollowingUser,
  onReport,
  onFitRange,
  onLocate,
}: MapButtonsProps) {
  const {t} = useTranslation();

  return (
    <View
      pointerEvents="box-none"
      className="absolute bottom-7 right-3 items-end gap-2">
      <IconButton
        isFloating
        label={t('map.reportFacility')}
        icon={mdiMapMarkerPlusOutline}
        onPress={onReport}
      />
      <View className="flex-row gap-2">
        {onFitRange ? (
          <IconButton
            isFloating
            label={t('map.fitRange')}
            icon={mdiFitToScreenOutline}
            onPress={onFitRange}
          />
        ) : null}
        <IconButton
          isFloating
          label={t('map.locateMe')}
          icon={mdiCrosshairsGps}
          color={isFollowingUser ? 'brand' : 'content'}
          onPress={onLocate}
        />
      </View>
    </View>
  );
}
