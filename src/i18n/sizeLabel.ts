import type { TFunction } from 'i18next';
import type { GameRecord } from '../types/record';

/** Such as "19×19" or "7×6 corner". */
export function getSizeLabel(
  { boardSize, region }: Pick<GameRecord, 'boardSize' | 'region'>,
  t: TFunction,
): string {
  return region
    ? t('library.cornerSize', { size: `${region.cols}×${region.rows}` })
    : `${boardSize}×${boardSize}`;
}
