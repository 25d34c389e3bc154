import {
  useDeferredValue,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

/** Mounts `children` after the screen's first frame, so that a tap opens the screen at once. */
export function DeferredContent({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) && children;
}
