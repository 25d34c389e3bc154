import Calculator from 'lucide-react-native/icons/calculator';
import Check from 'lucide-react-native/icons/check';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { StatusPill } from '../../components/StatusPill';
import { useNow } from '../../hooks/useNow';
import { formatDisplayDate } from '../../i18n/dates';
import { useEntitlementStore } from '../../store';
import { getExpiry, isUnlocked } from '../../store/entitlementRules';
import { space, usePalette } from '../../theme';
import type { Product } from '../../types/entitlement';
import type { OffersQuery } from './useOffers';

const PRODUCT_ICONS = { scoring: Calculator, recording: Video };

interface ProductCardProps {
  product: Product;
  offersQuery: OffersQuery;
  isBuying: boolean;
  isDisabled: boolean;
  onBuy(): void;
}

export function ProductCard({
  product,
  offersQuery,
  isBuying,
  isDisabled,
  onBuy,
}: ProductCardProps): ReactElement {
  const { t, i18n } = useTranslation();
  const palette = usePalette();
  const entitlements = useEntitlementStore(state => state.entitlements);
  const isActive = isUnlocked(entitlements, product, useNow());
  const expiry = getExpiry(entitlements, product);
  const offer =
    offersQuery.status === 'loaded'
      ? offersQuery.offers.find(item => item.product === product)
      : undefined;
  const statusText = expiry
    ? t(isActive ? 'store.activeUntil' : 'store.expired', {
        date: formatDisplayDate(expiry, i18n.language),
      })
    : t('store.notActive');

  return (
    <Card testID={`product-${product}`} style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={PRODUCT_ICONS[product]} size={52} />
        <View style={styles.summary}>
          <View style={styles.product}>
            <AppText role="heading" variant="title">
              {t(`store.${product}.name`)}
            </AppText>
            <StatusPill
              tone={isActive ? 'success' : 'neutral'}
              text={statusText}
            />
          </View>
          {offersQuery.status === 'loading' && (
            <SkeletonBlock style={styles.priceSkeleton} />
          )}
          {offer && (
            <View accessible style={styles.price}>
              <AppText variant="heading">{offer.price}</AppText>
              <AppText variant="caption" color="textSecondary" align="right">
                {t('store.duration')}
              </AppText>
            </View>
          )}
        </View>
      </View>
      <View style={styles.benefits}>
        {t(`store.${product}.benefits`, { returnObjects: true }).map(
          benefit => (
            <View key={benefit} style={styles.benefit}>
              <Check size={16} color={palette.successText} />
              <AppText variant="secondary" style={styles.benefitText}>
                {benefit}
              </AppText>
            </View>
          ),
        )}
      </View>
      <Button
        variant={isActive ? 'outline' : 'primary'}
        label={t(isActive ? 'store.extend' : 'store.buy')}
        isLoading={isBuying}
        isDisabled={isDisabled || offer === undefined}
        onPress={onBuy}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  // In a narrow card the price wraps below the product.
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  product: { flexShrink: 1, gap: space.xs },
  price: { marginLeft: 'auto' },
  priceSkeleton: { width: 56, height: 20, marginVertical: 3 },
  benefits: { gap: space.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  benefitText: { flex: 1 },
});
