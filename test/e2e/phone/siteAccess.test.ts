import { randomUUID } from 'node:crypto';
import { APP_VERSION_HEADER } from '@tallywalk/core';
import { createWorkOrderScenario } from '../../support/workOrderScenario';
import { expect, expectAccessible, restartPhone, submitSignIn, test } from '../support';
import { selectOption } from '../support/fieldActions';
import {
  getButton,
  getDialogButton,
  getRow,
  getVisibleText,
  rateItems,
  startInspection,
} from '../support/inspectionActions';

const SMALL_PHONE = { viewport: { width: 320, height: 640 } };

test('shows an assignee with no sites their job, and lets them report a fault there', async ({
  openPhone,
  server,
}) => {
  const { org, area, creator, sendRequest, createOrder } = await createWorkOrderScenario(server);
  const user = await org.createUser({ role: 'assignee', name: 'Pat', siteIds: [] });
  const source = { inspectionId: randomUUID(), itemId: org.template.items[0].id };
  const results = [{ itemId: source.itemId, rating: 1, note: 'The closer leaks oil' }];
  await sendRequest(
    creator,
    'PUT',
    `/inspections/${source.inspectionId}`,
    org.createInspectionBody({ area, results }),
  );
  const phone = await openPhone(user, SMALL_PHONE);
  await expect(getVisibleText(phone, 'Nothing is assigned to you.')).toBeVisible();
  await expect(getButton(phone, 'Reports')).toBeHidden();
  await expect(getVisibleText(phone, /^No sites yet/)).toBeHidden();

  const { title } = await createOrder({ ...source, assigneeId: user.id });
  await restartPhone(phone);
  await getRow(phone, title).tap();
  await expect(getVisibleText(phone, 'The closer leaks oil')).toBeVisible();
  await expect(getButton(phone, /Item 1/)).toBeHidden();
  await expectAccessible(phone);

  for (const name of ['Back', 'Work orders', 'New work order']) await getButton(phone, name).tap();
  await selectOption(phone, 'Site', 'Harbour Office');
});

test("lists the site's people first, and sends a draft after its site is lost", async ({
  openPhone,
  server,
}) => {
  const { org, site, area, creator, assignee, updateUser } = await createWorkOrderScenario(server);
  await updateUser(assignee, { siteIds: [] });
  const phone = await openPhone(creator, SMALL_PHONE);
  for (const name of ['Work orders', 'New work order']) await getButton(phone, name).tap();
  await selectOption(phone, 'Site', 'Harbour Office');
  await getButton(phone, /^Assignee, /).tap();
  await expect(phone.getByRole('radio').first()).toHaveText('Dora');
  await expect(phone.getByRole('radio').last()).toHaveText(/^Abel\s*Not at this site$/);

  await restartPhone(phone);
  await startInspection(phone, { ...org, site, area });
  await rateItems(phone, [5, 4]);
  await updateUser(creator, { siteIds: [] });
  await restartPhone(phone);
  await expect(getVisibleText(phone, /^No sites yet/)).toBeVisible();
  await getRow(phone, 'Continue: Staff kitchen').tap();
  await getButton(phone, 'Submit').tap();
  await expect(phone.getByRole('dialog')).toContainText('You no longer have this site.');
  await getDialogButton(phone, 'Submit').tap();
  await expect(getVisibleText(phone, /^This inspection is saved on the server/)).toBeVisible();
});

test('sends a client to the console', async ({ openPhone, organisation, server }) => {
  const phone = await openPhone(null, SMALL_PHONE);
  await submitSignIn(phone, await organisation.createUser({ role: 'client' }));
  await expect(phone.getByText(`${server.url}/console/`)).toBeInViewport();
  await expectAccessible(phone);
});

test('asks for an update when the server needs a later app', async ({
  openPhone,
  organisation,
}) => {
  const phone = await openPhone(organisation.inspector, SMALL_PHONE);
  await phone.route('**/sync/changes*', (route) =>
    route.continue({ headers: { ...route.request().headers(), [APP_VERSION_HEADER]: '1.9.0' } }),
  );
  await restartPhone(phone);
  await expect(getVisibleText(phone, /^Update Tallywalk/)).toBeVisible();
  await expectAccessible(phone);
  await expect(getButton(phone, 'New inspection')).toBeEnabled();
});
