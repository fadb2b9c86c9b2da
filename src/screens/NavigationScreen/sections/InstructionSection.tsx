import type {Step} from '@evenway/contract';
import {mdiMapMarkerOffOutline} from '@mdi/js';
import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Icon from '@/components/Icon';
import Text from '@/components/Text';
import {getStepIcons} from '@/constant/routeIcons';
import {getThresholds} from '@/guidance';
import {useLanguage} from '@/hooks/useLanguage';
import {formatDistance} from '@/utils/format';

import {
  currentStepAtom,
  isOffRouteAtom,
  isTrackingAtom,
  routeAtom,
  stepDistanceAtom,
  stepIndexAtom,
  wayToRouteAtom,
} from '../atoms';
import HeaderCard from '../components/HeaderCard';

/** What is known about a crossing follows the action, after a semicolon. */
function splitInstruction(instruction: string) {
  const index = instruction.search(/; |；/);
  if (index === -1) {
    return {action: instruction};
  }
  const remark = instruction.slice(index + 1).trim();
  return {
    action: instruction.slice(0, index),
    remark: remark.charAt(0).toUpperCase() + remark.slice(1),
  };
}

/** A component of its own, so that the ticking distance re-renders nothing else. */
function StepDistance() {
  const {t} = useTranslation();
  const language = useLanguage();
  const distanceM = useAtomValue(stepDistanceAtom);
  return distanceM > 0
    ? formatDistance(distanceM, language)
    : t('guidance.now');
}

function FollowingStep({step}: {step: Step}) {
  const {t} = useTranslation();

  return (
    <View
      accessible
      className="mx-2 mb-2 flex-row items-center gap-2 rounded-control bg-brand-tint px-3 py-2">
      <Text variant="label" color="brand">
        {t('guidance.then')}
      </Text>
      <Icon path={getStepIcons(step)[0]} color="brand" />
      <Text color="brand" numberOfLines={1} className="flex-1">
        {step.instruction}
      </Text>
    </View>
  );
}

function OffRouteCard() {
  const {t} = useTranslation();
  const wayToRoute = useAtomValue(wayToRouteAtom);

  return (
    <HeaderCard
      icon={mdiMapMarkerOffOutline}
      headline={t('guidance.offRouteHeadline')}
      text={wayToRoute ?? t('guidance.offRoute')}
    />
  );
}

export default function InstructionSection() {
  const {t} = useTranslation();
  const {steps, mode} = useAtomValue(routeAtom);
  const stepIndex = useAtomValue(stepIndexAtom);
  const step = useAtomValue(currentStepAtom);
  const isTracking = useAtomValue(isTrackingAtom);
  const isOffRoute = useAtomValue(isOffRouteAtom);
  if (isTracking && isOffRoute) {
    return <OffRouteCard />;
  }

  const [icon, secondaryIcon] = getStepIcons(step);
  const {action, remark} = splitInstruction(step.instruction);
  const followingStep = steps[stepIndex + 1];
  const showsFollowingStep =
    stepIndex === 0 || step.distanceM <= getThresholds(mode).earlyCueM;
  return (
    <HeaderCard
      icon={icon}
      secondaryIcon={secondaryIcon}
      headline={
        isTracking ? (
          <StepDistance />
        ) : (
          t('guidance.stepCounter', {
            number: stepIndex + 1,
            total: steps.length,
          })
        )
      }
      text={action}
      detail={remark}>
      {followingStep && showsFollowingStep ? (
        <FollowingStep step={followingStep} />
      ) : null}
    </HeaderCard>
  );
}
