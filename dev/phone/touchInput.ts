const PRESSABLE_SELECTOR = '[role="button"], [role="radio"], [role="tab"]';

/**
 * On a device, a control is pressed when the finger lifts, and the focus stays where it is. A browser
 * first emulates a mouse, which moves the hover and the focus, and only then sends the click.
 */
export function pressOnTouchRelease(): void {
  let releaseEvent: PointerEvent | null = null;
  // A touch that becomes a scroll ends with `pointercancel`, so it leaves `releaseEvent` null.
  window.addEventListener('pointerdown', () => (releaseEvent = null));
  window.addEventListener('pointerup', (event) => (releaseEvent = event));

  function dispatchClick(event: TouchEvent): void {
    const { target, cancelable } = event;
    if (!releaseEvent || !cancelable) return;
    if (!(target instanceof Element && target.closest(PRESSABLE_SELECTOR))) return;
    event.preventDefault();
    target.dispatchEvent(new PointerEvent('click', releaseEvent));
  }
  window.addEventListener('touchend', dispatchClick, { passive: false });
}
