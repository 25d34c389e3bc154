import type { ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  MAX_CONTENT_WIDTH,
  SCREEN_MARGIN,
  space,
  useAppearance,
} from '../../theme';
import { Backdrop } from '../Backdrop';

interface ScreenLayoutProps {
  header?: ReactNode;
  children?: ReactNode;
  /** Buttons pinned above the home bar. */
  footer?: ReactNode;
  /** An `ActionBar`, which reaches the screen edges. */
  actionBar?: ReactNode;
}

/** The background, status bar and safe areas that every screen shares. */
export function ScreenLayout({
  header,
  children,
  footer,
  actionBar,
}: ScreenLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isDark = useAppearance() === 'dark';
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: actionBar ? 0 : insets.bottom,
  };
  return (
    <View style={styles.fill}>
      <Backdrop />
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <View style={[styles.fill, safeAreaPadding]}>
        {header}
        <View style={styles.fill}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
      {actionBar}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: space.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
});
