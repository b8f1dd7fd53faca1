import type { Page } from '@playwright/test';
import { expect } from '../../support';
import { getField } from './setupActions';

export async function expectItemLabels(page: Page, expectedLabels: string[]) {
  const fields = page.getByLabel(/^Label of item/);
  await expect
    .poll(() => fields.evaluateAll((inputs) => inputs.map((input) => input.value)))
    .toEqual(expectedLabels);
}

/** Drags an item above the one before it, with the keyboard. */
export async function moveItemUp(page: Page, position: number) {
  await getField(page, `Move item ${position}`).press('Space');
  await expect(page.getByText(/^Picked up/)).toBeAttached();
  await page.keyboard.press('ArrowUp');
  await expect(page.getByText(/^Before “/)).toBeAttached();
  await page.keyboard.press('Space');
}

export async function chooseBulkAction(page: Page, actionName: string) {
  await page.getByRole('button', { name: /^Edit \d+ item/ }).click();
  await page.getByRole('menuitem', { name: actionName, exact: true }).click();
}
