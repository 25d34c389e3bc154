import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardDialog } from '../../components/DiscardDialog';
import {
  PositionEditor,
  useDraftEditor,
} from '../../components/PositionEditor';
import { applyDraft, createRecordDraft } from '../../go/draft';
import { isScoreRemoved } from '../../go/reconcileScore';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLibraryStore } from '../../store';
import type { PhotoFile, PositionDraft } from '../../types/position';
import type { GameRecord } from '../../types/record';

interface RecordEditorProps {
  record: GameRecord;
  photo: PhotoFile | null;
  title: string;
}

export function RecordEditor({
  record,
  photo,
  title,
}: RecordEditorProps): ReactElement {
  const { t } = useTranslation();
  const updateRecord = useLibraryStore(state => state.updateRecord);
  const editor = useDraftEditor(() => createRecordDraft(record), photo);
  const guard = useLeaveGuard(editor.isEdited);

  function listWarnings(draft: PositionDraft): string[] {
    const edited = applyDraft(record, draft);
    const warnings = [];
    if (edited.moves.length < record.moves.length) {
      warnings.push(t('review.warning.solutionRemoved'));
    }
    if (isScoreRemoved(record, edited)) {
      warnings.push(t('review.warning.scoreRemoved'));
    }
    return warnings;
  }

  async function saveDraft(draft: PositionDraft): Promise<void> {
    await updateRecord(record.id, stored => applyDraft(stored, draft));
    guard.leaveAfterSave();
  }

  return (
    <PositionEditor
      editor={editor}
      title={title}
      actions={[
        { label: t('common.save'), submitDraft: saveDraft, listWarnings },
      ]}
    >
      <DiscardDialog guard={guard} />
    </PositionEditor>
  );
}
