import { readFile } from 'node:fs/promises';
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

/** Overwrites each stored value whose key ends with `keySuffix`. */
function overwriteStoredValues(phone: Page, keySuffix: string, value: string) {
  return phone.evaluate(
    async ({ name, storeName, keySuffix, value }) => {
      const getResult = (request) =>
        new Promise((resolve) =>
          request.addEventListener('success', () => resolve(request.result)),
        );
      const database = await getResult(indexedDB.open(name));
      const store = database.transaction(storeName, 'readwrite').objectStore(storeName);
      for (const key of await getResult(store.getAllKeys())) {
        if (key.endsWith(keySuffix)) await getResult(store.put({ key, value }));
      }
    },
    { ...DEVICE_DATABASE, keySuffix, value },
  );
}

test('the recovery screens are accessible, and keep a readable draft', async ({
  browserErrors,
  openPhone,
  organisation,
}) => {
  browserErrors.allowError(/injected render error|^unreadable/);
  // React wraps the injected error in this one when it first occurs in a deferred render.
  browserErrors.allowError(/Minified React error #520/);
  const phone = await openPhone(organisation.inspector);
  await startInspection(phone, organisation);
  const removeError = await injectRenderError(phone);
  await rateItems(phone, [4]);
  await expect(getVisibleText(phone, 'Something went wrong')).toBeVisible();
  await removeError();
  await expectAccessible(phone);
  const [download] = await Promise.all([
    phone.waitForEvent('download'),
    getButton(phone, 'Share diagnostics').tap(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain('x unexpected: Error');

  await overwriteStoredValues(phone, 'secrets/session', '{');
  await restartPhone(phone);
  await expect(getVisibleText(phone, "Your saved work can't be opened")).toBeVisible();
  await expectAccessible(phone);
  await getButton(phone, 'Reset the app').tap();
  await phone.getByRole('dialog').waitFor();
  await expectAccessible(phone);
  await getDialogButton(phone, 'Delete and reset').tap();
  await signIn(phone, organisation.inspector);
  await expect(getButton(phone, /^Continue/)).toContainText('1 of 2 answered');
});

test('asks for an update, and offers no reset, for work from a later release', async ({
  browserErrors,
  openPhone,
  organisation,
}) => {
  browserErrors.allowError(/^(newer_version|replica_repaired)/);
  const phone = await openPhone(organisation.inspector);
  await overwriteStoredValues(phone, 'state/schemaVersion', '999');
  await restartPhone(phone);
  await expect(getVisibleText(phone, 'Update Tallywalk')).toBeVisible();
  await expect(phone.getByRole('main').getByRole('button')).toHaveText([
    'Try again',
    'Sign out',
    'Share diagnostics',
  ]);
  await expectAccessible(phone);

  await getButton(phone, 'Sign out').tap();
  await expect(phone.getByRole('dialog')).toContainText('Any unsent work stays on this phone.');
  await expectAccessible(phone);
  await getDialogButton(phone, 'Sign out').tap();
  await expect(getVisibleText(phone, /^Test inspector may have some\./)).toBeVisible();
  await expectAccessible(phone);
});
