import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Size } from '../../hooks/useLayoutSize';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import type { FrameWatcher } from '../../store/live/frameLoop';
import { brandColors, radius } from '../../theme';
import type { Grid } from '../../types/image';
import { GridOverlay } from '../GridOverlay';
import { CameraSession } from './CameraSession';
import type { FrameCameraControl } from './useFrameCamera';

export { useFrameCamera, type FrameCameraControl } from './useFrameCamera';

/** The long side over the short side, assumed until the first frame arrives. */
const DEFAULT_SIDE_RATIO = 4 / 3;

interface FrameCameraProps {
  control: FrameCameraControl;
  /** Runs while the camera does; null shows the preview alone. */
  watchFrames: FrameWatcher | null;
  grid: Grid | null;
  /** The short side of the picture. */
  size: number;
  /** Shows only the square around the grid. */
  isCropped?: boolean;
}

/** The offset of a square of side `size` that is centered on `grid`, inside `picture`. */
function getCropOffset(
  picture: Size,
  size: number,
  grid: Grid | null,
): { left: number; top: number } {
  function getOffset(axis: 'x' | 'y', length: number): number {
    const center =
      grid?.corners.reduce((sum, corner) => sum + corner[axis] / 4, 0) ?? 0.5;
    return -Math.max(0, Math.min(length - size, center * length - size / 2));
  }
  return {
    left: getOffset('x', picture.width),
    top: getOffset('y', picture.height),
  };
}

/** A small live preview with the board's grid, which feeds frames to `watchFrames`. */
export function FrameCamera({
  control,
  watchFrames,
  grid,
  size,
  isCropped = false,
}: FrameCameraProps): ReactElement {
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(
    useIsWideLayout() ? DEFAULT_SIDE_RATIO : 1 / DEFAULT_SIDE_RATIO,
  );
  const picture = {
    width: size * Math.max(1, aspectRatio),
    height: size / Math.min(1, aspectRatio),
  };
  const offset = isCropped && getCropOffset(picture, size, grid);
  return (
    <View
      accessible
      role="img"
      aria-label={t('live.preview')}
      style={[
        styles.viewport,
        isCropped ? { width: size, height: size } : picture,
      ]}
    >
      {control.isEnabled && (
        <View style={[styles.picture, picture, offset]}>
          <CameraSession
            control={control}
            watchFrames={watchFrames}
            onAspectRatio={setAspectRatio}
          />
          {grid && <GridOverlay grid={grid} imageSize={picture} />}
        </View>
      )}
      {control.problem !== null && (
        <CameraOff size={28} color={brandColors.onNavySecondary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.button,
    backgroundColor: brandColors.photoBackground,
  },
  picture: { position: 'absolute', left: 0, top: 0 },
});
