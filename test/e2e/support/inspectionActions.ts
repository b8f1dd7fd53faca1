import type { FrameLocator, Page } from '@playwright/test';
import { expectAccessible } from './accessibility';

export function getButton(phone: Page, name: string | RegExp) {
  return phone.getByRole('button', { name, exact: true });
}

export function getDialogButton(phone: Page, name: string) {
  return phone.getByRole('dialog').getByRole('button', { name, exact: true });
}

/** Skips the screens lower in the stack, which stay in the document. */
export function getVisibleText(phone: Page, text: string | RegExp) {
  return phone.getByText(text, { exact: true }).filter({ visible: true });
}

/** Matches a list row by its title alone. */
export function getRow(phone: Page, title: string) {
  return phone.getByRole('button').filter({ has: phone.getByText(title, { exact: true }) });
}

export function getRating(phone: Page, itemNumber: number, rating: number | 'N/A') {
  const name = `Item ${itemNumber}, ${rating === 'N/A' ? rating : `${rating} of 5`}`;
  return phone.getByRole('radio', { name, exact: true });
}

export function getNote(phone: Page, itemNumber: number) {
  return phone.getByRole('textbox', { name: `Note for Item ${itemNumber}`, exact: true });
}

/** Waits on Home, in either language. */
export function waitForFirstSync(phone: Page | FrameLocator) {
  return phone.getByText(/^(Last sync|Sincronizado:) /).waitFor();
}

/** Goes from Home to the run screen. */
export async function startInspection(phone: Page, { site, area, template }) {
  await getButton(phone, 'New inspection').tap();
  for (const { name } of [site, area, template]) await getRow(phone, name).tap();
}

/** Rates the first items, in order. */
export async function rateItems(phone: Page, ratings: (number | 'N/A')[]) {
  for (const [index, rating] of ratings.entries()) await getRating(phone, index + 1, rating).tap();
}

/** Goes from the run screen to the inspection's detail. */
export async function submitInspection(phone: Page) {
  await getButton(phone, 'Submit').tap();
  await getDialogButton(phone, 'Submit').tap();
  await getButton(phone, 'Next area here').waitFor();
}

/** Opens the signature dialog of the item `itemLabel`, draws in it and signs as `signerName`. */
export async function signItem(phone: Page, itemLabel: string, signerName: string) {
  await getButton(phone, `Sign: ${itemLabel}`).tap();
  await phone.getByRole('textbox', { name: "Signer's name" }).fill(signerName);
  const pad = phone.getByRole('img', { name: 'Signature pad' });
  await pad.tap({ trial: true });
  const { x, y } = await pad.boundingBox();
  const session = await phone.context().newCDPSession(phone);
  for (const [index, offsetY] of [70, 20, 75, 35, 70, 50].entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + 20 + 35 * index, y: y + offsetY }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expectAccessible(phone);
  await getDialogButton(phone, 'Done').tap();
  await getButton(phone, `${itemLabel}, signed by ${signerName}`).waitFor();
}
