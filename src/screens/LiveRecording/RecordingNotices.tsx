import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '../../components/NoticeBanner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { CameraProblem } from '../../hooks/useCameraAccess';
import { hasErrorCode } from '../../services/ServiceError';
import { useServices } from '../../store';
import type { RecordingState } from '../../store/live/recordingStore';

export type PictureProblem = CameraProblem | 'blackFrame';

interface RecordingNoticesProps
  extends Pick<RecordingState, 'saveError' | 'hasPhotoFailure'> {
  pictureProblem: PictureProblem | null;
}

/** Faults of the camera and the disk. Each notice disappears when its fault does. */
export function RecordingNotices({
  pictureProblem,
  saveError,
  hasPhotoFailure,
}: RecordingNoticesProps): ReactElement {
  const { t } = useTranslation();
  const { camera } = useServices();
  const openSettings = useAsyncAction(() => camera.openSystemSettings());
  return (
    <>
      {pictureProblem !== null && (
        <NoticeBanner
          tone="warning"
          icon={CameraOff}
          text={t(`live.notice.${pictureProblem}`)}
          action={
            pictureProblem === 'denied'
              ? {
                  label: t('capture.openSettings'),
                  onPress: openSettings.runAction,
                }
              : undefined
          }
        />
      )}
      {saveError !== null && (
        <NoticeBanner
          tone="warning"
          icon={TriangleAlert}
          text={t(
            hasErrorCode(saveError, 'storageFull')
              ? 'live.notice.storageFull'
              : 'live.notice.saveFailed',
          )}
        />
      )}
      {saveError === null && hasPhotoFailure && (
        <NoticeBanner
          tone="neutral"
          icon={ImageOff}
          text={t('live.notice.photoFailed')}
        />
      )}
    </>
  );
}
