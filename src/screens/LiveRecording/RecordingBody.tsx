import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BoardLayout } from '../../components/BoardLayout';
import { BoardView } from '../../components/BoardView';
import {
  FrameCamera,
  type FrameCameraControl,
} from '../../components/FrameCamera';
import { PlayersCard } from '../../components/PlayersCard';
import { countCaptures } from '../../go/replay';
import type { RecordingState } from '../../store/live/recordingStore';
import { space } from '../../theme';
import type { GameInfo } from '../../types/gameInfo';
import { describeUnclear } from './describeUnclear';
import { getBoardProps } from './displayedPosition';
import { RecordingNotices, type PictureProblem } from './RecordingNotices';
import { StatusCard, type RecordingStatus } from './StatusCard';
import { UnclearCard } from './UnclearCard';

const PREVIEW_SIZE = 116;
/** On a lower window the question goes above the board, where it shows without scrolling. */
const MIN_TALL_WINDOW_HEIGHT = 780;

function getPictureProblem(
  { live, isPaused, hasFrameFailure }: RecordingState,
  { problem }: FrameCameraControl,
): PictureProblem | null {
  if (problem !== null || isPaused) {
    return problem;
  }
  if (hasFrameFailure) {
    return 'cameraError';
  }
  return live.status === 'blackFrame' ? live.status : null;
}

function getStatus(
  { live, isPaused }: RecordingState,
  pictureProblem: PictureProblem | null,
): RecordingStatus {
  if (isPaused) {
    return 'paused';
  }
  return pictureProblem !== null || live.status === 'blackFrame'
    ? 'noPicture'
    : live.status;
}

interface RecordingBodyProps {
  recording: RecordingState;
  camera: FrameCameraControl;
  info: GameInfo;
  isWatching: boolean;
  onCorrect(): void;
}

export function RecordingBody({
  recording,
  camera,
  info,
  isWatching,
  onCorrect,
}: RecordingBodyProps): ReactElement {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_TALL_WINDOW_HEIGHT;
  const { live, saveError, hasPhotoFailure } = recording;
  const pictureProblem = getPictureProblem(recording, camera);
  const isGridTracked =
    pictureProblem === null && live.unclear?.reason !== 'boardLost';
  const unclearCard = live.unclear && (
    <UnclearCard
      question={describeUnclear(live, live.unclear.reason, t)}
      onAccept={recording.acceptProposal}
      onCorrect={isCompact ? null : onCorrect}
    />
  );

  return (
    <BoardLayout
      summary={
        <>
          <View style={styles.row}>
            <FrameCamera
              control={camera}
              watchFrames={isWatching ? recording.watchFrames : null}
              grid={isGridTracked ? live.grid : null}
              size={PREVIEW_SIZE}
              isCropped
            />
            <StatusCard
              status={getStatus(recording, pictureProblem)}
              live={live}
              info={info}
            />
          </View>
          <RecordingNotices
            pictureProblem={pictureProblem}
            saveError={saveError}
            hasPhotoFailure={hasPhotoFailure}
          />
          {isCompact && unclearCard}
        </>
      }
      board={<BoardView {...getBoardProps(live)} />}
    >
      {!isCompact && unclearCard}
      {unclearCard === null && (
        <PlayersCard info={info} captures={countCaptures(live.moves)} />
      )}
    </BoardLayout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
});
