import CameraOff from 'lucide-react-native/icons/camera-off';
import Eye from 'lucide-react-native/icons/eye';
import Hand from 'lucide-react-native/icons/hand';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { StatusPill } from '../../components/StatusPill';
import { StoneIcon } from '../../components/StoneIcon';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getNextColor, type LiveState } from '../../live';
import { space } from '../../theme';
import type { GameInfo } from '../../types/gameInfo';
import { listShownMoves } from './displayedPosition';

const STATUS_STYLES = {
  watching: { tone: 'success', icon: Eye },
  handOverBoard: { tone: 'neutral', icon: Hand },
  unclear: { tone: 'warning', icon: TriangleAlert },
  noPicture: { tone: 'warning', icon: CameraOff },
  paused: { tone: 'neutral', icon: Pause },
} as const;

export type RecordingStatus = keyof typeof STATUS_STYLES;

interface StatusCardProps {
  status: RecordingStatus;
  live: LiveState;
  info: GameInfo;
}

export function StatusCard({
  status,
  live,
  info,
}: StatusCardProps): ReactElement {
  const { t } = useTranslation();
  const shownMoves = listShownMoves(live);
  const pendingCount = shownMoves.length - live.moves.length;
  const nextColor = getNextColor({ ...live, moves: shownMoves });
  const name = nextColor === 'B' ? info.blackName : info.whiteName;
  const moveLabel = t('moves.number', { value: live.moves.length });
  useAnnouncement(moveLabel);
  return (
    <Card accessible style={styles.card}>
      <StatusPill
        text={t(`live.status.${status}`)}
        {...STATUS_STYLES[status]}
      />
      <View collapsable={false} aria-live="polite" style={styles.countLine}>
        <AppText variant="display">{moveLabel}</AppText>
        {pendingCount > 0 && (
          <AppText variant="bodyStrong" color="warningText">
            +{pendingCount}
          </AppText>
        )}
      </View>
      <View style={styles.turnLine}>
        <StoneIcon color={nextColor} size={14} />
        <AppText
          variant="secondary"
          color="textSecondary"
          numberOfLines={1}
          style={styles.turn}
        >
          {name === ''
            ? t(`common.toPlay.${nextColor}`)
            : t('live.toPlay', { name })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.md,
  },
  countLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  turnLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  turn: { flexShrink: 1 },
});
