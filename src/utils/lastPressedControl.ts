import type {RefObject} from 'react';
import type {View} from 'react-native';

type ControlRef = RefObject<View | null>;

let lastPressedControl: ControlRef = {current: null};

export function recordPressedControl(ref: ControlRef): void {
  lastPressedControl = ref;
}

/** Returns a ref that is null once the control has unmounted. */
export function getLastPressedControl(): ControlRef {
  return lastPressedControl;
}
