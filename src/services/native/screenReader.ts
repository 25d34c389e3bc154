import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand';
import type { ScreenReader } from '../device';

export function createScreenReader(): ScreenReader {
  const store = createStore(() => false);
  const setEnabled = (isEnabled: boolean): void => store.setState(isEnabled);
  AccessibilityInfo.isScreenReaderEnabled().then(setEnabled);
  AccessibilityInfo.addEventListener('screenReaderChanged', setEnabled);
  return { isEnabled: store.getState, subscribe: store.subscribe };
}
