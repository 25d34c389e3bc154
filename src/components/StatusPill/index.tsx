import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, usePalette } from '../../theme';
import { AppText } from '../AppText';
import { TONES, type Tone } from './tones';

interface StatusPillProps {
  text: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function StatusPill({
  text,
  tone,
  icon: Icon,
}: StatusPillProps): ReactElement {
  const palette = usePalette();
  const { fill, content } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: palette[fill] }]}>
      {Icon && <Icon size={14} color={palette[content]} />}
      <AppText variant="captionStrong" color={content} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
  text: { flexShrink: 1 },
});
