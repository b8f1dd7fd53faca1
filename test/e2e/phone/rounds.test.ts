import { createTestOrganisation } from '../../support/factories';
import { createSiteScenario } from '../../support/siteScenario';
import { createWorkOrderScenario } from '../../support/workOrderScenario';
import { expect, expectAccessible, restartPhone, setSwitches, test } from '../support';
import { getButton, getRating, getRow, getVisibleText } from '../support/inspectionActions';
import { expectHeading, scheduleRooms, submitCleanArea } from '../support/roundActions';
import { createTapCounter } from '../support/tapCounter';

async function chooseRoundOption(phone, title) {
  await getButton(phone, 'Round options').tap();
  await getRow(phone, title).tap();
}

test('does a round of ten clean areas offline in 31 taps', async ({ openPhone, server }) => {
  test.slow();
  const organisation = await createTestOrganisation(server, { itemCount: 20 });
  const rooms = await scheduleRooms(server, organisation, 10);
  const phone = await openPhone(organisation.inspector);
  await setSwitches(phone, { airplaneMode: true });
  await expect(getRow(phone, 'Test site')).toContainText(/10 areas left.*Next: Room 1$/);
  await expectAccessible(phone);
  const countTaps = await createTapCounter(phone);

  const tapCount = await countTaps(async () => {
    await getRow(phone, 'Test site').tap();
    for (const [index, { name }] of rooms.entries()) {
      await expectHeading(phone, name);
      await expect(getVisibleText(phone, `Area ${index + 1} of 10 · Test template`)).toBeVisible();
      await submitCleanArea(phone);
    }
    await expectHeading(phone, 'Round summary');
  });

  expect(tapCount).toBe(31);
  await expect(phone.getByRole('group', { name: 'Inspections, 10' })).toBeVisible();
  await expect(getVisibleText(phone, 'Everything due here is done')).toBeVisible();
  await expectAccessible(phone);
  await getButton(phone, 'Home').tap();
  await expect(getVisibleText(phone, '10 pending')).toBeVisible();
  await setSwitches(phone, { airplaneMode: false });
  await expect(getVisibleText(phone, '0 pending')).toBeVisible();
  await expect(getVisibleText(phone, 'Nothing is due for you now.')).toBeVisible();
});

test('resumes a round after a restart, then chooses another area and stops', async ({
  openPhone,
  organisation,
  server,
}) => {
  await scheduleRooms(server, organisation, 5);
  const phone = await openPhone(organisation.inspector);
  await setSwitches(phone, { airplaneMode: true });
  await getRow(phone, 'Test site').tap();
  await chooseRoundOption(phone, 'Skip this area');
  await expectHeading(phone, 'Room 2');
  await submitCleanArea(phone, 'Submit and next: Room 3');
  await expectHeading(phone, 'Room 3');
  await getRating(phone, 1, 1).tap();

  await restartPhone(phone);
  await expectHeading(phone, 'Due');
  await expect(getButton(phone, /^Inspect again/)).toBeHidden();
  await getRow(phone, 'Continue your round at Room 3').tap();
  await expect(getVisibleText(phone, /^Area 3 of 5/)).toBeVisible();
  await expect(getRating(phone, 1, 1)).toBeChecked();
  await submitCleanArea(phone, 'Submit');
  await getButton(phone, 'Next area here').tap();
  await expect(getVisibleText(phone, /^Area 4 of 5/)).toBeVisible();
  await getButton(phone, 'Round options').tap();
  await getRow(phone, 'Choose another area').waitFor();
  await expectAccessible(phone);
  await getRow(phone, 'Choose another area').tap();
  await expect(getButton(phone, /^Room/)).toHaveText([/^Room 1/, /^Room 5/]);
  await expectAccessible(phone);
  await getRow(phone, 'Room 5').tap();
  await submitCleanArea(phone, 'Submit and next: Room 4');
  await chooseRoundOption(phone, 'Stop the round');

  for (const name of ['Inspections, 3', 'Average score, 86.7', 'Failed, 1']) {
    await expect(phone.getByRole('group', { name })).toBeVisible();
  }
  await expect(getVisibleText(phone, '2 areas left · Test schedule')).toBeVisible();
  await getRow(phone, 'Room 1').tap();
  await expect(getVisibleText(phone, /^Area 1 of 2/)).toBeVisible();
});

test('says why a round ended when its site is taken away', async ({ openPhone, server }) => {
  const { org, updateUser } = await createSiteScenario(server);
  await scheduleRooms(server, org, 3);
  const phone = await openPhone(org.inspector);
  await setSwitches(phone, { airplaneMode: true });
  await getRow(phone, 'Test site').tap();
  await getRating(phone, 1, 5).tap();
  await updateUser(org.inspector, { siteIds: [] });
  await setSwitches(phone, { airplaneMode: false });
  await expect(getVisibleText(phone, /^Area 1 of 1/)).toBeVisible();
  await submitCleanArea(phone, 'Submit and finish');

  await expect(getVisibleText(phone, /^You no longer have this site, so its round/)).toBeVisible();
  await expect(getRow(phone, 'Room 1')).toBeHidden();
  await expect(getVisibleText(phone, /^You inspected no areas/)).toBeHidden();
});

test("puts a supervisor's overdue orders before Due, with both in view", async ({
  openPhone,
  server,
}) => {
  const { org, supervisor, createOverdueOrder } = await createWorkOrderScenario(server);
  await scheduleRooms(server, org, 1);
  for (const minuteCount of [1, 2, 3]) await createOverdueOrder(minuteCount);
  const phone = await openPhone(supervisor);

  await expect(phone.getByRole('heading')).toContainText(['Overdue at your sites (3)', /^Due$/]);
  await expect(getRow(phone, 'Next: Room 1')).toBeInViewport();
  await expectAccessible(phone);
});

test('covers every control of the next area when it appears', async ({
  openPhone,
  organisation,
  server,
}) => {
  await scheduleRooms(server, organisation, 2);
  const phone = await openPhone(organisation.inspector);
  await getRow(phone, 'Test site').tap();
  await getButton(phone, /^Full marks/).tap();
  const ratingBox = await getRating(phone, 1, 1).boundingBox();
  await getButton(phone, 'Submit').tap();
  const nextButton = getButton(phone, /^Submit and next/);
  await nextButton.tap({ trial: true });
  await expectAccessible(phone);
  const buttonBox = await nextButton.boundingBox();
  // Suspends the timers that end the block, so that the result does not depend on the machine's speed.
  await phone.evaluate(() => {
    const startTimer = window.setTimeout;
    window.setTimeout = (callback, delayMs) => (delayMs > 300 ? 0 : startTimer(callback, delayMs));
  });

  await nextButton.tap();
  await expectHeading(phone, 'Room 2');
  await getRating(phone, 1, 1).waitFor();
  for (const { x, y } of [buttonBox, ratingBox]) await phone.touchscreen.tap(x + 20, y + 20);

  await expect(getButton(phone, 'Full marks for 2 left')).toBeVisible();
  await expect(phone.getByRole('radio', { checked: true })).toHaveCount(0);
});
