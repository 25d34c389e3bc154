import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Equal from 'lucide-react-native/icons/equal';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { formatScoreResult } from '../../go/scoring';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { brandColors, radius, space } from '../../theme';
import type { ScoreResult } from '../../types/score';
import { AppText } from '../AppText';
import { PressTarget } from '../PressTarget';
import { StoneIcon } from '../StoneIcon';
import { ScoreExplanation } from './ScoreExplanation';

const STONE_SIZE = 40;
/** Any larger, and a result such as W+104.5 would break across lines. */
const MAX_RESULT_SCALE = 1.5;

/** The result; tapping it opens the explanation. */
export const ScoreBanner = memo(function ScoreBannerComponent({
  score,
}: {
  score: ScoreResult;
}): ReactElement {
  const { t } = useTranslation();
  const [isExplaining, setIsExplaining] = useState(false);
  const { winner, margin } = score;
  const result = formatScoreResult(score);
  const description =
    winner === 'draw'
      ? t('scoring.draw')
      : t('scoring.wins', {
          color: t(`common.color.${winner}`),
          count: margin,
        });
  useAnnouncement(description);

  return (
    <>
      <PressTarget
        label={`${result}, ${description}, ${t('scoring.how')}`}
        aria-live="polite"
        onPress={() => setIsExplaining(true)}
        style={styles.banner}
      >
        {winner === 'draw' ? (
          <Equal size={STONE_SIZE} color={brandColors.accent} />
        ) : (
          <StoneIcon color={winner} size={STONE_SIZE} />
        )}
        <View style={styles.content}>
          <View style={styles.result}>
            <AppText
              variant="result"
              color="accent"
              maxFontSizeMultiplier={MAX_RESULT_SCALE}
            >
              {result}
            </AppText>
            <AppText variant="secondary" color="onNavySecondary">
              {description}
            </AppText>
          </View>
          <View style={styles.action}>
            <AppText variant="secondary" color="onNavy">
              {t('scoring.how')}
            </AppText>
            <ChevronRight size={18} color={brandColors.onNavy} />
          </View>
        </View>
      </PressTarget>
      <ScoreExplanation
        score={score}
        isVisible={isExplaining}
        onClose={() => setIsExplaining(false)}
      />
    </>
  );
});

/** Holds the banner's position while dead stones are being estimated. */
export function PendingScoreBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.banner}>
      <ActivityIndicator
        size="large"
        color={brandColors.accent}
        aria-label={t('common.loading')}
      />
      <AppText variant="bodyStrong" color="onNavy" style={styles.text}>
        {t('scoring.estimating')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 88,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: brandColors.navy,
  },
  text: { flex: 1 },
  // In a narrow banner the action wraps below the result.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  // The fixed basis keeps a changing score from changing the banner's height.
  result: { flexGrow: 1, flexShrink: 1, flexBasis: 176 },
  action: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
