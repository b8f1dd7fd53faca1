import type { ReactNode } from 'react';

/** The object replacement character. Pass it to `t` as the parameter that is an element. */
export const ELEMENT_PLACEHOLDER = '\uFFFC';

/** Puts `element`, such as a link, wherever the language's word order has `ELEMENT_PLACEHOLDER`. */
export function embedElement(text: string, element: ReactNode): ReactNode {
  const [textBefore, ...textAfter] = text.split(ELEMENT_PLACEHOLDER);
  return (
    <>
      {textBefore}
      {element}
      {textAfter}
    </>
  );
}
