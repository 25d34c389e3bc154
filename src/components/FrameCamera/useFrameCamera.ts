import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type RefObject,
} from 'react';
import {
  useCameraAccess,
  type CameraProblem,
} from '../../hooks/useCameraAccess';
import type { CameraFailure } from '../../services/camera';
import type { FrameReader } from '../../store/live/frameLoop';
import type { RgbaImage } from '../../types/image';

const RESTART_DELAY_MS = 3000;

export interface FrameCameraControl {
  /** True while `FrameCamera` should hold the camera. */
  isEnabled: boolean;
  /** Stays set during a restart, until the camera runs again. */
  problem: CameraProblem | null;
  /** Holds a reader while the camera runs. */
  readerRef: RefObject<FrameReader | null>;
  /** Resolves with null when the camera delivers no frame. */
  readCurrentFrame(): Promise<RgbaImage | null>;
  reportReady(): void;
  reportFailure(failure: CameraFailure): void;
  retryCamera(): void;
}

/** Camera access for an unattended phone: a failed camera restarts by itself. */
export function useFrameCamera(): FrameCameraControl {
  const access = useCameraAccess();
  const readerRef = useRef<FrameReader | null>(null);
  const [lastFailure, setLastFailure] = useState<CameraFailure | null>(null);

  const restartCamera = useEffectEvent(access.retryCamera);
  useEffect(() => {
    if (access.problem === 'cameraError') {
      const timer = setTimeout(() => restartCamera(), RESTART_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [access.problem]);

  return {
    isEnabled: access.isAvailable && access.isActive,
    problem: access.problem ?? lastFailure,
    readerRef,
    readCurrentFrame: async () =>
      readerRef.current?.().catch(error => {
        console.warn('Reading the current frame failed', error);
        return null;
      }) ?? null,
    reportReady: () => setLastFailure(null),
    reportFailure(failure) {
      setLastFailure(failure);
      access.reportFailure(failure);
    },
    retryCamera: access.retryCamera,
  };
}
