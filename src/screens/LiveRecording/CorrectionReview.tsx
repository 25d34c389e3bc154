import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FrameReview } from '../../components/FrameReview';
import type { ReviewedFrame } from '../../components/FrameReview/useFrameReview';
import type { RecordingStore } from '../../store/live/recordingStore';
import type { PositionDraft } from '../../types/position';
import { createCorrection, listRemovedStones } from './correctionDraft';

/** Removing more recorded stones than this needs a confirmation. */
const MAX_UNCONFIRMED_REMOVAL_COUNT = 4;

interface CorrectionReviewProps {
  store: RecordingStore;
  frame: ReviewedFrame;
  onClose(): void;
}

export function CorrectionReview({
  store,
  frame,
  onClose,
}: CorrectionReviewProps): ReactElement {
  const { t } = useTranslation();

  function listWarnings(draft: PositionDraft): string[] {
    const { live } = store.getState();
    const { board } = createCorrection(live, frame.draft, draft);
    const count = listRemovedStones(live, board).length;
    return count > MAX_UNCONFIRMED_REMOVAL_COUNT
      ? [t('live.correct.removalWarning', { value: count })]
      : [];
  }

  async function submitDraft(draft: PositionDraft): Promise<void> {
    const { live, correctBoard } = store.getState();
    correctBoard(createCorrection(live, frame.draft, draft));
    onClose();
  }

  return (
    <FrameReview
      frame={frame}
      title={t('live.correct.title')}
      action={{ label: t('live.correct.submit'), submitDraft, listWarnings }}
      onClose={onClose}
    />
  );
}
