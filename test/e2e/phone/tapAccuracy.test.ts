import type { Locator, Page } from '@playwright/test';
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

async function createTouchSender(phone: Page) {
  const session = await phone.context().newCDPSession(phone);
  return (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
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
  await expect(getVisibleText(phone, '20 of 20 answered')).toBeVisible();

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

test('a tap shows its rating before the score, and a scroll rates nothing', async ({
  openPhone,
  server,
}) => {
  const organisation = await createTestOrganisation(server, { itemCount: 500 });
  const phone = await openPhone(organisation.inspector);
  const sendTouch = await createTouchSender(phone);
  await startInspection(phone, organisation);

  const firstCommit = await getRating(phone, 1, 4).evaluateHandle((element) => ({
    text: new Promise((resolve) => {
      const observer = new MutationObserver(() => resolve(document.body.innerText));
      observer.observe(element, { attributeFilter: ['aria-checked'] });
    }),
  }));
  await getRating(phone, 1, 4).tap();
  expect(await firstCommit.evaluate(({ text }) => text)).toContain('0 of 500 answered');
  await expect(getVisibleText(phone, '80.0')).toBeVisible();

  // The second press comes before any deferred render, so its handler must not be a stale one.
  await getButton(phone, 'Filter items').tap();
  await phone.getByText('Failing 0').evaluate(async (tab: HTMLElement) => {
    tab.click();
    await Promise.resolve();
    document.querySelector<HTMLElement>('[aria-label="Close the filter"]').click();
  });
  await expect(getRating(phone, 1, 4)).toBeChecked();

  // A drag to the right would be the browser's Back gesture.
  const { x, y } = await getRating(phone, 4, 2).boundingBox();
  await sendTouch('touchStart', { x: x + 20, y: y + 20 });
  await sendTouch('touchMove', { x: x - 60, y: y + 20 });
  await sendTouch('touchEnd');

  // Chromium sends no click for a touch that stops a fling, so the host must not send one either.
  await getRating(phone, 3, 2).evaluate(async (element) => {
    element.scrollIntoView();
    await new Promise((resolve) => addEventListener('scroll', resolve, { capture: true }));
    for (const type of ['pointerdown', 'pointerup'])
      dispatchEvent(new PointerEvent(type, { bubbles: true }));
    const changedTouches = [new Touch({ identifier: 0, target: element })];
    for (const type of ['touchstart', 'touchend']) {
      element.dispatchEvent(
        new TouchEvent(type, { bubbles: true, cancelable: true, changedTouches }),
      );
    }
  });

  await getButton(phone, 'Submit').tap();
  await expect(phone.getByRole('dialog')).toContainText('1 of 500 answered');
});

test('a press opens the area that it began on, when the results change meanwhile', async ({
  openPhone,
  organisation,
}) => {
  await organisation.createArea({ siteId: organisation.site.id, name: 'Atrium' });
  const phone = await openPhone(organisation.inspector);
  const sendTouch = await createTouchSender(phone);
  await getButton(phone, 'New inspection').tap();
  await getRow(phone, organisation.site.name).tap();
  const firstRow = getButton(phone, /inspected/i).first();
  const { x, y } = await getRow(phone, 'Atrium').boundingBox();

  await sendTouch('touchStart', { x: x + 20, y: y + 5 });
  await expect(firstRow).not.toHaveCSS('opacity', '1');
  await phone.getByRole('textbox', { name: 'Search areas' }).fill(organisation.area.name);
  await expect(firstRow).toContainText(organisation.area.name);
  await sendTouch('touchEnd');

  await getRow(phone, organisation.template.name).tap();
  await expect(phone.getByRole('heading', { name: 'Atrium' })).toBeVisible();
});
