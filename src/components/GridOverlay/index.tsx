import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize, type Size } from '../../hooks/useLayoutSize';
import type { Grid } from '../../types/image';
import { GridLines } from './GridLines';
import { fitViewport } from './viewport';

interface GridOverlayProps {
  grid: Grid;
  imageSize: Size;
}

/** Outlines `grid` over a small preview of its whole image; inner lines would hide the stones. */
export function GridOverlay({
  grid,
  imageSize,
}: GridOverlayProps): ReactElement {
  const [viewSize, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={styles.overlay}>
      {viewSize && (
        <GridLines
          grid={grid}
          isOutlineOnly
          viewport={fitViewport({ imageSize, viewSize })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
