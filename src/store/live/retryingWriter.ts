const RETRY_DELAY_MS = 3000;

interface WriterOptions {
  /** Stores the latest state. */
  writeState(): Promise<void>;
  /** Receives the rejection of each write, or null after a success. */
  onResult(error: unknown): void;
}

export interface RetryingWriter {
  /** Writes now, with `firstAttempt` if given, and repeats `writeState` until it succeeds. Never rejects. */
  requestWrite(firstAttempt?: () => Promise<void>): Promise<void>;
  /** While suspended, requests are ignored and no retry runs. */
  setSuspended(isSuspended: boolean): void;
  /** Suspends the writer permanently. */
  stopWrites(): void;
}

export function createRetryingWriter({
  writeState,
  onResult,
}: WriterOptions): RetryingWriter {
  let status: 'active' | 'suspended' | 'stopped' = 'active';
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function requestWrite(firstAttempt = writeState): Promise<void> {
    if (status !== 'active') {
      return;
    }
    const error = await firstAttempt().then(
      () => null,
      (rejection: unknown) => rejection,
    );
    clearTimeout(retryTimer);
    if (error !== null && status === 'active') {
      retryTimer = setTimeout(() => requestWrite(), RETRY_DELAY_MS);
    }
    onResult(error);
  }

  function setStatus(nextStatus: typeof status): void {
    if (status !== 'stopped') {
      status = nextStatus;
    }
    clearTimeout(retryTimer);
  }

  return {
    requestWrite,
    setSuspended: isSuspended =>
      setStatus(isSuspended ? 'suspended' : 'active'),
    stopWrites: () => setStatus('stopped'),
  };
}
