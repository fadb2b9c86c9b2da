import {View} from 'react-native';

import {cn} from '@/utils/cn';

import Text from './Text';
import Touchable from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

export default function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-control bg-surface-muted">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            className={cn(
              'grow items-center rounded-control border-2 border-transparent px-1',
              isSelected && 'border-brand bg-brand-tint',
            )}
            onPress={() => onChange(option.value)}>
            <Text
              variant="label"
              color={isSelected ? 'brand' : 'content-muted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
