import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import type { LiveState } from '../../live';
import type { FinishOptions } from '../../store/live/recordingStore';
import { describeProposal } from './describeUnclear';

interface FinishSheetProps {
  isVisible: boolean;
  live: LiveState;
  onFinish(options: FinishOptions): void;
  onClose(): void;
}

/** Asks what becomes of the pending proposal. */
export function FinishSheet({
  isVisible,
  live,
  onFinish,
  onClose,
}: FinishSheetProps): ReactElement {
  const { t } = useTranslation();
  const { proposal, moves } = live;
  const guessedCount =
    proposal?.moves.filter(move => move.isOrderGuessed).length ?? 0;
  const question = proposal && describeProposal(live, proposal, t);
  return (
    <BottomSheet
      isVisible={isVisible}
      title={question?.title ?? t('live.finish.action')}
      subtitle={question?.message}
      onClose={onClose}
    >
      {guessedCount > 0 && (
        <AppText variant="secondary" color="textSecondary">
          {t('live.finish.guessed', { count: guessedCount })}
        </AppText>
      )}
      <Button
        label={t('live.finish.accept')}
        onPress={() => onFinish({ isProposalAccepted: true })}
      />
      <Button
        variant="outline"
        label={t('live.finish.reject', { value: moves.length })}
        onPress={() => onFinish({ isProposalAccepted: false })}
      />
      <Button
        variant="plain"
        label={t('live.keepRecording')}
        onPress={onClose}
      />
    </BottomSheet>
  );
}
