import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFrameCamera } from '../../components/FrameCamera';
import { useFrameReview } from '../../components/FrameReview';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TitleBar } from '../../components/TitleBar';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useToastActions } from '../../hooks/useToastActions';
import { useServices } from '../../store';
import type {
  FinishOptions,
  RecordingStore,
} from '../../store/live/recordingStore';
import type { GameInfo } from '../../types/gameInfo';
import { createCorrectionDraft } from './correctionDraft';
import { CorrectionReview } from './CorrectionReview';
import { FinishSheet } from './FinishSheet';
import { LeaveDialog } from './LeaveDialog';
import { RecordingActions } from './RecordingActions';
import { RecordingBody } from './RecordingBody';

interface RecordingViewProps {
  store: RecordingStore;
  info: GameInfo;
  onFinished(): void;
}

export function RecordingView({
  store,
  info,
  onFinished,
}: RecordingViewProps): ReactElement {
  const { t } = useTranslation();
  const { analyzer } = useServices();
  const { showErrorText } = useToastActions();
  const recording = useStore(store);
  const camera = useFrameCamera();
  const { frame, openReview, closeReview } = useFrameReview();
  const guard = useLeaveGuard(true);
  const [isFinishSheetOpen, setIsFinishSheetOpen] = useState(false);
  const { live, isPaused } = recording;
  useKeepAwake(!isPaused);

  const correct = useAsyncAction(async () => {
    const image = await camera.readCurrentFrame();
    await openReview(
      await createCorrectionDraft(analyzer, store.getState().live, image),
      image,
    );
  });

  const finish = useAsyncAction(async (options: FinishOptions) => {
    setIsFinishSheetOpen(false);
    await recording.finishGame(options);
    // The screen's own notice is gone once the record opens.
    if (store.getState().hasPhotoFailure) {
      showErrorText(t('live.notice.photoFailed'));
    }
    guard.allowLeave();
    onFinished();
  });

  function requestFinish(): void {
    if (live.proposal === null) {
      finish.runAction({ isProposalAccepted: false });
    } else {
      setIsFinishSheetOpen(true);
    }
  }

  if (frame !== null) {
    return (
      <CorrectionReview store={store} frame={frame} onClose={closeReview} />
    );
  }
  // The game must not change between a question about it and the answer.
  const isAwaitingPlayer =
    isFinishSheetOpen || finish.isRunning || correct.isRunning;
  return (
    <ScreenLayout
      header={<TitleBar title={t('live.title')} />}
      actionBar={
        <RecordingActions
          recording={recording}
          isOpeningReview={correct.isRunning}
          isFinishing={finish.isRunning}
          onCorrect={correct.runAction}
          onFinish={requestFinish}
        />
      }
    >
      <RecordingBody
        recording={recording}
        camera={camera}
        info={info}
        isWatching={!isPaused && !isAwaitingPlayer}
        onCorrect={correct.runAction}
      />
      <FinishSheet
        isVisible={isFinishSheetOpen}
        live={live}
        onFinish={finish.runAction}
        onClose={() => setIsFinishSheetOpen(false)}
      />
      <LeaveDialog
        guard={guard}
        hasUnsavedMoves={recording.saveError !== null}
      />
    </ScreenLayout>
  );
}
