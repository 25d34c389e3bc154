import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { DeleteRecordsDialog } from '../../components/DeleteRecordsDialog';
import { MessageView } from '../../components/MessageView';
import { ScreenLayout } from '../../components/ScreenLayout';
import { contentStyles } from '../../components/ScrollContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useLibraryStore } from '../../store';
import { space } from '../../theme';
import { RECORD_TYPES } from '../../types/record';
import { EmptyLibrary } from './EmptyLibrary';
import { filterSummaries, type TypeFilter } from './filterSummaries';
import { LibraryFooter } from './LibraryFooter';
import { BrandHeader, SearchHeader, SelectionHeader } from './LibraryHeader';
import { LibraryNotices } from './LibraryNotices';
import { LibrarySkeleton } from './LibrarySkeleton';
import { RecordList } from './RecordList';
import { SelectionActions } from './SelectionActions';
import { useSelection } from './useSelection';

const TYPE_FILTERS: TypeFilter[] = ['all', ...RECORD_TYPES];

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const status = useLibraryStore(state => state.status);
  const summaries = useLibraryStore(state => state.summaries);
  const loadLibrary = useLibraryStore(state => state.loadLibrary);
  const [typeFilter, setTypeFilter] = useState<TypeFilter>('all');
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  const [idsToDelete, setIdsToDelete] = useState<string[] | null>(null);
  const { selectedIds, selectRecords, toggleRecord, endSelection } =
    useSelection();

  // The list follows a moment later, so that the tabs, typing and the header respond at once.
  const appliedType = useDeferredValue(typeFilter);
  const appliedQuery = useDeferredValue(query ?? '');
  const appliedSelectedIds = useDeferredValue(selectedIds);
  const matches = useMemo(
    () => filterSummaries(summaries, appliedType, appliedQuery),
    [summaries, appliedType, appliedQuery],
  );
  const matchIds = matches.map(summary => summary.id);
  // Actions apply only to selected records that the current filter shows.
  const visibleSelectedIds = matchIds.filter(id => selectedIds?.has(id));
  const hasRecords = summaries.length > 0;
  const askToDelete = useCallback(
    (recordId: string) => setIdsToDelete([recordId]),
    [],
  );

  function closeSearch(): void {
    setQuery(null);
  }

  function showAllRecords(): void {
    closeSearch();
    setTypeFilter('all');
  }

  useAndroidBack(
    selectedIds !== null || query !== null,
    selectedIds ? endSelection : closeSearch,
  );

  function renderHeader(): ReactElement {
    if (selectedIds !== null) {
      return (
        <SelectionHeader
          selectedCount={visibleSelectedIds.length}
          onSelectAll={() => selectRecords(matchIds)}
          onClose={endSelection}
        />
      );
    }
    if (query !== null) {
      return (
        <SearchHeader
          query={query}
          onChangeQuery={setQuery}
          onClose={closeSearch}
        />
      );
    }
    return (
      <BrandHeader
        hasRecords={hasRecords}
        onSearch={() => setQuery('')}
        onSelect={() => selectRecords([])}
      />
    );
  }

  function renderRecords(): ReactElement {
    if (status === 'loading') {
      return <LibrarySkeleton />;
    }
    if (status === 'failed') {
      return (
        <MessageView
          icon={TriangleAlert}
          title={t('library.failed.title')}
          message={t('library.failed.message')}
        >
          <Button
            variant="outline"
            label={t('common.retry')}
            onPress={loadLibrary}
          />
        </MessageView>
      );
    }
    if (!hasRecords) {
      return <EmptyLibrary />;
    }
    if (matches.length === 0) {
      return (
        <MessageView
          icon={SearchX}
          title={t('library.noResults.title')}
          message={t('library.noResults.message')}
        >
          <Button
            variant="outline"
            label={t('library.noResults.action')}
            onPress={showAllRecords}
          />
        </MessageView>
      );
    }
    return (
      <RecordList
        summaries={matches}
        selectedIds={appliedSelectedIds}
        onSelect={toggleRecord}
        onDelete={askToDelete}
      />
    );
  }

  return (
    <ScreenLayout
      header={renderHeader()}
      footer={selectedIds === null && <LibraryFooter />}
      actionBar={
        selectedIds && (
          <SelectionActions
            recordIds={visibleSelectedIds}
            onDelete={() => setIdsToDelete(visibleSelectedIds)}
          />
        )
      }
    >
      {status !== 'loading' && (
        <View style={[contentStyles.column, styles.toolbar]}>
          {hasRecords && (
            <SegmentedControl
              label={t('library.filter.label')}
              options={TYPE_FILTERS.map(value => ({
                value,
                label: t(`library.filter.${value}`),
              }))}
              value={typeFilter}
              onChange={setTypeFilter}
            />
          )}
          <LibraryNotices />
        </View>
      )}
      {renderRecords()}
      <DeleteRecordsDialog
        recordIds={idsToDelete}
        onDeleted={endSelection}
        onClose={() => setIdsToDelete(null)}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexGrow: 0, paddingBottom: space.sm },
});
