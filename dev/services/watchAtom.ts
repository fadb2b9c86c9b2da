import type {Atom} from 'jotai';

import type {Unsubscribe} from '@/services/subscription';

import {simulatorStore} from '../simulator/state';

/** Calls `listener` with a simulator atom's value now, then on every change. */
export function watchAtom<Value>(
  watchedAtom: Atom<Value>,
  listener: (value: Value) => void,
): Unsubscribe {
  const emitValue = () => listener(simulatorStore.get(watchedAtom));
  emitValue();
  return simulatorStore.sub(watchedAtom, emitValue);
}
