function cancelEvent(event: Event): void {
  event.preventDefault();
  event.stopPropagation();
}

function isWithin({ target }: Event, selector: string): boolean {
  return target instanceof Element && target.closest(selector) !== null;
}

/**
 * Makes a double click, or a held Enter key, act once. The first activation often puts another
 * control under the pointer or in focus, so the rule applies to the whole document. A control that
 * is meant to be pressed in quick succession opts out with `data-repeatable`.
 */
export function suppressRepeatedActivations(): void {
  let isControlPressed = false;

  function handleMouseDown(event: MouseEvent) {
    if (event.detail <= 1) isControlPressed = isWithin(event, 'a[href], button');
    // The second press would take the focus from the field that the first click focused.
    else if (isControlPressed) cancelEvent(event);
  }

  function handleClick(event: MouseEvent) {
    if (event.detail > 1 && !isWithin(event, '[data-repeatable]')) cancelEvent(event);
  }

  function handleKeyDown(event: KeyboardEvent) {
    const isRepeatedEnter = event.repeat && event.key === 'Enter';
    if (isRepeatedEnter && !isWithin(event, 'textarea, [data-repeatable]')) cancelEvent(event);
  }

  window.addEventListener('mousedown', handleMouseDown, { capture: true });
  window.addEventListener('click', handleClick, { capture: true });
  window.addEventListener('keydown', handleKeyDown, { capture: true });
}
