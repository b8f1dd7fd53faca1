import { randomUUID } from 'node:crypto';
import { expect, expectAccessible } from '../support';
import { downloadFile, getBodyRows, getSelect, test } from './consoleFixtures';
import {
  clickButton,
  clickLink,
  expectUsablePage,
  fillFields,
  getField,
} from './setup/setupActions';

/** Returns a list that collects the URL of each request that gets 403 or 404. */
function recordRefusedUrls(page) {
  const urls = [];
  page.on('response', (response) => {
    if ([403, 404].includes(response.status())) urls.push(response.url());
  });
  return urls;
}

async function createOtherSite(organisation) {
  const site = await organisation.createSite({ name: 'Rival Tower' });
  return { site, area: await organisation.createArea({ siteId: site.id }) };
}

test('shows a client the reports, inspections and downloads of their sites, and nothing of the staff', async ({
  organisation,
  uploader,
  openConsole,
  page,
}) => {
  const site = await organisation.createSite({
    name: 'Town Hall',
    recipientEmails: ['clerk@example.org'],
  });
  const area = await organisation.createArea({ siteId: site.id, name: 'Lobby' });
  const client = await organisation.createUser({ role: 'client', siteIds: [site.id] });
  const inspection = await uploader.uploadInspection({ area, ratings: [1, 5] });
  await uploader.uploadInspection({ area, ageDays: 40 });
  await uploader.uploadInspection({ area: (await createOtherSite(organisation)).area });
  const order = await uploader.uploadWorkOrder({
    siteId: site.id,
    inspectionId: inspection.id,
    dueInMinutes: -5,
  });
  const refusedUrls = recordRefusedUrls(page);
  const expectNoStaffText = () =>
    expect(page.locator('body')).not.toContainText(
      // The on-time figure is the only mention of work orders that a client gets.
      /(?<!0 of 1 )work order|overdue|e-mail|recipient|clerk@|Rival|Test assignee|New user/i,
      { useInnerText: true },
    );

  await openConsole(client);
  await expect(getBodyRows(page, 'By site and area')).toHaveCount(1);
  await expect(page.getByRole('navigation').getByRole('link')).toHaveText([
    'Reports',
    'Inspections',
  ]);
  await expect(page.getByRole('button', { name: /^Print/ })).toBeEnabled();
  await expect(page.getByRole('link', { name: /^On time/ })).toContainText('0 of 1 work order');
  await expectNoStaffText();
  await expectUsablePage(page);

  await clickLink(page.getByRole('navigation'), 'Inspections');
  await expect(getBodyRows(page, 'Inspections')).toHaveText(Array(2).fill(/Lobby.*Test inspector/));
  await expect(getSelect(page, 'Inspector')).toBeHidden();
  await expectNoStaffText();
  await page.getByRole('button', { name: /^Export/ }).click();
  const csvItem = page.getByRole('menuitem', { name: 'CSV: a row per inspection' });
  expect(String(await downloadFile(csvItem))).toContain('Town Hall');

  await clickLink(getBodyRows(page, 'Inspections').first(), 'Lobby');
  const pdf = await downloadFile(page.getByRole('button', { name: /PDF/ }));
  expect(pdf.subarray(0, 4).toString()).toBe('%PDF');
  await expectNoStaffText();

  for (const path of [`work-orders/${order.id}`, 'users']) {
    await page.goto(`/console/${path}`);
    await expect(page.getByText('There is no page at this address')).toBeVisible();
  }
  await expectAccessible(page);
  expect(refusedUrls).toEqual([]);
});

test('shows a supervisor without sites their own order, with its item in place of a link', async ({
  organisation,
  uploader,
  openConsole,
  page,
}) => {
  const supervisor = await organisation.createUser({
    role: 'supervisor',
    name: 'Sam',
    siteIds: [],
  });
  const inspection = await uploader.uploadInspection({ ratings: [1, 5] });
  const [item] = organisation.template.items;
  await uploader.uploadWorkOrder({
    assigneeId: supervisor.id,
    inspectionId: inspection.id,
    itemId: item.id,
  });
  const refusedUrls = recordRefusedUrls(page);

  await openConsole(supervisor);
  await expect(page.getByText('You have no sites yet')).toBeVisible();
  await expectAccessible(page);
  await clickLink(page, 'Go to Work orders');
  await page.getByRole('link', { name: 'Fix the tap' }).click();
  await expect(page.getByText(item.label)).toBeVisible();
  await expect(page.locator('main a[href*="/inspections/"]')).toHaveCount(0);
  expect(refusedUrls).toEqual([]);
});

test('tells a client without sites whom to ask, and lets them change their password', async ({
  server,
  organisation,
  openConsole,
}) => {
  const client = await organisation.createUser({ role: 'client' });
  const page = await openConsole(client, '/inspections');
  await expect(page.getByText('Ask Test organisation to give you access')).toBeVisible();

  const password = randomUUID();
  await page.getByRole('link', { name: client.name }).click();
  await fillFields(page, { 'Current password': randomUUID(), 'New password': password });
  await clickButton(page, 'Save password');
  await expect(getField(page, 'Current password')).toHaveAccessibleDescription(
    /isn’t your current password/,
  );
  await expectUsablePage(page);
  await fillFields(page, { 'Current password': client.password });
  await clickButton(page, 'Save password');
  await expect(page.getByText('Your password is changed')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Your account' })).toBeVisible();
  const body = { email: client.email, password };
  expect((await server.request('POST', '/auth/login', { body })).status).toBe(200);
});
