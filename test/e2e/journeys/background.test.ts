import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, setSwitches, signIn, test } from '../support';
import { getButton, waitForFirstSync } from '../support/inspectionActions';

test('an assignee turns notifications on, and opens a job that a background run brought', async ({
  openPhone,
  organisation,
  server,
}) => {
  const page = await openPhone(null, { viewport: { width: 1280, height: 900 } });
  const phone = page.frameLocator('iframe');
  const backgroundSwitch = page.getByRole('switch', { name: 'App in the background' });
  await setSwitches(page, { notificationPermission: false });
  await signIn(phone, organisation.assignee);
  await waitForFirstSync(phone);
  await phone.getByRole('button', { name: 'Turn on' }).click();
  await expect(page.getByRole('switch', { name: 'Notification permission' })).toBeChecked();

  await backgroundSwitch.check();
  const body = organisation.createWorkOrderBody({ title: 'Leaking tap' });
  await server.request('PUT', `/workorders/${randomUUID()}`, { user: organisation.admin, body });
  await page.getByRole('button', { name: 'Assigned to you: Leaking tap' }).click();

  await expect(backgroundSwitch).not.toBeChecked();
  await expect(phone.getByRole('button', { name: 'Start', exact: true })).toBeVisible();
});

test('a user shares diagnostics with no personal text, and an admin sees their phone', async ({
  openConsole,
  openPhone,
  organisation: { admin, inspector },
}) => {
  const phone = await openPhone(inspector);
  await getButton(phone, /Sync and settings/).tap();
  const [download] = await Promise.all([
    phone.waitForEvent('download'),
    getButton(phone, /^Share diagnostics/).tap(),
  ]);
  const report = await readFile(await download.path(), 'utf8');
  expect(report).toMatch(/^Tallywalk \d+\.\d+\.\d+[^]*Pending records: 0/);
  for (const text of [inspector.name, inspector.email, inspector.id]) {
    expect(report).not.toContain(text);
  }

  const page = await openConsole(admin, '/users');
  await expect(page.getByRole('row', { name: inspector.email })).toContainText(/Synced .*App \d/);
});
