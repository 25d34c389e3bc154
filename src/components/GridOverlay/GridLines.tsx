import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { boardColors, brandColors } from '../../theme';
import type { Point } from '../../types/board';
import type { Grid } from '../../types/image';
import { createGridProjection, isValidGrid } from '../../vision/gridProjection';
import { projectPoint } from '../../vision/homography';
import type { Viewport } from './viewport';

function buildPolyline(points: Point[]): string {
  return `M${points
    .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('L')}`;
}

function buildInnerLines(grid: Grid, { matrix }: Viewport): string {
  const projectGridPoint = createGridProjection(grid);
  const locatePoint = (x: number, y: number): Point =>
    projectPoint(matrix, projectGridPoint({ x, y }));
  const right = grid.columnCount - 1;
  const bottom = grid.rowCount - 1;
  let path = '';
  for (let x = 1; x < right; x++) {
    path += buildPolyline([locatePoint(x, 0), locatePoint(x, bottom)]);
  }
  for (let y = 1; y < bottom; y++) {
    path += buildPolyline([locatePoint(0, y), locatePoint(right, y)]);
  }
  return path;
}

interface GridLinesProps {
  grid: Grid;
  viewport: Viewport;
  isOutlineOnly?: boolean;
}

/** The lines of `grid`; only an outline in the flag color while its corners are crossed. */
export function GridLines({
  grid,
  viewport,
  isOutlineOnly = false,
}: GridLinesProps): ReactElement {
  const isValid = isValidGrid(grid);
  const outline = `${buildPolyline(
    grid.corners.map(corner => projectPoint(viewport.matrix, corner)),
  )}Z`;
  return (
    <Svg width="100%" height="100%" style={styles.lines} aria-hidden>
      {isValid && !isOutlineOnly && (
        <Path
          d={buildInnerLines(grid, viewport)}
          stroke={brandColors.accent}
          strokeWidth={0.75}
          strokeOpacity={0.8}
        />
      )}
      {/* The dark edge keeps the outline visible on white paper. */}
      <Path
        d={outline}
        stroke={brandColors.scrim}
        strokeWidth={3}
        strokeOpacity={0.5}
        fill="none"
      />
      <Path
        d={outline}
        stroke={isValid ? brandColors.accent : boardColors.flag}
        strokeWidth={1.75}
        fill="none"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  lines: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
