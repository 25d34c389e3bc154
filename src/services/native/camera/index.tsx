import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import {
  type PermissionStatus,
  VisionCamera,
} from 'react-native-vision-camera';
import type { Camera, CameraPermission, CameraViewProps } from '../../camera';
import { FrameCameraView } from './FrameCameraView';
import { PhotoCameraView } from './PhotoCameraView';

const PERMISSIONS_BY_STATUS: Record<PermissionStatus, CameraPermission> = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
};

function CameraView(props: CameraViewProps): ReactElement {
  return props.output === 'photo' ? (
    <PhotoCameraView {...props} />
  ) : (
    <FrameCameraView {...props} />
  );
}

export const camera: Camera = {
  View: CameraView,
  getPermission: () =>
    PERMISSIONS_BY_STATUS[VisionCamera.cameraPermissionStatus],
  // Android still reports `not-determined` after a first refusal, so the answer decides.
  requestPermission: async () =>
    (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
  openSystemSettings: () => Linking.openSettings(),
};
