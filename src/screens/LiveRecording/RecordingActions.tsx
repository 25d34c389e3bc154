import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  ActionBarButton,
  ActionBarItem,
} from '../../components/ActionBar';
import type { RecordingState } from '../../store/live/recordingStore';
import { listShownMoves } from './displayedPosition';

interface RecordingActionsProps {
  recording: RecordingState;
  isOpeningReview: boolean;
  isFinishing: boolean;
  onCorrect(): void;
  onFinish(): void;
}

export function RecordingActions({
  recording: { live, isPaused, setPaused, undoLastMove },
  isOpeningReview,
  isFinishing,
  onCorrect,
  onFinish,
}: RecordingActionsProps): ReactElement {
  const { t } = useTranslation();
  const isBusy = isOpeningReview || isFinishing;
  const hasMoves = live.moves.length > 0 || listShownMoves(live).length > 0;
  return (
    <ActionBar>
      <ActionBarItem
        icon={Undo2}
        label={t('live.undo')}
        isDisabled={isBusy || !hasMoves}
        onPress={undoLastMove}
      />
      <ActionBarItem
        icon={ScanLine}
        label={t('live.correct.action')}
        isDisabled={isBusy}
        onPress={onCorrect}
      />
      <ActionBarItem
        icon={isPaused ? Play : Pause}
        label={t(isPaused ? 'live.resume' : 'live.pause')}
        isDisabled={isBusy}
        onPress={() => setPaused(!isPaused)}
      />
      <ActionBarButton
        label={t('live.finish.action')}
        isDisabled={isOpeningReview}
        isLoading={isFinishing}
        onPress={onFinish}
      />
    </ActionBar>
  );
}
