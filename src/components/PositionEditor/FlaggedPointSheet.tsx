import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatPoint } from '../../go/coordinates';
import { getGridOrigin, setPointState } from '../../go/draft';
import { useServices } from '../../store';
import { space } from '../../theme';
import { COLORS, type Point, type PointState } from '../../types/board';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { LiveText } from '../LiveText';
import { StoneIcon } from '../StoneIcon';
import { PointCrop } from './PointCrop';
import type { DraftEditor } from './useDraftEditor';

const ANSWERS: PointState[] = [null, ...COLORS];

interface FlaggedPointSheetProps {
  editor: DraftEditor;
  /** The points that were flagged when the sheet opened; at least one. */
  points: Point[];
  isVisible: boolean;
  onClose(): void;
}

/** Asks what is on each of `points` in turn; the current reading is highlighted. */
export function FlaggedPointSheet({
  editor: { photo, draft, applyEdit },
  points,
  isVisible,
  onClose,
}: FlaggedPointSheetProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [progress, setProgress] = useState({ points, index: 0 });
  const index = progress.points === points ? progress.index : 0;
  const point = points[index];
  const origin = getGridOrigin(draft);
  // The board may have shrunk since the sheet closed.
  const currentState = draft.board[point.y]?.[point.x];

  function submitAnswer(state: PointState): void {
    haptics.trigger('stone');
    applyEdit(current => setPointState(current, { point, state }));
    if (index + 1 < points.length) {
      setProgress({ points, index: index + 1 });
    } else {
      onClose();
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('review.point.title', {
        point: formatPoint(point, draft.board.length),
      })}
      trailing={
        <LiveText variant="secondary" color="textSecondary">
          {t('review.point.progress', {
            number: index + 1,
            total: points.length,
          })}
        </LiveText>
      }
      onClose={onClose}
    >
      {photo && draft.grid && (
        <PointCrop
          photo={photo}
          grid={draft.grid}
          point={{ x: point.x - origin.x, y: point.y - origin.y }}
        />
      )}
      <View style={styles.answers}>
        {ANSWERS.map(state => (
          <Button
            key={state ?? 'empty'}
            variant={state === currentState ? 'accent' : 'outline'}
            label={state ? t(`common.color.${state}`) : t('review.point.empty')}
            icon={state ? undefined : Plus}
            leading={state && <StoneIcon color={state} size={18} />}
            onPress={() => submitAnswer(state)}
            style={styles.answer}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  answer: { flexGrow: 1, paddingHorizontal: space.xs },
});
