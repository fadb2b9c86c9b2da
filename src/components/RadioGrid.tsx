import {mdiCheck} from '@mdi/js';
import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {useTheme} from '@/hooks/useTheme';
import {cn} from '@/utils/cn';

import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** Six Chinese characters, at the normal text size. */
const MIN_LABEL_WIDTH = 96;
const ICON_AND_PADDING_WIDTH = 52;

interface RadioGridProps<Value> {
  /** The accessible name of the group. */
  label: string;
  /** An even number of options. */
  options: {value: Value; label: string; icon: ReactNode}[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice, as tiles in two columns, or in one if the text needs it. */
export default function RadioGrid<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioGridProps<Value>) {
  const scale = useTheme().textScale * useWindowDimensions().fontScale;
  const minWidth = ICON_AND_PADDING_WIDTH + MIN_LABEL_WIDTH * scale;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-2">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            className={cn(
              'min-h-14 grow basis-2/5 flex-row items-center gap-2 rounded-control py-1.5 pl-3 pr-1',
              isSelected ? 'bg-brand' : 'bg-surface-muted',
            )}
            style={{minWidth}}
            onPress={() => onChange(option.value)}>
            <View className="w-7 items-center">
              {isSelected ? (
                <Icon path={mdiCheck} color="on-brand" />
              ) : (
                option.icon
              )}
            </View>
            <Text
              variant="label"
              color={isSelected ? 'on-brand' : 'content'}
              className="flex-1">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
