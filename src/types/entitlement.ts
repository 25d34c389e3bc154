import { z } from 'zod';
import { timestampSchema } from './primitives';

export const PRODUCTS = ['scoring', 'recording'] as const;
export type Product = (typeof PRODUCTS)[number];

export const entitlementSchema = z.object({
  product: z.enum(PRODUCTS),
  purchasedAt: timestampSchema,
  expiresAt: timestampSchema,
  /** The store's transaction identifier; unique for each purchase. */
  source: z.string(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type Purchase = Omit<Entitlement, 'expiresAt'>;
