import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStorage } from '../services/persistence';
import { createValueRepository } from '../storage/valueRepository';
import {
  entitlementSchema,
  type Entitlement,
  type Purchase,
} from '../types/entitlement';
import { computeEntitlements } from './entitlementRules';
import { createSerialQueue } from './serialQueue';

export interface EntitlementState {
  entitlements: Entitlement[];
  loadEntitlements(): Promise<void>;
  /** Stores `purchases`; those already stored change nothing. */
  addPurchases(purchases: Purchase[]): Promise<void>;
}

export function createEntitlementStore(
  storage: KeyValueStorage,
): StoreApi<EntitlementState> {
  const repository = createValueRepository(
    storage,
    'entitlements',
    z.array(entitlementSchema),
  );
  const enqueue = createSerialQueue();

  return createStore<EntitlementState>(set => ({
    entitlements: [],

    loadEntitlements: () =>
      enqueue(async () => {
        set({ entitlements: (await repository.loadValue()) ?? [] });
      }),

    addPurchases: purchases =>
      enqueue(async () => {
        const stored = (await repository.loadValue()) ?? [];
        const entitlements = computeEntitlements([...stored, ...purchases]);
        // `buy` and `onPurchase` both report a purchase; the second must not fail on a full disk.
        if (entitlements.length > stored.length) {
          await repository.saveValue(entitlements);
        }
        set({ entitlements });
      }),
  }));
}
