import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import {
  Camera,
  type CameraDevice,
  type CameraOutput,
  type CameraRef,
  type Constraint,
  getDefaultCameraDevice,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../../camera';

interface CameraPreviewProps extends Omit<CameraViewProps, 'ref' | 'output'> {
  cameraOutput: CameraOutput;
  constraints?: Constraint[];
}

export function CameraPreview({
  cameraOutput,
  constraints = [],
  isActive,
  isTorchOn = false,
  style,
  onReady,
  onFailure,
}: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [device, setDevice] = useState<CameraDevice>();
  const [isRunning, setIsRunning] = useState(false);

  function handleError(error: Error): void {
    console.warn('Camera failed', error);
    onFailure('cameraError');
  }

  // useCameraDevice returns undefined both while loading and without a camera.
  const loadDevice = useEffectEvent(() =>
    getDefaultCameraDevice('back').then(
      backCamera =>
        backCamera ? setDevice(backCamera) : onFailure('noCamera'),
      handleError,
    ),
  );
  useEffect(() => void loadDevice(), []);

  // The torchMode prop reports a call that Android cancels, such as one made
  // before the session runs, through onError, as if the camera had failed.
  const canSetTorch = isRunning && isActive && device?.hasTorch === true;
  useEffect(() => {
    if (canSetTorch) {
      cameraRef.current?.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(error => console.warn('Setting the torch failed', error));
    }
  }, [canSetTorch, isTorchOn]);

  if (!device) {
    return <View style={style} />;
  }
  return (
    <Camera
      ref={cameraRef}
      style={style}
      device={device}
      outputs={[cameraOutput]}
      // Gives the preview the aspect ratio of the output.
      constraints={[{ resolutionBias: cameraOutput }, ...constraints]}
      isActive={isActive}
      // The gravity sensor is ambiguous while the phone is flat over a board.
      orientationSource="interface"
      resizeMode="contain"
      // Android's default SurfaceView ignores rounded corners and screen transitions.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onStarted={() => {
        setIsRunning(true);
        onReady({ hasTorch: device.hasTorch });
      }}
      onStopped={() => setIsRunning(false)}
      onError={handleError}
    />
  );
}
