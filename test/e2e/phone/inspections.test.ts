import { randomUUID } from 'node:crypto';
import { createEmptyOrganisation, createTestOrganisation } from '../../support/factories';
import { expect, expectAccessible, restartPhone, setSwitches, test } from '../support';
import {
  getButton,
  getRow,
  getVisibleText,
  rateItems,
  startInspection,
  submitInspection,
} from '../support/inspectionActions';

test('acceptance check 1: Scoring', async ({ openPhone, organisation }) => {
  const phone = await openPhone(organisation.inspector);
  await startInspection(phone, organisation);
  await rateItems(phone, [5, 3]);
  await expect(getVisibleText(phone, '80.0')).toBeVisible();
  await submitInspection(phone);

  await expect(getVisibleText(phone, '80.0')).toBeVisible();
  await expect(getVisibleText(phone, 'Pass')).toBeVisible();
  await expect(getVisibleText(phone, 'No recipients are set for this site')).toBeVisible();
  await expect(phone.getByRole('heading', { level: 2 })).toHaveText([
    organisation.area.name,
    'Needs attention',
    'Score e-mails',
    'Other items',
  ]);
});

test('acceptance check 2: Offline capture', async ({ openPhone, organisation, server }) => {
  const phone = await openPhone(organisation.inspector);
  await setSwitches(phone, { airplaneMode: true });
  await startInspection(phone, organisation);
  await rateItems(phone, [5, 4]);
  await submitInspection(phone);
  await expect(getVisibleText(phone, 'Nobody is told until it is sent')).toBeVisible();
  await getButton(phone, 'Home').tap();
  await expect(getVisibleText(phone, '1 pending')).toBeVisible();

  await restartPhone(phone);
  await expect(getVisibleText(phone, /^You're offline/)).toBeVisible();
  await expect(getVisibleText(phone, '1 pending')).toBeVisible();
  await expect(getRow(phone, '90.0 Pass')).toContainText('Waiting for a signal');

  await setSwitches(phone, { airplaneMode: false });
  await expect(getVisibleText(phone, '0 pending')).toBeVisible();
  await expect(getRow(phone, '90.0 Pass')).toContainText('Synced');
  const { body } = await server.request('GET', '/inspections', { user: organisation.admin });
  expect(body.inspections).toMatchObject([{ scorePercent: 90, status: 'synced' }]);
});

test('acceptance check 3: Score e-mail', async ({ openPhone, server, waitForEmail }) => {
  const recipientEmails = ['manager@example.org', 'client@example.org'];
  const organisation = await createTestOrganisation(server, { recipientEmails });
  const phone = await openPhone(organisation.inspector);
  await startInspection(phone, organisation);
  await rateItems(phone, [5, 3]);
  await submitInspection(phone);

  for (const email of recipientEmails) {
    expect((await waitForEmail(email)).text).toContain('80.0');
    await expect(getVisibleText(phone, email)).toBeVisible();
  }
  await expect(getVisibleText(phone, 'Sent')).toHaveCount(2);
});

test('acceptance check 4: All N/A', async ({ openPhone, organisation }) => {
  const phone = await openPhone(organisation.inspector);
  await startInspection(phone, organisation);
  await rateItems(phone, ['N/A', 'N/A']);
  await getButton(phone, 'Submit').tap();

  await expect(getVisibleText(phone, 'Rate at least one item')).toBeVisible();
  await expect(phone.getByRole('dialog')).toBeHidden();
  await expect(getVisibleText(phone, '2 of 2 marked N/A')).toBeVisible();
});

test('acceptance check 11: Fresh account', async ({ openPhone, server }) => {
  const phone = await openPhone((await createEmptyOrganisation(server)).inspector);
  const emptyMessage = getVisibleText(phone, 'No sites yet. Ask your admin, then sync.');
  await expect(emptyMessage).toBeVisible();
  await expect(phone.getByRole('heading', { level: 2 })).toHaveCount(0);

  await getButton(phone, 'New inspection').tap();
  await expect(phone.getByRole('heading', { name: 'New inspection' })).toBeVisible();
  await expect(emptyMessage).toBeVisible();
  await expectAccessible(phone);
});

test('lets an assignee read an inspection but not start one', async ({
  openPhone,
  organisation,
  server,
}) => {
  await server.request('PUT', `/inspections/${randomUUID()}`, {
    user: organisation.inspector,
    body: organisation.createInspectionBody({ ratings: [4] }),
  });
  const phone = await openPhone(organisation.assignee);
  await expect(getRow(phone, '80.0 Pass')).toBeVisible();
  await expect(getButton(phone, 'New inspection')).toBeHidden();

  await getRow(phone, '80.0 Pass').tap();
  await expect(getVisibleText(phone, /^1 of 2 answered/)).toBeVisible();
  await expect(getVisibleText(phone, 'Not rated')).toBeVisible();
  await expect(getButton(phone, 'Next area here')).toBeHidden();
});
