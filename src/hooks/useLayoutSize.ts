import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns a view's size, null until measured, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [
  Size | null,
  (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // A screen that is covered by another one can report an empty layout.
    if (width > 0 && height > 0) {
      setSize({ width, height });
    }
  }, []);
  return [size, handleLayout];
}
