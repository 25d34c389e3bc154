import { useNavigation } from '@react-navigation/native';
import type { PaidRoute } from '../navigation/routes';
import { useEntitlementStore, useServices } from '../store';
import { isUnlocked } from '../store/entitlementRules';
import type { Product } from '../types/entitlement';
import { useNow } from './useNow';

interface Unlock {
  isLocked: boolean;
  /** Opens `route`, by way of the Store while the product is locked. */
  openPaidRoute(route: PaidRoute): void;
}

export function useUnlock(product: Product): Unlock {
  const navigation = useNavigation();
  const { clock } = useServices();
  const entitlements = useEntitlementStore(state => state.entitlements);
  const now = useNow();

  return {
    isLocked: !isUnlocked(entitlements, product, now),
    openPaidRoute(route) {
      if (isUnlocked(entitlements, product, clock.now())) {
        navigation.navigate(...route);
      } else {
        navigation.navigate('Store', { pending: { product, route } });
      }
    },
  };
}
