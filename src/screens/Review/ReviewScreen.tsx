import { useEffect, useState, type ReactElement } from 'react';
import { addCenteredGrid } from '../../go/draft';
import { usePhotoFiles } from '../../hooks/usePhotoFiles';
import type { ScreenProps } from '../../navigation/routes';
import { BoardNotFound } from './BoardNotFound';
import { CaptureEditor } from './CaptureEditor';

export function ReviewScreen({
  navigation,
  route,
}: ScreenProps<'Review'>): ReactElement {
  const { discardTemporaryFile } = usePhotoFiles();
  const [capture, setCapture] = useState(route.params);
  const { photo, draft, mode } = capture;

  useEffect(() => {
    if (photo !== null) {
      return () => discardTemporaryFile(photo.uri);
    }
  }, [discardTemporaryFile, photo]);

  if (photo !== null && draft.grid === null) {
    return (
      <BoardNotFound
        photo={photo}
        mode={mode}
        onRetake={navigation.goBack}
        onPlaceCorners={() =>
          setCapture({ ...capture, draft: addCenteredGrid(draft, photo) })
        }
      />
    );
  }
  return <CaptureEditor capture={capture} />;
}
