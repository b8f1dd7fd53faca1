import type { Page } from '@playwright/test';

/** Returns a function that counts the touches that the page receives during an operation. */
export async function createTapCounter(phone: Page) {
  const counter = await phone.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  return async (operation: () => Promise<void>) => {
    const initialState = await counter.jsonValue();
    await operation();
    return (await counter.jsonValue()).tapCount - initialState.tapCount;
  };
}
