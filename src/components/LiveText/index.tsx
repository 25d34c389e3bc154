import type { ComponentProps, ReactElement } from 'react';
import {
  useAnnouncement,
  type AnnouncementOptions,
} from '../../hooks/useAnnouncement';
import { AppText } from '../AppText';

interface LiveTextProps
  extends ComponentProps<typeof AppText>,
    AnnouncementOptions {
  children: string;
}

/** Text that screen readers announce when it changes. */
export function LiveText({
  isAnnouncedOnMount,
  ...textProps
}: LiveTextProps): ReactElement {
  useAnnouncement(textProps.children, { isAnnouncedOnMount });
  // Unlike View, Text does not translate aria-live on Android.
  return <AppText accessibilityLiveRegion="polite" {...textProps} />;
}
