import { startScope } from '../support/storage';

const PURCHASE = {
  product: 'scoring',
  purchasedAt: '2027-01-10T12:00:00.000Z',
  source: 'test',
};

test('a purchase that is already stored is accepted on a full disk', async () => {
  const { services, entitlementStore } = await startScope();
  await entitlementStore.getState().addPurchases([PURCHASE]);
  services.failWrites(() => true);

  await entitlementStore.getState().addPurchases([PURCHASE]);

  expect(entitlementStore.getState().entitlements).toMatchObject([PURCHASE]);
});
