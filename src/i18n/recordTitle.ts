import type { TFunction } from 'i18next';
import type { GameInfo } from '../types/gameInfo';

/** The players, or "Untitled". */
export function getRecordTitle(
  info: Pick<GameInfo, 'blackName' | 'whiteName'>,
  t: TFunction,
): string {
  if (info.blackName === '' && info.whiteName === '') {
    return t('common.untitled');
  }
  return t('common.versus', {
    black: info.blackName || t('common.color.B'),
    white: info.whiteName || t('common.color.W'),
  });
}
