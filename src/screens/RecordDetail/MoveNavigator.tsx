import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { NoticeBanner } from '../../components/NoticeBanner';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { space } from '../../theme';
import type { Move } from '../../types/record';
import { MoveSlider } from './MoveSlider';

interface MoveNavigatorProps {
  moves: Move[];
  /** How many moves are on the board. */
  moveNumber: number;
  onChange(moveNumber: number): void;
}

export function MoveNavigator({
  moves,
  moveNumber,
  onChange,
}: MoveNavigatorProps): ReactElement {
  const { t } = useTranslation();
  const moveCount = moves.length;
  const move = moves[moveNumber - 1];
  const isAtStart = moveNumber === 0;
  const isAtEnd = moveNumber === moveCount;
  const guessedMoves = moves.filter(({ isOrderGuessed }) => isOrderGuessed);
  const nextGuessedMove =
    guessedMoves.find(({ index }) => index >= moveNumber) ?? guessedMoves[0];
  const note = [
    move?.point === null &&
      t('detail.navigation.pass', { color: t(`common.color.${move.color}`) }),
    move?.isOrderGuessed && t('detail.navigation.guessed'),
  ]
    .filter(Boolean)
    .join(' · ');
  const moveLabel = t('detail.navigation.move', { value: moveNumber });
  useAnnouncement(`${moveLabel} ${note}`.trim());

  return (
    <>
      <View style={styles.navigator}>
        <MoveSlider
          moveNumber={moveNumber}
          moveCount={moveCount}
          onChange={onChange}
        />
        <View style={styles.buttons}>
          <IconButton
            icon={ChevronsLeft}
            label={t('detail.navigation.first')}
            isDisabled={isAtStart}
            onPress={() => onChange(0)}
          />
          <IconButton
            icon={ChevronLeft}
            label={t('detail.navigation.back')}
            isDisabled={isAtStart}
            onPress={() => onChange(moveNumber - 1)}
          />
          <View accessible aria-live="polite" style={styles.caption}>
            <AppText variant="bodyStrong" align="center">
              {moveLabel}
              <AppText variant="secondary" color="textSecondary">
                {t('detail.navigation.total', { value: moveCount })}
              </AppText>
            </AppText>
            {note !== '' && (
              <AppText variant="caption" color="warningText" align="center">
                {note}
              </AppText>
            )}
          </View>
          <IconButton
            icon={ChevronRight}
            label={t('detail.navigation.forward')}
            isDisabled={isAtEnd}
            onPress={() => onChange(moveNumber + 1)}
          />
          <IconButton
            icon={ChevronsRight}
            label={t('detail.navigation.last')}
            isDisabled={isAtEnd}
            onPress={() => onChange(moveCount)}
          />
        </View>
      </View>
      {nextGuessedMove && (
        <NoticeBanner
          tone="warning"
          icon={TriangleAlert}
          text={t('detail.guessed', { count: guessedMoves.length })}
          action={{
            label: t('detail.showGuessed'),
            onPress: () => onChange(nextGuessedMove.index + 1),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  navigator: { marginTop: -space.sm },
  buttons: { flexDirection: 'row', alignItems: 'center', marginTop: -space.xs },
  caption: { flex: 1 },
});
