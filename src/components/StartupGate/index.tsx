import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useToastActions } from '../../hooks/useToastActions';
import { useAppScope } from '../../store';
import { Backdrop } from '../Backdrop';
import { FailureScreen } from '../FailureScreen';

/** Loads stored data and renders `children` once settings and unlocks are known. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { services, entitlementStore, libraryStore, settingsStore } =
    useAppScope();
  const { showErrorText } = useToastActions();
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>(
    'loading',
  );

  useEffect(() => {
    if (status !== 'loading') {
      return;
    }
    Promise.all([
      settingsStore.getState().loadSettings(),
      entitlementStore.getState().loadEntitlements(),
    ]).then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
    libraryStore.getState().loadLibrary();
  }, [status, entitlementStore, libraryStore, settingsStore]);

  // The store can deliver a purchase at any time, such as after a parent approves it.
  useEffect(
    () =>
      services.billing.onPurchase(purchase => {
        entitlementStore
          .getState()
          .addPurchases([purchase])
          .catch(error => {
            console.warn(`Storing purchase ${purchase.source} failed`, error);
            showErrorText(t('store.notStored'));
          });
      }),
    [services, entitlementStore, showErrorText, t],
  );

  if (status === 'failed') {
    return (
      <FailureScreen
        actionLabel={t('common.retry')}
        onAction={() => setStatus('loading')}
      />
    );
  }
  return status === 'ready' ? children : <Backdrop />;
}
