import { type ReactElement, useImperativeHandle, useState } from 'react';
import { CommonResolutions, useFrameOutput } from 'react-native-vision-camera';
import type { CameraViewProps } from '../../camera';
import { CameraPreview } from './CameraPreview';
import { createFrameReader } from './frameReader';

/** A game lasts hours, and a low frame rate saves battery. */
const FRAME_CONSTRAINTS = [{ fps: 15 }];

export function FrameCameraView({
  ref,
  ...previewProps
}: CameraViewProps): ReactElement {
  const [frameReader] = useState(createFrameReader);
  const frameOutput = useFrameOutput({
    targetResolution: CommonResolutions.HD_4_3,
    pixelFormat: 'yuv',
    // On Android, convertFrameToImage turns a sideways buffer the wrong way.
    enablePhysicalBufferRotation: true,
    onFrame: frameReader.onFrame,
    // Frames drop while one is converted; by default each logs a warning.
    onFrameDropped: () => {},
  });

  useImperativeHandle(
    ref,
    () => ({
      takePhoto: () =>
        Promise.reject(new Error('takePhoto requires output="photo"')),
      readFrame: frameReader.readFrame,
    }),
    [frameReader],
  );

  return (
    <CameraPreview
      {...previewProps}
      cameraOutput={frameOutput}
      constraints={FRAME_CONSTRAINTS}
    />
  );
}
