import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findStonesWithoutLiberties } from '../../go/rules';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { PositionDraft } from '../../types/position';

export interface EditorAction {
  label: string;
  /** Must leave the editor on success. A rejection is shown and keeps the draft. */
  submitDraft(draft: PositionDraft): Promise<void>;
  /** Consequences that the user must confirm first. */
  listWarnings?(draft: PositionDraft): string[];
}

export interface Submission {
  /** The action that is running or awaits confirmation. */
  action: EditorAction | null;
  warnings: string[];
  isConfirming: boolean;
  isRunning: boolean;
  startAction(action: EditorAction): void;
  confirmWarnings(): void;
  cancelAction(): void;
}

/** Runs at most one action to success, after the user has confirmed its warnings. */
export function useSubmission(draft: PositionDraft): Submission {
  const { t } = useTranslation();
  const [action, setAction] = useState<EditorAction | null>(null);
  const [warnings, setWarnings] = useState<string[]>([]);
  const [isConfirming, setIsConfirming] = useState(false);
  // The buttons still receive taps while the screen slides away.
  const hasSucceeded = useRef(false);

  const { runAction, isRunning } = useAsyncAction(
    async (chosen: EditorAction) => {
      if (!hasSucceeded.current) {
        await chosen.submitDraft(draft);
        hasSucceeded.current = true;
      }
    },
  );

  return {
    action,
    warnings,
    isConfirming,
    isRunning,
    startAction(chosen) {
      const messages = [
        ...(findStonesWithoutLiberties(draft.board).length > 0
          ? [t('review.warning.noLiberties')]
          : []),
        ...(chosen.listWarnings?.(draft) ?? []),
      ];
      setAction(chosen);
      setWarnings(messages);
      if (messages.length > 0) {
        setIsConfirming(true);
      } else {
        runAction(chosen);
      }
    },
    confirmWarnings() {
      setIsConfirming(false);
      if (action !== null) {
        runAction(action);
      }
    },
    cancelAction: () => setIsConfirming(false),
  };
}
