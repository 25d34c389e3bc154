import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePhotoFiles } from '../../hooks/usePhotoFiles';
import type { CameraHandle } from '../../services/camera';
import type { DecodedPhoto } from '../../services/images';
import { useServices } from '../../store';
import type { Color } from '../../types/board';
import type { Capture, CaptureOptions } from '../../types/position';
import { createManualCapture, recognizeCapture } from './createCapture';

export interface CaptureActions {
  isBusy: boolean;
  /** The photo that is being recognized. */
  pendingPhotoUri: string | null;
  takePhoto(camera: CameraHandle): void;
  importPhoto(): void;
  enterByHand(): void;
}

/** The three ways into Review. `toMove` is the side that a problem starts with. */
export function useCaptureActions(
  options: CaptureOptions,
  toMove: Color,
): CaptureActions {
  const navigation = useNavigation();
  const { analyzer, haptics, imageCodec, photoPicker } = useServices();
  const { discardTemporaryFile } = usePhotoFiles();
  const [pendingPhotoUri, setPendingPhotoUri] = useState<string | null>(null);

  function openReview(capture: Capture): void {
    const draft =
      capture.mode === 'corner' ? { ...capture.draft, toMove } : capture.draft;
    navigation.navigate('Review', { ...capture, draft });
  }

  async function pickPhoto(): Promise<DecodedPhoto | null> {
    const pickedUri = await photoPicker.pickPhoto();
    return pickedUri === null
      ? null
      : imageCodec
          .decodePhoto(pickedUri)
          .finally(() => discardTemporaryFile(pickedUri));
  }

  const { runAction, isRunning } = useAsyncAction(
    async (acquirePhoto: () => Promise<DecodedPhoto | null>) => {
      const photo = await acquirePhoto();
      if (photo === null) {
        return;
      }
      setPendingPhotoUri(photo.uri);
      try {
        const capture = await recognizeCapture(analyzer, photo, options);
        // Review owns the file from here on, unless the user has already left.
        if (navigation.isFocused()) {
          openReview(capture);
        } else {
          discardTemporaryFile(photo.uri);
        }
      } catch (error) {
        discardTemporaryFile(photo.uri);
        throw error;
      } finally {
        setPendingPhotoUri(null);
      }
    },
  );

  return {
    isBusy: isRunning,
    pendingPhotoUri,
    takePhoto: camera =>
      runAction(() => {
        haptics.trigger('shutter');
        return camera.takePhoto();
      }),
    importPhoto: () => runAction(pickPhoto),
    enterByHand: () => openReview(createManualCapture(options)),
  };
}
