import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { applyReading } from '../../go/draft';
import { usePhotoFiles } from '../../hooks/usePhotoFiles';
import { useToastActions } from '../../hooks/useToastActions';
import { useServices } from '../../store';
import { createSerialQueue } from '../../store/serialQueue';
import type { Grid, RgbaImage } from '../../types/image';
import type { PhotoFile, PositionDraft } from '../../types/position';

type DraftEdit = (draft: PositionDraft) => PositionDraft;

export interface DraftEditor {
  photo: PhotoFile | null;
  draft: PositionDraft;
  initialDraft: PositionDraft;
  /** True while there is an edit to undo. */
  isEdited: boolean;
  applyEdit(edit: DraftEdit): void;
  undoEdit(): void;
}

function getPendingGrid(draft: PositionDraft): Grid | null {
  return draft.isReadingPending ? draft.grid : null;
}

/** A draft with undo, whose stones are read from `photo` again when its grid changes. */
export function useDraftEditor(
  createInitialDraft: () => PositionDraft,
  photo: PhotoFile | null,
): DraftEditor {
  const { analyzer } = useServices();
  const { loadImage } = usePhotoFiles();
  const { showError } = useToastActions();
  // The current draft is first.
  const [history, setHistory] = useState(() => [createInitialDraft()]);
  const [enqueueTask] = useState(createSerialQueue);
  const imageRef = useRef<RgbaImage | null>(null);
  const [draft] = history;
  const pendingGrid = getPendingGrid(draft);

  /** Completes the edit that requested the reading, unless `grid` is no longer current. */
  function finishReading(grid: Grid, edit: DraftEdit): void {
    setHistory(drafts =>
      getPendingGrid(drafts[0]) === grid
        ? [edit(drafts[0]), ...drafts.slice(1)]
        : drafts,
    );
  }

  const readStones = useEffectEvent(async (uri: string, grid: Grid) => {
    const taskName = draft.region ? 'readDiagram' : 'readBoard';
    try {
      const image = imageRef.current ?? (await loadImage(uri));
      imageRef.current = image;
      const reading = await analyzer.runTask(taskName, { image, grid });
      finishReading(grid, current => applyReading(current, reading));
    } catch (error) {
      finishReading(grid, current => ({ ...current, isReadingPending: false }));
      showError(error);
    }
  });

  const photoUri = photo?.uri;
  useEffect(() => {
    if (pendingGrid === null || photoUri === undefined) {
      return;
    }
    // One reading runs at a time, and requests superseded while waiting are skipped.
    let isSuperseded = false;
    enqueueTask(async () => {
      if (!isSuperseded) {
        await readStones(photoUri, pendingGrid);
      }
    });
    return () => {
      isSuperseded = true;
    };
  }, [enqueueTask, pendingGrid, photoUri]);

  const hasPhoto = photo !== null;
  const applyEdit = useCallback(
    (edit: DraftEdit) =>
      setHistory(drafts => {
        const editedDraft = edit(drafts[0]);
        if (editedDraft === drafts[0]) {
          return drafts;
        }
        // A record whose photo is missing still has a grid, but nothing to read.
        const isReadingPending = editedDraft.isReadingPending && hasPhoto;
        return [{ ...editedDraft, isReadingPending }, ...drafts];
      }),
    [hasPhoto],
  );

  return {
    photo,
    draft,
    initialDraft: history[history.length - 1],
    isEdited: history.length > 1,
    applyEdit,
    undoEdit: () =>
      setHistory(drafts => (drafts.length > 1 ? drafts.slice(1) : drafts)),
  };
}
