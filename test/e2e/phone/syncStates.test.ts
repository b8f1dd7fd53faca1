import { expect, expectAccessible, setSwitches, signIn, submitSignIn, test } from '../support';
import { selectOption } from '../support/fieldActions';
import {
  getButton,
  getDialogButton,
  getRow,
  getVisibleText,
  rateItems,
  startInspection,
  submitInspection,
} from '../support/inspectionActions';

const CORS_HEADERS = { 'access-control-allow-origin': '*' };

async function failInspectionUploads(phone, browserErrors) {
  browserErrors.allowError(/status of 500/);
  await phone.route('**/inspections/*', (route) =>
    route.fulfill({
      status: 500,
      headers: CORS_HEADERS,
      json: { error: { code: 'internal', message: 'injected by the test' } },
    }),
  );
}

/** A proxy answers in place of the server. */
const interceptWithHtml = (phone, pattern) =>
  phone.route(pattern, (route) => route.fulfill({ headers: CORS_HEADERS, body: '<html></html>' }));

test('tells an outage, a missing signal and an expired sign-in apart, and names work left behind', async ({
  openPhone,
  organisation,
  server,
}) => {
  const { admin, inspector, supervisor, area } = organisation;
  const phone = await openPhone(inspector);
  await interceptWithHtml(phone, `${server.url}/**`);
  await startInspection(phone, organisation);
  await rateItems(phone, [5, 5]);
  await submitInspection(phone);
  await expect(getVisibleText(phone, 'Waiting for the server')).toBeVisible();
  await expect(getVisibleText(phone, /^Can't reach the server/)).toBeVisible();
  await expect(getVisibleText(phone, /offline|signal/)).toHaveCount(0);
  await setSwitches(phone, { airplaneMode: true });
  await expect(getVisibleText(phone, 'Waiting for a signal')).toBeVisible();

  await server.request('POST', `/admin/users/${inspector.id}/sign-out`, { user: admin });
  await phone.unrouteAll();
  await setSwitches(phone, { airplaneMode: false });
  await expect(getVisibleText(phone, 'Sign-in needed')).toBeVisible();
  await getButton(phone, 'Home').tap();
  await getButton(phone, /^Inspect again/).tap();
  await rateItems(phone, [4]);
  await getVisibleText(phone, 'Sign in again to sync').tap();
  await submitSignIn(phone, supervisor);
  await expect(phone.getByRole('dialog')).toContainText(
    `${area.name}Inspection${area.name}Draft inspection`,
  );
  await expectAccessible(phone);
  await getDialogButton(phone, 'Sign in').tap();
  await getButton(phone, 'Sync and settings').tap();
  const retainedWork = getVisibleText(phone, `${inspector.name}: 1 unsynced item and 1 draft`);
  await expect(retainedWork).toBeVisible();
  await getButton(phone, 'Sign out').tap();
  await getDialogButton(phone, 'Sign out').tap();
  await getButton(phone, 'Sign in').waitFor();
  await expect(retainedWork).toBeVisible();
});

test('names the refused change before discarding it, and sends the later one', async ({
  openPhone,
  organisation,
}) => {
  const phone = await openPhone(organisation.supervisor);
  await getButton(phone, 'Work orders').tap();
  await getButton(phone, 'New work order').tap();
  await phone.getByRole('textbox', { name: 'Title' }).fill('Leak');
  await selectOption(phone, 'Site', organisation.site.name);
  await selectOption(phone, 'Assignee', organisation.assignee.name);
  await Promise.all([phone.waitForResponse('**/workorders/*'), getButton(phone, 'Save').tap()]);
  await getRow(phone, 'Leak').tap();
  const json = { error: { code: 'conflict', message: 'injected by the test' } };
  await phone.route('**/workorders/*', (route) =>
    route.fulfill({ status: 409, headers: CORS_HEADERS, json }),
  );
  await getButton(phone, 'Add note').tap();
  await phone.getByRole('textbox', { name: 'Note' }).fill('Part ordered');
  await getDialogButton(phone, 'Save').tap();
  await getButton(phone, 'Start').tap();
  await expect(getVisibleText(phone, "Couldn't be sent")).toBeVisible();
  await phone.unrouteAll();

  await getButton(phone, 'See why').tap();
  await getButton(phone, 'Discard #1 Leak').tap();
  await expect(phone.getByRole('dialog')).toContainText(
    /Discard one change to “#1 Leak”\?.*Part ordered.*later change will then be sent.*Marked in progress/,
  );
  await expectAccessible(phone);
  await getDialogButton(phone, 'Discard').tap();
  await expect(getVisibleText(phone, '0 pending')).toBeVisible();
  await getButton(phone, 'Back').tap();
  await expect(getVisibleText(phone, 'In progress')).toBeVisible();
  await expect(getVisibleText(phone, 'Part ordered')).toBeHidden();
});

test('lists the draft that a deactivated user leaves on the phone', async ({
  openPhone,
  organisation,
  server,
}) => {
  const { password, ...inspector } = organisation.inspector;
  const phone = await openPhone(organisation.inspector);
  await startInspection(phone, organisation);
  await rateItems(phone, [4]);
  await getButton(phone, 'Back').tap();
  await getButton(phone, 'Sync and settings').tap();
  await getButton(phone, 'Sign out').tap();
  await expect(phone.getByRole('dialog')).toContainText('Sign out with 1 draft?');
  await expectAccessible(phone);
  await getDialogButton(phone, 'Stay signed in').tap();

  await server.request('PUT', `/admin/users/${inspector.id}`, {
    user: organisation.admin,
    body: { ...inspector, active: false },
  });
  await getButton(phone, 'Sync now').tap();
  await expect(getVisibleText(phone, /was deactivated\. Not sent: 1 draft\.$/)).toBeInViewport();
  await expect(getButton(phone, 'Sign in')).toBeInViewport();
  await expect(getVisibleText(phone, /^This work was not sent/)).toBeVisible();
  await expect(getVisibleText(phone, organisation.area.name)).toBeVisible();
  await expectAccessible(phone);
});

test('lets a deactivated user submit a draft, and sends their work before signing them out', async ({
  browserErrors,
  openPhone,
  organisation,
  server,
}) => {
  const { password, ...inspector } = organisation.inspector;
  const phone = await openPhone(organisation.inspector);
  await setSwitches(phone, { airplaneMode: true });
  await startInspection(phone, organisation);
  await rateItems(phone, [5, 5]);
  await submitInspection(phone);
  await getButton(phone, 'Home').tap();
  await getButton(phone, /^Inspect again/).tap();
  await rateItems(phone, [4, 4]);
  await getButton(phone, 'Back').tap();
  await server.request('PUT', `/admin/users/${inspector.id}`, {
    user: organisation.admin,
    body: { ...inspector, active: false },
  });
  await failInspectionUploads(phone, browserErrors);
  await setSwitches(phone, { airplaneMode: false });
  await expect(getVisibleText(phone, /^Your account was deactivated. You will be/)).toBeVisible();
  await expect(getButton(phone, 'New inspection')).toBeHidden();
  await expectAccessible(phone);

  await setSwitches(phone, { airplaneMode: true });
  await phone.unrouteAll();
  await getButton(phone, /^Continue/).tap();
  await getButton(phone, 'Submit').tap();
  await getDialogButton(phone, 'Submit').tap();
  await getButton(phone, 'Home').waitFor();
  await setSwitches(phone, { airplaneMode: false });
  await getButton(phone, 'Sign in').waitFor();
  const { body } = await server.request('GET', '/inspections', { user: organisation.admin });
  expect(body.inspections).toHaveLength(2);
});

test('tells a user who became a client that their work is still being sent', async ({
  browserErrors,
  openPhone,
  organisation,
  server,
}) => {
  const { password, ...inspector } = organisation.inspector;
  const phone = await openPhone(organisation.inspector);
  await setSwitches(phone, { airplaneMode: true });
  await startInspection(phone, organisation);
  await rateItems(phone, [5, 5]);
  await submitInspection(phone);
  await getButton(phone, 'Home').tap();
  await server.request('PUT', `/admin/users/${inspector.id}`, {
    user: organisation.admin,
    body: { ...inspector, role: 'client', hasAllSites: false, siteIds: [organisation.site.id] },
  });
  await failInspectionUploads(phone, browserErrors);
  await setSwitches(phone, { airplaneMode: false });
  await expect(getVisibleText(phone, /^You now have a client account/)).toBeVisible();
  await expectAccessible(phone);
});

test('calls no area uninspected before the history has downloaded', async ({
  openPhone,
  organisation,
}) => {
  const phone = await openPhone();
  await interceptWithHtml(phone, '**/sync/changes*');
  await signIn(phone, organisation.inspector);
  await expect(getVisibleText(phone, /This phone has more to download/)).toHaveCount(2);
  await getButton(phone, 'Reports').tap();
  await expect(getVisibleText(phone, /^Past inspections haven't all downloaded/)).toBeVisible();
  await getButton(phone, 'Back').tap();
  await getButton(phone, 'New inspection').tap();
  await getRow(phone, organisation.site.name).tap();
  await expect(getRow(phone, organisation.area.name)).toContainText('not downloaded yet');
});
