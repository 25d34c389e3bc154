import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { PhotoButton } from '../../components/PhotoButton';
import { StoneIcon } from '../../components/StoneIcon';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getMoveName } from '../../i18n/moveName';
import { space } from '../../theme';
import type { MoveEditor } from './useMoveEditor';

/** Equal for the summary and the insertion card, so that the board stays put. */
export const SUMMARY_HEIGHT = 112;

/** The selected move with its photo, between buttons for the adjacent moves. */
export function MoveSummary({ editor }: { editor: MoveEditor }): ReactElement {
  const { t } = useTranslation();
  const { moves, index } = editor.draft;
  const move = moves.at(index);
  const moveLabel = t('moves.number', { value: index + 1 });
  const moveName = move && getMoveName(move, editor.board.length, t);
  useAnnouncement(move ? `${moveLabel}, ${moveName}` : t('moves.empty'));

  if (move === undefined) {
    return (
      <Card style={styles.card}>
        <AppText color="textSecondary" align="center" style={styles.empty}>
          {t('moves.empty')}
        </AppText>
      </Card>
    );
  }
  return (
    <View style={styles.row}>
      {move.photoUri !== null && (
        <PhotoButton photoPath={move.photoUri} size={SUMMARY_HEIGHT} />
      )}
      <Card style={[styles.card, styles.navigator]}>
        <IconButton
          icon={ChevronLeft}
          label={t('moves.previous')}
          isDisabled={index === 0}
          onPress={() => editor.selectMove(index - 1)}
        />
        <View accessible aria-live="polite" style={styles.description}>
          <AppText variant="heading" align="center">
            {moveLabel}
          </AppText>
          <View style={styles.name}>
            <StoneIcon color={move.color} size={14} />
            <AppText
              variant="secondary"
              color="textSecondary"
              style={styles.nameText}
            >
              {moveName}
            </AppText>
          </View>
        </View>
        <IconButton
          icon={ChevronRight}
          label={t('moves.next')}
          isDisabled={index === moves.length - 1}
          onPress={() => editor.selectMove(index + 1)}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  card: {
    minHeight: SUMMARY_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  empty: { flex: 1 },
  navigator: { flexGrow: 1, flexBasis: 160, paddingHorizontal: 0 },
  description: { flex: 1, alignItems: 'center', gap: space.xs },
  name: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  nameText: { flexShrink: 1 },
});
