import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getRecordTitle } from '../../i18n/recordTitle';
import { useLibraryStore } from '../../store';
import { NoticeBanner } from '../NoticeBanner';

const MAX_TITLE_COUNT = 3;

/** Names the records that the export leaves out. */
export function UnreadableNotice({
  recordIds,
}: {
  recordIds: string[];
}): ReactElement {
  const { t } = useTranslation();
  const summaries = useLibraryStore(state => state.summaries);
  const titles = recordIds.slice(0, MAX_TITLE_COUNT).map(recordId => {
    const summary = summaries.find(({ id }) => id === recordId);
    return summary ? getRecordTitle(summary, t) : t('common.untitled');
  });
  if (recordIds.length > MAX_TITLE_COUNT) {
    titles.push('…');
  }
  return (
    <NoticeBanner
      tone="warning"
      icon={TriangleAlert}
      text={t('export.unreadable', {
        count: recordIds.length,
        titles: titles.join(', '),
      })}
    />
  );
}
