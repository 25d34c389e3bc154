import type { PinholeCamera } from '../camera';
import type { Canvas } from '../raster/canvas';
import type { Lighting } from './style';

/** What is needed to draw a solid object. */
export interface RenderContext {
  canvas: Canvas;
  camera: PinholeCamera;
  lighting: Lighting;
}
