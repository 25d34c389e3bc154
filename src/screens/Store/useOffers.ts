import { useCallback, useEffect, useState } from 'react';
import type { ProductOffer } from '../../services/billing';
import { useServices } from '../../store';

export type OffersQuery =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'loaded'; offers: ProductOffer[] };

/** Loads the store's prices; the returned function loads them again. */
export function useOffers(): [OffersQuery, () => void] {
  const { billing } = useServices();
  const [query, setQuery] = useState<OffersQuery>({ status: 'loading' });

  const loadOffers = useCallback(() => {
    setQuery({ status: 'loading' });
    billing.getProducts().then(
      offers => setQuery({ status: 'loaded', offers }),
      error => setQuery({ status: 'failed', error }),
    );
  }, [billing]);

  useEffect(loadOffers, [loadOffers]);

  return [query, loadOffers];
}
