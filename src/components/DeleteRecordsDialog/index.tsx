import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getRecordTitle } from '../../i18n/recordTitle';
import { useAppScope } from '../../store';
import { ConfirmDialog } from '../ConfirmDialog';

interface DeleteRecordsDialogProps {
  /** Null hides the dialog. */
  recordIds: string[] | null;
  onDeleted(): void;
  onClose(): void;
}

export function DeleteRecordsDialog({
  recordIds,
  onDeleted,
  onClose,
}: DeleteRecordsDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const { libraryStore } = useAppScope();
  const deletion = useAsyncAction(async (ids: string[]) => {
    await libraryStore.getState().deleteRecords(ids);
    onClose();
    onDeleted();
  });

  if (recordIds === null) {
    return null;
  }
  const summary = libraryStore
    .getState()
    .summaries.find(({ id }) => id === recordIds[0]);
  const isSingle = recordIds.length === 1;
  return (
    <ConfirmDialog
      isVisible
      isDestructive
      icon={Trash}
      title={
        isSingle
          ? t('library.delete.title')
          : t('library.delete.manyTitle', { value: recordIds.length })
      }
      message={
        isSingle
          ? t('library.delete.message', {
              title: summary
                ? getRecordTitle(summary, t)
                : t('common.untitled'),
            })
          : t('library.delete.manyMessage')
      }
      confirmLabel={t('common.delete')}
      isLoading={deletion.isRunning}
      onConfirm={() => deletion.runAction(recordIds)}
      onCancel={onClose}
    />
  );
}
