import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { MessageView } from '../MessageView';
import { ScreenLayout } from '../ScreenLayout';

interface FailureScreenProps {
  actionLabel: string;
  onAction(): void;
}

export function FailureScreen({
  actionLabel,
  onAction,
}: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout footer={<Button label={actionLabel} onPress={onAction} />}>
      <MessageView
        icon={TriangleAlert}
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      />
    </ScreenLayout>
  );
}
