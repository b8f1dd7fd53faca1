import { useDeferredValue, type PropsWithChildren } from 'react';

/**
 * Renders changes to `children` at a low priority, after the frame that answers the input. Until
 * then a control keeps its previous handler, so that handler must still be valid.
 */
export function Deferred({ children }: PropsWithChildren) {
  return useDeferredValue(children);
}
