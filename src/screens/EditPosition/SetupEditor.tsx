import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardDialog } from '../../components/DiscardDialog';
import {
  PositionEditor,
  useDraftEditor,
} from '../../components/PositionEditor';
import { createDraft } from '../../go/draft';
import { replaceSetup } from '../../go/gameEditing';
import { isScoreRemoved } from '../../go/reconcileScore';
import { getSetupBoard } from '../../go/replay';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLibraryStore } from '../../store';
import type { Board } from '../../types/board';
import type { GameRecord } from '../../types/record';

function applySetup(record: GameRecord, setup: Board): GameRecord {
  const result = replaceSetup(record, setup);
  if (result.status === 'conflict') {
    throw new RangeError(
      `setup blocks the move at index ${result.blockedMove.index}`,
    );
  }
  return result.record;
}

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
    return isScoreRemoved(record, applySetup(record, board))
      ? [t('review.warning.scoreRemoved')]
      : [];
  }

  async function saveSetup(): Promise<void> {
    await updateRecord(record.id, stored => applySetup(stored, board));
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
