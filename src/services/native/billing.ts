import type { Billing } from '../billing';
import { ServiceError } from '../ServiceError';

async function rejectAsUnavailable(): Promise<never> {
  throw new ServiceError('storeUnavailable', 'This build has no store adapter');
}

/** Release builds sell nothing until a store adapter replaces this; see docs/release.md. */
export const unavailableBilling: Billing = {
  getProducts: rejectAsUnavailable,
  buy: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  onPurchase: () => () => {},
};
