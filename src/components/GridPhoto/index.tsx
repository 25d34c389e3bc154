import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useToastActions } from '../../hooks/useToastActions';
import { brandColors, radius } from '../../theme';
import type { Corner, Point } from '../../types/board';
import type { Grid } from '../../types/image';
import type { PhotoFile } from '../../types/position';
import { isValidGrid } from '../../vision/gridProjection';
import { projectPoint } from '../../vision/homography';
import { GridLines } from '../GridOverlay/GridLines';
import { CornerHandle } from './CornerHandle';
import {
  chooseViewport,
  moveCorner,
  type CornerMove,
  type GridFocus,
} from './geometry';
import { Magnifier } from './Magnifier';
import { PhotoLayer } from './PhotoLayer';

/** In the order of `GridCorners`. */
const HANDLE_CORNERS: Corner[] = ['tl', 'tr', 'br', 'bl'];
const UNMEASURED_VIEW_SIZE = { width: 360, height: 240 };

interface GridPhotoProps {
  photo: PhotoFile;
  grid: Grid;
  /** Zooms the photo to a grid; without it the whole photo shows. */
  focus?: GridFocus | null;
  /** Called on release, and only with a valid grid. */
  onChangeGrid(grid: Grid): void;
  /** Must give the view a height. */
  style: StyleProp<ViewStyle>;
  /** Drawn above the photo and below the handles. */
  children?: ReactNode;
}

/** A photo, rotated to match `grid`, with the grid's lines and four draggable corners. */
export function GridPhoto({
  photo,
  grid,
  focus = null,
  onChangeGrid,
  style,
  children,
}: GridPhotoProps): ReactElement {
  const { t } = useTranslation();
  const { showErrorText } = useToastActions();
  const [measuredSize, handleLayout] = useLayoutSize();
  const [drag, setDrag] = useState<CornerMove | null>(null);
  const viewSize = measuredSize ?? UNMEASURED_VIEW_SIZE;
  const view = { grid, imageSize: photo, viewSize };
  const viewport = chooseViewport(view, focus);
  const shownGrid = drag ? moveCorner(view, viewport, drag) : grid;
  const locations = shownGrid.corners.map(corner =>
    projectPoint(viewport.matrix, corner),
  );

  function releaseHandle(cornerIndex: number, offset: Point | null): void {
    setDrag(null);
    if (offset === null) {
      return;
    }
    const movedGrid = moveCorner(view, viewport, { cornerIndex, offset });
    if (isValidGrid(movedGrid)) {
      onChangeGrid(movedGrid);
    } else {
      showErrorText(t('review.handle.crossed'));
    }
  }

  return (
    <View
      role="group"
      aria-label={t('review.photo')}
      onLayout={handleLayout}
      style={[styles.frame, style]}
    >
      {measuredSize && <PhotoLayer photo={photo} viewport={viewport} />}
      {measuredSize && <GridLines grid={shownGrid} viewport={viewport} />}
      {children}
      {HANDLE_CORNERS.map((corner, cornerIndex) => (
        <CornerHandle
          key={corner}
          corner={corner}
          location={locations[cornerIndex]}
          onDrag={offset => setDrag({ cornerIndex, offset })}
          onRelease={offset => releaseHandle(cornerIndex, offset)}
        />
      ))}
      {drag && (
        <Magnifier
          photo={photo}
          grid={shownGrid}
          viewport={viewport}
          viewSize={viewSize}
          location={locations[drag.cornerIndex]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.button,
    backgroundColor: brandColors.photoBackground,
  },
});
