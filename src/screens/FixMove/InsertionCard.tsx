import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ColorPicker } from '../../components/ColorPicker';
import { IconButton } from '../../components/IconButton';
import { LiveText } from '../../components/LiveText';
import { space } from '../../theme';
import { SUMMARY_HEIGHT } from './MoveSummary';
import type { Insertion, MoveEditor } from './useMoveEditor';

interface InsertionCardProps {
  editor: MoveEditor;
  insertion: Insertion;
}

export function InsertionCard({
  editor,
  insertion,
}: InsertionCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.titleLine}>
        <LiveText isAnnouncedOnMount variant="title" style={styles.title}>
          {t('moves.insert.newMove', { value: insertion.index + 1 })}
        </LiveText>
        <IconButton
          icon={X}
          label={t('common.cancel')}
          onPress={editor.cancelInsertion}
        />
      </View>
      <ColorPicker
        label={t('moves.insert.color')}
        value={insertion.color}
        onChange={color => editor.startInsertion(insertion.index, color)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: SUMMARY_HEIGHT,
    gap: space.xs,
    paddingTop: space.xs,
  },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -space.md,
  },
  title: { flex: 1 },
});
