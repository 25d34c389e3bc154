import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { SCREEN_MARGIN, space } from '../../theme';
import type { Region } from '../../types/board';
import { getAspectRatio } from '../BoardView/geometry';
import { ScrollContent } from '../ScrollContent';

/** The largest part of the body that the board takes along the main axis. */
const MAX_BOARD_HEIGHT_RATIO = 0.6;
const MAX_BOARD_WIDTH_RATIO = 0.56;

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

  const sideWidth = size
    ? Math.min(
        (size.height - space.lg) * aspectRatio,
        size.width * MAX_BOARD_WIDTH_RATIO,
      )
    : '40%';
  const maxStackedWidth = size
    ? size.height * MAX_BOARD_HEIGHT_RATIO * aspectRatio
    : undefined;

  // Both orientations share one tree, so rotating keeps the state of summary and children.
  return (
    <View onLayout={handleLayout} style={styles.columns}>
      {isWide && (
        <View style={[styles.sideBoard, { width: sideWidth }]}>{board}</View>
      )}
      <ScrollContent style={styles.fill}>
        {summary}
        {!isWide && (
          <View style={[styles.stackedBoard, { maxWidth: maxStackedWidth }]}>
            {board}
          </View>
        )}
        {children}
      </ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  sideBoard: { marginLeft: SCREEN_MARGIN, paddingTop: space.xs },
  stackedBoard: { width: '100%', alignSelf: 'center' },
});
