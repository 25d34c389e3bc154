import { addHours } from 'date-fns/addHours';
import type { Entitlement, Product, Purchase } from '../types/entitlement';

/** 365 days, counted in hours so that the time zone cannot change an expiry. */
const UNLOCK_DURATION_HOURS = 365 * 24;

function isSamePurchase(first: Purchase, second: Purchase): boolean {
  return first.product === second.product && first.source === second.source;
}

/** `source` breaks a tie, so that a restore in another order gives the same dates. */
function compareOldestFirst(first: Purchase, second: Purchase): number {
  return (
    Date.parse(first.purchasedAt) - Date.parse(second.purchasedAt) ||
    (first.source < second.source ? -1 : 1)
  );
}

/**
 * Derives entitlements from purchases in any order. A repeated purchase counts
 * once, and a purchase made while its features are active extends their expiry.
 */
export function computeEntitlements(
  purchases: readonly Purchase[],
): Entitlement[] {
  const uniquePurchases = purchases
    .filter(
      (purchase, index) =>
        purchases.findIndex(other => isSamePurchase(other, purchase)) === index,
    )
    .sort(compareOldestFirst);

  const expiryTimes: Record<Product, number> = { scoring: 0, recording: 0 };
  return uniquePurchases.map(({ product, purchasedAt, source }) => {
    const startTime = Math.max(
      Date.parse(purchasedAt),
      expiryTimes[product],
      expiryTimes.recording,
    );
    const expiresAt = addHours(startTime, UNLOCK_DURATION_HOURS);
    expiryTimes[product] = expiresAt.getTime();
    return { product, purchasedAt, source, expiresAt: expiresAt.toISOString() };
  });
}

/** When the features of `product` end, or null if never bought. Recording includes Scoring. */
export function getExpiry(
  entitlements: readonly Entitlement[],
  product: Product,
): Date | null {
  const expiryTimes = entitlements
    .filter(entitlement => [product, 'recording'].includes(entitlement.product))
    .map(entitlement => Date.parse(entitlement.expiresAt));
  return expiryTimes.length > 0 ? new Date(Math.max(...expiryTimes)) : null;
}

export function isUnlocked(
  entitlements: readonly Entitlement[],
  product: Product,
  now: Date,
): boolean {
  const expiry = getExpiry(entitlements, product);
  return expiry !== null && now < expiry;
}
