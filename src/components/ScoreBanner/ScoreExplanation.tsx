import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatScoreResult } from '../../go/scoring';
import { brandColors, radius, space, type TextVariant } from '../../theme';
import { COLORS } from '../../types/board';
import type { ScoreResult } from '../../types/score';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { RowGroup } from '../RowGroup';
import { StoneIcon } from '../StoneIcon';
import { formatWhiteSum, listScoreLines } from './scoreLines';

function formatPoints(points: number | null): string {
  return points === null ? '–' : String(points).replace('-', '−');
}

interface TableRowProps {
  label: string;
  black: number | null;
  white: number | null;
  variant?: TextVariant;
}

function TableRow({
  label,
  black,
  white,
  variant = 'body',
}: TableRowProps): ReactElement {
  const { t } = useTranslation();
  const description = `${label}: ${t('common.color.B')} ${black ?? 0}, ${t(
    'common.color.W',
  )} ${white ?? 0}`;
  return (
    <View accessible role="group" aria-label={description} style={styles.row}>
      <AppText variant={variant} style={styles.label}>
        {label}
      </AppText>
      <AppText variant={variant} align="right" style={styles.value}>
        {formatPoints(black)}
      </AppText>
      <AppText variant={variant} align="right" style={styles.value}>
        {formatPoints(white)}
      </AppText>
    </View>
  );
}

function ScoreTable({ score }: { score: ScoreResult }): ReactElement {
  const { t } = useTranslation();
  const { blackTotal, whiteTotal, margin } = score;
  const higherTotal = formatPoints(Math.max(blackTotal, whiteTotal));
  const lowerTotal = formatPoints(Math.min(blackTotal, whiteTotal));
  return (
    <>
      <RowGroup>
        <View style={styles.row} aria-hidden>
          <View style={styles.label} />
          {COLORS.map(color => (
            <View key={color} style={[styles.value, styles.columnTitle]}>
              <StoneIcon color={color} size={16} />
              <AppText variant="label">{t(`common.color.${color}`)}</AppText>
            </View>
          ))}
        </View>
        {listScoreLines(score).map(({ name, black, white }) => (
          <TableRow
            key={name}
            label={t(`scoring.line.${name}`)}
            black={black}
            white={white}
          />
        ))}
        <View>
          <TableRow
            label={t('scoring.line.total')}
            black={blackTotal}
            white={whiteTotal}
            variant="title"
          />
          {score.komi !== 0 && (
            <AppText
              variant="caption"
              color="textSecondary"
              align="right"
              style={styles.sum}
            >
              {`${formatWhiteSum(score)} = ${formatPoints(whiteTotal)}`}
            </AppText>
          )}
        </View>
      </RowGroup>
      <View accessible style={styles.difference}>
        <AppText variant="label" color="onNavy">
          {t('scoring.explanation.difference')}
        </AppText>
        <AppText
          variant="title"
          color="accent"
        >{`${higherTotal} − ${lowerTotal} = ${margin}`}</AppText>
      </View>
    </>
  );
}

interface ScoreExplanationProps {
  score: ScoreResult;
  isVisible: boolean;
  onClose(): void;
}

export function ScoreExplanation({
  score,
  isVisible,
  onClose,
}: ScoreExplanationProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('scoring.explanation.title', {
        result: formatScoreResult(score),
      })}
      subtitle={t(`scoring.explanation.${score.rules}`)}
      onClose={onClose}
    >
      <ScoreTable score={score} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  label: { flex: 1 },
  value: { width: '26%' },
  columnTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
  },
  sum: { marginTop: -space.sm },
  difference: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: brandColors.navy,
  },
});
