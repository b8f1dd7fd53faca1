import { useDeferredValue, type PropsWithChildren } from 'react';

/** Renders changes to `children` at a low priority, after the frame that answers the input. */
export function Deferred({ children }: PropsWithChildren) {
  return useDeferredValue(children);
}
