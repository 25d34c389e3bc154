import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotoFiles } from '../../hooks/usePhotoFiles';
import { useToastActions } from '../../hooks/useToastActions';
import { useServices } from '../../store';
import type { PhotoFile } from '../../types/position';

interface StoredPhoto {
  isLoading: boolean;
  /** Null while loading, and when there is no readable photo. */
  photo: PhotoFile | null;
}

/** Opens the photo at `path`, relative to the documents directory, and reports a failure. */
export function useStoredPhoto(path: string | null): StoredPhoto {
  const { t } = useTranslation();
  const { fileSystem } = useServices();
  const { loadImage } = usePhotoFiles();
  const { showErrorText } = useToastActions();
  const [state, setState] = useState<StoredPhoto>({
    isLoading: path !== null,
    photo: null,
  });

  useEffect(() => {
    if (path === null) {
      return;
    }
    const uri = fileSystem.getDocumentUri(path);
    loadImage(uri).then(
      ({ width, height }) =>
        setState({ isLoading: false, photo: { uri, width, height } }),
      () => {
        setState({ isLoading: false, photo: null });
        showErrorText(t('review.photoMissing'));
      },
    );
  }, [fileSystem, loadImage, path, showErrorText, t]);

  return state;
}
