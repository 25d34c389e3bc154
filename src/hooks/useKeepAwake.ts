import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../store';

/** Keeps the display on while `isEnabled` on the focused screen. */
export function useKeepAwake(isEnabled: boolean = true): void {
  const { keepAwake } = useServices();
  const isActive = useIsFocused() && isEnabled;
  useEffect(() => {
    if (isActive) {
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }
  }, [isActive, keepAwake]);
}
