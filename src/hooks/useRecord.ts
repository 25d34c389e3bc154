import { startTransition, useEffect, useState } from 'react';
import { useAppScope } from '../store';
import type { GameRecord } from '../types/record';

export type RecordQuery =
  | { status: 'loading' }
  | { status: 'unreadable' }
  | { status: 'loaded'; record: GameRecord };

/** Loads a record and follows later saves of it. */
export function useRecord(recordId: string): RecordQuery {
  const { libraryStore } = useAppScope();
  const [query, setQuery] = useState<RecordQuery>({ status: 'loading' });

  useEffect(() => {
    let isAwaitingLoad = true;
    function finishLoad(result: RecordQuery): void {
      if (isAwaitingLoad) {
        // The screen's placeholder is painted before the slower board.
        startTransition(() => setQuery(result));
      }
    }
    libraryStore
      .getState()
      .loadRecord(recordId)
      .then(
        record => finishLoad({ status: 'loaded', record }),
        () => finishLoad({ status: 'unreadable' }),
      );

    const unsubscribe = libraryStore.subscribe((state, previousState) => {
      const record = state.lastSavedRecord;
      if (record?.id === recordId && record !== previousState.lastSavedRecord) {
        isAwaitingLoad = false;
        setQuery({ status: 'loaded', record });
      }
    });
    return () => {
      isAwaitingLoad = false;
      unsubscribe();
    };
  }, [libraryStore, recordId]);

  return query;
}
