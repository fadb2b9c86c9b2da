import {View} from 'react-native';
import {Switch, TouchableRipple} from 'react-native-paper';

import SettingLabel from '@/components/SettingLabel';

interface SwitchRowProps {
  icon: string;
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the touch target; screen readers get only the switch. */
export default function SwitchRow({
  icon,
  label,
  value,
  onChange,
}: SwitchRowProps) {
  return (
    <TouchableRipple
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!value)}>
      <View className="min-h-14 flex-row items-center gap-3 px-5 py-3">
        <View aria-hidden className="flex-1">
          <SettingLabel icon={icon} label={label} />
        </View>
        {/* Unlike View, the native switch does not map `aria-label`. */}
        <Switch
          accessibilityLabel={label}
          value={value}
          onValueChange={onChange}
        />
      </View>
    </TouchableRipple>
  );
}
