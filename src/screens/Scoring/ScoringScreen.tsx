import Check from 'lucide-react-native/icons/check';
import Eraser from 'lucide-react-native/icons/eraser';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { BoardLayout } from '../../components/BoardLayout';
import { Button } from '../../components/Button';
import { DiscardDialog } from '../../components/DiscardDialog';
import { IconButton } from '../../components/IconButton';
import { InteractiveBoard } from '../../components/InteractiveBoard';
import { NoticeBanner } from '../../components/NoticeBanner';
import { RecordLoader } from '../../components/RecordLoader';
import { PendingScoreBanner, ScoreBanner } from '../../components/ScoreBanner';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TitleBar } from '../../components/TitleBar';
import { getMainBoard } from '../../go/replay';
import {
  countScore,
  formatScoreResult,
  toggleDeadGroup,
} from '../../go/scoring';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useToastActions } from '../../hooks/useToastActions';
import type { ScreenProps } from '../../navigation/routes';
import { useLibraryStore } from '../../store';
import type { Point } from '../../types/board';
import type { GameRecord } from '../../types/record';
import type { ScoreResult } from '../../types/score';
import { ScoringOptions } from './ScoringOptions';
import { useScoringDraft, type ScoringDraft } from './useScoringDraft';

function applyScore(
  record: GameRecord,
  score: ScoreResult,
  { captures }: ScoringDraft,
): GameRecord {
  const info = {
    ...record.info,
    komi: score.komi,
    rules: score.rules,
    result: formatScoreResult(score),
    capturesBlack: captures.B,
    capturesWhite: captures.W,
  };
  return { ...record, score, info };
}

export function ScoringScreen({ route }: ScreenProps<'Scoring'>): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordLoader recordId={route.params.recordId} title={t('scoring.title')}>
      {record => <ScoringEditor record={record} />}
    </RecordLoader>
  );
}

function ScoringEditor({ record }: { record: GameRecord }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToastActions();
  const updateRecord = useLibraryStore(state => state.updateRecord);
  const [board] = useState(() => getMainBoard(record));
  const { draft, isEdited, editDraft } = useScoringDraft(record, board);
  const guard = useLeaveGuard(isEdited);
  const { deadStones, ...options } = draft;
  const handicapCompensation = draft.compensatesHandicap
    ? record.info.handicap
    : 0;

  const count = useMemo(
    () =>
      draft.deadStones &&
      countScore({
        ...draft,
        board,
        deadStones: draft.deadStones,
        handicapCompensation,
      }),
    [board, draft, handicapCompensation],
  );

  const saving = useAsyncAction(async (score: ScoreResult) => {
    await updateRecord(record.id, stored => applyScore(stored, score, draft));
    showSuccess(t('scoring.saved'));
    guard.leaveAfterSave();
  });

  function toggleGroup(point: Point): void {
    if (deadStones !== null && board[point.y][point.x] !== null) {
      editDraft({ deadStones: toggleDeadGroup(board, deadStones, point) });
    }
  }

  const markActions = (
    <>
      <IconButton
        icon={WandSparkles}
        label={t('scoring.suggestMarks')}
        isDisabled={deadStones === null}
        onPress={() => editDraft({ deadStones: null })}
      />
      <IconButton
        icon={Eraser}
        label={t('scoring.clearMarks')}
        isDisabled={!deadStones?.length}
        onPress={() => editDraft({ deadStones: [] })}
      />
    </>
  );

  return (
    <ScreenLayout
      header={<TitleBar title={t('scoring.title')} actions={markActions} />}
      footer={
        <Button
          icon={Check}
          label={t('scoring.saveResult')}
          isDisabled={count === null}
          isLoading={saving.isRunning}
          onPress={() => count && saving.runAction(count.score)}
        />
      }
    >
      <BoardLayout
        summary={
          count ? <ScoreBanner score={count.score} /> : <PendingScoreBanner />
        }
        board={
          <InteractiveBoard
            board={board}
            deadStones={deadStones ?? undefined}
            territory={count?.ownership}
            flaggedPoints={count?.openBorderPoints}
            onSelectPoint={toggleGroup}
          />
        }
      >
        {count?.openBorderPoints.length ? (
          <NoticeBanner
            tone="warning"
            icon={TriangleAlert}
            text={t('scoring.openBorder')}
          />
        ) : (
          <AppText variant="secondary" color="textSecondary" align="center">
            {t('scoring.hint')}
          </AppText>
        )}
        <ScoringOptions
          record={record}
          {...options}
          hasSekiEyes={Boolean(count?.sekiEyePoints.length)}
          onChange={editDraft}
        />
      </BoardLayout>
      <DiscardDialog guard={guard} />
    </ScreenLayout>
  );
}
