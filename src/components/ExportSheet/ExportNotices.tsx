import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { NoticeBanner } from '../NoticeBanner';
import { MAX_SHARED_FILE_COUNT } from './exportFiles';
import { ExportProgress } from './ExportProgress';

interface ExportNoticesProps {
  fileCount: number;
  savedCount: number;
  isSaving: boolean;
  exceedsClipboardLimit: boolean;
  exceedsSharingLimit: boolean;
}

export function ExportNotices({
  fileCount,
  savedCount,
  isSaving,
  exceedsClipboardLimit,
  exceedsSharingLimit,
}: ExportNoticesProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const counts = { saved: savedCount, total: fileCount };

  if (isSaving && fileCount > 1) {
    return (
      <ExportProgress
        label={t('export.cloud.progress', counts)}
        fraction={savedCount / fileCount}
      />
    );
  }
  return (
    <>
      {savedCount > 0 && savedCount < fileCount && (
        <NoticeBanner
          tone="warning"
          icon={TriangleAlert}
          text={t('export.cloud.partial', counts)}
        />
      )}
      {!isOnline && (
        <NoticeBanner
          tone="warning"
          icon={WifiOff}
          text={t('export.offline')}
        />
      )}
      {exceedsClipboardLimit && (
        <NoticeBanner
          tone="neutral"
          icon={Info}
          text={t('export.copy.limit')}
        />
      )}
      {exceedsSharingLimit && (
        <NoticeBanner
          tone="neutral"
          icon={Info}
          text={t('export.share.limit', { value: MAX_SHARED_FILE_COUNT })}
        />
      )}
    </>
  );
}
