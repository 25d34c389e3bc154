import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { PhotoFile } from '../../types/position';
import { projectPoint } from '../../vision/homography';
import type { Viewport } from '../GridOverlay/viewport';

interface PhotoLayerProps {
  photo: PhotoFile;
  viewport: Viewport;
}

/** Only the transform depends on `viewport`, so zooming never decodes the photo again. */
export function PhotoLayer({
  photo: { uri, width, height },
  viewport: { matrix, scale, rotation },
}: PhotoLayerProps): ReactElement {
  const center = projectPoint(matrix, { x: 0.5, y: 0.5 });
  const transform = [
    { translateX: center.x - width / 2 },
    { translateY: center.y - height / 2 },
    { rotate: `${rotation}rad` },
    { scale },
  ];
  return (
    <View aria-hidden style={[styles.layer, { width, height, transform }]}>
      <Image source={{ uri }} fadeDuration={0} style={{ width, height }} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
