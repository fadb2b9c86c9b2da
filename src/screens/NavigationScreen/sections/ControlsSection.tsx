import {mdiPause, mdiPlay} from '@mdi/js';
import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import {useIsCompactHeight} from '@/hooks/useIsCompactHeight';
import type {TripController} from '@/trip/TripController';

import {isHighContrastAtom, isTrackingAtom, isVoiceOnAtom} from '../atoms';
import RemainingSummary from '../components/RemainingSummary';
import RepeatButton from '../components/RepeatButton';
import StepPager from '../components/StepPager';
import TripActions from '../components/TripActions';

export default function ControlsSection({
  controller,
}: {
  controller: TripController;
}) {
  const {t} = useTranslation();
  const isHighContrast = useAtomValue(isHighContrastAtom);
  const isCompact = useIsCompactHeight();
  const isVoiceOn = useAtomValue(isVoiceOnAtom);
  const isTracking = useAtomValue(isTrackingAtom);

  return (
    <>
      {isHighContrast ? <RemainingSummary /> : null}
      <View className="flex-row gap-2">
        {isHighContrast ? (
          <RepeatButton
            controller={controller}
            className={isCompact ? 'flex-1' : 'min-h-24 flex-1'}
          />
        ) : (
          <RemainingSummary />
        )}
        {/* One element in both layouts, so that it keeps the focus when pressed. */}
        <Touchable
          aria-label={
            isVoiceOn ? t('guidance.pauseVoice') : t('guidance.playVoice')
          }
          className={
            isHighContrast
              ? 'w-24 items-center rounded-card border-2 border-brand'
              : 'mb-1 h-16 w-16 items-center self-center rounded-full bg-brand'
          }
          onPress={() => controller.toggleVoice()}>
          <Icon
            path={isVoiceOn ? mdiPause : mdiPlay}
            size={isHighContrast ? 52 : 36}
            color={isHighContrast ? 'brand' : 'on-brand'}
          />
        </Touchable>
      </View>
      {isTracking ? null : <StepPager controller={controller} />}
      <TripActions controller={controller} />
    </>
  );
}
