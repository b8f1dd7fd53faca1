import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@tallywalk/core';
import { emailDeliveries } from '../../../apps/server/src/db/schema';
import { createTestOrganisation } from '../../support/factories';
import { createRecipientScenario } from '../../support/recipientScenario';
import { expect, expectAccessible, setSwitches, test } from '../support';
import {
  getButton,
  getDialogButton,
  getRow,
  getVisibleText,
  rateItems,
  startInspection,
  submitInspection,
} from '../support/inspectionActions';

test('shows a score e-mail as failed after 4 attempts while SMTP is down', async ({
  openPhone,
  server,
  smtp,
}) => {
  const organisation = await createTestOrganisation(server, {
    recipientEmails: ['manager@example.org'],
  });
  await smtp.stop();
  const phone = await openPhone(organisation.inspector);
  await startInspection(phone, organisation);
  await rateItems(phone, [5, 3]);
  await submitInspection(phone);
  const getAttemptCount = async () =>
    (await server.db.select().from(emailDeliveries))[0]?.attemptCount;
  await expect.poll(getAttemptCount).toBe(1);
  await expect(getVisibleText(phone, 'Will retry')).toBeVisible();

  await setSwitches(phone, { airplaneMode: true });
  for (const expectedCount of [2, 3, 4]) {
    server.clock.advanceTime(5 * MINUTE_MS);
    await expect.poll(getAttemptCount, { intervals: [100] }).toBe(expectedCount);
  }
  await setSwitches(phone, { airplaneMode: false });
  await expect(getVisibleText(phone, 'Failed')).toBeVisible();
});

test('says that a withheld score waits for an admin', async ({ openPhone, server }) => {
  const organisation = await createTestOrganisation(server, {
    recipientEmails: ['manager@example.org'],
  });
  const { admin, inspector, area } = organisation;
  const setRole = (role) =>
    server.request('PUT', `/admin/users/${inspector.id}`, {
      user: admin,
      body: { name: inspector.name, email: inspector.email, active: true, hasAllSites: true, role },
    });
  await setRole('assignee');
  const body = organisation.createInspectionBody();
  await server.request('PUT', `/inspections/${randomUUID()}`, { user: inspector, body });
  await setRole('inspector');

  const phone = await openPhone(inspector);
  await getRow(phone, area.name).filter({ hasText: 'Synced' }).tap();
  await expect(
    getVisibleText(phone, /^This score is waiting for an admin to send it/),
  ).toBeVisible();
});

test('says who gets a score and when, and marks it once it is voided', async ({
  openPhone,
  server,
}) => {
  const scenario = await createRecipientScenario(server);
  const template = await scenario.createTemplate({ name: 'Spot check' });
  const internalTemplate = await scenario.createTemplate({ name: 'Training', isInternal: true });
  await scenario.saveSite([
    { email: 'ana@example.org', deliveryMode: 'failures' },
    { email: 'ben@example.org', deliveryMode: 'daily' },
  ]);
  const phone = await openPhone(scenario.inspector);
  await startInspection(phone, { ...scenario, template });
  await rateItems(phone, [1, 1]);
  await getButton(phone, 'Submit').tap();
  await expect(phone.getByRole('dialog')).toContainText(
    'photos go to ana@example.org. It goes in the next daily summary for ben@example.org.',
  );
  await getDialogButton(phone, 'Submit').tap();
  await expect(getVisibleText(phone, 'Sent')).toBeVisible();
  await expect(getVisibleText(phone, 'Next daily summary')).toBeVisible();
  await expect(getButton(phone, /^Create work order/)).toHaveCount(2);

  await setSwitches(phone, { airplaneMode: true });
  await scenario.voidInspection((await scenario.getJson('/inspections')).inspections[0]);
  await setSwitches(phone, { airplaneMode: false });
  await expect(getVisibleText(phone, /^Voided by Test supervisor/)).toBeVisible();
  await expect(getButton(phone, /^Create work order/)).toHaveCount(0);
  await expectAccessible(phone);
  await getButton(phone, 'Home').tap();
  await expect(getVisibleText(phone, 'Voided')).toBeVisible();

  await startInspection(phone, { ...scenario, template: internalTemplate });
  await rateItems(phone, [1, 1]);
  await getButton(phone, 'Submit').tap();
  await expect(phone.getByRole('dialog')).toContainText('No recipient or client gets it.');
});
