import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, type ReactElement } from 'react';
import { FlatList, type ListRenderItem } from 'react-native';
import { contentStyles } from '../../components/ScrollContent';
import { useAppScope } from '../../store';
import type { RecordSummary } from '../../types/recordSummary';
import { SwipeableRecord } from './SwipeableRecord';

interface RecordListProps {
  summaries: RecordSummary[];
  /** Null unless the Library is in selection mode. */
  selectedIds: ReadonlySet<string> | null;
  onSelect(recordId: string): void;
  onDelete(recordId: string): void;
}

export const RecordList = memo(function RecordListComponent({
  summaries,
  selectedIds,
  onSelect,
  onDelete,
}: RecordListProps): ReactElement {
  const navigation = useNavigation();
  const { libraryStore } = useAppScope();

  const openRecord = useCallback(
    (recordId: string) => {
      // Editing a game that is still being recorded would contradict its session.
      if (libraryStore.getState().liveRecordIds.includes(recordId)) {
        navigation.navigate('LiveRecording', { recordId });
      } else {
        navigation.navigate('RecordDetail', { recordId });
      }
    },
    [libraryStore, navigation],
  );

  const renderRecord: ListRenderItem<RecordSummary> = ({ item }) => (
    <SwipeableRecord
      summary={item}
      isSelected={selectedIds?.has(item.id) ?? null}
      onPress={openRecord}
      onSelect={onSelect}
      onDelete={onDelete}
    />
  );

  return (
    <FlatList
      testID="record-list"
      data={summaries}
      keyExtractor={summary => summary.id}
      renderItem={renderRecord}
      initialNumToRender={7}
      maxToRenderPerBatch={4}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyles.column}
    />
  );
});
