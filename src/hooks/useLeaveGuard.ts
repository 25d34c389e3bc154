import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  /** True while a blocked attempt to leave awaits the user's answer. */
  isConfirming: boolean;
  confirmLeave(): void;
  cancelLeave(): void;
  /** Lets the following navigation through; call it after a successful save. */
  allowLeave(): void;
  /** Goes back without asking, unless the screen was already left during the save. */
  leaveAfterSave(): void;
}

/** Holds back leaving by button, gesture or Android back while `isActive`. */
export function useLeaveGuard(isActive: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const isLeaveAllowed = useRef(false);

  usePreventRemove(isActive, ({ data }) => {
    if (isLeaveAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    isConfirming: blockedAction !== null,
    confirmLeave() {
      setBlockedAction(null);
      if (blockedAction !== null) {
        navigation.dispatch(blockedAction);
      }
    },
    cancelLeave: () => setBlockedAction(null),
    allowLeave() {
      isLeaveAllowed.current = true;
    },
    leaveAfterSave() {
      isLeaveAllowed.current = true;
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  };
}
