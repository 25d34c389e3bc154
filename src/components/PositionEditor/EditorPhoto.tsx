import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { moveGrid } from '../../go/draft';
import { brandColors, radius, space } from '../../theme';
import { GridPhoto } from '../GridPhoto';
import { IconButton } from '../IconButton';
import type { DraftEditor } from './useDraftEditor';

const EXPANDED_PADDING = { x: 32, y: 32 };
/** Leaves room for the button beside the grid. */
const COMPACT_PADDING = { x: 56, y: 22 };

interface EditorPhotoProps {
  editor: DraftEditor;
  isExpanded: boolean;
  onExpand(): void;
}

/** The photo zoomed to the board, or the whole photo when no board was found in it. */
export function EditorPhoto({
  editor: { photo, draft, initialDraft, applyEdit },
  isExpanded,
  onExpand,
}: EditorPhotoProps): ReactElement | null {
  const { t } = useTranslation();
  if (photo === null || draft.grid === null) {
    return null;
  }
  // The initial grid keeps the photo still while a handle is adjusted.
  const focusGrid = draft.isGridManual ? initialDraft.grid : draft.grid;
  const padding = isExpanded ? EXPANDED_PADDING : COMPACT_PADDING;
  const focus =
    focusGrid && !initialDraft.isGridManual
      ? { grid: focusGrid, padding }
      : null;
  return (
    <GridPhoto
      photo={photo}
      grid={draft.grid}
      focus={focus}
      onChangeGrid={grid => applyEdit(current => moveGrid(current, grid))}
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
}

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
