import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { moveGrid } from '../../go/draft';
import { brandColors, radius, space } from '../../theme';
import type { Grid } from '../../types/image';
import type { PhotoFile } from '../../types/position';
import { GridPhoto } from '../GridPhoto';
import { IconButton } from '../IconButton';
import type { DraftEditor } from './useDraftEditor';

const EXPANDED_PADDING = { x: 32, y: 32 };
/** Leaves room for the button beside the grid. */
const COMPACT_PADDING = { x: 56, y: 22 };

interface EditorPhotoProps {
  photo: PhotoFile;
  grid: Grid;
  /** The grid to zoom to; null shows the whole photo. */
  focusGrid: Grid | null;
  isExpanded: boolean;
  applyEdit: DraftEditor['applyEdit'];
  onExpand(): void;
}

/** The grid that the photo is zoomed to, or null when no board was found in it. */
export function getFocusGrid({
  draft,
  initialDraft,
}: DraftEditor): Grid | null {
  if (initialDraft.isGridManual) {
    return null;
  }
  // The initial grid keeps the photo still while a handle is adjusted.
  return draft.isGridManual ? initialDraft.grid : draft.grid;
}

/** Takes no stones, so editing a point does not render the photo again. */
export const EditorPhoto = memo(function EditorPhotoComponent({
  photo,
  grid,
  focusGrid,
  isExpanded,
  applyEdit,
  onExpand,
}: EditorPhotoProps): ReactElement {
  const { t } = useTranslation();
  const padding = isExpanded ? EXPANDED_PADDING : COMPACT_PADDING;
  return (
    <GridPhoto
      photo={photo}
      grid={grid}
      focus={focusGrid && { grid: focusGrid, padding }}
      onChangeGrid={movedGrid => applyEdit(draft => moveGrid(draft, movedGrid))}
      style={StyleSheet.absoluteFill}
    >
      {!isExpanded && (
        <IconButton
          icon={Maximize2}
          color="onNavy"
          label={t('review.enlargePhoto')}
          onPress={onExpand}
          style={styles.expandButton}
        />
      )}
    </GridPhoto>
  );
});

const styles = StyleSheet.create({
  expandButton: {
    position: 'absolute',
    right: space.xs,
    top: '50%',
    transform: [{ translateY: '-50%' }],
    borderRadius: radius.pill,
    backgroundColor: brandColors.scrim,
  },
});
