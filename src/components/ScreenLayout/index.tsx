import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, space } from '../../theme';
import { Backdrop } from '../Backdrop';
import { ScreenToastHost, type ToastEdge } from '../ToastHost';

interface ScreenLayoutProps {
  header?: ReactNode;
  children?: ReactNode;
  /** Buttons pinned above the home bar. */
  footer?: ReactNode;
  /** An `ActionBar`, which reaches the screen edges. */
  actionBar?: ReactNode;
  /** Where in the body a toast shows; `top` suits a body that ends in controls. */
  toastEdge?: ToastEdge;
}

/** The background, safe areas and toast that every screen shares. */
export function ScreenLayout({
  header,
  children,
  footer,
  actionBar,
  toastEdge = 'bottom',
}: ScreenLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: actionBar ? 0 : insets.bottom,
  };
  return (
    <View style={styles.fill}>
      <Backdrop />
      <View style={[styles.fill, safeAreaPadding]}>
        {header}
        <View style={styles.fill}>
          {children}
          <ScreenToastHost edge={toastEdge} />
        </View>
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
