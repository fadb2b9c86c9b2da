import {mdiMinus, mdiPlus} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useServices} from '@/hooks/useServices';

import IconButton from './IconButton';
import SettingLabel from './SettingLabel';
import Text from './Text';

interface StepperProps {
  icon: string;
  label: string;
  value: number;
  range: {min: number; max: number; step: number};
  formatValue: (value: number) => string;
  /** Returns whether the value was accepted. */
  onChange: (value: number) => boolean;
  /** False where the new value reaches the user through speech. */
  isAnnounced?: boolean;
}

/** A labelled number with minus and plus buttons, which need no dragging. */
export default function Stepper({
  icon,
  label,
  value,
  range: {min, max, step},
  formatValue,
  onChange,
  isAnnounced = true,
}: StepperProps) {
  const {t} = useTranslation();
  const {screenReader} = useServices();

  function changeValue(delta: number) {
    const nextValue = Math.min(max, Math.max(min, value + delta));
    if (onChange(nextValue) && isAnnounced) {
      screenReader.announce(formatValue(nextValue));
    }
  }

  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
      <SettingLabel icon={icon} label={label} />
      <View className="ml-auto flex-row items-center rounded-full bg-surface-muted">
        <IconButton
          label={t('me.stepper.decrease', {label})}
          icon={mdiMinus}
          color="brand"
          disabled={value <= min}
          onPress={() => changeValue(-step)}
        />
        <Text variant="label" className="min-w-16 text-center">
          {formatValue(value)}
        </Text>
        <IconButton
          label={t('me.stepper.increase', {label})}
          icon={mdiPlus}
          color="brand"
          disabled={value >= max}
          onPress={() => changeValue(step)}
        />
      </View>
    </View>
  );
}
