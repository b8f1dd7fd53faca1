import { createTestOrganisation } from '../../support/factories';
import { expect, setSwitches, test } from '../support';
import {
  getButton,
  getRating,
  getRow,
  getVisibleText,
  startInspection,
  submitInspection,
} from '../support/inspectionActions';
import { createTapCounter } from '../support/tapCounter';

test('submits 20 items offline in 7 taps, then in 4, 6 and 5', async ({ openPhone, server }) => {
  const organisation = await createTestOrganisation(server, { itemCount: 20 });
  const nextArea = await organisation.createArea({ siteId: organisation.site.id, name: 'Lobby' });
  const phone = await openPhone(organisation.inspector);
  await setSwitches(phone, { airplaneMode: true });
  const countTaps = await createTapCounter(phone);

  async function submitWithFullMarks(remainingCount: number, expectedScore: string) {
    await getButton(phone, `Full marks for ${remainingCount} left`).tap();
    await submitInspection(phone);
    await expect(getVisibleText(phone, expectedScore)).toBeVisible();
    await expect(getVisibleText(phone, /^20 of 20 answered/)).toBeVisible();
  }

  const firstVisit = await countTaps(async () => {
    await startInspection(phone, organisation);
    await submitWithFullMarks(20, '100.0');
  });
  await getButton(phone, 'Home').tap();
  const repeatVisit = await countTaps(async () => {
    await getButton(phone, /^Inspect again/).tap();
    await submitWithFullMarks(20, '100.0');
  });
  await getButton(phone, 'Home').tap();
  const twoExceptions = await countTaps(async () => {
    await getButton(phone, /^Inspect again/).tap();
    await getRating(phone, 2, 1).tap();
    await getRating(phone, 3, 3).tap();
    await submitWithFullMarks(18, '94.0');
  });
  const nextAreaVisit = await countTaps(async () => {
    await getButton(phone, 'Next area here').tap();
    await expect(getButton(phone, /inspected/i)).toHaveText([/^Lobby/, /^Test area.*today/]);
    await getRow(phone, nextArea.name).tap();
    await submitWithFullMarks(20, '100.0');
  });

  expect([firstVisit, repeatVisit, twoExceptions, nextAreaVisit]).toEqual([7, 4, 6, 5]);
  await expect(phone.getByRole('heading', { name: nextArea.name })).toBeVisible();
  await getButton(phone, 'Back').tap();
  await expect(getVisibleText(phone, '4 pending')).toBeVisible();
});

test('adds a failing item, its reason and its work order in 4 taps', async ({
  openPhone,
  organisation,
  server,
}) => {
  const template = await organisation.createTemplate({
    name: 'Washroom',
    items: [{ failureReasons: ['Streaks', 'Dust'] }],
  });
  // The assignee defaults to that of the site's last order.
  await server.request('PUT', `/workorders/${crypto.randomUUID()}`, {
    user: organisation.inspector,
    body: organisation.createWorkOrderBody(),
  });
  const phone = await openPhone(organisation.inspector);
  await startInspection(phone, { ...organisation, template });
  await setSwitches(phone, { airplaneMode: true });
  const countTaps = await createTapCounter(phone);

  const tapCount = await countTaps(async () => {
    await getRating(phone, 1, 1).tap();
    await phone.getByRole('checkbox', { name: 'Item 1, Streaks' }).tap();
    await getButton(phone, 'Create work order for Item 1').tap();
    await getButton(phone, /^Save/).tap();
  });

  expect(tapCount).toBe(4);
  await getButton(phone, 'Work order open: Item 1').tap();
  await expect(getVisibleText(phone, 'Item 1: streaks')).toBeVisible();
});
