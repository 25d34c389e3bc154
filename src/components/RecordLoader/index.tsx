import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecord } from '../../hooks/useRecord';
import { radius } from '../../theme';
import type { GameRecord } from '../../types/record';
import { MessageView } from '../MessageView';
import { ScreenLayout } from '../ScreenLayout';
import { ScrollContent } from '../ScrollContent';
import { SkeletonBlock } from '../SkeletonBlock';
import { TitleBar } from '../TitleBar';

interface RecordLoaderProps {
  recordId: string;
  /** Shown while the record is loading or unreadable. */
  title: string;
  children(record: GameRecord): ReactNode;
}

/** Renders a screen for a stored record, with its loading and unreadable states. */
export function RecordLoader({
  recordId,
  title,
  children,
}: RecordLoaderProps): ReactElement {
  const { t } = useTranslation();
  const query = useRecord(recordId);

  if (query.status === 'loaded') {
    return <>{children(query.record)}</>;
  }
  return (
    <ScreenLayout header={<TitleBar title={title} />}>
      {query.status === 'loading' ? (
        <ScrollContent role="progressbar" aria-label={t('common.loading')}>
          <SkeletonBlock style={styles.card} />
          <SkeletonBlock style={styles.board} />
        </ScrollContent>
      ) : (
        <MessageView
          icon={FileQuestionMark}
          title={t('common.recordUnreadable.title')}
          message={t('common.recordUnreadable.message')}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  card: { height: 60, borderRadius: radius.card },
  board: { aspectRatio: 1, borderRadius: radius.button },
});
