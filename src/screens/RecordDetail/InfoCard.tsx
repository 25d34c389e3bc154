import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PhotoButton } from '../../components/PhotoButton';
import { StatusPill } from '../../components/StatusPill';
import { formatScoreResult } from '../../go/scoring';
import { formatDisplayDate } from '../../i18n/dates';
import { getSizeLabel } from '../../i18n/sizeLabel';
import { space, usePalette } from '../../theme';
import { MIN_HANDICAP_STONE_COUNT } from '../../types/board';
import type { GameRecord } from '../../types/record';

interface InfoCardProps {
  record: GameRecord;
  photoPath: string | null;
}

export const InfoCard = memo(function InfoCardComponent({
  record,
  photoPath,
}: InfoCardProps): ReactElement {
  const { t, i18n } = useTranslation();
  const palette = usePalette();
  const { info, score, type } = record;
  const [title, ...details] = [
    info.event,
    formatDisplayDate(parseISO(info.date), i18n.language),
    getSizeLabel(record, t),
    type !== 'problem' && t(`detail.rules.${info.rules}`),
    info.handicap >= MIN_HANDICAP_STONE_COUNT &&
      t('detail.handicap', { value: info.handicap }),
    type === 'position' && t(`common.toPlay.${record.toMove}`),
  ].filter(Boolean);
  const isResultInBanner =
    score !== null && formatScoreResult(score) === info.result;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Calendar size={20} color={palette.text} />
        <View accessible style={styles.text}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {details.join(' · ')}
          </AppText>
        </View>
        {photoPath !== null && <PhotoButton photoPath={photoPath} />}
      </View>
      {info.result !== '' && !isResultInBanner && (
        <StatusPill
          tone="result"
          text={t('detail.result', { result: info.result })}
        />
      )}
      {info.comment !== '' && (
        <AppText variant="secondary" selectable>
          {info.comment}
        </AppText>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  text: { flex: 1, gap: 2 },
});
