import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LeaveGuard } from '../../hooks/useLeaveGuard';
import { ConfirmDialog } from '../ConfirmDialog';

/** Asks before unsaved work is left. */
export function DiscardDialog({
  guard,
}: {
  guard: Pick<LeaveGuard, 'isConfirming' | 'confirmLeave' | 'cancelLeave'>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isVisible={guard.isConfirming}
      isDestructive
      icon={TriangleAlert}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={guard.confirmLeave}
      onCancel={guard.cancelLeave}
    />
  );
}
