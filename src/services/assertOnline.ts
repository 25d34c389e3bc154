import type { Network } from './device';
import { ServiceError } from './ServiceError';

/** Rejects with `offline` when the phone has no connection. */
export async function assertOnline(network: Network): Promise<void> {
  if (!(await network.isOnline())) {
    throw new ServiceError('offline', 'the network is not connected');
  }
}
