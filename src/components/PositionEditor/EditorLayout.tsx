import type { ReactElement, ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useLayoutSize, type Size } from '../../hooks/useLayoutSize';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, space } from '../../theme';
import { ScreenLayout } from '../ScreenLayout';
import { ScrollContent } from '../ScrollContent';

/** Below these heights the body scrolls instead of shrinking. */
const MIN_BOARD_HEIGHT = 168;
const MIN_PHOTO_HEIGHT = 112;
/** The largest part of the body that the board takes. */
const BOARD_HEIGHT_RATIO = 0.68;
const BOARD_WIDTH_RATIO = 0.54;
/** The notice row with the gaps and the padding of the stacked column. */
const NOTICE_ALLOWANCE = MIN_TOUCH_SIZE + 2 * space.sm + 2 * space.xs;
const HINT_ALLOWANCE = 40;
const MIN_TABLET_WIDTH = 700;

interface EditorLayoutProps {
  header: ReactNode;
  /** Fills its parent. */
  photo: ReactNode;
  notice: ReactNode;
  hint: ReactNode;
  /** A falsy value gives the photo all of the room. */
  board: ReactNode;
  boardAspectRatio: number;
  controls: ReactNode;
  children: ReactNode;
}

function fitWidth({ width, height }: Size, aspectRatio: number): number {
  return Math.min(width, Math.max(MIN_BOARD_HEIGHT, height) * aspectRatio);
}

/** Stacks the photo and the board in portrait, and puts them side by side in landscape and on tablets. */
export function EditorLayout({
  header,
  photo,
  notice,
  hint,
  board,
  boardAspectRatio,
  controls,
  children,
}: EditorLayoutProps): ReactElement {
  const isLandscape = useIsWideLayout();
  const windowSize = useWindowDimensions();
  const [measuredSize, handleLayout] = useLayoutSize();
  const { width, height } = measuredSize ?? windowSize;
  const isStacked =
    !isLandscape && !(photo && board && windowSize.width >= MIN_TABLET_WIDTH);
  const photoPane = photo ? <View style={styles.photo}>{photo}</View> : null;

  function renderStacked(): ReactElement {
    const sharedHeight = height - NOTICE_ALLOWANCE;
    const boardHeight = photo
      ? Math.min(
          sharedHeight * BOARD_HEIGHT_RATIO,
          sharedHeight - MIN_PHOTO_HEIGHT,
        )
      : sharedHeight - HINT_ALLOWANCE;
    const maxWidth = fitWidth({ width, height: boardHeight }, boardAspectRatio);
    return (
      <ScrollContent
        alwaysBounceVertical={false}
        contentContainerStyle={styles.stack}
      >
        {photoPane}
        {notice}
        {board && (
          <View style={[styles.stackedBoard, { maxWidth }]}>{board}</View>
        )}
        {hint}
      </ScrollContent>
    );
  }

  function renderLandscape(): ReactElement {
    const boardWidth = fitWidth(
      { width: width * BOARD_WIDTH_RATIO, height: height - space.md },
      boardAspectRatio,
    );
    return (
      <View style={styles.columns}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.fill}
          contentContainerStyle={styles.sideColumn}
        >
          {board && photoPane}
          {notice}
          {hint}
          {controls}
        </ScrollView>
        {board ? (
          <View style={[styles.sideBoard, { width: boardWidth }]}>{board}</View>
        ) : (
          <View style={styles.widePhoto}>{photo}</View>
        )}
      </View>
    );
  }

  function renderUprightTablet(): ReactElement {
    const side = (width - 2 * SCREEN_MARGIN - space.lg) / 2;
    const boardWidth = fitWidth(
      { width: side, height: side },
      boardAspectRatio,
    );
    const photoHeight = Math.max(side / 2, boardWidth / boardAspectRatio);
    return (
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.tablet}
      >
        {notice}
        <View style={styles.tabletPanes}>
          <View style={{ width: side, height: photoHeight }}>{photo}</View>
          <View style={{ width: boardWidth }}>{board}</View>
        </View>
        {controls}
      </ScrollView>
    );
  }

  function renderBody(): ReactElement {
    if (isLandscape) {
      return renderLandscape();
    }
    return isStacked ? renderStacked() : renderUprightTablet();
  }

  return (
    <ScreenLayout
      header={header}
      footer={isStacked && controls}
      toastEdge={isLandscape ? 'top' : 'bottom'}
    >
      <View onLayout={handleLayout} style={styles.body}>
        {renderBody()}
      </View>
      {children}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flex: 1, justifyContent: 'center' },
  photo: { flexGrow: 1, minHeight: MIN_PHOTO_HEIGHT },
  stack: { gap: space.sm, paddingBottom: space.xs },
  stackedBoard: { width: '100%', alignSelf: 'center' },
  columns: {
    flex: 1,
    flexDirection: 'row',
    gap: space.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: space.md,
  },
  sideColumn: { flexGrow: 1, justifyContent: 'space-between', gap: space.sm },
  sideBoard: { justifyContent: 'center' },
  widePhoto: { flex: 1.5 },
  tablet: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.lg,
    padding: SCREEN_MARGIN,
  },
  tabletPanes: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
  },
});
