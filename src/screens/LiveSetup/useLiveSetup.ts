import { useState } from 'react';
import { useStore } from 'zustand';
import { createGameInfo } from '../../go/createRecord';
import { useLibraryStore, useServices, useSettingsStore } from '../../store';
import {
  createBoardFinderStore,
  type BoardFinderState,
} from '../../store/live/boardFinderStore';
import type { GameInfo } from '../../types/gameInfo';
import { createLiveGame } from './createLiveGame';
import { planGame, type GameChoices, type GamePlan } from './planGame';

/** The usual komi of a handicap game, which only breaks a tie. */
const HANDICAP_KOMI = 0.5;

export interface LiveSetup {
  finder: BoardFinderState;
  plan: GamePlan;
  info: GameInfo;
  intervalSec: number;
  updateChoices(changes: GameChoices): void;
  setIntervalSec(intervalSec: number): void;
  /** Stores the game and resolves with its record id. Requires a plan without a blocker. */
  storeGame(): Promise<string>;
}

export function useLiveSetup(infoEdits: Partial<GameInfo>): LiveSetup {
  const { analyzer, clock } = useServices();
  const settings = useSettingsStore(state => state.settings);
  const saveLiveProgress = useLibraryStore(state => state.saveLiveProgress);
  const [finderStore] = useState(() => createBoardFinderStore(analyzer));
  const finder = useStore(finderStore);
  const [choices, setChoices] = useState<GameChoices>({});
  const [intervalSec, setIntervalSec] = useState(settings.intervalSec);

  const { detection } = finder;
  const plan = planGame(
    choices,
    detection?.board ?? null,
    settings.defaultSize,
  );
  const info: GameInfo = {
    ...createGameInfo(settings, clock.now()),
    ...(plan.handicap > 0 && { komi: HANDICAP_KOMI }),
    ...infoEdits,
    handicap: plan.handicap,
  };

  return {
    finder,
    plan,
    info,
    intervalSec,
    setIntervalSec,
    updateChoices: changes => setChoices({ ...choices, ...changes }),
    async storeGame() {
      if (detection === null) {
        throw new Error('storeGame requires a detection of the board');
      }
      const now = clock.now();
      const { record, session } = createLiveGame({
        detection,
        plan,
        info,
        intervalSec,
        settings,
        now,
      });
      await saveLiveProgress(record, session);
      return record.id;
    },
  };
}
