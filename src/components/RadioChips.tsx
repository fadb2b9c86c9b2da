import {View} from 'react-native';

import type {MapSymbol} from '@/constant/symbols';

import Chip from './Chip';

interface RadioChipsProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: {value: Value; label: string; icon?: string | MapSymbol}[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice, as chips that wrap onto as many lines as they need. */
export default function RadioChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioChipsProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-2">
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          className="max-w-full"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
