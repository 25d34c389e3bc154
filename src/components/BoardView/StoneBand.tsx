import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { Board, Point } from '../../types/board';
import { CELL, getFrame, listColumns, type BoardGeometry } from './geometry';
import { getPointKey, toPointKeySet } from './pointKey';
import { StonePaints, StoneShape } from './StoneShape';

interface StoneBandProps {
  geometry: BoardGeometry;
  /** The board row that `rows` starts at. */
  firstY: number;
  rows: Board;
  deadStones?: readonly Point[];
}

/** A move replaces only the rows that it changes, so rows are compared by identity. */
function isSameBand(previous: StoneBandProps, next: StoneBandProps): boolean {
  return (
    previous.geometry === next.geometry &&
    previous.deadStones === next.deadStones &&
    previous.rows.every((row, index) => row === next.rows[index])
  );
}

/** The stones of adjacent rows, in a drawing of their own. */
export const StoneBand = memo(function StoneBandComponent({
  geometry,
  firstY,
  rows,
  deadStones,
}: StoneBandProps): ReactElement {
  const paintId = useId();
  const deadKeys = toPointKeySet(deadStones);
  const columns = listColumns(geometry);
  const { left, width } = geometry;
  // A margin of one cell holds the outer stones and their shadows.
  const top = (firstY - 1) * CELL;
  const height = (rows.length + 1) * CELL;
  const stones = rows.flatMap((row, index) =>
    columns.map(x => {
      const y = firstY + index;
      const key = getPointKey({ x, y });
      const color = row[x];
      return (
        color && (
          <StoneShape
            key={key}
            x={x}
            y={y}
            color={color}
            isDead={deadKeys.has(key)}
            paintId={paintId}
          />
        )
      );
    }),
  );
  return (
    <View
      aria-hidden
      style={[styles.band, getFrame(geometry, { left, top, width, height })]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`${left} ${top} ${width} ${height}`}
        preserveAspectRatio="none"
      >
        <StonePaints paintId={paintId} />
        {stones}
      </Svg>
    </View>
  );
},
isSameBand);

const styles = StyleSheet.create({ band: { pointerEvents: 'none' } });
