import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import type { BoardGeometry } from './geometry';

interface BoardLayerProps {
  geometry: BoardGeometry;
  children: ReactNode;
}

/** A drawing over the whole board. A phone redraws each layer separately. */
export function BoardLayer({
  geometry,
  children,
}: BoardLayerProps): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={geometry.viewBox}
      style={StyleSheet.absoluteFill}
      pointerEvents="none"
      aria-hidden
    >
      {children}
    </Svg>
  );
}
