import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useToastStore } from '../../store';

const DURATIONS_MS = { success: 2500, error: 5000, offline: 5000 };

/** Announces each toast and hides it after its duration, whichever host shows it. */
export function ToastTimer(): null {
  const toast = useToastStore(state => state.toast);
  const hideToast = useToastStore(state => state.hideToast);

  useEffect(() => {
    if (toast !== null) {
      AccessibilityInfo.announceForAccessibility(toast.text);
      const timer = setTimeout(hideToast, DURATIONS_MS[toast.kind]);
      return () => clearTimeout(timer);
    }
  }, [toast, hideToast]);

  return null;
}
