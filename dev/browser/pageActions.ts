import type { BrowserContextOptions, FrameLocator, Locator, Page } from '@playwright/test';
import { drawPhoto } from '../demo/photoDrawings';
import {
  DEVICE_DATABASE,
  SERVER_URL_PARAMETER,
  SWITCHES_STORAGE_KEY,
  SYSTEM_STORAGE_KEY,
  type Switches,
} from '../phone/contract';

export interface Credentials {
  email: string;
  password: string;
}

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
} satisfies BrowserContextOptions;

export const CONSOLE_CONTEXT_OPTIONS = {
  viewport: { width: 1280, height: 860 },
} satisfies BrowserContextOptions;

export function getPhoneUrl(phoneHostUrl: string, serverUrl: string | null): string {
  return `${phoneHostUrl}/?${SERVER_URL_PARAMETER}=${encodeURIComponent(serverUrl ?? '')}`;
}

/** Fills in and submits the sign-in form of the phone or the console. */
export async function submitSignIn(
  page: Page | FrameLocator,
  { email, password }: Credentials,
): Promise<void> {
  await page.getByRole('textbox', { name: /^E-mail/ }).fill(email);
  await page.getByLabel(/^Password/).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export async function signIn(page: Page | FrameLocator, credentials: Credentials): Promise<void> {
  await submitSignIn(page, credentials);
  await page.getByLabel(/^Password/).waitFor({ state: 'hidden' });
}

async function updateSharedStore(phone: Page, storageKey: string, state: object): Promise<void> {
  await phone.evaluate(
    ([key, changes]) => {
      const stored = JSON.parse(localStorage.getItem(key) ?? '{}') as object;
      localStorage.setItem(key, JSON.stringify({ ...stored, ...changes }));
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    [storageKey, state] as const,
  );
}

/** Takes effect at once, and persists over a reload. */
export function setSwitches(phone: Page, switches: Partial<Switches>): Promise<void> {
  return updateSharedStore(phone, SWITCHES_STORAGE_KEY, switches);
}

/** Opens `url` in the app, as the phone's mail or camera app would. */
export function openLink(phone: Page, url: string): Promise<void> {
  return updateSharedStore(phone, SYSTEM_STORAGE_KEY, { openedUrl: url });
}

/** Reloads the page once IndexedDB has the writes that MMKV would have stored synchronously. */
export async function restartPhone(phone: Page): Promise<void> {
  await phone.evaluate(async ({ name, storeName }) => {
    const openRequest = indexedDB.open(name);
    await new Promise((resolve) => openRequest.addEventListener('success', resolve));
    const countRequest = openRequest.result.transaction(storeName).objectStore(storeName).count();
    await new Promise((resolve) => countRequest.addEventListener('success', resolve));
  }, DEVICE_DATABASE);
  await phone.reload();
}

/** Taps `cameraButton` and answers the camera with `jpeg`, by default a drawing. */
export async function takePhoto(cameraButton: Locator, jpeg?: Buffer): Promise<void> {
  const buffer = jpeg ?? (await drawPhoto('bin'));
  const [fileChooser] = await Promise.all([
    cameraButton.page().waitForEvent('filechooser'),
    cameraButton.click(),
  ]);
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Answers the open date picker. `value` is `YYYY-MM-DD` or `YYYY-MM-DDTHH:mm`. */
export async function pickDate(phone: Page, value: string): Promise<void> {
  const dialog = phone.getByRole('dialog', { name: 'Date picker' });
  await dialog.locator('input').fill(value);
  await dialog.getByRole('button', { name: 'OK' }).click();
}
