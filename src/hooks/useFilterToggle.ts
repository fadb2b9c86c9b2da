import {atom, useAtom, type WritableAtom} from 'jotai';
import {useMemo} from 'react';

import {toggleValue} from '@/models/filters';

export type SelectionAtom<Value> = WritableAtom<Value[], [Value[]], unknown>;

/** Returns `[isSelected, toggle]`. Toggling another value causes no render. */
export function useFilterToggle<Value>(
  selectionAtom: SelectionAtom<Value>,
  value: Value,
) {
  const toggleAtom = useMemo(
    () =>
      atom(
        get => get(selectionAtom).includes(value),
        (get, set) =>
          set(selectionAtom, toggleValue(get(selectionAtom), value)),
      ),
    [selectionAtom, value],
  );
  return useAtom(toggleAtom);
}
