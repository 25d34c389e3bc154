import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { listPoints, parseBoard } from '../../go/board';
import { boardColors, radius } from '../../theme';
import type { Color, Region } from '../../types/board';
import {
  buildCirclesPath,
  buildGridPaths,
  createGeometry,
  isPointVisible,
  STONE_RADIUS,
} from '../BoardView/geometry';

interface BoardThumbnailProps {
  /** The whole board, as `formatBoard` writes it. */
  boardText: string;
  region: Region | null;
  size: number;
}

/** A small board drawn with four paths, so that long lists scroll smoothly. */
export const BoardThumbnail = memo(function BoardThumbnailComponent({
  boardText,
  region,
  size,
}: BoardThumbnailProps): ReactElement {
  const board = parseBoard(boardText);
  const geometry = createGeometry(board.length, region, false);
  const { innerLines, edges } = buildGridPaths(geometry);
  const unitsPerPoint = Math.max(geometry.width, geometry.height) / size;

  function buildStonesPath(color: Color): string {
    const stones = listPoints(board, color).filter(point =>
      isPointVisible(geometry, point),
    );
    return buildCirclesPath(stones, STONE_RADIUS);
  }

  return (
    <View style={styles.wood} aria-hidden>
      <Svg width={size} height={size} viewBox={geometry.viewBox}>
        <Path
          d={innerLines}
          stroke={boardColors.line}
          strokeWidth={0.3 * unitsPerPoint}
        />
        <Path
          d={edges}
          stroke={boardColors.line}
          strokeWidth={0.6 * unitsPerPoint}
        />
        <Path d={buildStonesPath('B')} fill={boardColors.stone.B[1]} />
        <Path
          d={buildStonesPath('W')}
          fill={boardColors.stone.W[0]}
          stroke={boardColors.stone.W[2]}
          strokeWidth={0.3 * unitsPerPoint}
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  wood: {
    overflow: 'hidden',
    borderRadius: radius.input,
    backgroundColor: boardColors.woodFlat,
  },
});
