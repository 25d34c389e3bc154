import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BoardThumbnail } from '../../components/BoardThumbnail';
import { Card } from '../../components/Card';
import { PressTarget } from '../../components/PressTarget';
import { StatusPill } from '../../components/StatusPill';
import { getRecordTitle } from '../../i18n/recordTitle';
import { useServices } from '../../store';
import { radius, space, usePalette } from '../../theme';
import type { RecordSummary } from '../../types/recordSummary';
import { describeContent, describeDate } from './describeSummary';

export const THUMBNAIL_SIZE = 76;

export interface RecordCardProps {
  summary: RecordSummary;
  /** Null unless the Library is in selection mode. */
  isSelected: boolean | null;
  onPress(recordId: string): void;
  onSelect(recordId: string): void;
  onDelete(recordId: string): void;
}

export function RecordCard({
  summary,
  isSelected,
  onPress,
  onSelect,
  onDelete,
}: RecordCardProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { clock } = useServices();
  const palette = usePalette();
  const title = getRecordTitle(summary, t);
  const content = describeContent(summary, t);
  const date = describeDate(
    new Date(summary.createdAt),
    clock.now(),
    i18n.language,
    t,
  );
  const SelectionIcon = isSelected ? CircleCheck : Circle;

  return (
    <Card style={styles.card}>
      <PressTarget
        role={isSelected === null ? 'button' : 'checkbox'}
        aria-checked={isSelected ?? undefined}
        label={[title, content, date, summary.event, summary.result]
          .filter(Boolean)
          .join(', ')}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={() => onDelete(summary.id)}
        onPress={() => (isSelected === null ? onPress : onSelect)(summary.id)}
        onLongPress={() => onSelect(summary.id)}
        style={styles.content}
        pressedStyle={{ backgroundColor: palette.track }}
      >
        <BoardThumbnail
          boardText={summary.boardText}
          region={summary.region}
          size={THUMBNAIL_SIZE}
        />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {content}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {[date, summary.event].filter(Boolean).join(' · ')}
          </AppText>
        </View>
        {isSelected !== null && (
          <SelectionIcon
            size={26}
            color={isSelected ? palette.onSelected : palette.textSecondary}
            fill={isSelected ? palette.selected : 'none'}
          />
        )}
        {isSelected === null && summary.result !== '' && (
          <View>
            <StatusPill tone="result" text={summary.result} />
          </View>
        )}
      </PressTarget>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 10,
    paddingRight: space.lg,
    borderRadius: radius.card,
  },
  text: { flex: 1, gap: 2 },
});
