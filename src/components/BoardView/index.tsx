import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listPoints } from '../../go/board';
import { useIsScreenReaderEnabled } from '../../hooks/useIsScreenReaderEnabled';
import { radius } from '../../theme';
import type { Point } from '../../types/board';
import { AccessiblePoints } from './AccessiblePoints';
import { AnimatedStone } from './AnimatedStone';
import { BoardSurface } from './BoardSurface';
import { isPointVisible, listColumns, listRows } from './geometry';
import { MarkLayer } from './MarkLayer';
import { getPointKey, toPointKeySet } from './pointKey';
import { StoneLayer } from './StoneLayer';
import type { BoardViewProps } from './types';
import { useBoardGeometry } from './useBoardGeometry';
import { useStoneTransitions } from './useStoneTransitions';

interface ActivationProps {
  /** Called when a screen reader activates a point. */
  onActivatePoint?(point: Point): void;
}

/** Draws a position at the full width of its parent. */
export function BoardView({
  onActivatePoint,
  ...props
}: BoardViewProps & ActivationProps): ReactElement {
  const { t } = useTranslation();
  const { board, deadStones } = props;
  const geometry = useBoardGeometry(props);
  const { settledBoard, transitions } = useStoneTransitions(board);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const deadKeys = toPointKeySet(deadStones);
  const label = t('board.label', {
    size: `${listColumns(geometry).length}×${listRows(geometry).length}`,
    blackCount: listPoints(board, 'B').length,
    whiteCount: listPoints(board, 'W').length,
  });

  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.board, { aspectRatio: geometry.width / geometry.height }]}
    >
      <BoardSurface geometry={geometry} />
      <StoneLayer
        geometry={geometry}
        board={settledBoard}
        deadStones={deadStones}
      />
      {transitions
        .filter(({ point }) => isPointVisible(geometry, point))
        .map(transition => {
          const key = getPointKey(transition.point);
          return (
            <AnimatedStone
              key={`${key},${transition.color},${transition.kind}`}
              geometry={geometry}
              transition={transition}
              isDead={deadKeys.has(key)}
            />
          );
        })}
      <MarkLayer {...props} geometry={geometry} />
      {isScreenReaderEnabled && (
        <AccessiblePoints
          {...props}
          geometry={geometry}
          onActivate={onActivatePoint}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { width: '100%', overflow: 'hidden', borderRadius: radius.button },
});
