import {
  useDeferredValue,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

/** Mounts `children` after the first frame, so that a tap opens their screen or sheet at once. */
export function DeferredContent({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) && children;
}
