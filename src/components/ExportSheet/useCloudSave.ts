import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCloudFiles } from '../../hooks/useCloudFiles';
import { useToastActions } from '../../hooks/useToastActions';
import type { TextFile } from '../../services/sharing';

interface CloudSave {
  /** How many of `files` have been uploaded. */
  savedCount: number;
  /** Links the account if necessary, then uploads the files that are not saved yet. */
  saveFiles(): Promise<void>;
}

/** Unmounting stops the upload after the current file. */
export function useCloudSave(
  files: TextFile[],
  onSaved: () => void,
): CloudSave {
  const { t } = useTranslation();
  const { showSuccess } = useToastActions();
  const { isLinked, linkAccount, uploadFile } = useCloudFiles();
  const [progress, setProgress] = useState({ files, savedCount: 0 });
  const savedCount = progress.files === files ? progress.savedCount : 0;
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function saveFiles(): Promise<void> {
    // The row still receives taps while the sheet closes after a success.
    if (savedCount === files.length) {
      return;
    }
    if (!isLinked && !(await linkAccount())) {
      return;
    }
    let fileIndex = savedCount;
    do {
      await uploadFile(files[fileIndex]);
      fileIndex += 1;
      setProgress({ files, savedCount: fileIndex });
    } while (fileIndex < files.length && isMounted.current);

    showSuccess(
      fileIndex === files.length
        ? t('export.cloud.saved')
        : t('export.cloud.stopped', { saved: fileIndex, total: files.length }),
    );
    if (isMounted.current) {
      onSaved();
    }
  }

  return { savedCount, saveFiles };
}
