import type { Page } from '@playwright/test';
import mean from 'lodash/mean.js';
import { expect, expectAccessible, restartPhone, setSwitches, takePhoto, test } from '../support';
import {
  getButton,
  getDialogButton,
  getRow,
  getVisibleText,
  rateItems,
  startInspection,
  submitInspection,
} from '../support/inspectionActions';

const getCameraButton = (phone: Page) => getButton(phone, 'Take a photo of Item 1');

/** Opens the only photo in the viewer, and resolves to its colours on a 16 by 16 grid. */
async function openPhoto(phone: Page) {
  await getButton(phone, 'Photo 1 of 1').tap();
  return phone
    .getByRole('dialog')
    .getByRole('img', { name: 'Photo 1 of 1' })
    .evaluate(async (image: HTMLImageElement) => {
      await image.decode();
      const context = new OffscreenCanvas(16, 16).getContext('2d');
      context.drawImage(image, 0, 0, 16, 16);
      return [...context.getImageData(0, 0, 16, 16).data];
    });
}

test('acceptance check 5: Camera denied', async ({ openPhone, organisation }) => {
  const phone = await openPhone(organisation.inspector);
  await setSwitches(phone, { cameraPermission: false });
  await startInspection(phone, organisation);
  await getCameraButton(phone).tap();

  await expect(getVisibleText(phone, 'Camera access is off; enable it in settings')).toBeVisible();
  await expect(getDialogButton(phone, 'Open settings')).toBeVisible();
  await expectAccessible(phone);
  await getDialogButton(phone, 'Not now').tap();
  await rateItems(phone, [5, 5]);
  await submitInspection(phone);
  await expect(getVisibleText(phone, 'Synced')).toBeVisible();
});

test("opens a photo taken offline on a second user's phone", async ({
  openPhone,
  organisation,
}) => {
  const phone = await openPhone(organisation.inspector);
  await setSwitches(phone, { airplaneMode: true });
  await startInspection(phone, organisation);
  await rateItems(phone, [1, 5]);
  await takePhoto(getCameraButton(phone));
  const expectedChannels = await openPhoto(phone);
  await expectAccessible(phone);
  await getDialogButton(phone, 'Close').tap();
  await submitInspection(phone);
  await restartPhone(phone);
  await expect(getVisibleText(phone, '1 pending')).toBeVisible();
  await setSwitches(phone, { airplaneMode: false });
  await expect(getVisibleText(phone, '0 pending')).toBeVisible();

  const secondPhone = await openPhone(organisation.supervisor);
  await getRow(secondPhone, '60.0 Fail').tap();
  // The server encodes the JPEG again, so the colours are close but not equal.
  const channelErrors = (await openPhoto(secondPhone)).map((value, index) =>
    Math.abs(value - expectedChannels[index]),
  );
  expect(mean(channelErrors)).toBeLessThan(2);
  await expect(getDialogButton(secondPhone, 'Remove photo')).toBeHidden();
});

test('limits an item to 3 photos, and removes one after a confirmation', async ({
  openPhone,
  organisation,
}) => {
  const phone = await openPhone(organisation.inspector);
  await startInspection(phone, organisation);
  for (const photoCount of [1, 2, 3]) {
    await takePhoto(getCameraButton(phone));
    await expect(getButton(phone, /^Photo \d/)).toHaveCount(photoCount);
  }
  await expect(getCameraButton(phone)).toBeHidden();

  await getButton(phone, 'Photo 1 of 3').tap();
  await getDialogButton(phone, 'Next photo').tap();
  await expect(phone.getByRole('dialog', { name: 'Photo 2 of 3' })).toBeVisible();
  await getDialogButton(phone, 'Remove photo').tap();
  await getDialogButton(phone, 'Remove').waitFor();
  await expectAccessible(phone);
  await getDialogButton(phone, 'Remove').tap();
  await expect(getButton(phone, /^Photo \d/)).toHaveCount(2);
  await expect(getCameraButton(phone)).toBeVisible();
});
