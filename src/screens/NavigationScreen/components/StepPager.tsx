import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Button from '@/components/Button';
import type {TripController} from '@/trip/TripController';

import {routeAtom, stepIndexAtom} from '../atoms';

export default function StepPager({controller}: {controller: TripController}) {
  const {t} = useTranslation();
  const stepIndex = useAtomValue(stepIndexAtom);
  const isLastStep = stepIndex === useAtomValue(routeAtom).steps.length - 1;

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        label={t('guidance.previous')}
        disabled={stepIndex === 0}
        className="min-w-[40%] grow px-2"
        onPress={() => controller.moveByStep(-1)}
      />
      <Button
        label={isLastStep ? t('guidance.finish') : t('guidance.next')}
        className="min-w-[40%] grow px-2"
        onPress={() => controller.moveByStep(1)}
      />
    </View>
  );
}
