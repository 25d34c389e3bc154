import { useSyncExternalStore } from 'react';
import { useServices } from '../store';

export function useIsScreenReaderEnabled(): boolean {
  const { screenReader } = useServices();
  return useSyncExternalStore(screenReader.subscribe, screenReader.isEnabled);
}
