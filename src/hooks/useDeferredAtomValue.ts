import {type Atom, useStore} from 'jotai';
import {startTransition, useEffect, useState} from 'react';

/**
 * Follows `atom` in a transition. Unlike `useDeferredValue`, it adds no urgent
 * render, so the control that changed `atom` responds first.
 */
export function useDeferredAtomValue<Value>(atom: Atom<Value>): Value {
  const store = useStore();
  const [value, setValue] = useState(() => store.get(atom));

  useEffect(() => {
    const updateValue = () => startTransition(() => setValue(store.get(atom)));
    updateValue();
    return store.sub(atom, updateValue);
  }, [store, atom]);
  return value;
}
