import CircleCheck from 'lucide-react-native/icons/circle-check';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getVisibleRegion } from '../../go/draft';
import { isPartialBoard } from '../../i18n/sizeLabel';
import { createThemedStyles, radius, space } from '../../theme';
import type { PositionDraft } from '../../types/position';
import { IconButton } from '../IconButton';
import { NoticeBanner } from '../NoticeBanner';

interface EditorNoticeProps {
  draft: PositionDraft;
  blockerText: string | undefined;
  hasStonesWithoutLiberties: boolean;
  onCheckPoints(): void;
  /** Null when the size and the region are fixed. */
  onChangeShape: (() => void) | null;
}

/** The most urgent notice. It is always one row, so an edit never moves the board. */
export function EditorNotice({
  draft,
  blockerText,
  hasStonesWithoutLiberties,
  onCheckPoints,
  onChangeShape,
}: EditorNoticeProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { cols, rows } = getVisibleRegion(draft);
  const size = `${cols}×${rows}`;
  const shapeText = isPartialBoard(draft.region)
    ? `${t(`review.corner.${draft.region.corner}`)} · ${size}`
    : t('review.shape.fullBoard', { size });
  const changeLabel = t('review.shape.change');

  function renderAlert(): ReactElement | null {
    if (draft.isReadingPending) {
      return (
        <NoticeBanner
          tone="neutral"
          icon={ScanSearch}
          text={t('review.reading')}
        />
      );
    }
    if (blockerText !== undefined) {
      return (
        <NoticeBanner tone="warning" icon={TriangleAlert} text={blockerText} />
      );
    }
    if (draft.flaggedPoints.length > 0) {
      return (
        <NoticeBanner
          tone="warning"
          icon={TriangleAlert}
          text={t('review.flagged', { count: draft.flaggedPoints.length })}
          action={{ label: t('review.check'), onPress: onCheckPoints }}
        />
      );
    }
    return hasStonesWithoutLiberties ? (
      <NoticeBanner
        tone="warning"
        icon={TriangleAlert}
        text={t('review.noLiberties')}
      />
    ) : null;
  }

  const alert = renderAlert();
  if (alert === null) {
    const isRecognized = draft.grid !== null && !draft.isGridManual;
    return (
      <NoticeBanner
        tone={isRecognized ? 'success' : 'neutral'}
        icon={isRecognized ? CircleCheck : Grid3x3}
        text={shapeText}
        action={
          onChangeShape
            ? { label: changeLabel, onPress: onChangeShape }
            : undefined
        }
      />
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.alert}>{alert}</View>
      {onChangeShape && (
        <IconButton
          icon={Grid3x3}
          label={`${shapeText}, ${changeLabel}`}
          onPress={onChangeShape}
          style={styles.shapeButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  alert: { flex: 1 },
  shapeButton: { borderRadius: radius.button, backgroundColor: palette.track },
}));
