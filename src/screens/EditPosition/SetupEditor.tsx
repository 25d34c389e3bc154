import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardDialog } from '../../components/DiscardDialog';
import {
  PositionEditor,
  useDraftEditor,
} from '../../components/PositionEditor';
import { createDraft } from '../../go/draft';
import { replaceSetup } from '../../go/gameEditing';
import { reconcileScore } from '../../go/reconcileScore';
import { getSetupBoard } from '../../go/replay';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLibraryStore } from '../../store';
import type { GameRecord } from '../../types/record';

/** Edits the stones that a game starts from, and keeps its moves. */
export function SetupEditor({ record }: { record: GameRecord }): ReactElement {
  const { t } = useTranslation();
  const updateRecord = useLibraryStore(state => state.updateRecord);
  const editor = useDraftEditor(
    () => createDraft({ board: getSetupBoard(record) }),
    null,
  );
  const guard = useLeaveGuard(editor.isEdited);
  const { board } = editor.draft;
  const result = useMemo(() => replaceSetup(record, board), [record, board]);
  const editedRecord = result.status === 'edited' ? result.record : record;
  const blocker =
    result.status === 'conflict'
      ? {
          text: t('review.setup.blockedMove', {
            value: result.blockedMove.index + 1,
          }),
          point: result.blockedMove.point,
        }
      : undefined;

  function listWarnings(): string[] {
    const removesScore =
      record.score !== null &&
      reconcileScore(record, editedRecord).score === null;
    return removesScore ? [t('review.warning.scoreRemoved')] : [];
  }

  async function saveSetup(): Promise<void> {
    await updateRecord(record.id, () => editedRecord);
    guard.leaveAfterSave();
  }

  return (
    <PositionEditor
      editor={editor}
      title={t('review.setup.title')}
      actions={[
        { label: t('common.save'), submitDraft: saveSetup, listWarnings },
      ]}
      isShapeFixed
      isSideFixed
      blocker={blocker}
    >
      <DiscardDialog guard={guard} />
    </PositionEditor>
  );
}
