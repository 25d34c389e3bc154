import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export interface AnnouncementOptions {
  /** Also announces the initial text, for a message that appears in response to an event. */
  isAnnouncedOnMount?: boolean;
}

/** Has VoiceOver read `text` when it changes on the focused screen, since iOS has no live regions. */
export function useAnnouncement(
  text: string,
  { isAnnouncedOnMount = false }: AnnouncementOptions = {},
): void {
  const navigation = useNavigation();
  const previousText = useRef(isAnnouncedOnMount ? null : text);

  useEffect(() => {
    const hasChanged = text !== previousText.current;
    previousText.current = text;
    if (hasChanged && Platform.OS === 'ios' && navigation.isFocused()) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {
        queue: true,
      });
    }
  }, [navigation, text]);
}
