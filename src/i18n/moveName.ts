import type { TFunction } from 'i18next';
import { formatPoint } from '../go/coordinates';
import type { Move } from '../types/record';

/** Names a move as players do, such as "Black Q16" or "White passes". */
export function getMoveName(
  { color, point }: Pick<Move, 'color' | 'point'>,
  boardSize: number,
  t: TFunction,
): string {
  const colorName = t(`common.color.${color}`);
  return point === null
    ? t('moves.passName', { color: colorName })
    : t('moves.name', {
        color: colorName,
        point: formatPoint(point, boardSize),
      });
}
