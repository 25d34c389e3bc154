import { useCallback, useEffect, useState } from 'react';
import { hasExcludedSekiEyes } from '../../go/scoring';
import { useToastActions } from '../../hooks/useToastActions';
import { useServices } from '../../store';
import type { Board, ByColor, Point, Rules } from '../../types/board';
import type { GameRecord } from '../../types/record';

export interface ScoringDraft {
  /** Null while they are being estimated. */
  deadStones: Point[] | null;
  rules: Rules;
  komi: number;
  captures: ByColor<number>;
  excludesSekiEyes: boolean;
  compensatesHandicap: boolean;
}

interface ScoringDraftState {
  draft: ScoringDraft;
  /** True once the user has changed anything. */
  isEdited: boolean;
  editDraft(changes: Partial<ScoringDraft>): void;
}

function createScoringDraft({ info, score }: GameRecord): ScoringDraft {
  return {
    deadStones: score?.deadStones ?? null,
    rules: info.rules,
    komi: info.komi,
    captures: { B: info.capturesBlack, W: info.capturesWhite },
    excludesSekiEyes: score !== null && hasExcludedSekiEyes(score),
    compensatesHandicap: score !== null && score.handicapCompensation > 0,
  };
}

/** Starts from the saved score, and estimates dead stones whenever the draft has none set. */
export function useScoringDraft(
  record: GameRecord,
  board: Board,
): ScoringDraftState {
  const { analyzer } = useServices();
  const { showError } = useToastActions();
  const [draft, setDraft] = useState(() => createScoringDraft(record));
  const [isEdited, setIsEdited] = useState(false);
  const needsEstimate = draft.deadStones === null;

  useEffect(() => {
    if (!needsEstimate) {
      return;
    }
    analyzer
      .runTask('estimateDeadStones', board)
      .catch(error => {
        showError(error);
        return [];
      })
      .then(deadStones => setDraft(current => ({ ...current, deadStones })));
  }, [analyzer, board, needsEstimate, showError]);

  const editDraft = useCallback((changes: Partial<ScoringDraft>) => {
    setDraft(current => ({ ...current, ...changes }));
    setIsEdited(true);
  }, []);

  return { draft, isEdited, editDraft };
}
