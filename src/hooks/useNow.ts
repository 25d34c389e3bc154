import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../store';

const REFRESH_INTERVAL_MS = 30_000;

/** The current time; re-renders periodically and on returning to the foreground. */
export function useNow(): Date {
  const { clock } = useServices();
  const [, setRefreshCount] = useState(0);

  useEffect(() => {
    const refreshTime = (): void => setRefreshCount(count => count + 1);
    const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return clock.now();
}
