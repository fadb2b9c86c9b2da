import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useRef, useState} from 'react';

/**
 * After a failed draft write, leaving first retries `storeDraft`. If that fails
 * too, the navigation waits for `confirmLeave` or `cancelLeave`.
 */
export function useLeaveGuard(
  hasWriteFailed: boolean,
  storeDraft: () => boolean,
) {
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction>();

  usePreventRemove(hasWriteFailed, ({data: {action}}) => {
    if (isDisabledRef.current || storeDraft()) {
      navigation.dispatch(action);
    } else {
      setPendingAction(action);
    }
  });

  return {
    isConfirming: pendingAction !== undefined,
    disable: () => {
      isDisabledRef.current = true;
    },
    cancelLeave: () => setPendingAction(undefined),
    confirmLeave: () => {
      setPendingAction(undefined);
      if (pendingAction) {
        navigation.dispatch(pendingAction);
      }
    },
  };
}
