import { memo, useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isSamePoint } from '../../go/board';
import { formatPoint } from '../../go/coordinates';
import type { Point } from '../../types/board';
import {
  getCellFrame,
  listColumns,
  listRows,
  type BoardGeometry,
} from './geometry';
import { getPointKey, toPointKeySet } from './pointKey';
import type { BoardViewProps } from './types';

const ACTIVATE_ACTIONS = [{ name: 'activate' }];

interface AccessiblePointProps extends Point {
  geometry: BoardGeometry;
  description: string;
  onActivate?(point: Point): void;
}

const AccessiblePoint = memo(function AccessiblePointComponent({
  x,
  y,
  geometry,
  description,
  onActivate,
}: AccessiblePointProps): ReactElement {
  return (
    <View
      accessible
      role={onActivate ? 'button' : 'img'}
      aria-label={`${formatPoint(
        { x, y },
        geometry.boardSize,
      )}, ${description}`}
      accessibilityActions={onActivate && ACTIVATE_ACTIONS}
      onAccessibilityAction={() => onActivate?.({ x, y })}
      // VoiceOver's double tap calls this instead of the activate action.
      onAccessibilityTap={onActivate && (() => onActivate({ x, y }))}
      style={getCellFrame(geometry, { x, y })}
    />
  );
});

interface AccessiblePointsProps extends BoardViewProps {
  geometry: BoardGeometry;
  onActivate?(point: Point): void;
}

/** One screen reader element per point, such as "Q16, black, last move". */
export function AccessiblePoints({
  geometry,
  board,
  lastMove,
  flaggedPoints,
  deadStones,
  territory,
  onActivate,
}: AccessiblePointsProps): ReactElement {
  const { t } = useTranslation();
  const words = t('board.point', { returnObjects: true });
  const territoryWords = t('board.territory', { returnObjects: true });
  const flaggedKeys = toPointKeySet(flaggedPoints);
  const deadKeys = toPointKeySet(deadStones);

  // A stable callback keeps unchanged points from rendering again.
  const onActivateRef = useRef(onActivate);
  useEffect(() => {
    onActivateRef.current = onActivate;
  });
  const activatePoint = useCallback(
    (point: Point) => onActivateRef.current?.(point),
    [],
  );

  function describePoint(point: Point): string {
    const key = getPointKey(point);
    const owner = territory?.[point.y][point.x];
    return [
      words[board[point.y][point.x] ?? 'empty'],
      deadKeys.has(key) && words.dead,
      owner && territoryWords[owner],
      flaggedKeys.has(key) && words.flagged,
      lastMove && isSamePoint(lastMove, point) && words.lastMove,
    ]
      .filter(Boolean)
      .join(', ');
  }

  const columns = listColumns(geometry);
  return (
    <>
      {listRows(geometry).flatMap(y =>
        columns.map(x => (
          <AccessiblePoint
            key={getPointKey({ x, y })}
            x={x}
            y={y}
            geometry={geometry}
            description={describePoint({ x, y })}
            onActivate={onActivate && activatePoint}
          />
        )),
      )}
    </>
  );
}
