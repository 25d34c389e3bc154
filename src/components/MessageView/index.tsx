import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles, radius, space, usePalette } from '../../theme';
import { AppText } from '../AppText';
import { ScrollContent } from '../ScrollContent';

/** In a shorter window the icon would push the buttons out of view. */
const MIN_HEIGHT_WITH_ICON = 600;

interface MessageViewProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Buttons below the message. */
  children?: ReactNode;
}

/** A centered empty, error or permission state. */
export function MessageView({
  icon: Icon,
  title,
  message,
  children,
}: MessageViewProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { height } = useWindowDimensions();
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      {height >= MIN_HEIGHT_WITH_ICON && (
        <View style={styles.badge}>
          <Icon size={48} strokeWidth={1.75} color={palette.text} />
        </View>
      )}
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </ScrollContent>
  );
}

const useStyles = createThemedStyles(palette => ({
  content: {
    maxWidth: 420,
    justifyContent: 'center',
    paddingHorizontal: space.xxl,
  },
  message: { marginBottom: space.sm },
  badge: {
    alignSelf: 'center',
    marginBottom: space.md,
    padding: space.xxl,
    borderRadius: radius.pill,
    backgroundColor: palette.card,
  },
}));
