import CameraOff from 'lucide-react-native/icons/camera-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '../../components/NoticeBanner';
import type { LiveSetup } from './useLiveSetup';

interface BlockerNoticeProps {
  setup: LiveSetup;
  hasCameraError: boolean;
}

/** Explains a camera error, or a choice that disagrees with the board under the camera. */
export function BlockerNotice({
  setup: { finder, plan, updateChoices },
  hasCameraError,
}: BlockerNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  if (hasCameraError) {
    return (
      <NoticeBanner
        tone="warning"
        icon={CameraOff}
        text={t('live.setup.cameraError')}
      />
    );
  }
  if (plan.blocker === 'handicapMismatch') {
    return (
      <NoticeBanner
        tone="warning"
        icon={TriangleAlert}
        text={t('live.setup.handicapMismatch', {
          expected: plan.handicap,
          seen: plan.stoneCounts.B,
        })}
      />
    );
  }
  if (plan.blocker === 'sizeMismatch') {
    const size = finder.detection?.board.length;
    return (
      <NoticeBanner
        tone="warning"
        icon={TriangleAlert}
        text={t('live.setup.sizeMismatch', { size })}
        action={{
          label: t('live.setup.useSize', { size }),
          onPress: () => updateChoices({ boardSize: undefined }),
        }}
      />
    );
  }
  return null;
}
