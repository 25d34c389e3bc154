import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { LeaveGuard } from '../../hooks/useLeaveGuard';

interface LeaveDialogProps {
  guard: LeaveGuard;
  hasUnsavedMoves: boolean;
}

export function LeaveDialog({
  guard,
  hasUnsavedMoves,
}: LeaveDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isVisible={guard.isConfirming}
      isDestructive={hasUnsavedMoves}
      icon={hasUnsavedMoves ? TriangleAlert : VideoOff}
      title={t('live.leave.title')}
      message={t(hasUnsavedMoves ? 'live.leave.unsaved' : 'live.leave.message')}
      confirmLabel={t('live.leave.confirm')}
      cancelLabel={t('live.leave.cancel')}
      onConfirm={guard.confirmLeave}
      onCancel={guard.cancelLeave}
    />
  );
}
