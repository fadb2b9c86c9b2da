import type {ComponentProps} from 'react';

import {type SelectionAtom, useFilterToggle} from '@/hooks/useFilterToggle';

import Chip from './Chip';

interface FilterChipProps<Value> extends Omit<
  ComponentProps<typeof Chip>,
  'role' | 'isSelected' | 'onPress'
> {
  selectionAtom: SelectionAtom<Value>;
  value: Value;
}

export default function FilterChip<Value>({
  selectionAtom,
  value,
  ...props
}: FilterChipProps<Value>) {
  const [isSelected, toggle] = useFilterToggle(selectionAtom, value);

  return (
    <Chip role="checkbox" isSelected={isSelected} onPress={toggle} {...props} />
  );
}
