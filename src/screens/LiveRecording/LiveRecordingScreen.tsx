import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TitleBar } from '../../components/TitleBar';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { ScreenProps } from '../../navigation/routes';
import { useLibraryStore } from '../../store';
import { usePalette } from '../../theme';
import { RecordingView } from './RecordingView';
import { useStoredRecording } from './useStoredRecording';

/** Needs no unlock: a game that was started can always be resumed and finished. */
export function LiveRecordingScreen({
  navigation,
  route,
}: ScreenProps<'LiveRecording'>): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { recordId } = route.params;
  const [recording, retryLoading] = useStoredRecording(recordId);
  const endLiveSession = useLibraryStore(state => state.endLiveSession);

  function openRecord(): void {
    navigation.replace('RecordDetail', { recordId });
  }

  const finishUnreadable = useAsyncAction(async () => {
    await endLiveSession(recordId);
    openRecord();
  });

  if (recording.status === 'loaded') {
    const { record, store } = recording;
    return (
      <RecordingView info={record.info} store={store} onFinished={openRecord} />
    );
  }
  return (
    <ScreenLayout header={<TitleBar title={t('live.title')} />}>
      {recording.status === 'loading' && (
        <ActivityIndicator
          color={palette.text}
          aria-label={t('common.loading')}
          style={styles.fill}
        />
      )}
      {recording.status === 'failed' && (
        <MessageView
          icon={TriangleAlert}
          title={t('live.failed.title')}
          message={t('live.failed.message')}
        >
          <Button label={t('common.retry')} onPress={retryLoading} />
        </MessageView>
      )}
      {recording.status === 'unreadable' && (
        <MessageView
          icon={FileQuestionMark}
          title={t('live.unreadable.title')}
          message={t('live.unreadable.message')}
        >
          <Button
            label={t('live.finish.action')}
            isLoading={finishUnreadable.isRunning}
            onPress={finishUnreadable.runAction}
          />
        </MessageView>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
