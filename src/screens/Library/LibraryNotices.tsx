import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { NoticeBanner } from '../../components/NoticeBanner';
import { getRecordTitle } from '../../i18n/recordTitle';
import { useLibraryStore } from '../../store';
import { space } from '../../theme';

/** Unfinished live recordings and unreadable records. */
export function LibraryNotices(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summaries = useLibraryStore(state => state.summaries);
  const liveRecordIds = useLibraryStore(state => state.liveRecordIds);
  const unreadableCount = useLibraryStore(state => state.unreadableIds.length);
  if (liveRecordIds.length + unreadableCount === 0) {
    return null;
  }
  return (
    <ScrollView style={styles.notices} contentContainerStyle={styles.content}>
      {summaries
        .filter(({ id }) => liveRecordIds.includes(id))
        .map(summary => (
          <NoticeBanner
            key={summary.id}
            tone="result"
            icon={Video}
            text={t('library.unfinished', {
              title: getRecordTitle(summary, t),
            })}
            action={{
              label: t('library.resume'),
              onPress: () =>
                navigation.navigate('LiveRecording', { recordId: summary.id }),
            }}
          />
        ))}
      {unreadableCount > 0 && (
        <NoticeBanner
          tone="warning"
          icon={TriangleAlert}
          text={t('library.unreadable', { count: unreadableCount })}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Many notices scroll instead of pushing the records off a small screen.
  notices: { flexGrow: 0, maxHeight: 132 },
  content: { gap: space.sm },
});
