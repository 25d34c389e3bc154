import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../ConfirmDialog';
import type { Submission } from './useSubmission';

/** Asks before a draft with warnings is submitted. */
export function WarningDialog({
  submission,
}: {
  submission: Submission;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isVisible={submission.isConfirming}
      icon={TriangleAlert}
      title={t('review.warning.title')}
      message={submission.warnings.join('\n\n')}
      confirmLabel={t('review.warning.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={submission.confirmWarnings}
      onCancel={submission.cancelAction}
    />
  );
}
