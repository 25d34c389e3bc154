import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { CameraFailure } from '../services/camera';
import { useServices } from '../store';

export type CameraProblem = 'denied' | CameraFailure;

export interface CameraAccess {
  /** True when `camera.View` may be rendered. */
  isAvailable: boolean;
  /** Null also while the system asks for permission. */
  problem: CameraProblem | null;
  /** False while the screen is covered or the app is in the background. */
  isActive: boolean;
  reportFailure(failure: CameraFailure): void;
  retryCamera(): void;
}

/** Requests camera permission on mount and checks it again on each return to the app. */
export function useCameraAccess(): CameraAccess {
  const { camera } = useServices();
  const isFocused = useIsFocused();
  const [permission, setPermission] = useState(() => camera.getPermission());
  const [failure, setFailure] = useState<CameraFailure | null>(null);
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(() => {
    if (camera.getPermission() === 'undetermined') {
      camera.requestPermission().then(setPermission, error => {
        console.warn('Requesting camera permission failed', error);
        setPermission('denied');
      });
    }
    const subscription = AppState.addEventListener('change', appState => {
      setIsInBackground(appState === 'background');
      if (appState === 'active') {
        setFailure(null);
        // Android reports `undetermined` after a first refusal; that must not replace `denied`.
        const currentPermission = camera.getPermission();
        if (currentPermission !== 'undetermined') {
          setPermission(currentPermission);
        }
      }
    });
    return () => subscription.remove();
  }, [camera]);

  return {
    isAvailable: permission === 'granted' && failure === null,
    problem: permission === 'denied' ? permission : failure,
    isActive: isFocused && !isInBackground,
    reportFailure: setFailure,
    retryCamera: () => setFailure(null),
  };
}
