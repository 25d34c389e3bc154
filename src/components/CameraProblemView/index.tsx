import CameraOff from 'lucide-react-native/icons/camera-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { CameraProblem } from '../../hooks/useCameraAccess';
import { useServices } from '../../store';
import { Button } from '../Button';
import { MessageView } from '../MessageView';

interface CameraProblemViewProps {
  problem: CameraProblem;
  onRetry(): void;
  /** Further ways to continue, below the problem's own button. */
  children?: ReactNode;
}

/** Says why the camera is unavailable and offers the remedy, where one exists. */
export function CameraProblemView({
  problem,
  onRetry,
  children,
}: CameraProblemViewProps): ReactElement {
  const { t } = useTranslation();
  const { camera } = useServices();
  const openSettings = useAsyncAction(() => camera.openSystemSettings());
  return (
    <MessageView
      icon={CameraOff}
      title={t(`capture.problem.${problem}.title`)}
      message={t(`capture.problem.${problem}.message`)}
    >
      {problem === 'denied' && (
        <Button
          icon={Settings}
          label={t('capture.openSettings')}
          onPress={openSettings.runAction}
        />
      )}
      {problem === 'cameraError' && (
        <Button icon={RefreshCw} label={t('common.retry')} onPress={onRetry} />
      )}
      {children}
    </MessageView>
  );
}
