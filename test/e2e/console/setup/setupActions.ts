import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible } from '../../support';
import { expectNoHorizontalOverflow } from '../consoleFixtures';

type Scope = Page | Locator;

/** A select's label also names its list. */
export const getField = (scope: Scope, label: string) =>
  scope.getByLabel(label, { exact: true }).and(scope.locator(':not([role=listbox])'));

export const clickButton = (scope: Scope, name: string) =>
  scope.getByRole('button', { name, exact: true }).click();

export const clickLink = (scope: Scope, name: string) =>
  scope.getByRole('link', { name, exact: true }).click();

export async function fillFields(scope: Scope, valueByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valueByLabel))
    await getField(scope, label).fill(value);
}

/** Fills in the open dialog, submits it and waits for it to close. */
export async function submitDialog(page: Page, valueByLabel = {}, buttonName = 'Save') {
  const dialog = page.getByRole('dialog');
  await fillFields(dialog, valueByLabel);
  await clickButton(dialog, buttonName);
  await expect(dialog).toBeHidden();
}

export async function chooseRowAction(page: Page, rowName: string, actionName: string) {
  await clickButton(page, `Actions for ${rowName}`);
  const menu = page.getByRole('menu', { name: `Actions for ${rowName}`, exact: true });
  await menu.getByRole('menuitem', { name: actionName, exact: true }).click();
  await expect(menu).toBeHidden();
}

export async function expectFieldError(field: Locator, message: RegExp) {
  await expect(field).toHaveAttribute('aria-invalid', 'true');
  await expect(field).toHaveAccessibleDescription(message);
}

/** Runs axe, and checks that the page fits a small phone. */
export async function expectUsablePage(page: Page) {
  await expectAccessible(page);
  const viewport = page.viewportSize();
  await page.setViewportSize({ width: 360, height: 740 });
  await expect(() => expectNoHorizontalOverflow(page)).toPass({ timeout: 5000 });
  await page.setViewportSize(viewport);
}

export const findPasswordLink = (text: string) => /http\S+#token=[\w-]+/.exec(text)[0];

export async function choosePassword(page: Page, link: string, password: string) {
  await page.goto(link);
  await fillFields(page, { 'New password': password });
  await clickButton(page, 'Save password');
  await expect(page.getByRole('heading', { name: 'Your password is saved' })).toBeVisible();
}

/** Saves a record through the API, so that an open console holds a stale copy of it. */
export async function putRecord(server, { admin }, path: string, body) {
  const reply = await server.request('PUT', `/admin/${path}`, { user: admin, body });
  expect(reply.status).toBe(200);
}

export async function fetchSetupData(server, { admin }) {
  return (await server.request('GET', '/sync/bootstrap', { user: admin })).body;
}
