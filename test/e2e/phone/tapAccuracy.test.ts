import type { Locator } from '@playwright/test';
import { createTestOrganisation } from '../../support/factories';
import { expect, setSwitches, test } from '../support';
import {
  getButton,
  getRating,
  getNote,
  getRow,
  getVisibleText,
  startInspection,
} from '../support/inspectionActions';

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

  const lastNote = getNote(phone, 20);
  const bannerBox = await getVisibleText(phone, "You're offline").locator('..').boundingBox();
  await getRating(phone, 1, 1).hover();
  await expect(async () => {
    await phone.mouse.wheel(0, 10_000);
    const { y, height } = await lastNote.boundingBox({ timeout: 1000 });
    expect(y + height).toBeLessThan(bannerBox.y);
  }).toPass();
  await lastNote.tap({ trial: true });
  const expectedLastBox = await lastNote.boundingBox();
  await setSwitches(phone, { airplaneMode: false });
  await expect(getVisibleText(phone, "You're offline")).toBeHidden();
  expect(await lastNote.boundingBox()).toEqual(expectedLastBox);

  await tapTwice(getButton(phone, 'Submit'));
  await expect(phone.getByRole('dialog')).toContainText('96.0');
});

test('a tap shows its rating before the score, and a drag rates nothing', async ({
  openPhone,
  server,
}) => {
  const organisation = await createTestOrganisation(server, { itemCount: 20 });
  const phone = await openPhone(organisation.inspector);
  await startInspection(phone, organisation);
  await getRating(phone, 3, 2).tap({ trial: true });

  const { x, y } = await getRating(phone, 3, 2).boundingBox();
  const session = await phone.context().newCDPSession(phone);
  for (const [type, touchPoints] of [
    ['touchStart', [{ x: x + 20, y: y + 20 }]],
    // A drag to the right would be the browser's Back gesture.
    ['touchMove', [{ x: x - 60, y: y + 20 }]],
    ['touchEnd', []],
  ] as const) {
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [...touchPoints] });
  }

  const firstCommit = await getRating(phone, 1, 4).evaluateHandle((element) => ({
    text: new Promise((resolve) => {
      const observer = new MutationObserver(() => resolve(document.body.innerText));
      observer.observe(element, { attributeFilter: ['aria-checked'] });
    }),
  }));
  await getRating(phone, 1, 4).tap();

  expect(await firstCommit.evaluate(({ text }) => text)).toContain('0 of 20 rated');
  await expect(getVisibleText(phone, '1 of 20 rated')).toBeVisible();
  await expect(getVisibleText(phone, '80.0')).toBeVisible();
});
