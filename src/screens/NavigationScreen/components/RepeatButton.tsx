import {mdiReplay} from '@mdi/js';
import {useTranslation} from 'react-i18next';

import Button, {type ButtonProps} from '@/components/Button';
import type {TripController} from '@/trip/TripController';

interface RepeatButtonProps extends Pick<ButtonProps, 'variant' | 'className'> {
  controller: TripController;
}

export default function RepeatButton({
  controller,
  ...props
}: RepeatButtonProps) {
  const {t} = useTranslation();

  return (
    <Button
      icon={mdiReplay}
      label={t('guidance.repeat')}
      aria-label={t('guidance.repeatLabel')}
      onPress={() => controller.repeatInstruction()}
      {...props}
    />
  );
}
