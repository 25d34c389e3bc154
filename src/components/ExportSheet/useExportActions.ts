import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useToastActions } from '../../hooks/useToastActions';
import { assertOnline } from '../../services/assertOnline';
import type { TextFile } from '../../services/sharing';
import { useServices } from '../../store';
import { joinTexts } from './exportFiles';
import { useCloudSave } from './useCloudSave';

export const EXPORT_TARGETS = ['copy', 'mail', 'cloud', 'share'] as const;
export type ExportTarget = (typeof EXPORT_TARGETS)[number];

interface ExportActions {
  /** Null while no export runs. */
  runningTarget: ExportTarget | null;
  /** How many of `files` have reached the cloud. */
  savedCount: number;
  runExport(target: ExportTarget): void;
}

export function useExportActions(
  files: TextFile[],
  onClose: () => void,
): ExportActions {
  const { t } = useTranslation();
  const { clipboard, network, sharing } = useServices();
  const { showSuccess } = useToastActions();
  const { savedCount, saveFiles } = useCloudSave(files, onClose);
  const [lastTarget, setLastTarget] = useState<ExportTarget | null>(null);

  async function copyText(): Promise<void> {
    await clipboard.setText(joinTexts(files));
    showSuccess(t('export.copy.done'));
    onClose();
  }

  // The sheet stays open: on iOS, closing it would dismiss the composer above it.
  async function composeMail(): Promise<void> {
    await assertOnline(network);
    const outcome = await sharing.composeMail({
      subject:
        files.length === 1
          ? files[0].name
          : t('export.fileCount', { value: files.length }),
      body: t('export.mail.body'),
      files,
    });
    if (outcome === 'completed') {
      showSuccess(t('export.mail.done'));
    }
  }

  async function shareFiles(): Promise<void> {
    if ((await sharing.shareFiles(files)) === 'completed') {
      showSuccess(t('export.share.done'));
      onClose();
    }
  }

  const exporters = {
    copy: copyText,
    mail: composeMail,
    cloud: saveFiles,
    share: shareFiles,
  };
  const { runAction, isRunning } = useAsyncAction((target: ExportTarget) => {
    setLastTarget(target);
    return exporters[target]();
  });

  return {
    runningTarget: isRunning ? lastTarget : null,
    savedCount,
    runExport: runAction,
  };
}
