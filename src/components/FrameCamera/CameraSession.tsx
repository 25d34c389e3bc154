import {
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import type { CameraHandle } from '../../services/camera';
import { useServices } from '../../store';
import type { FrameReader, FrameWatcher } from '../../store/live/frameLoop';
import type { FrameCameraControl } from './useFrameCamera';

const START_TIMEOUT_MS = 10_000;

interface CameraSessionProps {
  control: FrameCameraControl;
  watchFrames: FrameWatcher | null;
  onAspectRatio(aspectRatio: number): void;
}

/** One attempt to run the camera, which it holds until it unmounts. */
export function CameraSession({
  control,
  watchFrames,
  onAspectRatio,
}: CameraSessionProps): ReactElement {
  const { View: CameraView } = useServices().camera;
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>(
    'starting',
  );
  const isReady = status === 'ready';

  const readFrame = useCallback<FrameReader>(async () => {
    if (cameraRef.current === null) {
      throw new Error('readFrame requires a mounted camera');
    }
    try {
      const image = await cameraRef.current.readFrame();
      onAspectRatio(image.width / image.height);
      return image;
    } catch (error) {
      setStatus('failed');
      throw error;
    }
  }, [onAspectRatio]);

  useImperativeHandle<FrameReader | null, FrameReader | null>(
    control.readerRef,
    () => (isReady ? readFrame : null),
    [isReady, readFrame],
  );
  useEffect(
    () => (isReady ? watchFrames?.(readFrame) : undefined),
    [isReady, readFrame, watchFrames],
  );

  const reportError = useEffectEvent(() =>
    control.reportFailure('cameraError'),
  );
  useEffect(() => {
    if (status === 'failed') {
      reportError();
    } else if (status === 'starting') {
      const timer = setTimeout(() => setStatus('failed'), START_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [status]);

  return (
    <CameraView
      ref={cameraRef}
      output="frames"
      isActive
      style={StyleSheet.absoluteFill}
      onReady={() => {
        setStatus('ready');
        control.reportReady();
      }}
      onFailure={control.reportFailure}
    />
  );
}
