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
  /** While disabled, requests are ignored and no retry runs. */
  setEnabled(isEnabled: boolean): void;
}

export function createRetryingWriter({
  write,
  onResult,
}: WriterOptions): RetryingWriter {
  let isEnabled = true;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function requestWrite(): Promise<void> {
    if (!isEnabled) {
      return;
    }
    const error = await write().then(
      () => null,
      (rejection: unknown) => rejection,
    );
    clearTimeout(retryTimer);
    if (error !== null && isEnabled) {
      retryTimer = setTimeout(requestWrite, RETRY_DELAY_MS);
    }
    onResult(error);
  }

  return {
    requestWrite,
    setEnabled(value) {
      isEnabled = value;
      clearTimeout(retryTimer);
    },
  };
}
