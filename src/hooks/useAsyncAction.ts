import { useRef, useState } from 'react';
import { useToastStore } from '../store';
import { useToastActions } from './useToastActions';

interface AsyncAction<Args extends unknown[]> {
  runAction(...args: Args): Promise<void>;
  isRunning: boolean;
}

/** Ignores calls while `action` runs, such as a double tap, and shows its failure as a toast. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
): AsyncAction<Args> {
  const { showError } = useToastActions();
  const hideToast = useToastStore(state => state.hideToast);
  const [isRunning, setIsRunning] = useState(false);
  // State updates are deferred, so a second tap in the same frame needs a ref.
  const isRunningRef = useRef(false);
  const hasFailedRef = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    // The toast of a failure would otherwise outlast a successful retry.
    if (hasFailedRef.current) {
      hasFailedRef.current = false;
      hideToast();
    }
    try {
      await action(...args);
    } catch (error) {
      hasFailedRef.current = true;
      showError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}
