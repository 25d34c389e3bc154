import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import type { ByColor, Color } from '../../types/board';
import type { GameInfo } from '../../types/gameInfo';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { StoneIcon } from '../StoneIcon';

interface PlayersCardProps {
  info: GameInfo;
  /** The stones captured by each color. */
  captures: ByColor<number>;
}

export function PlayersCard({
  info,
  captures,
}: PlayersCardProps): ReactElement {
  const { t } = useTranslation();
  const komiText = t('common.komiValue', { value: info.komi });
  return (
    <Card style={styles.card}>
      <Player
        color="B"
        name={info.blackName}
        rank={info.blackRank}
        detail={t('common.capturedCount', { value: captures.B })}
      />
      <Player
        color="W"
        name={info.whiteName}
        rank={info.whiteRank}
        detail={`${t('common.capturedCount', {
          value: captures.W,
        })} · ${komiText}`}
      />
    </Card>
  );
}

interface PlayerProps {
  color: Color;
  name: string;
  rank: string;
  detail: string;
}

const Player = memo(function PlayerComponent({
  color,
  name,
  rank,
  detail,
}: PlayerProps): ReactElement {
  const { t } = useTranslation();
  const isWhite = color === 'W';
  return (
    <View accessible style={[styles.player, isWhite && styles.mirroredPlayer]}>
      <StoneIcon color={color} size={24} />
      <View style={styles.text}>
        <View style={[styles.nameLine, isWhite && styles.trailingNameLine]}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.text}>
            {name || t(`common.color.${color}`)}
          </AppText>
          {rank !== '' && (
            <AppText
              variant="secondary"
              color="textSecondary"
              numberOfLines={1}
              style={styles.rank}
            >
              {rank}
            </AppText>
          )}
        </View>
        <AppText
          variant="caption"
          color="textSecondary"
          align={isWhite ? 'right' : 'left'}
        >
          {detail}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  player: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  mirroredPlayer: { flexDirection: 'row-reverse' },
  text: { flexShrink: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs },
  trailingNameLine: { justifyContent: 'flex-end' },
  rank: { flexShrink: 0, maxWidth: '50%' },
});
