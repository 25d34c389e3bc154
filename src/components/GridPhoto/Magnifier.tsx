import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '../../hooks/useLayoutSize';
import { boardColors, brandColors, radius, space } from '../../theme';
import type { Point } from '../../types/board';
import type { Grid } from '../../types/image';
import type { PhotoFile } from '../../types/position';
import { GridLines } from '../GridOverlay/GridLines';
import { zoomViewport, type Viewport } from '../GridOverlay/viewport';
import { PhotoLayer } from './PhotoLayer';

const DIAMETER = 104;
const RIM_WIDTH = 3;
const TARGET_DIAMETER = 14;
const ZOOM_FACTOR = 3;

interface MagnifierProps {
  photo: PhotoFile;
  grid: Grid;
  viewport: Viewport;
  viewSize: Size;
  /** The magnified location, in view coordinates. */
  location: Point;
}

/** An enlargement of `location`, on the side of the view that the finger does not cover. */
export function Magnifier({
  photo,
  grid,
  viewport,
  viewSize,
  location,
}: MagnifierProps): ReactElement {
  const zoomedViewport = zoomViewport(viewport, ZOOM_FACTOR, {
    source: location,
    target: { x: DIAMETER / 2, y: DIAMETER / 2 },
  });
  const side = location.x < viewSize.width / 2 ? styles.right : styles.left;
  return (
    <View testID="magnifier" style={[styles.lens, side]}>
      <PhotoLayer photo={photo} viewport={zoomedViewport} />
      <GridLines grid={grid} viewport={zoomedViewport} />
      <View style={styles.rim}>
        <View style={styles.target} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lens: {
    position: 'absolute',
    top: space.xs,
    width: DIAMETER,
    height: DIAMETER,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: brandColors.photoBackground,
    pointerEvents: 'none',
  },
  left: { left: space.xs },
  right: { right: space.xs },
  rim: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: RIM_WIDTH,
    borderColor: brandColors.accent,
    borderRadius: radius.pill,
  },
  target: {
    width: TARGET_DIAMETER,
    height: TARGET_DIAMETER,
    borderWidth: 2,
    borderColor: boardColors.flag,
    borderRadius: radius.pill,
  },
});
