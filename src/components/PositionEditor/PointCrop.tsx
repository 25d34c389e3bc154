import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { boardColors, brandColors, radius } from '../../theme';
import type { Point } from '../../types/board';
import type { Grid } from '../../types/image';
import type { PhotoFile } from '../../types/position';
import { createGridProjection } from '../../vision/gridProjection';
import { projectPoint } from '../../vision/homography';
import {
  fitViewport,
  getUprightRotation,
  IMAGE_CORNERS,
} from '../GridOverlay/viewport';
import { PhotoLayer } from '../GridPhoto/PhotoLayer';

const PORTRAIT_SIDE = 184;
const LANDSCAPE_SIDE = 140;
/** The side of the crop and the diameter of the ring, in cells. */
const CROP_SPAN = 3.4;
const RING_SPAN = 1.3;

interface PointCropProps {
  photo: PhotoFile;
  grid: Grid;
  /** In grid coordinates. */
  point: Point;
}

/** The surroundings of one intersection in the photo, with a ring around it. */
export function PointCrop({
  photo,
  grid,
  point,
}: PointCropProps): ReactElement {
  const { t } = useTranslation();
  const side = useIsWideLayout() ? LANDSCAPE_SIDE : PORTRAIT_SIDE;
  const viewSize = { width: side, height: side };
  const projectGridPoint = createGridProjection(grid);
  const viewport = fitViewport({
    imageSize: photo,
    viewSize,
    rotation: getUprightRotation(grid, photo),
    points: IMAGE_CORNERS.map(({ x, y }) =>
      projectGridPoint({
        x: point.x + (x - 0.5) * CROP_SPAN,
        y: point.y + (y - 0.5) * CROP_SPAN,
      }),
    ),
  });
  const center = projectPoint(viewport.matrix, projectGridPoint(point));
  const diameter = (side * RING_SPAN) / CROP_SPAN;
  const ringFrame = {
    left: center.x - diameter / 2,
    top: center.y - diameter / 2,
    width: diameter,
    height: diameter,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={t('review.point.crop')}
      style={[styles.crop, viewSize]}
    >
      <PhotoLayer photo={photo} viewport={viewport} />
      <View style={[styles.ring, ringFrame]} />
    </View>
  );
}

const styles = StyleSheet.create({
  crop: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: brandColors.photoBackground,
  },
  ring: {
    position: 'absolute',
    borderWidth: 2.5,
    borderColor: boardColors.flag,
    borderRadius: radius.pill,
    boxShadow: `0 0 0 1px ${boardColors.halo}`,
  },
});
