import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useToastActions } from '../../hooks/useToastActions';
import { getErrorMessage } from '../../i18n/errorMessage';
import { useAppScope } from '../../store';
import { isUnlocked } from '../../store/entitlementRules';
import type { Product, Purchase } from '../../types/entitlement';

type StoreRequest = Product | 'restore';

interface Purchases {
  /** The request that awaits the store's answer. */
  activeRequest: StoreRequest | null;
  /** Why the last request unlocked nothing. */
  notice: string | null;
  sendRequest(request: StoreRequest): void;
}

export function usePurchases(): Purchases {
  const { t } = useTranslation();
  const { showSuccess } = useToastActions();
  const { services, entitlementStore } = useAppScope();
  const { billing, clock } = services;
  const [lastRequest, setLastRequest] = useState<StoreRequest | null>(null);
  const [notice, setNotice] = useState<string | null>(null);

  async function storePurchases(
    purchases: Purchase[],
    successText: string,
  ): Promise<void> {
    try {
      await entitlementStore.getState().addPurchases(purchases);
    } catch (error) {
      console.warn('Storing purchases failed', error);
      // The user has paid, so the general "try again" would invite a second charge.
      setNotice(t('store.notStored'));
      return;
    }
    // Every product includes Scoring.
    if (
      isUnlocked(
        entitlementStore.getState().entitlements,
        'scoring',
        clock.now(),
      )
    ) {
      showSuccess(successText);
    } else {
      setNotice(t('store.onlyExpired'));
    }
  }

  async function buyProduct(product: Product): Promise<void> {
    const purchase = await billing.buy(product);
    await storePurchases(
      [purchase],
      t('store.bought', { product: t(`store.${product}.name`) }),
    );
  }

  async function restorePurchases(): Promise<void> {
    const purchases = await billing.restore();
    if (purchases.length === 0) {
      setNotice(t('store.nothingToRestore'));
    } else {
      await storePurchases(purchases, t('store.restored'));
    }
  }

  const action = useAsyncAction(async (request: StoreRequest) => {
    setLastRequest(request);
    setNotice(null);
    try {
      await (request === 'restore' ? restorePurchases() : buyProduct(request));
    } catch (error) {
      setNotice(getErrorMessage(error, t));
    }
  });

  return {
    activeRequest: action.isRunning ? lastRequest : null,
    notice,
    sendRequest: action.runAction,
  };
}
