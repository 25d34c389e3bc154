import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isActive` on the focused screen, Android back calls `onBack` instead of leaving. */
export function useAndroidBack(isActive: boolean, onBack: () => void): void {
  const isFocused = useIsFocused();
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (isActive && isFocused && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => handleBack(),
      );
      return () => subscription.remove();
    }
  }, [isActive, isFocused]);
}
