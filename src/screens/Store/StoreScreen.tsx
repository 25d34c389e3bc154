import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DeferredContent } from '../../components/DeferredContent';
import { NoticeBanner } from '../../components/NoticeBanner';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { TitleBar } from '../../components/TitleBar';
import { getErrorMessage } from '../../i18n/errorMessage';
import type { ScreenProps } from '../../navigation/routes';
import { hasErrorCode } from '../../services/ServiceError';
import { useEntitlementStore, useServices } from '../../store';
import { isUnlocked } from '../../store/entitlementRules';
import { PRODUCTS } from '../../types/entitlement';
import { ProductCard } from './ProductCard';
import { useOffers } from './useOffers';
import { usePurchases } from './usePurchases';

export function StoreScreen({
  navigation,
  route,
}: ScreenProps<'Store'>): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const entitlements = useEntitlementStore(state => state.entitlements);
  const [offersQuery, loadOffers] = useOffers();
  const { activeRequest, notice, sendRequest } = usePurchases();
  const pending = route.params?.pending;
  const isUnavailable =
    offersQuery.status === 'failed' &&
    hasErrorCode(offersQuery.error, 'storeUnavailable');
  // The product that the user came for is listed first.
  const products =
    pending?.product === 'recording' ? [...PRODUCTS].reverse() : PRODUCTS;

  useEffect(() => {
    if (pending && isUnlocked(entitlements, pending.product, clock.now())) {
      navigation.replace(...pending.route);
    }
  }, [clock, entitlements, navigation, pending]);

  function renderNotice(): ReactElement | null {
    if (offersQuery.status === 'failed') {
      const retryAction = isUnavailable
        ? undefined
        : { label: t('common.retry'), onPress: loadOffers };
      return (
        <NoticeBanner
          tone="warning"
          icon={CircleAlert}
          text={notice ?? getErrorMessage(offersQuery.error, t)}
          action={retryAction}
        />
      );
    }
    return notice === null ? null : (
      <NoticeBanner tone="warning" icon={CircleAlert} text={notice} />
    );
  }

  return (
    <ScreenLayout
      header={<TitleBar title={t('store.title')} />}
      footer={renderNotice()}
    >
      <DeferredContent>
        <ScrollContent>
          {products.map(product => (
            <ProductCard
              key={product}
              product={product}
              offersQuery={offersQuery}
              isBuying={activeRequest === product}
              isDisabled={activeRequest !== null}
              onBuy={() => sendRequest(product)}
            />
          ))}
          <AppText variant="secondary" color="textSecondary" align="center">
            {t('store.note')}
          </AppText>
          <Button
            variant="plain"
            label={t('store.restore')}
            isLoading={activeRequest === 'restore'}
            isDisabled={isUnavailable || activeRequest !== null}
            onPress={() => sendRequest('restore')}
          />
        </ScrollContent>
      </DeferredContent>
    </ScreenLayout>
  );
}
