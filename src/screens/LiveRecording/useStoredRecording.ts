import { useEffect, useState } from 'react';
import { useAppScope, type AppScope } from '../../store';
import {
  createRecordingStore,
  type RecordingStore,
} from '../../store/live/recordingStore';
import type { GameRecord } from '../../types/record';

/** `unreadable` is a damaged session; `failed` is a read that may succeed when repeated. */
type StoredRecording =
  | { status: 'loading' | 'unreadable' | 'failed' }
  | { status: 'loaded'; record: GameRecord; store: RecordingStore };

async function loadRecording(
  scope: AppScope,
  recordId: string,
): Promise<StoredRecording> {
  try {
    const record = await scope.libraryStore.getState().loadRecord(recordId);
    const session = await scope.records.loadLiveSession(recordId);
    if (session.status !== 'loaded') {
      return { status: 'unreadable' };
    }
    const store = createRecordingStore(scope, {
      record,
      session: session.value,
    });
    return { status: 'loaded', record, store };
  } catch (error) {
    console.warn(`Resuming record ${recordId} failed`, error);
    return { status: 'failed' };
  }
}

/** Opens the recording of `recordId` from storage, and closes it on unmount. The returned function reads it again. */
export function useStoredRecording(
  recordId: string,
): [StoredRecording, () => void] {
  const scope = useAppScope();
  const [recording, setRecording] = useState<StoredRecording>({
    status: 'loading',
  });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const loading = loadRecording(scope, recordId);
    loading.then(setRecording);
    return () => {
      loading.then(loaded => {
        if (loaded.status === 'loaded') {
          loaded.store.getState().stopWrites();
        }
      });
    };
  }, [scope, recordId, retryCount]);

  function retryLoading(): void {
    setRecording({ status: 'loading' });
    setRetryCount(retryCount + 1);
  }

  return [recording, retryLoading];
}
