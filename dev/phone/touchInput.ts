const PRESSABLE_SELECTOR = '[role="button"], [role="radio"], [role="checkbox"], [role="tab"]';
const SCROLL_IDLE_MS = 100;

/**
 * On a device, a control is pressed when the finger lifts, and the focus stays where it is. A browser
 * first emulates a mouse, which moves the hover and the focus, and only then sends the click.
 */
export function pressOnTouchRelease(): void {
  let scrollTimeMs = -Infinity;
  let pressTimeMs = 0;
  let releaseEvent: PointerEvent | null = null;
  window.addEventListener('scroll', () => (scrollTimeMs = performance.now()), { capture: true });
  window.addEventListener('pointerdown', (event) => {
    pressTimeMs = event.timeStamp;
    releaseEvent = null;
  });
  // A drag ends with `pointercancel`, so it leaves `releaseEvent` null.
  window.addEventListener('pointerup', (event) => (releaseEvent = event));

  function dispatchClick(event: TouchEvent): void {
    const { target, cancelable } = event;
    if (!releaseEvent || !cancelable) return;
    // Only the browser knows whether this touch stopped a fling.
    if (pressTimeMs - scrollTimeMs < SCROLL_IDLE_MS) return;
    if (!(target instanceof Element && target.closest(PRESSABLE_SELECTOR))) return;
    event.preventDefault();
    target.dispatchEvent(new PointerEvent('click', releaseEvent));
  }
  window.addEventListener('touchend', dispatchClick, { passive: false });
}
