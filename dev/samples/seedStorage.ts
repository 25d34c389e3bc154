import type { AppServices } from '../../src/services';
import { createAppScope } from '../../src/store';
import type { Product } from '../../src/types/entitlement';
import type { GameRecord } from '../../src/types/record';

export async function storeRecords(
  services: AppServices,
  records: GameRecord[],
): Promise<void> {
  const repository = createAppScope(services).records;
  await Promise.all(records.map(record => repository.saveRecord(record)));
}

export async function storeUnlock(
  services: AppServices,
  product: Product,
): Promise<void> {
  const purchase = {
    product,
    purchasedAt: services.clock.now().toISOString(),
    source: 'sample',
  };
  await createAppScope(services)
    .entitlementStore.getState()
    .addPurchases([purchase]);
}
