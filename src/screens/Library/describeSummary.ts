import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';
import { formatDisplayDate, formatDisplayTime } from '../../i18n/dates';
import { getSizeLabel } from '../../i18n/sizeLabel';
import type { RecordSummary } from '../../types/recordSummary';

/** Such as "Game · 19×19 · 87 moves". */
export function describeContent(summary: RecordSummary, t: TFunction): string {
  const { type, moveCount } = summary;
  const parts = [t(`common.recordType.${type}`), getSizeLabel(summary, t)];
  if (type === 'game') {
    parts.push(t('library.moveCount', { count: moveCount }));
  }
  return parts.join(' · ');
}

/** Such as "Today, 19:42", "Yesterday" or "6 Jan 2027". */
export function describeDate(
  date: Date,
  now: Date,
  language: string,
  t: TFunction,
): string {
  switch (differenceInCalendarDays(now, date)) {
    case 0:
      return t('library.today', { time: formatDisplayTime(date, language) });
    case 1:
      return t('library.yesterday');
    default:
      return formatDisplayDate(date, language);
  }
}
