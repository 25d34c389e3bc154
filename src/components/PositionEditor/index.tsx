import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {
  useCallback,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { cyclePoint, rotateDraft } from '../../go/draft';
import { findStonesWithoutLiberties } from '../../go/rules';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import type { Point } from '../../types/board';
import { AppText } from '../AppText';
import { getAspectRatio } from '../BoardView/geometry';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { InteractiveBoard } from '../InteractiveBoard';
import { TitleBar } from '../TitleBar';
import { EditorControls } from './EditorControls';
import { EditorLayout } from './EditorLayout';
import { EditorNotice } from './EditorNotice';
import { EditorPhoto, getFocusGrid } from './EditorPhoto';
import { FlaggedPointSheet } from './FlaggedPointSheet';
import { ShapeSheet } from './ShapeSheet';
import type { DraftEditor } from './useDraftEditor';
import { useSubmission, type EditorAction } from './useSubmission';
import { WarningDialog } from './WarningDialog';

export { useDraftEditor } from './useDraftEditor';

interface PositionEditorProps {
  editor: DraftEditor;
  title: string;
  /** The footer's buttons; the last is the primary one. */
  actions: EditorAction[];
  /** Turns off rotation and changes of the size and the region. */
  isShapeFixed?: boolean;
  /** Hides the choice of the side to move. */
  isSideFixed?: boolean;
  /** Why the draft cannot be submitted, and the point to mark. */
  blocker?: { text: string; point: Point | null };
  /** Replaces leaving the route as the effect of the back button. */
  onBack?(): void;
  /** The caller's dialogs and sheets. */
  children?: ReactNode;
}

/** A whole screen for checking a position against its photo, or entering one. */
export function PositionEditor({
  editor,
  title,
  actions,
  isShapeFixed = false,
  isSideFixed = false,
  blocker,
  onBack,
  children,
}: PositionEditorProps): ReactElement {
  const { t } = useTranslation();
  const { photo, draft, applyEdit } = editor;
  const { board, region, flaggedPoints } = draft;
  const [isPhotoExpanded, setIsPhotoExpanded] = useState(draft.isGridManual);
  const [openSheet, setOpenSheet] = useState<'points' | 'shape' | null>(null);
  const [pointsToCheck, setPointsToCheck] = useState<Point[]>([]);
  const submission = useSubmission(draft);
  const stonesWithoutLiberties = useMemo(
    () => findStonesWithoutLiberties(board),
    [board],
  );
  const expandPhoto = useCallback(() => setIsPhotoExpanded(true), []);
  const collapsePhoto = (): void => setIsPhotoExpanded(false);
  const closeSheet = (): void => setOpenSheet(null);
  useAndroidBack(isPhotoExpanded, collapsePhoto);

  function checkFlaggedPoints(): void {
    // The sheet restarts when the array's identity changes.
    setPointsToCheck([...flaggedPoints]);
    setOpenSheet('points');
  }

  /** The points that the notice is about. */
  function listMarkedPoints(): Point[] {
    if (blocker?.point) {
      return [blocker.point];
    }
    return flaggedPoints.length > 0 ? flaggedPoints : stonesWithoutLiberties;
  }

  const headerActions = (
    <>
      <IconButton
        icon={Undo2}
        label={t('review.undo')}
        isDisabled={!editor.isEdited}
        onPress={editor.undoEdit}
      />
      {!isShapeFixed && (
        <IconButton
          icon={RotateCw}
          label={t('review.rotate')}
          onPress={() => applyEdit(rotateDraft)}
        />
      )}
    </>
  );
  const hint = (isPhotoExpanded || photo === null) && (
    <AppText variant="secondary" color="textSecondary" align="center">
      {t(isPhotoExpanded ? 'review.hint.corners' : 'review.hint.stones')}
    </AppText>
  );

  return (
    <EditorLayout
      header={
        <TitleBar
          title={title}
          actions={headerActions}
          onBack={isPhotoExpanded ? collapsePhoto : onBack}
        />
      }
      photo={
        photo &&
        draft.grid && (
          <EditorPhoto
            photo={photo}
            grid={draft.grid}
            focusGrid={getFocusGrid(editor)}
            applyEdit={applyEdit}
            isExpanded={isPhotoExpanded}
            onExpand={expandPhoto}
          />
        )
      }
      notice={
        <EditorNotice
          draft={draft}
          blockerText={blocker?.text}
          hasStonesWithoutLiberties={stonesWithoutLiberties.length > 0}
          onCheckPoints={checkFlaggedPoints}
          onChangeShape={isShapeFixed ? null : () => setOpenSheet('shape')}
        />
      }
      hint={hint}
      board={
        !isPhotoExpanded && (
          <InteractiveBoard
            board={board}
            region={region}
            hasCoordinates={false}
            flaggedPoints={listMarkedPoints()}
            onSelectPoint={point =>
              applyEdit(current => cyclePoint(current, point))
            }
          />
        )
      }
      boardAspectRatio={getAspectRatio(region, false)}
      controls={
        isPhotoExpanded ? (
          <Button label={t('common.done')} onPress={collapsePhoto} />
        ) : (
          <EditorControls
            editor={editor}
            actions={actions}
            submission={submission}
            isSideFixed={isSideFixed}
            isBlocked={blocker !== undefined}
          />
        )
      }
    >
      {pointsToCheck.length > 0 && (
        <FlaggedPointSheet
          editor={editor}
          points={pointsToCheck}
          isVisible={openSheet === 'points'}
          onClose={closeSheet}
        />
      )}
      <ShapeSheet
        editor={editor}
        isVisible={openSheet === 'shape'}
        onClose={closeSheet}
      />
      <WarningDialog submission={submission} />
      {children}
    </EditorLayout>
  );
}
