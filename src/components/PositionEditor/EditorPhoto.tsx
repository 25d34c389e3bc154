import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { moveGrid } from '../../go/draft';
import { brandColors, radius, space } from '../../theme';
import { GridPhoto } from '../GridPhoto';
import { IconButton } from '../IconButton';
import type { DraftEditor } from './useDraftEditor';

interface EditorPhotoProps {
  editor: DraftEditor;
  isExpanded: boolean;
  onExpand(): void;
}

/** The photo zoomed to the board, or the whole photo when `isExpanded`. */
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
  const hasBoardLocation = !isExpanded && !initialDraft.isGridManual;
  return (
    <GridPhoto
      photo={photo}
      grid={draft.grid}
      focusGrid={hasBoardLocation ? focusGrid : null}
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
