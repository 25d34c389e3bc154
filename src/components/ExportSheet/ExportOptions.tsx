import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '../../theme';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { SegmentedControl } from '../SegmentedControl';
import {
  createExportFiles,
  EXPORT_FORMATS,
  MAX_CLIPBOARD_LENGTH,
  MAX_SHARED_FILE_COUNT,
  type ExportEntry,
  type ExportFormat,
} from './exportFiles';
import { ExportNotices } from './ExportNotices';
import {
  EXPORT_TARGETS,
  useExportActions,
  type ExportTarget,
} from './useExportActions';

interface ExportOptionsProps {
  /** Must not be empty. */
  entries: ExportEntry[];
  onClose(): void;
}

const ICONS = { copy: Copy, mail: Mail, cloud: CloudUpload, share: Share };

export function ExportOptions({
  entries,
  onClose,
}: ExportOptionsProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [format, setFormat] = useState<ExportFormat>('collection');
  const files = useMemo(
    () => createExportFiles(entries, format),
    [entries, format],
  );
  const { runningTarget, savedCount, runExport } = useExportActions(
    files,
    onClose,
  );

  const textLength = files.reduce((sum, { text }) => sum + text.length, 0);
  const exceedsClipboardLimit = textLength > MAX_CLIPBOARD_LENGTH;
  const exceedsSharingLimit = files.length > MAX_SHARED_FILE_COUNT;
  const exceedsLimit = {
    copy: exceedsClipboardLimit,
    mail: exceedsSharingLimit,
    cloud: false,
    share: exceedsSharingLimit,
  };
  const subtitles: Partial<Record<ExportTarget, string>> = {
    copy: files.length > 1 ? t('export.copy.asCollection') : undefined,
    cloud: 'Dropbox',
  };
  const spinner = (
    <ActivityIndicator color={palette.text} aria-label={t('common.loading')} />
  );

  return (
    <>
      <AppText variant="secondary" color="textSecondary">
        {files.length === 1
          ? files[0].name
          : t('export.fileCount', { value: files.length })}
      </AppText>
      {entries.length > 1 && runningTarget !== 'cloud' && (
        <SegmentedControl
          label={t('export.format.label')}
          options={EXPORT_FORMATS.map(value => ({
            value,
            label: t(`export.format.${value}`),
          }))}
          value={format}
          onChange={setFormat}
        />
      )}
      <ExportNotices
        fileCount={files.length}
        savedCount={savedCount}
        isSaving={runningTarget === 'cloud'}
        exceedsClipboardLimit={exceedsClipboardLimit}
        exceedsSharingLimit={exceedsSharingLimit}
      />
      <RowGroup>
        {EXPORT_TARGETS.map(target => (
          <ListRow
            key={target}
            title={t(`export.${target}.label`)}
            subtitle={subtitles[target]}
            leading={<IconTile icon={ICONS[target]} />}
            trailing={runningTarget === target ? spinner : undefined}
            isDisabled={
              exceedsLimit[target] ||
              (runningTarget !== null && runningTarget !== target)
            }
            onPress={() => runExport(target)}
          />
        ))}
      </RowGroup>
    </>
  );
}
