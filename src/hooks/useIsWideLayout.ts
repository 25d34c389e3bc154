import { useWindowDimensions } from 'react-native';

/** True in landscape, where a board and its controls sit side by side. */
export function useIsWideLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height;
}
