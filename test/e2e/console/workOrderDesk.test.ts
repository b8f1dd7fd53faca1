import { HOUR_MS } from '@tallywalk/core';
import { createSiteScenario } from '../../support/siteScenario';
import { createImage } from '../../support/testImages';
import { createWorkOrderScenario } from '../../support/workOrderScenario';
import { expect, expectAccessible } from '../support';
import { downloadFile, expectNoHorizontalOverflow, getBodyRows, test } from './consoleFixtures';
import { clickButton } from './setup/setupActions';

async function selectDialogOption(page, selectName, optionName) {
  await page.getByRole('dialog').getByRole('combobox', { name: selectName, exact: true }).click();
  await page.getByRole('option', { name: optionName, exact: true }).click();
}

test('creates an order with a photo and a requester, then finds and exports it', async ({
  openConsole,
  server,
  browserErrors,
}) => {
  browserErrors.allowError(/415/);
  const scenario = await createWorkOrderScenario(server);
  await scenario.applyTransitions(scenario.creator, await scenario.createOrder(), 'cancel');
  const page = await openConsole(scenario.supervisor, '/work-orders');
  const dialog = page.getByRole('dialog');
  const rows = getBodyRows(page, 'Work orders');

  await clickButton(page, 'New work order');
  await dialog.getByLabel('Their e-mail').fill('pat');
  await clickButton(dialog, 'Create work order');
  await expect(dialog.locator('[aria-invalid=true]')).toHaveCount(4);
  await dialog.getByLabel('Title').fill('No hot water');
  await selectDialogOption(page, 'Site', 'Harbour Office');
  await selectDialogOption(page, 'Area', 'Staff kitchen');
  await selectDialogOption(page, 'Assignee', 'Abel');
  await selectDialogOption(page, 'Priority', 'Urgent');
  await dialog.getByLabel('Requested by').fill('Pat Lee');
  await dialog.getByLabel('Their e-mail').fill('pat@example.org');
  await dialog.locator('[type=file]').setInputFiles([
    { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') },
    { name: 'tap.jpg', mimeType: 'image/jpeg', buffer: await createImage().jpeg().toBuffer() },
  ]);
  await expect(dialog.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await expect(dialog.getByText('notes.jpg: Choose a JPEG')).toBeVisible();
  await expectAccessible(page);
  await clickButton(dialog, 'Create work order');

  await expect(rows).toHaveText([/#2 No hot water.*Not seen yet/]);
  const { body } = await scenario.sendRequest(scenario.admin, 'GET', '/workorders?search=%232');
  const [order] = body.workOrders;
  expect(order).toMatchObject({ requester: { name: 'Pat Lee' }, photoIds: [expect.any(String)] });
  expect(Date.parse(order.dueAt) - Date.parse(order.createdAt)).toBe(4 * HOUR_MS);

  await page.getByRole('searchbox').fill('#1');
  await expect(rows).toHaveText([/Fire door.*Cancelled/]);
  await page.getByRole('searchbox').fill('pat lee');
  await expect(rows).toHaveText([/No hot water/]);
  await page.getByRole('button', { name: 'Export' }).click();
  const csv = await downloadFile(page.getByRole('menuitem', { name: 'CSV' }));
  expect(csv.toString().trim().split('\r\n').slice(1)).toEqual([
    expect.stringMatching(/^2,No hot/),
  ]);
  await page.getByRole('link', { name: 'Clear filters' }).click();
  await expect(page.getByRole('searchbox')).toHaveValue('');
});

test('reassigns and closes several orders, and reports one that changed meanwhile', async ({
  openConsole,
  server,
}) => {
  const scenario = await createWorkOrderScenario(server);
  const { supervisor, assignee, applyTransitions, createOrder } = scenario;
  const createCompletedOrder = async () =>
    applyTransitions(assignee, await createOrder(), 'start', 'complete');
  const [reopenedOrder] = [await createCompletedOrder(), await createCompletedOrder()];
  await Promise.all([createOrder({ title: 'Leak' }), createOrder({ title: 'Lamp' })]);
  const page = await openConsole(supervisor, '/work-orders?status=all');
  const dialog = page.getByRole('dialog');

  await page.getByRole('checkbox', { name: /Leak/ }).check();
  await page.getByRole('checkbox', { name: '1 selected' }).click();
  await expectAccessible(page);
  await clickButton(page, 'Reassign (2)');
  await selectDialogOption(page, 'Assignee', 'Sara');
  await expectAccessible(page);
  await clickButton(dialog, 'Reassign');
  await expect(getBodyRows(page, 'Work orders').filter({ hasText: 'Sara' })).toHaveCount(2);

  await clickButton(page, 'Close (2)');
  await expectAccessible(page);
  await applyTransitions(supervisor, reopenedOrder, 'reopen');
  await clickButton(dialog, 'Close (2)');
  await expect(page.getByText('1 work order closed')).toBeVisible();
  await expect(page.getByText('1 work order was left as it is')).toBeVisible();
  await page.setViewportSize({ width: 320, height: 1200 });
  await expectNoHorizontalOverflow(page);

  await page.getByRole('link', { name: 'Leak' }).click();
  await expect(page.getByRole('heading', { name: /#\d Leak/ })).toBeVisible();
});

test('creates an order from a failing item, and adds a later finding to it', async ({
  openConsole,
  server,
}) => {
  const { org, uploadFindings } = await createSiteScenario(server);
  const { body: inspection } = await uploadFindings(org.inspector, { note: 'Drips' });
  const { body: laterInspection } = await uploadFindings(org.inspector, { note: 'Floods' });
  const page = await openConsole(org.supervisor, `/inspections/${inspection.id}`);
  const dialog = page.getByRole('dialog');

  await clickButton(page, 'Create work order: Item 1');
  await expect(dialog.getByLabel('Description')).toHaveValue('Drips 0');
  await selectDialogOption(page, 'Assignee', org.assignee.name);
  await clickButton(dialog, 'Create work order');
  await expect(page.getByText('Being fixed')).toBeVisible();

  await page.goto(`/console/inspections/${laterInspection.id}`);
  await clickButton(page, 'Create work order: Item 1');
  await expect(dialog.getByText('#1 Item 1')).toBeVisible();
  await expectAccessible(page);
  await clickButton(dialog, 'Add my finding');
  await expect(page.getByText('Being fixed')).toBeVisible();
  await page.getByRole('link', { name: '#1 Item 1' }).click();
  await expect(page.getByRole('region', { name: 'History' })).toContainText(
    /Found again.*Floods 0/s,
  );
});
