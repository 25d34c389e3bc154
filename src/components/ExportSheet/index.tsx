import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLibraryStore } from '../../store';
import { BottomSheet } from '../BottomSheet';
import { DeferredContent } from '../DeferredContent';
import { ExportOptions } from './ExportOptions';
import { ExportSkeleton } from './ExportSkeleton';
import { loadEntries, type LoadedEntries } from './loadEntries';
import { UnreadableNotice } from './UnreadableNotice';

interface ExportSheetProps {
  /** Read each time the sheet opens; their order does not matter. */
  recordIds: string[];
  isVisible: boolean;
  onClose(): void;
}

export function ExportSheet(props: ExportSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isVisible={props.isVisible}
      title={t('common.export')}
      onClose={props.onClose}
    >
      <SheetContent {...props} />
    </BottomSheet>
  );
}

/** Mounted only while the sheet shows, so each opening starts afresh. */
function SheetContent({ recordIds, onClose }: ExportSheetProps): ReactElement {
  const loadRecord = useLibraryStore(state => state.loadRecord);
  const [initialIds] = useState(recordIds);
  const [loadedCount, setLoadedCount] = useState(0);
  const [loaded, setLoaded] = useState<LoadedEntries | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    loadEntries(initialIds, {
      loadRecord,
      onProgress: setLoadedCount,
      signal,
    }).then(result => {
      if (!signal.aborted) {
        setLoaded(result);
      }
    });
    return () => controller.abort();
  }, [initialIds, loadRecord]);

  if (loaded === null) {
    return (
      <DeferredContent>
        <ExportSkeleton loadedFraction={loadedCount / initialIds.length} />
      </DeferredContent>
    );
  }
  const { entries, unreadableIds } = loaded;
  return (
    <>
      {unreadableIds.length > 0 && (
        <UnreadableNotice recordIds={unreadableIds} />
      )}
      {entries.length > 0 && (
        <ExportOptions entries={entries} onClose={onClose} />
      )}
    </>
  );
}
