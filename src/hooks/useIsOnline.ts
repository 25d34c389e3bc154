import { useEffect, useState } from 'react';
import { useServices } from '../store';

export function useIsOnline(): boolean {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => {
    network.isOnline().then(setIsOnline);
    return network.subscribe(setIsOnline);
  }, [network]);

  return isOnline;
}
