import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { StoneIcon } from '../../components/StoneIcon';
import { formatPoint } from '../../go/coordinates';
import { createThemedStyles, radius, space } from '../../theme';
import { PROBLEM_BOARD_SIZE } from '../../types/board';
import type { Move } from '../../types/record';

/** Every move of the line, including those whose stones have been captured. */
export function MoveList({ moves }: { moves: Move[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  if (moves.length === 0) {
    return (
      <AppText variant="secondary" color="textSecondary" align="center">
        {t('review.solution.hint')}
      </AppText>
    );
  }
  return (
    <View role="list" style={styles.list}>
      {moves.map(({ index, color, point }) => {
        const coordinate = point && formatPoint(point, PROBLEM_BOARD_SIZE);
        return (
          <View
            key={index}
            accessible
            role="listitem"
            aria-label={t('review.solution.move', {
              number: index + 1,
              color: t(`common.color.${color}`),
              point: coordinate,
            })}
            style={styles.move}
          >
            <AppText variant="secondary">{index + 1}</AppText>
            <StoneIcon color={color} size={14} />
            <AppText variant="label">{coordinate}</AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  move: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: palette.track,
  },
}));
