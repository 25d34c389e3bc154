import Eraser from 'lucide-react-native/icons/eraser';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  ActionBarButton,
  ActionBarItem,
} from '../../components/ActionBar';
import { BoardLayout } from '../../components/BoardLayout';
import { listMoveLabels } from '../../components/BoardView/moveLabels';
import { DiscardDialog } from '../../components/DiscardDialog';
import { InteractiveBoard } from '../../components/InteractiveBoard';
import { NoticeBanner } from '../../components/NoticeBanner';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TitleBar } from '../../components/TitleBar';
import { formatPoint } from '../../go/coordinates';
import { getSolutionColor } from '../../go/solution';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useToastActions } from '../../hooks/useToastActions';
import { useLibraryStore } from '../../store';
import type { GameRecord } from '../../types/record';
import { MoveList } from './MoveList';
import { useSolutionLine } from './useSolutionLine';

export function SolutionEditor({
  record,
}: {
  record: GameRecord;
}): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToastActions();
  const updateRecord = useLibraryStore(state => state.updateRecord);
  const { moves, board, rejectedMove, isEdited, playPoint, truncateLine } =
    useSolutionLine(record);
  const guard = useLeaveGuard(isEdited);
  const isEmpty = moves.length === 0;
  const nextColor = getSolutionColor(record.toMove, moves.length);

  const saveSolution = useAsyncAction(async () => {
    await updateRecord(record.id, stored => ({ ...stored, moves }));
    showSuccess(t(`review.solution.${isEmpty ? 'removed' : 'saved'}`));
    guard.leaveAfterSave();
  });

  return (
    <ScreenLayout
      header={<TitleBar title={t('review.solution.title')} />}
      actionBar={
        <ActionBar>
          <ActionBarItem
            icon={Undo2}
            label={t('review.undo')}
            isDisabled={isEmpty}
            onPress={() => truncateLine(moves.length - 1)}
          />
          <ActionBarItem
            icon={Eraser}
            label={t('review.solution.clear')}
            isDisabled={isEmpty}
            onPress={() => truncateLine(0)}
          />
          <ActionBarButton
            label={t('common.save')}
            isLoading={saveSolution.isRunning}
            isDisabled={!isEdited}
            onPress={saveSolution.runAction}
          />
        </ActionBar>
      }
    >
      <BoardLayout
        region={record.region}
        summary={
          <NoticeBanner
            tone={rejectedMove ? 'warning' : 'neutral'}
            icon={rejectedMove ? TriangleAlert : ListOrdered}
            text={
              rejectedMove
                ? t(`review.solution.illegal.${rejectedMove.reason}`, {
                    point: formatPoint(rejectedMove.point, board.length),
                  })
                : t('review.solution.next', {
                    number: moves.length + 1,
                    side: t(`common.toPlay.${nextColor}`),
                  })
            }
          />
        }
        board={
          <InteractiveBoard
            board={board}
            region={record.region}
            labels={listMoveLabels(board, moves)}
            flaggedPoints={rejectedMove ? [rejectedMove.point] : []}
            onSelectPoint={playPoint}
          />
        }
      >
        <MoveList moves={moves} />
      </BoardLayout>
      <DiscardDialog guard={guard} />
    </ScreenLayout>
  );
}
