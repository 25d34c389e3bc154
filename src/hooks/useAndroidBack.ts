import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isActive` on the focused screen, Android back calls `onBack` instead of leaving. */
export function useAndroidBack(isActive: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  // Focus is read at the event, so that opening another screen does not render this one.
  const handleBack = useEffectEvent(() => {
    const isHandled = navigation.isFocused();
    if (isHandled) {
      onBack();
    }
    return isHandled;
  });

  useEffect(() => {
    if (isActive && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => handleBack(),
      );
      return () => subscription.remove();
    }
  }, [isActive]);
}
