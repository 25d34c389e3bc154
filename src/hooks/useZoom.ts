import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ANIMATION_DURATION_MS } from '../theme';
import type { Size } from './useLayoutSize';

const MAX_SCALE = 3;

interface Location {
  x: number;
  y: number;
}

export interface Zoom {
  /** Pinch, and pan while zoomed; attach it to the untransformed viewport. */
  gesture: ComposedGesture;
  /** Apply it to the content inside the viewport. */
  contentStyle: AnimatedStyle<ViewStyle>;
  isZoomed: boolean;
  resetZoom(): void;
  /** Converts a viewport location to fractions of the content. */
  toContentFraction(location: Location): Location;
}

/** Pinch zoom for content that fills a viewport of `size`. */
export function useZoom(size: Size | null): Zoom {
  const { width, height } = size ?? { width: 1, height: 1 };
  const [isZoomed, setIsZoomed] = useState(false);
  // The content is scaled about its top-left corner and then moved by x and y.
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  function setTransform(scale: number, x: number, y: number): void {
    'worklet';
    transform.set({
      scale,
      x: clamp(x, width * (1 - scale), 0),
      y: clamp(y, height * (1 - scale), 0),
    });
  }

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const { scale, x, y } = transform.get();
      const nextScale = clamp(scale * scaleChange, 1, MAX_SCALE);
      const ratio = nextScale / scale;
      setTransform(
        nextScale,
        focalX - (focalX - x) * ratio,
        focalY - (focalY - y) * ratio,
      );
    },
    onDeactivate: () => {
      scheduleOnRN(setIsZoomed, transform.get().scale > 1);
    },
  });
  const panGesture = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      setTransform(scale, x + changeX, y + changeY);
    },
  });

  const contentStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    // Views scale about their center, which shifts the top-left corner.
    const translateX = x + (width * (scale - 1)) / 2;
    const translateY = y + (height * (scale - 1)) / 2;
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });

  return {
    gesture: useSimultaneousGestures(pinchGesture, panGesture),
    contentStyle,
    isZoomed,
    resetZoom() {
      transform.set(
        withTiming(
          { scale: 1, x: 0, y: 0 },
          { duration: ANIMATION_DURATION_MS },
        ),
      );
      setIsZoomed(false);
    },
    toContentFraction(location) {
      const { scale, x, y } = transform.get();
      return {
        x: (location.x - x) / scale / width,
        y: (location.y - y) / scale / height,
      };
    },
  };
}
