import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useNow } from '../../hooks/useNow';
import { formatDisplayDate } from '../../i18n/dates';
import { useEntitlementStore } from '../../store';
import { getExpiry, isUnlocked } from '../../store/entitlementRules';

/** Recording comes first because it includes Scoring. */
const PRODUCTS_BY_PRIORITY = ['recording', 'scoring'] as const;

export function StoreRow(): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const entitlements = useEntitlementStore(state => state.entitlements);
  const now = useNow();

  function describeUnlocks(): string {
    for (const product of PRODUCTS_BY_PRIORITY) {
      const expiry = getExpiry(entitlements, product);
      if (expiry !== null && isUnlocked(entitlements, product, now)) {
        return t('settings.store.active', {
          product: t(`store.${product}.name`),
          date: formatDisplayDate(expiry, i18n.language),
        });
      }
    }
    return t('settings.store.inactive');
  }

  return (
    <ListRow
      icon={Sparkles}
      title={t('store.title')}
      subtitle={describeUnlocks()}
      onPress={() => navigation.navigate('Store')}
    />
  );
}
