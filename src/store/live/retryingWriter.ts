const RETRY_DELAY_MS = 3000;

interface WriterOptions {
  /** Stores the latest state. */
  write(): Promise<void>;
  /** Receives the rejection of each write, or null after a success. */
  onResult(error: unknown): void;
}

export interface RetryingWriter {
  /** Writes now, and repeats until a write succeeds. Never rejects. */
  requestWrite(): Promise<void>;
  /** While suspended, requests are ignored and no retry runs. */
  setSuspended(isSuspended: boolean): void;
  /** Suspends the writer permanently. */
  stopWrites(): void;
}

export function createRetryingWriter({
  write,
  onResult,
}: WriterOptions): RetryingWriter {
  let status: 'active' | 'suspended' | 'closed' = 'active';
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function requestWrite(): Promise<void> {
    if (status !== 'active') {
      return;
    }
    const error = await write().then(
      () => null,
      (rejection: unknown) => rejection,
    );
    clearTimeout(retryTimer);
    if (error !== null && status === 'active') {
      retryTimer = setTimeout(requestWrite, RETRY_DELAY_MS);
    }
    onResult(error);
  }

  function setStatus(nextStatus: typeof status): void {
    if (status !== 'closed') {
      status = nextStatus;
    }
    clearTimeout(retryTimer);
  }

  return {
    requestWrite,
    setSuspended: isSuspended =>
      setStatus(isSuspended ? 'suspended' : 'active'),
    stopWrites: () => setStatus('closed'),
  };
}
