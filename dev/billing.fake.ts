import type { Billing, ProductOffer } from '../src/services/billing';
import type { Clock } from '../src/services/device';
import { ServiceError } from '../src/services/ServiceError';
import { waitForDelay } from '../src/services/waitForDelay';
import type { Purchase } from '../src/types/entitlement';
import { createListeners } from './listeners';

export const BILLING_MODES = [
  'succeed',
  'slow',
  'unreachable',
  'refuse',
] as const;
export type BillingMode = (typeof BILLING_MODES)[number];

const SLOW_RESPONSE_MS = 3000;
const OFFERS: ProductOffer[] = [
  { product: 'scoring', price: '$2.99' },
  { product: 'recording', price: '$6.99' },
];

export interface FakeBilling extends Billing {
  setMode(mode: BillingMode): void;
}

/** An app store that keeps purchases in memory and reports each through both `buy` and `onPurchase`. */
export function createFakeBilling({ clock }: { clock: Clock }): FakeBilling {
  const { addListener, emitEvent } = createListeners<Purchase>();
  const purchases: Purchase[] = [];
  let mode: BillingMode = 'succeed';

  async function waitForResponse(): Promise<void> {
    if (mode === 'slow') {
      await waitForDelay(SLOW_RESPONSE_MS);
    }
    if (mode === 'unreachable') {
      throw new ServiceError('offline', 'No connection — try again later');
    }
  }

  return {
    async getProducts() {
      await waitForResponse();
      return OFFERS;
    },
    async buy(product) {
      await waitForResponse();
      if (mode === 'refuse') {
        throw new ServiceError(
          'purchaseRefused',
          `purchase of ${product} was declined`,
        );
      }
      const purchasedAt = clock.now().toISOString();
      const purchase = {
        product,
        purchasedAt,
        source: `fake-${purchasedAt}-${purchases.length}`,
      };
      purchases.push(purchase);
      emitEvent(purchase);
      return purchase;
    },
    async restore() {
      await waitForResponse();
      return [...purchases];
    },
    onPurchase: addListener,
    setMode(value) {
      mode = value;
    },
  };
}
