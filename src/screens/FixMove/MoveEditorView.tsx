import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BoardLayout } from '../../components/BoardLayout';
import type { BoardMarks } from '../../components/BoardView/types';
import { DiscardDialog } from '../../components/DiscardDialog';
import { IconButton } from '../../components/IconButton';
import { InteractiveBoard } from '../../components/InteractiveBoard';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TitleBar } from '../../components/TitleBar';
import { replaceMoves } from '../../go/gameEditing';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useToastActions } from '../../hooks/useToastActions';
import { useLibraryStore } from '../../store';
import type { GameRecord } from '../../types/record';
import { EditActions } from './EditActions';
import { EditNotices } from './EditNotices';
import { InsertionCard } from './InsertionCard';
import { MoveSummary } from './MoveSummary';
import { useMoveEditor, type MoveEditor } from './useMoveEditor';

function getBoardMarks({ draft, insertion, conflict }: MoveEditor): BoardMarks {
  const lastIndex = insertion === null ? draft.index : insertion.index - 1;
  const blockedPoint = conflict?.blockedMove?.point;
  return {
    lastMove: draft.moves[lastIndex]?.point,
    flaggedPoints: blockedPoint ? [blockedPoint] : [],
  };
}

interface MoveEditorViewProps {
  record: GameRecord;
  initialIndex: number;
}

export function MoveEditorView({
  record,
  initialIndex,
}: MoveEditorViewProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToastActions();
  const updateRecord = useLibraryStore(state => state.updateRecord);
  const editor = useMoveEditor(record, initialIndex);
  const { board, draft, insertion, hasChanges } = editor;
  const guard = useLeaveGuard(hasChanges);
  useAndroidBack(insertion !== null, editor.cancelInsertion);

  const save = useAsyncAction(async () => {
    await updateRecord(record.id, stored => replaceMoves(stored, draft.moves));
    showSuccess(t('moves.saved'));
    guard.leaveAfterSave();
  });

  return (
    <ScreenLayout
      header={
        <TitleBar
          title={t('moves.title')}
          actions={
            <IconButton
              icon={Undo2}
              label={t('moves.undo')}
              isDisabled={!hasChanges}
              onPress={editor.undoEdit}
            />
          }
        />
      }
      actionBar={
        <EditActions
          editor={editor}
          isSaving={save.isRunning}
          onSave={save.runAction}
        />
      }
    >
      <BoardLayout
        summary={
          insertion === null ? (
            <MoveSummary editor={editor} />
          ) : (
            <InsertionCard editor={editor} insertion={insertion} />
          )
        }
        board={
          <InteractiveBoard
            board={board}
            {...getBoardMarks(editor)}
            onSelectPoint={editor.placeMove}
          />
        }
      >
        <EditNotices editor={editor} />
      </BoardLayout>
      <DiscardDialog guard={guard} />
    </ScreenLayout>
  );
}
