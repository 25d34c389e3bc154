import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../i18n/errorMessage';
import { hasErrorCode, ServiceError } from '../services/ServiceError';
import { useToastStore } from '../store';

interface ToastActions {
  showSuccess(text: string): void;
  showErrorText(text: string): void;
  /** Shows the message that belongs to a rejected operation. */
  showError(error: unknown): void;
}

export function useToastActions(): ToastActions {
  const { t } = useTranslation();
  const showToast = useToastStore(state => state.showToast);
  return useMemo(
    () => ({
      showSuccess: text => showToast({ kind: 'success', text }),
      showErrorText: text => showToast({ kind: 'error', text }),
      showError(error) {
        if (!(error instanceof ServiceError)) {
          console.warn('Unexpected error', error);
        }
        showToast({
          kind: hasErrorCode(error, 'offline') ? 'offline' : 'error',
          text: getErrorMessage(error, t),
        });
      },
    }),
    [showToast, t],
  );
}
