import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { RgbaImage } from '../types/image';
import type { DecodedPhoto } from './images';

export type CameraPermission = 'granted' | 'denied' | 'undetermined';
export type CameraFailure = 'noCamera' | 'cameraError';

export interface CameraHandle {
  /** Takes a still photo. Requires `output="photo"`. */
  takePhoto(): Promise<DecodedPhoto>;
  /** Silently reads the next frame, upright and at most `WORKING_IMAGE_SIZE`. Requires `output="frames"`. */
  readFrame(): Promise<RgbaImage>;
}

export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  output: 'photo' | 'frames';
  /** False releases the camera. */
  isActive: boolean;
  isTorchOn?: boolean;
  /** The preview shows the whole picture, centered in the view. */
  style?: StyleProp<ViewStyle>;
  onReady(capabilities: { hasTorch: boolean }): void;
  onFailure(failure: CameraFailure): void;
}

export interface Camera {
  View: ComponentType<CameraViewProps>;
  getPermission(): CameraPermission;
  requestPermission(): Promise<CameraPermission>;
  openSystemSettings(): Promise<void>;
}
