import type {ViewerCommand} from '@evenway/contract';
import {
  mdiChevronLeft,
  mdiChevronRight,
  mdiMapOutline,
  mdiNavigation,
  mdiScreenRotation,
} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import IconButton from '@/components/IconButton';
import {FLOATING_SHADOW} from '@/constant/theme';

const TURN_DEGREES = 45;

interface PanoramaControlsProps {
  followsMotion: boolean;
  onToggleMotion: () => void;
  onShowMap: () => void;
  sendCommand: (command: ViewerCommand) => void;
}

export default function PanoramaControls({
  followsMotion,
  onToggleMotion,
  onShowMap,
  sendCommand,
}: PanoramaControlsProps) {
  const {t} = useTranslation();

  return (
    <View className="flex-row flex-wrap-reverse justify-between gap-y-2 self-stretch px-3">
      <IconButton
        isFloating
        role="switch"
        aria-checked={followsMotion}
        label={t('guidance.panorama.followMotion')}
        icon={mdiScreenRotation}
        color={followsMotion ? 'on-brand' : 'content'}
        className={followsMotion ? 'bg-brand' : undefined}
        onPress={onToggleMotion}
      />
      <View
        className="flex-row rounded-full bg-surface"
        style={FLOATING_SHADOW}>
        <IconButton
          label={t('guidance.panorama.lookLeft')}
          icon={mdiChevronLeft}
          onPress={() => sendCommand({type: 'turn', degrees: -TURN_DEGREES})}
        />
        <IconButton
          label={t('guidance.panorama.faceAhead')}
          icon={mdiNavigation}
          color="brand"
          onPress={() => sendCommand({type: 'face_arrow'})}
        />
        <IconButton
          label={t('guidance.panorama.lookRight')}
          icon={mdiChevronRight}
          onPress={() => sendCommand({type: 'turn', degrees: TURN_DEGREES})}
        />
      </View>
      <IconButton
        isFloating
        label={t('guidance.panorama.showMap')}
        icon={mdiMapOutline}
        onPress={onShowMap}
      />
    </View>
  );
}
