import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { SCREEN_MARGIN, space } from '../../theme';
import type { Region } from '../../types/board';
import { getAspectRatio } from '../BoardView/geometry';
import { ScrollContent } from '../ScrollContent';

/** The largest part of the body that the board takes along the main axis. */
const MAX_BOARD_HEIGHT_SHARE = 0.8;
const MAX_BOARD_WIDTH_SHARE = 0.56;

interface BoardLayoutProps {
  /** Above the board in portrait. */
  summary?: ReactNode;
  board: ReactNode;
  region?: Region | null;
  /** Below the board in portrait. */
  children?: ReactNode;
}

/** A screen body around a board: one scrolling column, or two side by side in landscape. */
export function BoardLayout({
  summary,
  board,
  region = null,
  children,
}: BoardLayoutProps): ReactElement {
  const isWide = useIsWideLayout();
  const [size, handleLayout] = useLayoutSize();
  const aspectRatio = getAspectRatio(region);

  if (isWide) {
    const width = size
      ? Math.min(
          (size.height - space.lg) * aspectRatio,
          size.width * MAX_BOARD_WIDTH_SHARE,
        )
      : '40%';
    return (
      <View onLayout={handleLayout} style={styles.columns}>
        <View style={[styles.sideBoard, { width }]}>{board}</View>
        <ScrollContent style={styles.fill}>
          {summary}
          {children}
        </ScrollContent>
      </View>
    );
  }

  const maxWidth = size
    ? size.height * MAX_BOARD_HEIGHT_SHARE * aspectRatio
    : undefined;
  return (
    <View onLayout={handleLayout} style={styles.fill}>
      <ScrollContent>
        {summary}
        <View style={[styles.stackedBoard, { maxWidth }]}>{board}</View>
        {children}
      </ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row', paddingLeft: SCREEN_MARGIN },
  sideBoard: { paddingTop: space.xs },
  stackedBoard: { width: '100%', alignSelf: 'center' },
});
