import type { Locator } from '@playwright/test';
import { createTestOrganisation } from '../../support/factories';
import { expect, setSwitches, test } from '../support';
import { getButton, getRating, getRow, getVisibleText } from '../support/inspectionActions';

const NARROW_VIEWPORT = { width: 320, height: 568 };

/** Runs in the page, so the two taps are one task apart however slow the machine is. */
async function tapTwice(control: Locator) {
  await control.tap({ trial: true });
  await control.evaluate(async (element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const [clientX, clientY] = [x + width / 2, y + height / 2];
    for (let tapIndex = 0; tapIndex < 2; tapIndex++) {
      const nextTask = new Promise((resolve) => setTimeout(resolve));
      const click = new MouseEvent('click', { bubbles: true, clientX, clientY });
      document.elementFromPoint(clientX, clientY).dispatchEvent(click);
      await nextTask;
    }
  });
}

test('a double tap acts once, and no rating or banner moves the list', async ({
  openPhone,
  server,
}) => {
  const organisation = await createTestOrganisation(server, { itemCount: 20 });
  const phone = await openPhone(organisation.inspector, { viewport: NARROW_VIEWPORT });
  const firstCard = getVisibleText(phone, '1. Item 1').locator('..');

  await getButton(phone, 'New inspection').tap();
  for (const { name } of [organisation.site, organisation.area, organisation.template]) {
    await tapTwice(getRow(phone, name));
  }
  await tapTwice(getButton(phone, 'Full marks for 20 left'));
  await expect(getVisibleText(phone, '20 of 20 rated')).toBeVisible();

  const expectedBox = await firstCard.boundingBox();
  await getRating(phone, 1, 1).tap();
  await setSwitches(phone, { airplaneMode: true });
  await expect(getVisibleText(phone, 'Create work order')).toBeVisible();
  await expect(getVisibleText(phone, "You're offline")).toBeVisible();
  expect(await firstCard.boundingBox()).toEqual(expectedBox);

  await tapTwice(getButton(phone, 'Submit'));
  await expect(phone.getByRole('dialog')).toContainText('96.0');
});
