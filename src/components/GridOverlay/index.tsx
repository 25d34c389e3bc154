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

/** Draws `grid` over a parent that shows its whole image, centered. */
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
          viewport={fitViewport({ imageSize, viewSize })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
