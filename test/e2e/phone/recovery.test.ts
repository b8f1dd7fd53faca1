import type { Page } from '@playwright/test';
import { DEVICE_DATABASE } from '../../../dev/phone/contract';
import { expect, expectAccessible, restartPhone, signIn, test } from '../support';
import {
  getButton,
  getDialogButton,
  getVisibleText,
  rateItems,
  startInspection,
} from '../support/inspectionActions';

/** Makes each render of a score throw. Resolves to a function that undoes it. */
async function injectRenderError(phone: Page) {
  const original = await phone.evaluateHandle(() => Number.prototype.toFixed);
  await original.evaluate((toFixed) => {
    Number.prototype.toFixed = function (digitCount) {
      // Scores have one decimal. react-native-web formats colours with two.
      if (digitCount === 1) throw new Error('injected render error');
      return toFixed.call(this, digitCount);
    };
  });
  return () => original.evaluate((toFixed) => void (Number.prototype.toFixed = toFixed));
}

function corruptStoredSession(phone: Page) {
  return phone.evaluate(async ({ name, storeName }) => {
    const openRequest = indexedDB.open(name);
    await new Promise((resolve) => openRequest.addEventListener('success', resolve));
    const store = openRequest.result.transaction(storeName, 'readwrite').objectStore(storeName);
    store.put({ key: 'secrets/session', value: '{' });
  }, DEVICE_DATABASE);
}

test('the recovery screens are accessible, and keep a readable draft', async ({
  browserErrors,
  openPhone,
  organisation,
}) => {
  browserErrors.allowError(/injected render error/);
  const phone = await openPhone(organisation.inspector);
  await startInspection(phone, organisation);
  const removeError = await injectRenderError(phone);
  await rateItems(phone, [4]);
  await expect(getVisibleText(phone, 'Something went wrong')).toBeVisible();
  await removeError();
  await expectAccessible(phone);

  await corruptStoredSession(phone);
  await restartPhone(phone);
  await expect(getVisibleText(phone, "Your saved work can't be opened")).toBeVisible();
  await expectAccessible(phone);
  await getButton(phone, 'Reset the app').tap();
  await getDialogButton(phone, 'Delete and reset').tap();
  await signIn(phone, organisation.inspector);
  await expect(getButton(phone, /^Continue/)).toContainText('1 of 2 rated');
});
