import fc from 'fast-check';
import {
  computeEntitlements,
  getExpiry,
  isUnlocked,
} from '../../src/store/entitlementRules';

const DAY_MS = 86_400_000;
const getDateAfterDays = dayCount =>
  new Date(Date.UTC(2027, 0, 10) + dayCount * DAY_MS);
const buildPurchase = (product, dayCount) => ({
  product,
  purchasedAt: getDateAfterDays(dayCount).toISOString(),
  source: `${product}-${dayCount}`,
});

test('an unlock is active until just before 365 days have passed', () => {
  const entitlements = computeEntitlements([buildPurchase('scoring', 0)]);

  expect(isUnlocked(entitlements, 'scoring', getDateAfterDays(364.999))).toBe(
    true,
  );
  expect(isUnlocked(entitlements, 'scoring', getDateAfterDays(365))).toBe(
    false,
  );
});

test('simultaneous purchases give the same expiry in either order', () => {
  const scoring = buildPurchase('scoring', 0);
  const recording = buildPurchase('recording', 0);

  expect(computeEntitlements([scoring, recording])).toEqual(
    computeEntitlements([recording, scoring]),
  );
});

test('buying again while active extends from the current expiry', () => {
  const entitlements = computeEntitlements([
    buildPurchase('scoring', 0),
    buildPurchase('scoring', 100),
  ]);

  expect(getExpiry(entitlements, 'scoring')).toEqual(getDateAfterDays(730));
});

test('buying again after expiry counts from the purchase', () => {
  const entitlements = computeEntitlements([
    buildPurchase('scoring', 0),
    buildPurchase('scoring', 400),
  ]);

  expect(getExpiry(entitlements, 'scoring')).toEqual(getDateAfterDays(765));
});

test('Recording includes Scoring', () => {
  expect(
    isUnlocked(
      computeEntitlements([buildPurchase('recording', 0)]),
      'scoring',
      getDateAfterDays(1),
    ),
  ).toBe(true);
});

test('Scoring does not include Recording', () => {
  expect(
    isUnlocked(
      computeEntitlements([buildPurchase('scoring', 0)]),
      'recording',
      getDateAfterDays(1),
    ),
  ).toBe(false);
});

test('Scoring bought during Recording starts when Recording ends', () => {
  const entitlements = computeEntitlements([
    buildPurchase('recording', 0),
    buildPurchase('scoring', 100),
  ]);

  expect(getExpiry(entitlements, 'scoring')).toEqual(getDateAfterDays(730));
});

test('the order and repetition of purchases do not change the entitlements', () => {
  const purchaseArbitrary = fc
    .tuple(fc.constantFrom('scoring', 'recording'), fc.nat(900))
    .map(([product, dayCount]) => buildPurchase(product, dayCount));
  const historyArbitrary = fc.uniqueArray(purchaseArbitrary, {
    selector: purchase => purchase.purchasedAt,
    maxLength: 6,
  });

  fc.assert(
    fc.property(historyArbitrary, purchases => {
      const replayed = [...purchases, ...purchases].reverse();
      expect(computeEntitlements(replayed)).toEqual(
        computeEntitlements(purchases),
      );
    }),
    { seed: 4 },
  );
});
