import type { TFunction } from 'i18next';
import { PROBLEM_BOARD_SIZE, type Region } from '../types/board';
import type { GameRecord } from '../types/record';

/** False for a full board, including a problem whose diagram shows all of it. */
export function isPartialBoard(region: Region | null): region is Region {
  return (
    region !== null && Math.min(region.cols, region.rows) < PROBLEM_BOARD_SIZE
  );
}

/** Such as "19×19" or "7×6 corner". */
export function getSizeLabel(
  { boardSize, region }: Pick<GameRecord, 'boardSize' | 'region'>,
  t: TFunction,
): string {
  const lineCount = boardSize ?? PROBLEM_BOARD_SIZE;
  return isPartialBoard(region)
    ? t('library.cornerSize', { size: `${region.cols}×${region.rows}` })
    : `${lineCount}×${lineCount}`;
}
