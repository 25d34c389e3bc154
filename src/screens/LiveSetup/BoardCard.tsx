import CameraOff from 'lucide-react-native/icons/camera-off';
import Check from 'lucide-react-native/icons/check';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import {
  FrameCamera,
  type FrameCameraControl,
} from '../../components/FrameCamera';
import { StatusPill } from '../../components/StatusPill';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  isBoardMissing,
  type BoardFinderState,
} from '../../store/live/boardFinderStore';
import { space } from '../../theme';
import type { GamePlan } from './planGame';

const PREVIEW_SIZE = 120;
const STATUS_STYLES = {
  looking: { tone: 'neutral', icon: ScanSearch },
  found: { tone: 'success', icon: Check },
  manual: { tone: 'success', icon: Check },
  notFound: { tone: 'warning', icon: TriangleAlert },
  noPicture: { tone: 'warning', icon: CameraOff },
} as const;

function getStatus(
  finder: BoardFinderState,
  camera: FrameCameraControl,
): keyof typeof STATUS_STYLES {
  if (camera.problem !== null) {
    return 'noPicture';
  }
  if (finder.detection === null) {
    return isBoardMissing(finder) ? 'notFound' : 'looking';
  }
  return finder.editedPoints === null ? 'found' : 'manual';
}

interface BoardCardProps {
  camera: FrameCameraControl;
  finder: BoardFinderState;
  plan: GamePlan;
  isOpeningReview: boolean;
  onReview(): void;
}

/** The camera preview, and what it shows of the board. */
export function BoardCard({
  camera,
  finder,
  plan: { opening, stoneCounts },
  isOpeningReview,
  onReview,
}: BoardCardProps): ReactElement {
  const { t } = useTranslation();
  const status = getStatus(finder, camera);
  const statusText = t(`live.setup.status.${status}`);
  useAnnouncement(statusText);
  return (
    <Card style={styles.card}>
      <FrameCamera
        control={camera}
        watchFrames={finder.watchFrames}
        grid={finder.detection?.grid ?? null}
        size={PREVIEW_SIZE}
      />
      <View style={styles.details}>
        <View accessible aria-live="polite" style={styles.description}>
          <StatusPill text={statusText} {...STATUS_STYLES[status]} />
          <AppText variant="secondary" color="textSecondary">
            {t(`live.setup.opening.${opening}`, {
              black: stoneCounts.B,
              white: stoneCounts.W,
            })}
          </AppText>
        </View>
        <Button
          variant="outline"
          label={t(
            finder.detection ? 'live.setup.adjust' : 'live.setup.placeCorners',
          )}
          isDisabled={camera.problem !== null}
          isLoading={isOpeningReview}
          onPress={onReview}
        />
        {status === 'manual' && (
          <Button
            variant="plain"
            label={t('live.setup.searchAgain')}
            onPress={finder.restartSearch}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    padding: space.md,
  },
  details: {
    flexGrow: 1,
    flexBasis: 128,
    justifyContent: 'space-between',
    gap: space.sm,
  },
  description: { gap: space.sm },
});
