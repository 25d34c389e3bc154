import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radius, space, usePalette } from '../../theme';
import { AppText } from '../AppText';
import { LiveText } from '../LiveText';
import { PressTarget } from '../PressTarget';
import { TONES, type Tone } from '../StatusPill/tones';

interface NoticeBannerProps {
  text: string;
  tone: Tone;
  icon: LucideIcon;
  /** Makes the whole banner a button. */
  action?: { label: string; onPress(): void };
}

export function NoticeBanner({
  text,
  tone,
  icon: Icon,
  action,
}: NoticeBannerProps): ReactElement {
  const palette = usePalette();
  const { fill, content } = TONES[tone];
  const bannerStyle = [styles.banner, { backgroundColor: palette[fill] }];
  const message = (
    <>
      <Icon size={18} color={palette[content]} />
      <LiveText
        isAnnouncedOnMount
        variant="label"
        color={content}
        style={styles.text}
      >
        {text}
      </LiveText>
    </>
  );

  if (action === undefined) {
    return <View style={bannerStyle}>{message}</View>;
  }
  return (
    <PressTarget
      label={`${text}, ${action.label}`}
      onPress={() => action.onPress()}
      style={bannerStyle}
    >
      {message}
      <AppText variant="secondary" color={content} style={styles.action}>
        {action.label}
      </AppText>
      <ChevronRight size={16} color={palette[content]} />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  text: { flex: 1 },
  action: { maxWidth: '40%' },
});
