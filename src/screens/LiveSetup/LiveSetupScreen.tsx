import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CameraProblemView } from '../../components/CameraProblemView';
import { DeferredContent } from '../../components/DeferredContent';
import { DiscardDialog } from '../../components/DiscardDialog';
import { useFrameCamera } from '../../components/FrameCamera';
import { FrameReview, useFrameReview } from '../../components/FrameReview';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { TitleBar } from '../../components/TitleBar';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { ScreenProps } from '../../navigation/routes';
import type { PositionDraft } from '../../types/position';
import { BlockerNotice } from './BlockerNotice';
import { BoardCard } from './BoardCard';
import { createReviewDraft } from './reviewDraft';
import { SetupFields } from './SetupFields';
import { useLiveSetup } from './useLiveSetup';

export function LiveSetupScreen({
  navigation,
  route,
}: ScreenProps<'LiveSetup'>): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const infoEdits = route.params?.infoEdits ?? {};
  const setup = useLiveSetup(infoEdits);
  const camera = useFrameCamera();
  const { frame, openReview, closeReview } = useFrameReview();
  const { finder, plan, info } = setup;
  const guard = useLeaveGuard(Object.keys(infoEdits).length > 0);
  useKeepAwake();

  const start = useAsyncAction(async () => {
    // The button still receives taps while the screen slides away.
    if (!navigation.isFocused()) {
      return;
    }
    const recordId = await setup.storeGame();
    if (navigation.isFocused()) {
      guard.allowLeave();
      navigation.replace('LiveRecording', { recordId });
    }
  });

  const review = useAsyncAction(async () => {
    const image = await camera.readCurrentFrame();
    if (image !== null) {
      await openReview(createReviewDraft(setup, image), image);
    }
  });

  async function applyReview({
    grid,
    board,
    editedPoints,
    toMove,
  }: PositionDraft): Promise<void> {
    if (grid !== null) {
      finder.fixGrid({ grid, board, editedPoints });
    }
    if (toMove !== frame?.draft.toMove) {
      setup.updateChoices({ firstColor: toMove });
    }
    closeReview();
  }

  if (frame !== null) {
    return (
      <FrameReview
        frame={frame}
        title={t('live.setup.reviewTitle')}
        action={{ label: t('live.setup.useBoard'), submitDraft: applyReview }}
        onClose={closeReview}
      />
    );
  }
  const header = (
    <>
      <TitleBar title={t('live.setup.title')} />
      <DiscardDialog guard={guard} />
    </>
  );
  if (camera.problem === 'denied' || camera.problem === 'noCamera') {
    return (
      <ScreenLayout header={header}>
        <CameraProblemView
          problem={camera.problem}
          onRetry={camera.retryCamera}
        />
      </ScreenLayout>
    );
  }

  const boardCard = (
    <BoardCard
      camera={camera}
      finder={finder}
      plan={plan}
      isOpeningReview={review.isRunning}
      onReview={review.runAction}
    />
  );
  const fields = (
    <SetupFields
      setup={setup}
      onEditPlayers={() =>
        navigation.navigate('LivePlayers', { info, infoEdits })
      }
    />
  );
  const startControls = (
    <>
      <BlockerNotice setup={setup} hasCameraError={camera.problem !== null} />
      <Button
        icon={Video}
        label={t('live.setup.start')}
        isDisabled={plan.blocker !== null || camera.problem !== null}
        isLoading={start.isRunning}
        onPress={start.runAction}
      />
    </>
  );
  return isWide ? (
    <ScreenLayout header={header}>
      <DeferredContent>
        <View style={styles.columns}>
          <ScrollContent style={styles.column}>
            {boardCard}
            {startControls}
          </ScrollContent>
          <ScrollContent style={styles.column}>{fields}</ScrollContent>
        </View>
      </DeferredContent>
    </ScreenLayout>
  ) : (
    <ScreenLayout header={header} footer={startControls}>
      <DeferredContent>
        <ScrollContent>
          {boardCard}
          {fields}
        </ScrollContent>
      </DeferredContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
});
