import { type ReactElement, useImperativeHandle } from 'react';
import { CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';
import type { CameraViewProps } from '../../camera';
import { createDecodedPhoto } from '../images/imageOperations';
import { runInImageScope } from '../images/imageScope';
import { CameraPreview } from './CameraPreview';

export function PhotoCameraView({
  ref,
  ...previewProps
}: CameraViewProps): ReactElement {
  const photoOutput = usePhotoOutput({
    // The smallest common resolution above STORED_PHOTO_SIZE.
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(
    ref,
    () => ({
      takePhoto: () =>
        runInImageScope(async trackResource => {
          const photo = trackResource(
            await photoOutput.capturePhoto({ flashMode: 'off' }, {}),
          );
          return createDecodedPhoto(
            trackResource(await photo.toImageAsync()),
            trackResource,
          );
        }),
      readFrame: () =>
        Promise.reject(new Error('readFrame requires output="frames"')),
    }),
    [photoOutput],
  );

  return <CameraPreview {...previewProps} cameraOutput={photoOutput} />;
}
