import type { Product, Purchase } from '../types/entitlement';

export interface ProductOffer {
  product: Product;
  /** Localized by the store, such as `$2.99`. */
  price: string;
}

/** Methods reject with `offline`, `purchaseRefused` or `storeUnavailable`. */
export interface Billing {
  getProducts(): Promise<ProductOffer[]>;
  buy(product: Product): Promise<Purchase>;
  restore(): Promise<Purchase[]>;
  /** Returns a function that removes `listener`. */
  onPurchase(listener: (purchase: Purchase) => void): () => void;
}
