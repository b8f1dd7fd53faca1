import { randomUUID } from 'node:crypto';
import { createEmptyOrganisation } from '../../support/factories';
import { HOSTILE_TEXT } from '../../support/reportFixtures';
import { expect, expectAccessible } from '../support';
import { expectNoHorizontalOverflow, getBodyRows, test } from './consoleFixtures';

test('shows the next step on each page of a new organisation', async ({ openConsole, server }) => {
  const page = await openConsole((await createEmptyOrganisation(server)).admin);
  await expect(page.getByText('No sites yet')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Set up schedules' }).click();
  await expect(page.getByText('No schedules yet')).toBeVisible();
  await page.goBack();
  await page.getByRole('link', { name: 'Add by hand' }).first().click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Sites and areas');

  await page.getByRole('link', { name: 'Inspections' }).click();
  await expect(page.getByText('No inspections yet')).toBeVisible();
  await page.getByRole('link', { name: 'Work orders' }).click();
  await expect(page.getByText('Nothing to do')).toBeVisible();
  await expect(page).toHaveTitle('Work orders · Tallywalk');
  await expect(page.getByRole('main')).toBeFocused();
});

test('lists no set-up steps for an organisation that lacks only schedules', async ({
  openConsole,
  organisation,
}) => {
  const rule = await organisation.createEscalationRule();
  await organisation.createSite({
    recipientEmails: ['client@example.org'],
    escalationRuleId: rule.id,
  });
  const page = await openConsole(organisation.admin);
  await expect(page.getByText('No inspections in this period')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Set up Tallywalk' })).toBeHidden();
});

test('explains an unknown address, and keeps set-up from a supervisor', async ({
  openConsole,
  organisation,
}) => {
  const page = await openConsole(organisation.supervisor, '/sites');
  await expect(page.getByText('This page is for admins')).toBeVisible();
  await expectAccessible(page);
  await expect(page.getByRole('navigation').getByRole('link')).toHaveText([
    'Reports',
    'Inspections',
    'Work orders',
    'Team',
    'Schedules',
  ]);

  for (const [path, expectedTitle] of [
    [`inspections/${randomUUID()}`, 'Inspection not found'],
    ['work-orders/counts', 'Work order not found'],
    ['no/such/page', 'Page not found'],
  ]) {
    await page.goto(`/console/${path}`);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(expectedTitle);
  }
  await expectAccessible(page);

  await page.keyboard.press('Tab');
  await expect(page.getByRole('link', { name: 'Skip to content' })).toBeInViewport();
  await page.keyboard.press('Enter');
  await page.keyboard.press('Tab');
  await expect(page.getByRole('link', { name: 'Go to Reports' })).toBeFocused();
});

test('recovers from a failed call and from a failed script', async ({
  openConsole,
  organisation,
  uploader,
  browserErrors,
}) => {
  browserErrors.allowError(/ERR_FAILED|dynamically imported module/);
  await uploader.uploadInspection();
  const page = await openConsole(organisation.supervisor, '/work-orders');

  await page.route(
    (url) => url.pathname === '/inspections',
    (route) => route.abort(),
  );
  await page.getByRole('link', { name: 'Inspections' }).click();
  await expect(page.getByRole('alert')).toContainText('The server can’t be reached');
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();

  await page.route('**/assets/*.js', (route) => route.abort());
  await getBodyRows(page, 'Inspections').click();
  await expect(page.getByText('This page couldn’t be shown')).toBeVisible();
  await expectAccessible(page);
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Reload the page' }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Test area');

  await page.route('**/assets/ForgotPasswordPage-*.js', (route) => route.abort());
  await page.goto('/console/forgot-password');
  await expect(page.getByText('This page couldn’t be shown')).toBeVisible();
  await expectAccessible(page);
});

test('shows markup as text, and fits long names on a 360 px screen', async ({
  page,
  openConsole,
  organisation,
  uploader,
}) => {
  const name = `${HOSTILE_TEXT} ${'W'.repeat(60)}`;
  const user = await organisation.createUser({ role: 'supervisor', name });
  const site = await organisation.createSite({ name });
  const area = await organisation.createArea({ siteId: site.id, name });
  const template = await organisation.createTemplate({ name, items: [{ label: name }] });
  const results = [{ itemId: template.items[0].id, rating: 1, note: name }];
  await uploader.uploadInspection({ area, template, ageDays: 40 });
  const inspection = await uploader.uploadInspection({ area, template, results });
  const order = await uploader.uploadWorkOrder({
    title: name,
    description: name,
    siteId: site.id,
    areaId: area.id,
    inspectionId: inspection.id,
    assigneeId: user.id,
  });

  await page.setViewportSize({ width: 360, height: 740 });
  await openConsole(user, '/work-orders');
  for (const path of [
    `reports?siteId=${site.id}`,
    'inspections',
    `inspections/${inspection.id}`,
    'work-orders',
    `work-orders/${order.id}`,
  ]) {
    await page.goto(`/console/${path}`);
    await expect(page.getByRole('main')).toContainText(name);
    await expect(page.getByText('Loading')).toHaveCount(0);
    await expect(page.locator('b[x]')).toHaveCount(0);
    await expectNoHorizontalOverflow(page);
  }

  await expect(page.getByRole('navigation')).toBeHidden();
  await page.getByRole('button', { name: 'Menu' }).click();
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Reports' }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Reports');
  await expect(page.getByRole('navigation')).toBeHidden();
});

test('keeps Sign out and every page of an admin in reach in a low window', async ({
  page,
  server,
  openConsole,
  organisation,
}) => {
  const body = organisation.createScheduleBody();
  await server.request('PUT', `/schedules/${randomUUID()}`, { user: organisation.admin, body });
  await page.setViewportSize({ width: 1280, height: 760 });
  await openConsole(organisation.admin, '/account');
  const links = page.getByRole('navigation').getByRole('link');
  const signOutButton = page.getByRole('button', { name: 'Sign out', exact: true });

  await expect(links).toHaveCount(12);
  await expect(links.last()).toBeInViewport({ ratio: 1 });
  await expect(signOutButton).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 1280, height: 480 });
  await expect(signOutButton).toBeInViewport({ ratio: 1 });
  await links.last().click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Organisation');
});

test('says so when a link names a record that is not there', async ({
  openConsole,
  organisation,
  browserErrors,
}) => {
  browserErrors.allowError(/404/);
  const page = await openConsole(organisation.admin, '/account');
  for (const path of ['inspections', 'work-orders', 'sites', 'templates', 'schedules']) {
    await page.goto(`/console/${path}/${organisation.id}`);
    await expect(page.getByRole('main')).toContainText(/isn’t here|wasn’t found|doesn’t exist/);
    await expectAccessible(page);
  }
});
